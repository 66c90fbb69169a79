import { StackActions, useNavigation } from '@react-navigation/native';
import Decimal from 'decimal.js';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Moneys from 'iconsax-react-nativejs/dist/cjs/Moneys';
import MoneyTick from 'iconsax-react-nativejs/dist/cjs/MoneyTick';
import ReceiptMinus from 'iconsax-react-nativejs/dist/cjs/ReceiptMinus';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import { useConfirm, type SheetAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useTranslation } from '../../hooks/useTranslation';
import { useCancelInvoice, type CancellationRequest } from './useCancelInvoice';

/** The menu entries for an issued invoice's payments, its related invoices and its cancellation. */
export function useInvoiceActions(
  invoice: EntityRecord<'invoice'> | null,
  cancellation: EntityRecord<'invoice'> | null,
): SheetAction[] {
  const { t } = useTranslation(['invoices', 'payments']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const cancelInvoice = useCancelInvoice('push');
  if (!invoice) return [];
  const reference = { propertyId: invoice.propertyId, invoiceId: invoice.id };
  const paidAmount = new Decimal(invoice.paidAmount);

  function buildLink(label: string, recordId: string | null | undefined): SheetAction[] {
    if (!recordId) return [];
    const action = StackActions.push('DocumentViewer', { entity: 'invoice', recordId });
    return [{ label, icon: ReceiptText, onPress: () => navigation.dispatch(action) }];
  }

  async function requestCancellation(kind: CancellationRequest['kind']): Promise<void> {
    const request = { ...reference, kind };
    if (paidAmount.gt(0)) return navigation.navigate('InvoiceCancellation', request);
    const isConfirmed = await confirm({
      title: t(`${kind}.question`),
      message: t(`${kind}.message`),
      confirmLabel: t(`${kind}.action`),
      cancelLabel: t('keepInvoice'),
      isDestructive: kind === 'cancellation',
    });
    if (isConfirmed) await cancelInvoice(request, null);
  }

  const actions: SheetAction[] = [
    {
      label: t('payments:title'),
      icon: Moneys,
      onPress: () => navigation.navigate('InvoicePayments', reference),
    },
    ...buildLink(t('openOriginal'), invoice.cancelsInvoiceId ?? invoice.replacesInvoiceId),
    ...buildLink(t('openCancellation'), cancellation?.id),
  ];
  if (invoice.cancelsInvoiceId || cancellation) return actions;
  if (paidAmount.lt(invoice.total)) {
    actions.unshift({
      label: t('markPaid'),
      icon: MoneyTick,
      onPress: () => navigation.navigate('PaymentEditor', reference),
    });
  }
  return [
    ...actions,
    {
      label: t('correction.action'),
      icon: Edit2,
      onPress: () => requestCancellation('correction'),
    },
    {
      label: t('cancellation.action'),
      icon: ReceiptMinus,
      isDestructive: true,
      onPress: () => requestCancellation('cancellation'),
    },
  ];
}
