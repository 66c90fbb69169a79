import Decimal from 'decimal.js';
import type { EntityRecord } from '../entities/registry';
import { subtractAmount, sumAmounts } from '../invoices/invoiceTotals';
import { groupRelatedInvoices, listInvoicesInForce } from '../payments/invoiceAccount';
import { listEffectiveEntries } from '../work/workEntries';

type Invoice = EntityRecord<'invoice'>;
export type Reminder = EntityRecord<'reminder'>;

/** The records of one property. */
export interface ReminderRecords {
  invoices: readonly Invoice[];
  /** With voids. */
  reminders: readonly Reminder[];
}

/** What is still owed on `invoices` together. */
export function sumOpenAmounts(invoices: readonly Invoice[]): string {
  return sumAmounts(invoices.map(({ total, paidAmount }) => subtractAmount(total, paidAmount)));
}

/** Whether the reminder was voided, or demands more than a payment or cancellation has left. */
export function isReminderObsolete(
  { id, invoiceId, feeInvoiceId, amount }: Reminder,
  { invoices, reminders }: ReminderRecords,
): boolean {
  if (reminders.some(({ voidsId }) => voidsId === id)) return true;
  const demandedInvoices = listInvoicesInForce(invoices).filter(
    (invoice) => invoice.id === invoiceId || invoice.id === feeInvoiceId,
  );
  return new Decimal(sumOpenAmounts(demandedInvoices)).lt(amount);
}

/** KÜO § 6(2): once for an invoice with its corrections, and never for a reminder fee itself. */
export function isReminderFeeDue(
  invoiceId: string,
  { invoices, reminders }: ReminderRecords,
): boolean {
  const relatedIds =
    groupRelatedInvoices(invoices)
      .map((group) => group.map(({ id }) => id))
      .find((ids) => ids.includes(invoiceId)) ?? [];
  return !listEffectiveEntries(reminders).some(
    (reminder) =>
      reminder.feeInvoiceId !== null &&
      (relatedIds.includes(reminder.invoiceId) || relatedIds.includes(reminder.feeInvoiceId)),
  );
}
