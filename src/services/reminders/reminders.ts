import { listContacts } from '../../database/queries/contacts';
import { loadFeeTable } from '../../database/queries/fees';
import { loadOverdueInvoices } from '../../database/queries/overdueInvoices';
import { findCancellation } from '../../database/queries/invoices';
import { markPdfPending } from '../../database/queries/pendingPdfs';
import { findRecord, getRecord, listPropertyRecords } from '../../database/queries/records';
import { getLocale } from '../../documents/frame/locale';
import type { ReportRequest } from '../../documents/kinds';
import { addDays } from '../../domain/dates/calendarDate';
import type { DocumentReference } from '../../domain/entities/email';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityRecord } from '../../domain/entities/registry';
import type { ReminderStage } from '../../domain/entities/reminder';
import { deriveVoidId } from '../../domain/entities/voids';
import { AppError } from '../../domain/errors/appError';
import { buildFeeItems } from '../../domain/fees/feeLines';
import { calculateTotals } from '../../domain/invoices/invoiceTotals';
import { sumOpenAmounts } from '../../domain/payments/invoiceAccount';
import { buildDebtorRecipient } from '../../domain/reminders/debtorRecipient';
import type { OverdueInvoice } from '../../domain/reminders/overdueInvoices';
import { isReminderFeeDue } from '../../domain/reminders/reminderRecords';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { storeReport } from '../documents/storeReport';
import { findSourceReport } from '../documents/versionState';
import { issueFeeDraft } from '../fees/feeInvoices';
import { cancelInvoice } from '../invoices/cancelInvoice';

type Invoice = EntityRecord<'invoice'>;

export interface ReminderRequest {
  propertyId: string;
  invoiceId: string;
  stage: ReminderStage;
}

const MIN_DEADLINE_DAYS = 7;

export function buildReminderRequests(items: readonly OverdueInvoice[]): ReminderRequest[] {
  return items.flatMap(({ invoice, dueStage }) =>
    dueStage ? { propertyId: invoice.propertyId, invoiceId: invoice.id, stage: dueStage } : [],
  );
}

export function buildLetterRequest({
  id,
  stage,
}: {
  id: string;
  stage: ReminderStage;
}): ReportRequest {
  return { type: stage === 'authority' ? 'collectionRequest' : 'paymentReminder', reminderId: id };
}

/**
 * Records the reminder for what is open now, and returns its letter and enclosures. Throws
 * `reminderObsolete` unless the stage is still due.
 */
export async function issueReminder(
  transaction: DocumentTransaction,
  { propertyId, invoiceId, stage }: ReminderRequest,
): Promise<DocumentReference[]> {
  const { writer, user, today, timestamp } = transaction;
  const overdueInvoices = await loadOverdueInvoices(writer.db, today, propertyId);
  const overdue = overdueInvoices.find(({ invoice }) => invoice.id === invoiceId);
  if (overdue?.dueStage !== stage) {
    throw new AppError('reminderObsolete', `stage ${stage} is not due for invoice ${invoiceId}`);
  }
  const reminders = await listPropertyRecords(writer.db, 'reminder', propertyId);
  const voids = reminders.filter((other) => other.invoiceId === invoiceId && other.voidsId);
  // Two devices that issue the same stage write one record.
  const id = deriveRecordId(invoiceId, `reminder/${stage}/${voids.length}`);
  const feeInvoice =
    stage === 'statutory'
      ? await issueReminderFeeInvoice(transaction, overdue.invoice, id)
      : overdue.feeInvoice;
  const feeInvoices = feeInvoice ? [feeInvoice] : [];
  const { paymentTermDays } = await getRecord(writer.db, 'district', user.districtId);
  const dueOn = addDays(today, Math.max(MIN_DEADLINE_DAYS, paymentTermDays));
  const isApplication = stage === 'authority';
  await writer.createRecord('reminder', {
    id,
    propertyId,
    invoiceId,
    stage,
    date: today,
    dueOn: isApplication ? null : dueOn,
    amount: sumOpenAmounts([overdue.invoice, ...feeInvoices]),
    feeInvoiceId: feeInvoice?.id,
    userId: user.id,
    createdAt: timestamp,
  });
  const letter = await storeReport(transaction, buildLetterRequest({ id, stage }));
  return [
    { entity: 'document', recordId: letter.id },
    ...(isApplication ? await prepareEvidence(transaction, overdue) : []),
    ...feeInvoices.map((invoice) => ({ entity: 'invoice', recordId: invoice.id }) as const),
  ];
}

/** Takes a reminder back, so that its stage is due again, and cancels the fee that it charged. */
export async function voidReminder(
  transaction: DocumentTransaction,
  reminderId: string,
): Promise<void> {
  const { writer, user, timestamp } = transaction;
  const voidId = deriveVoidId(reminderId);
  if (await findRecord(writer.db, 'reminder', voidId)) return;
  const { version, updatedAt, ...reminder } = await getRecord(writer.db, 'reminder', reminderId);
  await writer.createRecord('reminder', {
    ...reminder,
    id: voidId,
    voidsId: reminderId,
    userId: user.id,
    createdAt: timestamp,
  });
  const { stage, feeInvoiceId } = reminder;
  if (stage === 'statutory' && feeInvoiceId && !(await findCancellation(writer.db, feeInvoiceId))) {
    await cancelInvoice(transaction, feeInvoiceId);
  }
}

/**
 * KÜO Anlage 3 no. 4, as an invoice of its own: it then counts in balances, journals and exports
 * like any other. Null if no fee is due.
 */
async function issueReminderFeeInvoice(
  transaction: DocumentTransaction,
  invoice: Invoice,
  reminderId: string,
): Promise<Invoice | null> {
  const {
    writer: { db },
    letterhead,
    today,
  } = transaction;
  const { id, propertyId, number } = invoice;
  const records = {
    invoices: await listPropertyRecords(db, 'invoice', propertyId),
    reminders: await listPropertyRecords(db, 'reminder', propertyId),
  };
  const items = buildFeeItems({ '4': 1 }, await loadFeeTable(db, today));
  // The master can set the row's rate to 0.
  if (!isReminderFeeDue(id, records) || calculateTotals(items, '0').total === '0.00') return null;
  return issueFeeDraft(transaction, {
    propertyId,
    recipient: buildDebtorRecipient(invoice, {
      property: await getRecord(db, 'property', propertyId),
      contacts: await listContacts(db, propertyId),
    }),
    serviceDate: today,
    // The fee is not for labour.
    items: items.map((item) => ({ ...item, isMaterial: true })),
    // The reminder asks for one transfer of both amounts.
    avoidsDirectDebit: true,
    notes: getLocale(letterhead.language).t('reminder.feeNote', { number }),
    billedFees: [{ sourceId: reminderId, unitId: null }],
  });
}

/** The unpaid invoice and its reminder, which the authority needs to see. */
async function prepareEvidence(
  { writer: { db } }: DocumentTransaction,
  { invoice, lastReminder }: OverdueInvoice,
): Promise<DocumentReference[]> {
  const invoiceReference = { entity: 'invoice', recordId: invoice.id } as const;
  if (!invoice.pdfUri) await markPdfPending(db, invoiceReference);
  const letter = lastReminder && (await findSourceReport(db, invoice.propertyId, lastReminder.id));
  return letter
    ? [invoiceReference, { entity: 'document', recordId: letter.id }]
    : [invoiceReference];
}
