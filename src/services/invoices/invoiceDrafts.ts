import { loadAddressBook } from '../../database/queries/contacts';
import { listPriceItems } from '../../database/queries/invoices';
import { findRecord, getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { getLocale } from '../../documents/frame/locale';
import type { Letterhead } from '../../documents/frame/page';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { findAddressee } from '../../domain/documents/addressee';
import { buildRecipient } from '../../domain/documents/parties';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { buildValues } from '../../domain/entities/validation';
import {
  buildItemsForTasks,
  getEffectiveTaxRate,
  type InvoiceDraft,
} from '../../domain/invoices/invoiceDraft';
import { calculateTotals } from '../../domain/invoices/invoiceTotals';
import type { DocumentSession, DocumentTransaction } from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { captureLetterValues, renderRecordHtml, saveDraftRecord } from '../documents/letterRecords';
import { printHtml } from '../documents/pdfFiles';

export interface DraftOrigin {
  districtId: string;
  propertyId: string;
  appointmentId?: string;
  today: string;
}

/** A new invoice for the billing contact, with the price list's items for the appointment's tasks. */
export async function proposeInvoice(
  db: Database,
  { districtId, propertyId, appointmentId, today }: DraftOrigin,
): Promise<InvoiceDraft> {
  const district = await getRecord(db, 'district', districtId);
  const property = await getRecord(db, 'property', propertyId);
  const addressee = findAddressee('billing', await loadAddressBook(db, propertyId), null);
  const appointment = await findRecord(db, 'appointment', appointmentId);
  const appointmentDate = appointment ? toLocalDate(appointment.start) : today;
  return {
    propertyId,
    appointmentId: appointment?.id ?? null,
    recipient: buildRecipient(addressee, property),
    serviceDate:
      appointment?.status === 'done' && appointmentDate < today ? appointmentDate : today,
    items: buildItemsForTasks(appointment?.tasks ?? [], await listPriceItems(db)),
    taxRate: getEffectiveTaxRate(district, district.defaultTaxRate),
    paidCash: true,
    notes: null,
  };
}

/** The draft's fields with the tax rate and total that follow from them. */
export function buildInvoiceInput(
  draft: InvoiceDraft,
  { issuer }: Letterhead,
): EntityInput<'invoice'> {
  const { propertyId, appointmentId, recipient, serviceDate, items, paidCash, notes } = draft;
  const taxRate = getEffectiveTaxRate(issuer, draft.taxRate);
  const { total } = calculateTotals(items, taxRate);
  return {
    propertyId,
    appointmentId,
    recipient,
    serviceDate,
    items,
    paidCash,
    notes,
    taxRate,
    total,
  };
}

export function saveInvoiceDraft(
  transaction: DocumentTransaction,
  draft: InvoiceDraft,
): Promise<EntityRecord<'invoice'>> {
  return saveDraftRecord(
    transaction,
    'invoice',
    draft.id,
    buildInvoiceInput(draft, transaction.letterhead),
  );
}

/** Prints the invoice without a number and marked as a draft. */
export async function printInvoiceDraft(
  session: DocumentSession,
  draft: InvoiceDraft,
): Promise<void> {
  const { db } = session.store;
  const letterhead = await loadLetterhead(session);
  const today = toLocalDate(session.platform.clock.getNow());
  const invoice = buildValues('invoice', {
    ...buildInvoiceInput(draft, letterhead),
    ...(await captureLetterValues(db, { letterhead, today }, draft)),
    issuedOn: null,
  });
  const title = getLocale(letterhead.language).t('invoice.draft');
  await printHtml(
    session.platform,
    title,
    await renderRecordHtml(db, letterhead, 'invoice', invoice),
  );
}
