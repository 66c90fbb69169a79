import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import ReceiptMinus from 'iconsax-react-nativejs/dist/cjs/ReceiptMinus';
import { useState, type ReactElement } from 'react';
import {
  Button,
  FieldFrame,
  Form,
  FormSection,
  FullRow,
  Screen,
  SegmentedControl,
  Text,
  useBusyAction,
  useForm,
} from '../../components';
import { listInvoiceFirmDetails } from '../../domain/documents/firmDetails';
import { useFormat } from '../../hooks/useFormat';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTranslation } from '../../hooks/useTranslation';
import { MissingFirmDetails } from '../firm/FirmDetailsPrompt';
import { BalanceGate, type LoadedBalance } from '../payments/BalanceGate';
import { PaymentFields } from '../payments/PaymentFields';
import { paymentSchema } from '../payments/paymentSchema';
import { useProposedPayment } from '../payments/useProposedPayment';
import { useCancelInvoice } from './useCancelInvoice';

/** Cancels or corrects an invoice that has payments, and asks whether any money went back. */
export function InvoiceCancellationScreen(): ReactElement {
  const { propertyId, invoiceId } = useRouteParams<'InvoiceCancellation'>();
  return (
    <BalanceGate propertyId={propertyId} invoiceId={invoiceId}>
      {(loaded) => <CancellationForm {...loaded} />}
    </BalanceGate>
  );
}

function CancellationForm({ invoice, payments, acceptsCash }: LoadedBalance): ReactElement {
  const { t } = useTranslation(['payments', 'invoices', 'common']);
  const { formatMoney } = useFormat();
  const request = useRouteParams<'InvoiceCancellation'>();
  const { kind } = request;
  const cancelInvoice = useCancelInvoice('replace');
  const [isRefunded, setIsRefunded] = useState(false);
  const form = useForm({
    initialValues: useProposedPayment(invoice.paidAmount, payments, acceptsCash),
    schema: paymentSchema,
    onSubmit: (refund) => cancelInvoice(request, refund),
  });
  const [submitAnswer, isBusy] = useBusyAction(() =>
    isRefunded ? form.submitForm() : cancelInvoice(request, null),
  );
  const keptHint = t(kind === 'correction' ? 'keptForReplacement' : 'keptAsCredit');

  return (
    <Form form={form}>
      <Screen
        title={t(`invoices:${kind}.title`)}
        subtitle={t('invoice', { number: invoice.number })}
        footer={
          <Button
            label={t(`invoices:${kind}.action`)}
            icon={kind === 'correction' ? Edit2 : ReceiptMinus}
            isBusy={isBusy}
            onPress={submitAnswer}
          />
        }
      >
        <MissingFirmDetails requiredDetails={listInvoiceFirmDetails(null)} />
        <FormSection>
          <FullRow>
            <Text color="secondaryText">
              {t(`invoices:${kind}.message`)}{' '}
              {t('refundHint', { amount: formatMoney(invoice.paidAmount) })}
            </Text>
          </FullRow>
          <FieldFrame label={t('refundQuestion')} hint={isRefunded ? undefined : keptHint}>
            <SegmentedControl
              label={t('refundQuestion')}
              options={[
                { value: 'no', label: t('common:no') },
                { value: 'yes', label: t('common:yes') },
              ]}
              value={isRefunded ? 'yes' : 'no'}
              onChange={(answer) => setIsRefunded(answer === 'yes')}
            />
          </FieldFrame>
        </FormSection>
        {isRefunded && <PaymentFields isRefund acceptsCash={acceptsCash} />}
      </Screen>
    </Form>
  );
}
