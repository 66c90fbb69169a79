import { StackActions, useNavigation } from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Button,
  Form,
  MenuRow,
  MenuSection,
  Screen,
  useAction,
  useConfirm,
  useToast,
} from '../../components';
import { findAppointmentInvoice } from '../../database/queries/invoices';
import { type InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { assertIssuable } from '../../domain/invoices/invoiceTerms';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createSignature,
  writeDocuments,
  type SignatureInput,
} from '../../services/documents/documentTransaction';
import { printInvoiceDraft, saveInvoiceDraft } from '../../services/invoices/invoiceDrafts';
import { issueInvoice } from '../../services/invoices/issueInvoice';
import { DraftMenu } from '../documents/DraftMenu';
import { RecipientSection } from '../documents/RecipientSection';
import { useDocumentForm } from '../documents/useDocumentForm';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { SignatureModal } from '../signature/SignatureModal';
import { InvoiceItemsSection } from './InvoiceItemsSection';
import { invoiceSchema, resolveFormTerms } from './invoiceSchema';
import { InvoiceTermsSection } from './InvoiceTermsSection';
import type { LoadedInvoiceDraft } from './useInvoiceDraft';
import { useInvoiceSubject, usePaymentText } from './useInvoiceSubject';

export function InvoiceEditor({
  identity,
  context,
  formDraft,
  isForRun,
}: LoadedInvoiceDraft & { isForRun: boolean }): ReactElement {
  const { t } = useTranslation(['invoices', 'documents', 'billing']);
  const { formatMoney } = useFormat();
  const describeDraft = useInvoiceSubject();
  const getPaymentText = usePaymentText();
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { form, restoredBanner, readValues, discardInput } = useDocumentForm(
    formDraft,
    invoiceSchema,
  );
  const earlierInvoice = useLocalQuery(
    findAppointmentInvoice,
    identity.propertyId,
    identity.appointmentId,
  );
  const [draftToSign, setDraftToSign] = useState<InvoiceDraft | null>(null);

  const replacedInvoice = useRecord('invoice', identity.replacesInvoiceId);
  const terms = resolveFormTerms(form.values, context);
  const total = formatMoney(terms.total);

  async function readDraft(): Promise<InvoiceDraft | null> {
    const values = await readValues();
    return values && { ...values, ...identity };
  }

  async function issueAndOpenInvoice(
    draft: InvoiceDraft,
    signatureInput: SignatureInput | null,
    opensEmail = false,
  ): Promise<void> {
    const invoice = await writeDocuments(session, async (transaction) => {
      const signature =
        signatureInput && (await createSignature(transaction, draft.propertyId, signatureInput));
      await discardInput(transaction.writer.db);
      return issueInvoice(transaction, draft, signature?.id ?? null);
    });
    setDraftToSign(null);
    showToast(t('issued', { number: invoice.number }));
    navigation.dispatch(
      StackActions.replace('DocumentViewer', {
        entity: 'invoice',
        recordId: invoice.id,
        opensEmail,
      }),
    );
  }

  const startSigning = useAction(async () => {
    const draft = await readDraft();
    if (draft) assertIssuable(draft, context);
    setDraftToSign(draft);
  });
  const issueWithoutSignature = useAction(async ({ opensEmail }: { opensEmail: boolean }) => {
    const draft = await readDraft();
    if (!draft) return;
    assertIssuable(draft, context);
    const isConfirmed = await confirm({
      title: t('issueTitle'),
      message: t('issueMessage', { total }),
      confirmLabel: t('issueConfirm'),
    });
    if (isConfirmed) await issueAndOpenInvoice(draft, null, opensEmail);
  });
  const printDraft = useAction(async () => {
    const draft = await readDraft();
    if (draft) await printInvoiceDraft(session, draft);
  });

  async function saveDraft(): Promise<boolean> {
    const draft = await readDraft();
    if (!draft) return false;
    await writeDocuments(formDraft.bindSession(session), (transaction) =>
      saveInvoiceDraft(transaction, draft),
    );
    return true;
  }

  const saveForRun = useAction(async () => {
    const draft = await readDraft();
    if (!draft) return;
    assertIssuable(draft, context);
    if (await saveDraft()) navigation.goBack();
  });
  const mainAction = isForRun
    ? { label: t('billing:saveForRun'), icon: ReceiptText, onPress: saveForRun }
    : { label: t('documents:actions.sign'), icon: Edit2, onPress: startSigning };

  return (
    <Form form={form}>
      <Screen
        title={t('title')}
        subtitle={[t('documents:payment.draft'), total, getPaymentText(terms)].join(' · ')}
        footer={<Button {...mainAction} />}
      >
        {restoredBanner}
        <MissingFirmDetails requiredDetails={terms.requiredFirmDetails} />
        {earlierInvoice && (
          <Banner
            tone="warning"
            message={t('alreadyInvoiced', { number: earlierInvoice.number })}
          />
        )}
        {replacedInvoice && (
          <Banner tone="neutral" message={t('replaces', { number: replacedInvoice.number })} />
        )}
        <InvoiceItemsSection context={context} isStatutoryFee={identity.isStatutoryFee} />
        <InvoiceTermsSection context={context} />
        <RecipientSection title={t('documents:recipient.title')} propertyId={identity.propertyId} />
        <MenuSection>
          <MenuRow
            icon={Printer}
            label={t('documents:actions.print')}
            detail={t('printDetail')}
            onPress={printDraft}
          />
          <MenuRow
            icon={Sms}
            label={t('documents:actions.email')}
            detail={t('emailDetail')}
            onPress={() => issueWithoutSignature({ opensEmail: true })}
          />
          <MenuRow
            icon={ReceiptText}
            label={t('issue')}
            detail={t('issueDetail')}
            onPress={() => issueWithoutSignature({ opensEmail: false })}
          />
        </MenuSection>
        <DraftMenu
          entity="invoice"
          draftId={identity.id}
          saveDraft={saveDraft}
          discardInput={discardInput}
        />
      </Screen>
      <SignatureModal
        visible={draftToSign !== null}
        signerName={form.values.recipient.name}
        subject={draftToSign ? describeDraft(draftToSign, context) : []}
        onAccept={(input) => draftToSign && issueAndOpenInvoice(draftToSign, input)}
        onClose={() => setDraftToSign(null)}
      />
    </Form>
  );
}
