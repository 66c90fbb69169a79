import { loadAddressBook } from '../../database/queries/contacts';
import { loadMandateBook } from '../../database/queries/mandates';
import { loadCarriedPayments } from '../../database/queries/payments';
import { getRecord, listPropertyRecords } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import { getLocale } from '../../documents/frame/locale';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { buildValues } from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { findBilledUnitId } from '../../domain/invoices/billedUnit';
import { findDuplicateInvoice } from '../../domain/invoices/duplicateInvoices';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import {
  resolveInvoiceTerms,
  type InvoiceContext,
  type InvoiceTerms,
} from '../../domain/invoices/invoiceTerms';
import type { DocumentSession, DocumentTransaction } from '../documents/documentTransaction';
import { loadLetterhead } from '../documents/letterhead';
import { captureLetterValues, renderRecordHtml, saveDraftRecord } from '../documents/letterRecords';
import { printHtml } from '../documents/pdfFiles';

export async function loadInvoiceContext(
  db: Database,
  { districtId, today }: { districtId: string; today: string },
  draft: Pick<InvoiceDraft, 'propertyId' | 'replacesInvoiceId'>,
): Promise<InvoiceContext> {
  return {
    district: await getRecord(db, 'district', districtId),
    today,
    carriedPayments: await loadCarriedPayments(db, draft),
    mandateBook: await loadMandateBook(db, draft.propertyId, today),
  };
}

export async function loadBilledUnitId(
  db: Database,
  { propertyId, recipient }: InvoiceDraft,
): Promise<string | null> {
  return findBilledUnitId(await loadAddressBook(db, propertyId), recipient);
}

/** The draft's fields with the tax status, rate, net prices and total of `terms`. */
function buildInvoiceInput(
  draft: InvoiceDraft,
  { issuer, taxRate, items, total }: InvoiceTerms,
): EntityInput<'invoice'> {
  const { propertyId, appointmentId, recipient, serviceDate, paidCash, notes } = draft;
  return {
    propertyId,
    appointmentId,
    replacesInvoiceId: draft.replacesInvoiceId ?? null,
    isStatutoryFee: draft.isStatutoryFee ?? false,
    billedFees: draft.billedFees ?? [],
    issuer,
    recipient,
    serviceDate,
    items,
    paidCash,
    notes,
    taxRate,
    total,
  };
}

/** Adds the letter's head as it is now. The issuer keeps the tax status of `terms`. */
export async function buildLetterInput(
  db: Database,
  head: Pick<DocumentTransaction, 'letterhead' | 'today'>,
  draft: InvoiceDraft,
  terms: InvoiceTerms,
): Promise<EntityInput<'invoice'>> {
  return {
    ...buildInvoiceInput(draft, terms),
    ...(await captureLetterValues(db, head, draft)),
    issuer: terms.issuer,
  };
}

/** Throws if the device knows an invoice that was issued from the draft, or bills the same. */
export async function assertNotIssued(db: Database, draft: InvoiceDraft): Promise<void> {
  const {
    id: draftId = null,
    replacesInvoiceId = null,
    billedFees = [],
    items,
    propertyId,
  } = draft;
  const duplicate = findDuplicateInvoice(
    { draftId, replacesInvoiceId, items, billedFees },
    await listPropertyRecords(db, 'invoice', propertyId),
  );
  if (!duplicate) return;
  throw new AppError(
    'invoiceAlreadyIssued',
    `invoice ${duplicate.id} has the same draftId, replacesInvoiceId, workEntryIds or billedFees`,
    { number: duplicate.number ?? '' },
  );
}

export async function saveInvoiceDraft(
  transaction: DocumentTransaction,
  draft: InvoiceDraft,
): Promise<EntityRecord<'invoice'>> {
  const { writer, user, today } = transaction;
  // Only by its id: it would otherwise return under a new one, and could be issued again.
  await assertNotIssued(writer.db, {
    ...draft,
    replacesInvoiceId: null,
    items: [],
    billedFees: [],
  });
  const context = await loadInvoiceContext(
    writer.db,
    { districtId: user.districtId, today },
    draft,
  );
  const input = buildInvoiceInput(draft, resolveInvoiceTerms(draft, context));
  const billedUnitId = await loadBilledUnitId(writer.db, draft);
  return saveDraftRecord(transaction, 'invoice', draft.id, { ...input, billedUnitId });
}

/** Prints the invoice without a number and marked as a draft. */
export async function printInvoiceDraft(
  session: DocumentSession,
  draft: InvoiceDraft,
): Promise<void> {
  const { db } = session.store;
  const letterhead = await loadLetterhead(session);
  const today = toLocalDate(session.platform.clock.getNow());
  const context = await loadInvoiceContext(
    db,
    { districtId: session.user.districtId, today },
    draft,
  );
  const invoice = buildValues('invoice', {
    ...(await buildLetterInput(
      db,
      { letterhead, today },
      draft,
      resolveInvoiceTerms(draft, context),
    )),
    issuedOn: null,
  });
  const title = getLocale(letterhead.language).t('invoice.draft');
  await printHtml(
    session.platform,
    title,
    await renderRecordHtml(db, letterhead, 'invoice', invoice),
  );
}
