import { loadBillingRecords } from '../../database/queries/invoices';
import type { BillingProposal } from '../../domain/billing/proposals';
import type { DocumentReference } from '../../domain/entities/email';
import { AppError } from '../../domain/errors/appError';
import { listUnbilledWork, type BillingRecords } from '../../domain/invoices/billedWork';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { listChangedFields } from '../../domain/sync/recordValues';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { DocumentTransaction } from '../documents/documentTransaction';
import { issueInvoice } from '../invoices/issueInvoice';

/** A proposal as the master confirmed it. */
export interface BillingRequest {
  propertyId: string;
  entryIds: string[];
  draft: InvoiceDraft;
}

/** By recipient, so that one customer's invoices leave the printer together. */
export function buildBillingRequests(proposals: readonly BillingProposal[]): BillingRequest[] {
  return sortNaturally(proposals, ({ draft }) => draft.recipient?.name ?? '').map(
    ({ entries, draft }) => ({
      propertyId: draft.propertyId,
      entryIds: entries.map(({ id }) => id),
      draft,
    }),
  );
}

/** Throws `proposalOutdated` if the work or the stored draft has changed since the request. */
export async function issueBillingRequest(
  transaction: DocumentTransaction,
  request: BillingRequest,
): Promise<DocumentReference[]> {
  const { propertyId, draft } = request;
  if (!isCurrent(request, await loadBillingRecords(transaction.writer.db, propertyId))) {
    throw new AppError(
      'proposalOutdated',
      `The work or draft at property ${propertyId} has changed`,
    );
  }
  const runDraft = { ...draft, paidCash: false, isFromBillingRun: true };
  const invoice = await issueInvoice(transaction, runDraft, null);
  return [{ entity: 'invoice', recordId: invoice.id }];
}

function isCurrent({ entryIds, draft }: BillingRequest, records: BillingRecords): boolean {
  const unbilledIds = new Set(listUnbilledWork(records).map(({ id }) => id));
  if (!entryIds.every((id) => unbilledIds.has(id))) return false;
  if (!draft.id) return true;
  const stored = records.invoices.find(({ id }) => id === draft.id);
  const { recipient, serviceDate, items, taxRate, paidCash, notes } = draft;
  const confirmedValues = { recipient, serviceDate, items, taxRate, paidCash, notes };
  return stored !== undefined && listChangedFields(stored, confirmedValues).length === 0;
}
