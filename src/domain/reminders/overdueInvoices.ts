import { addDays, addToDate, getLaterDate, toLocalDate } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';
import type { ReminderStage } from '../entities/reminder';
import { listEffectiveRecords } from '../entities/voids';
import { hasAttachment, isDelivered } from '../mail/delivery';
import { sumOpenAmounts } from '../payments/invoiceAccount';
import type { Reminder } from './reminderRecords';

type Invoice = EntityRecord<'invoice'>;

/** The records of one property. */
export interface OverdueRecords {
  /** In force, and not being collected by direct debit. */
  unpaidInvoices: readonly Invoice[];
  /** With voids. */
  reminders: readonly Reminder[];
  letters: readonly Pick<EntityRecord<'document'>, 'id' | 'sourceId'>[];
  /** Oldest first. */
  emails: readonly EntityRecord<'email'>[];
  /** The invoices and letters that wait for a run's print job. */
  unprintedIds: ReadonlySet<string>;
  /** The invoices that an open review flag concerns. */
  billedTwiceIds: ReadonlySet<string>;
}

export interface OverdueInvoice {
  invoice: Invoice;
  /** The invoice of its reminder fee, while that is unpaid. */
  feeInvoice: Invoice | null;
  /** What is open on both. */
  amount: string;
  lastReminder: Reminder | null;
  /** Null after the last stage. */
  nextStage: ReminderStage | null;
  /** The first day on which `nextStage` may be issued. */
  nextStageOn: string;
  /** `nextStage`, once that day has come. */
  dueStage: ReminderStage | null;
  /** Why it is reminded only if the master selects it. */
  caution: 'billedTwice' | 'undelivered' | 'longOverdue' | null;
}

const FREE_WORK_STAGES: ReminderStage[] = ['courtesy', 'formal', 'final'];
const FEE_STAGES: ReminderStage[] = ['statutory', 'authority'];

/** KÜO § 6(2). */
const FEE_WAITING_DAYS = 30;
/** A posted letter counts as having arrived on the fourth day. */
const POSTAL_DAYS = 4;
// So old an invoice that nobody has reminded was more likely paid without an entry.
const LONG_OVERDUE_MONTHS = 6;

/** A reminder fee is demanded together with its invoice, and alone only once that is paid. */
export function listOverdueInvoices(records: OverdueRecords, today: string): OverdueInvoice[] {
  const items = records.unpaidInvoices
    .filter(({ dueOn }) => dueOn !== null && dueOn < today)
    .map((invoice) => describeOverdueInvoice(invoice, records, today));
  return items.filter(({ invoice }) => !items.some(({ feeInvoice }) => feeInvoice === invoice));
}

function describeOverdueInvoice(
  invoice: Invoice,
  records: OverdueRecords,
  today: string,
): OverdueInvoice {
  const stages = invoice.isStatutoryFee ? FEE_STAGES : FREE_WORK_STAGES;
  const lastReminder =
    listEffectiveRecords(records.reminders)
      .filter(({ invoiceId }) => invoiceId === invoice.id)
      .sort((first, second) => stages.indexOf(first.stage) - stages.indexOf(second.stage))
      .at(-1) ?? null;
  const feeInvoice =
    records.unpaidInvoices.find(({ id }) => id === lastReminder?.feeInvoiceId) ?? null;
  const nextStage = stages[lastReminder ? stages.indexOf(lastReminder.stage) + 1 : 0] ?? null;
  const deadline = lastReminder?.dueOn ?? getFirstDeadline(invoice, records, today);

  function findCaution(): OverdueInvoice['caution'] {
    if (records.billedTwiceIds.has(invoice.id)) return 'billedTwice';
    if (isLastLetterUndelivered(invoice, lastReminder, records)) return 'undelivered';
    const isLongOverdue = deadline < addToDate(today, -LONG_OVERDUE_MONTHS, 'months');
    return isLongOverdue && !lastReminder ? 'longOverdue' : null;
  }

  return {
    invoice,
    feeInvoice,
    amount: sumOpenAmounts(feeInvoice ? [invoice, feeInvoice] : [invoice]),
    lastReminder,
    nextStage,
    nextStageOn: addDays(deadline, 1),
    dueStage: deadline < today ? nextStage : null,
    caution: findCaution(),
  };
}

/** The last day on which no reminder may be issued. */
function getFirstDeadline(invoice: Invoice, { emails }: OverdueRecords, today: string): string {
  const dueOn = invoice.dueOn ?? today;
  if (!invoice.isStatutoryFee) return dueOn;
  const waitingEnd = addDays(getArrivalDate(invoice, emails, today), FEE_WAITING_DAYS);
  return getLaterDate(waitingEnd, dueOn);
}

/** On the day on which it was signed or first e-mailed, and otherwise by post. */
function getArrivalDate(invoice: Invoice, emails: OverdueRecords['emails'], today: string): string {
  const issuedOn = invoice.issuedOn ?? today;
  if (invoice.signatureId) return issuedOn;
  const email = emails.find((item) => isDelivered(item) && hasAttachment(item, [invoice.id]));
  return email ? toLocalDate(email.sentAt ?? email.createdAt) : addDays(issuedOn, POSTAL_DAYS);
}

/** Whether the invoice, or its last reminder, is still unprinted or has only unsent e-mails. */
function isLastLetterUndelivered(
  invoice: Invoice,
  lastReminder: Reminder | null,
  { letters, emails, unprintedIds }: OverdueRecords,
): boolean {
  if (!lastReminder && invoice.signatureId) return false;
  const documents = lastReminder
    ? letters.filter(({ sourceId }) => sourceId === lastReminder.id)
    : [invoice];
  const ids = documents.map(({ id }) => id);
  const emailsWithLetter = emails.filter((email) => hasAttachment(email, ids));
  return emailsWithLetter.length > 0
    ? !emailsWithLetter.some(isDelivered)
    : ids.some((id) => unprintedIds.has(id));
}
