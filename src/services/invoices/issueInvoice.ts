import { listContacts } from '../../database/queries/contacts';
import { loadBillingRecords } from '../../database/queries/invoices';
import { getRecord } from '../../database/queries/records';
import type { Database } from '../../database/schema';
import type { EntityRecord } from '../../domain/entities/registry';
import { assertFeeRecipient } from '../../domain/fees/feeRecipient';
import {
  isWorkOfOccasion,
  linkItemsToWork,
  listUnbilledWork,
} from '../../domain/invoices/billedWork';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import {
  assertIssuable,
  buildDueValues,
  resolveInvoiceTerms,
} from '../../domain/invoices/invoiceTerms';
import type { InvoiceItem } from '../../domain/invoices/invoiceTotals';
import { buildAttestedPayment } from '../../domain/payments/payments';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { deleteDraftIfStored } from '../documents/letterRecords';
import {
  assertNotIssued,
  buildLetterInput,
  loadBilledUnitId,
  loadInvoiceContext,
} from './invoiceDrafts';
import { createNumberedInvoice } from './numberedInvoice';

/**
 * Gives the draft its number as a new, read-only record, and deletes the stored draft. A cash invoice
 * gets the payment of the amount due.
 */
export async function issueInvoice(
  transaction: DocumentTransaction,
  draft: InvoiceDraft,
  signatureId: string | null,
): Promise<EntityRecord<'invoice'>> {
  const { writer, user, today } = transaction;
  const { db } = writer;
  const context = await loadInvoiceContext(db, { districtId: user.districtId, today }, draft);
  assertIssuable(draft, context);
  if (draft.isStatutoryFee) {
    assertFeeRecipient(draft.recipient, await listContacts(db, draft.propertyId));
  }
  await assertNotIssued(db, draft);
  const serviceDate = draft.serviceDate ?? today;
  const terms = resolveInvoiceTerms(draft, context);
  const methods = terms.method
    ? [terms.method]
    : context.carriedPayments.map(({ method }) => method);
  const billedUnitId = await loadBilledUnitId(db, draft);
  const invoice = await createNumberedInvoice(transaction, {
    ...(await buildLetterInput(db, transaction, draft, terms)),
    items: await linkBilledWork(db, { ...draft, serviceDate, billedUnitId, items: terms.items }),
    billedUnitId,
    isFromBillingRun: draft.isFromBillingRun,
    draftId: draft.id ?? null,
    serviceDate,
    paidCash: methods.every((method) => method === 'cash'),
    ...buildDueValues(terms, context),
    signatureId,
    status: signatureId ? 'signed' : 'issued',
  });
  if (terms.method === 'cash') {
    await writer.createRecord('payment', {
      ...buildAttestedPayment(invoice),
      amount: terms.amountDue,
    });
  }
  await deleteDraftIfStored(writer, 'invoice', draft.id);
  // Read again for its rollup.
  return getRecord(db, 'invoice', invoice.id);
}

/** The draft's items, each naming the unbilled work of its task on that day or appointment. */
async function linkBilledWork(
  db: Database,
  draft: InvoiceDraft & { billedUnitId: string | null },
): Promise<InvoiceItem[]> {
  if (draft.items.every(({ workEntryIds }) => workEntryIds?.length)) return draft.items;
  const records = await loadBillingRecords(db, draft.propertyId);
  const entries = listUnbilledWork(records).filter((entry) =>
    isWorkOfOccasion(entry, draft, records.visits),
  );
  return linkItemsToWork(draft.items, entries);
}
