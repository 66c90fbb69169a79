import { findCancellation, findHighestSequence } from '../../database/queries/invoices';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { getRecord } from '../../database/queries/records';
import { addToDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { AppError } from '../../domain/errors/appError';
import { assertIssuable, type InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { buildInvoiceNumber, buildSeriesPrefix } from '../../domain/invoices/invoiceNumber';
import { calculateTotals, negateItems } from '../../domain/invoices/invoiceTotals';
import type { DocumentTransaction } from '../documents/documentTransaction';
import {
  captureLetterValues,
  deleteDraftIfStored,
  queueRecordPdf,
} from '../documents/letterRecords';
import type { Session } from '../session/session';
import { buildInvoiceInput, saveInvoiceDraft } from './invoiceDrafts';

type Invoice = EntityRecord<'invoice'>;

/** Gives the draft its number as a new, read-only record, and deletes the stored draft. */
export async function issueInvoice(
  transaction: DocumentTransaction,
  draft: InvoiceDraft,
  signatureId: string | null,
): Promise<Invoice> {
  const { writer, user, letterhead, today } = transaction;
  assertIssuable(draft, letterhead.issuer);
  const { paymentTermDays } = await getRecord(writer.db, 'district', user.districtId);
  const invoice = await createNumberedInvoice(transaction, {
    ...buildInvoiceInput(draft, letterhead),
    ...(await captureLetterValues(writer.db, transaction, draft)),
    serviceDate: draft.serviceDate ?? today,
    dueOn: draft.paidCash ? null : addToDate(today, paymentTermDays, 'days'),
    paidOn: draft.paidCash ? today : null,
    signatureId,
    status: signatureId ? 'signed' : 'issued',
  });
  await deleteDraftIfStored(writer, 'invoice', draft.id);
  return invoice;
}

/** Issues the cancellation copy (UStDV § 31(5)): its own number, and the original's amounts negated. */
export async function cancelInvoice(
  transaction: DocumentTransaction,
  invoiceId: string,
): Promise<Invoice> {
  const { writer, letterhead, today } = transaction;
  const original = await getRecord(writer.db, 'invoice', invoiceId);
  if (
    original.status === 'draft' ||
    original.cancelsInvoiceId ||
    (await findCancellation(writer.db, invoiceId))
  ) {
    throw new AppError(
      'invoiceNotCancellable',
      `invoice ${invoiceId} is a draft, a cancellation or cancelled`,
    );
  }
  const { propertyId, appointmentId, recipient, serviceDate, taxRate, paidCash, language } =
    original;
  const items = negateItems(original.items);
  return createNumberedInvoice(transaction, {
    ...(await captureLetterValues(writer.db, transaction, original)),
    // The VAT that the original showed is reversed even if the firm's tax status has changed.
    issuer: { ...letterhead.issuer, smallBusiness: original.issuer?.smallBusiness ?? false },
    propertyId,
    appointmentId,
    recipient,
    serviceDate,
    language,
    items,
    taxRate,
    total: calculateTotals(items, taxRate).total,
    paidCash,
    paidOn: paidCash ? today : null,
    cancelsInvoiceId: invoiceId,
    status: 'issued',
  });
}

/** Cancels an invoice and returns a new draft with its content. */
export async function correctInvoice(
  transaction: DocumentTransaction,
  invoiceId: string,
): Promise<Invoice> {
  await cancelInvoice(transaction, invoiceId);
  const original = await getRecord(transaction.writer.db, 'invoice', invoiceId);
  return saveInvoiceDraft(transaction, { ...original, id: undefined });
}

/** Records the date on which a transfer arrived, or clears it with null. */
export async function savePaymentDate(
  { store }: Pick<Session, 'store'>,
  invoiceId: string,
  paidOn: string | null,
): Promise<void> {
  await store.write((writer) => writer.updateRecord('invoice', invoiceId, { paidOn }));
}

async function createNumberedInvoice(
  transaction: DocumentTransaction,
  input: EntityInput<'invoice'>,
): Promise<Invoice> {
  const invoice = await transaction.writer.createRecord('invoice', {
    ...input,
    userId: transaction.user.id,
    number: await allocateNumber(transaction),
    createdAt: transaction.timestamp,
  });
  await queueRecordPdf(transaction, 'invoice', invoice);
  return invoice;
}

// A counter of its own, because eviction and erasure remove issued invoices from the device.
async function allocateNumber({ writer, user, device }: DocumentTransaction): Promise<string> {
  const seriesPrefix = buildSeriesPrefix(user.id, device.number);
  const counterKey = `invoiceSequence:${seriesPrefix}`;
  const lastSequence =
    (await findLocalValue<number>(writer.db, counterKey)) ??
    (await findHighestSequence(writer.db, seriesPrefix));
  await saveLocalValue(writer.db, counterKey, lastSequence + 1);
  return buildInvoiceNumber(seriesPrefix, lastSequence + 1);
}
