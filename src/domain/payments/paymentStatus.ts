import Decimal from 'decimal.js';
import type { EntityValues } from '../entities/registry';

export type PaymentStatus =
  | 'draft'
  | 'cancellation'
  | 'cancelled'
  | 'paidCash'
  | 'paid'
  | 'overpaid'
  | 'nothingDue'
  | 'overdue'
  | 'partlyPaid'
  | 'unpaid';

type PaymentValues = Pick<
  EntityValues<'invoice'>,
  'status' | 'cancelsInvoiceId' | 'total' | 'paidCash' | 'paidOn' | 'paidAmount' | 'dueOn'
>;

export function getPaymentStatus(
  invoice: PaymentValues,
  isCancelled: boolean,
  today: string,
): PaymentStatus {
  if (invoice.status === 'draft') return 'draft';
  if (invoice.cancelsInvoiceId !== null) return 'cancellation';
  if (isCancelled) return 'cancelled';
  // Version 1.0 issued such invoices.
  if (new Decimal(invoice.total).lte(0)) return 'nothingDue';
  const paidAmount = new Decimal(invoice.paidAmount);
  if (paidAmount.gt(invoice.total)) return 'overpaid';
  if (invoice.paidOn !== null) return invoice.paidCash ? 'paidCash' : 'paid';
  if (invoice.dueOn !== null && invoice.dueOn < today) return 'overdue';
  return paidAmount.gt(0) ? 'partlyPaid' : 'unpaid';
}
