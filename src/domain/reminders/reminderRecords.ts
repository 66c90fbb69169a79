import Decimal from 'decimal.js';
import type { EntityRecord } from '../entities/registry';
import { hasVoid, listEffectiveRecords } from '../entities/voids';
import {
  groupRelatedInvoices,
  listInvoicesInForce,
  sumOpenAmounts,
} from '../payments/invoiceAccount';
import type { RecordReader } from '../sync/recordReader';

type Invoice = EntityRecord<'invoice'>;
export type Reminder = EntityRecord<'reminder'>;

/** The records of one property. */
interface ReminderRecords {
  invoices: readonly Invoice[];
  /** With voids. */
  reminders: readonly Reminder[];
}

/**
 * Whether the document is the letter of a reminder that was voided, or that demands more than a
 * payment or cancellation has left.
 */
export async function isObsoleteReminderLetter(
  readRecords: RecordReader,
  documentId: string,
): Promise<boolean> {
  const [letter] = await readRecords('document', { id: [documentId] });
  if (!letter?.propertyId || !letter.sourceId) return false;
  const propertyId = [letter.propertyId];
  const reminders = await readRecords('reminder', { propertyId });
  const reminder = reminders.find(({ id }) => id === letter.sourceId);
  if (!reminder) return false;
  if (hasVoid(reminders, reminder.id)) return true;
  const demandedInvoices = listInvoicesInForce(await readRecords('invoice', { propertyId })).filter(
    ({ id }) => id === reminder.invoiceId || id === reminder.feeInvoiceId,
  );
  return new Decimal(sumOpenAmounts(demandedInvoices)).lt(reminder.amount);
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
  return !listEffectiveRecords(reminders).some(
    (reminder) =>
      reminder.feeInvoiceId !== null &&
      (relatedIds.includes(reminder.invoiceId) || relatedIds.includes(reminder.feeInvoiceId)),
  );
}
