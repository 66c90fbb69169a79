import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import {
  BelowViewport,
  Button,
  CheckIcon,
  Form,
  FormSwitchField,
  MenuRow,
  MenuSection,
  Screen,
} from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import { joinDetails } from '../../domain/text/joinDetails';
import { listDoneTasks } from '../../domain/visits/visitWork';
import { countDoneFlats } from '../../domain/work/flatProgress';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { EmailSheet } from '../documents/EmailSheet';
import { RecipientSection } from '../documents/RecipientSection';
import { InvoiceItemsSection } from '../invoices/InvoiceItemsSection';
import { InvoiceTermsSection } from '../invoices/InvoiceTermsSection';
import { useInvoiceSubject } from '../invoices/useInvoiceSubject';
import { SignatureModal } from '../signature/SignatureModal';
import { useFlatProgressText } from './FlatsRow';
import { useVisitSubmission, type ValidatedVisit, type VisitInputs } from './useVisitSubmission';
import { VisitFields } from './VisitFields';

interface VisitFormProps extends VisitInputs {
  issuedInvoice: EntityRecord<'invoice'> | null;
  toAddress: string | null;
}

export function VisitForm({ issuedInvoice, toAddress, ...inputs }: VisitFormProps): ReactElement {
  const { t } = useTranslation(['visits', 'documents', 'common']);
  const { formatMoney } = useFormat();
  const { getTaskLabel, getValueLabel } = useRecordLabels();
  const getProgressText = useFlatProgressText();
  const getInvoiceSubject = useInvoiceSubject();
  const {
    file,
    appointment,
    plan,
    invoice: { context },
  } = inputs;
  const address = formatStreetLine(file.property);
  const { visitForm, invoiceForm, work, step, ...actions } = useVisitSubmission(inputs, address);
  const { propertyId } = appointment;
  const { outcome, hasInvoice } = visitForm.form.values;
  const hadAccess = outcome !== 'noAccess';

  function listSignedSubjects({ result, work: signedWork, invoice }: ValidatedVisit): string[] {
    const summary = joinDetails([
      getValueLabel('visitOutcome', signedWork.outcome),
      listDoneTasks(signedWork).map(getTaskLabel).join(', '),
      countDoneFlats(signedWork.flats).total > 0 && getProgressText(signedWork.flats),
      result.notes,
    ]);
    return [
      t('visit.reportSubject', { address }),
      summary,
      ...(invoice ? getInvoiceSubject(invoice, context) : []),
    ];
  }

  const footer = hadAccess ? (
    <Button label={t('visit.sign')} icon={Edit2} onPress={actions.startSigning} />
  ) : (
    <Button label={t('common:save')} icon={CheckIcon} onPress={actions.finishWithoutSignature} />
  );

  return (
    <Form form={visitForm.form}>
      <Screen title={t('visit.title')} subtitle={address} footer={footer}>
        {visitForm.restoredBanner}
        <VisitFields file={file} plan={plan} work={work} />
        {hadAccess && (
          <MenuSection>
            {issuedInvoice && (
              <MenuRow
                icon={CheckIcon}
                tone="good"
                label={t('visit.issuedInvoice', { number: issuedInvoice.number })}
                value={formatMoney(issuedInvoice.total)}
              />
            )}
            <FormSwitchField
              name="sendsEmail"
              icon={Sms}
              label={t('visit.email')}
              detail={toAddress ?? t('visit.askForAddress')}
            />
            <FormSwitchField
              name="hasInvoice"
              icon={ReceiptText}
              label={t('visit.invoice')}
              detail={t('visit.invoiceDetail')}
            />
          </MenuSection>
        )}
        {hadAccess && hasInvoice && (
          <Form form={invoiceForm.form}>
            <InvoiceItemsSection context={context} />
            <BelowViewport>
              <InvoiceTermsSection context={context} />
              <RecipientSection title={t('documents:recipient.title')} propertyId={propertyId} />
            </BelowViewport>
          </Form>
        )}
        {hadAccess && (
          <Button
            isCompact
            variant="secondary"
            label={t('visit.finishUnsigned')}
            onPress={actions.finishWithoutSignature}
          />
        )}
      </Screen>
      {step.name === 'signing' && (
        <SignatureModal
          visible
          signerName={file.contacts[0]?.name ?? ''}
          subject={listSignedSubjects(step.visit)}
          onAccept={(signature) => actions.saveVisit(step.visit, signature)}
          onClose={actions.cancelSigning}
        />
      )}
      {step.name === 'addressing' && (
        <EmailSheet
          isVisible
          propertyId={propertyId}
          documents={step.documents}
          onClose={actions.leaveVisit}
        />
      )}
    </Form>
  );
}
