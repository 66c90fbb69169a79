import type { EntityValues } from '../entities/registry';

export type PaymentStatus =
  'draft' | 'cancellation' | 'cancelled' | 'paidCash' | 'paid' | 'overdue' | 'unpaid';

type PaymentValues = Pick<
  EntityValues<'invoice'>,
  'status' | 'cancelsInvoiceId' | 'paidCash' | 'paidOn' | 'dueOn'
>;

export function getPaymentStatus(
  invoice: PaymentValues,
  isCancelled: boolean,
  today: string,
): PaymentStatus {
  if (invoice.status === 'draft') return 'draft';
  if (invoice.cancelsInvoiceId !== null) return 'cancellation';
  if (isCancelled) return 'cancelled';
  if (invoice.paidCash) return 'paidCash';
  if (invoice.paidOn !== null) return 'paid';
  return invoice.dueOn !== null && invoice.dueOn < today ? 'overdue' : 'unpaid';
}
