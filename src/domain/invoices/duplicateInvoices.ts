import type { BilledFee } from '../entities/invoice';
import type { EntityRecord } from '../entities/registry';
import { listInvoicesInForce } from '../payments/invoiceAccount';
import { listWorkEntryIds } from './billedWork';

type Invoice = EntityRecord<'invoice'>;
type Candidate = Pick<Invoice, 'draftId' | 'replacesInvoiceId' | 'items' | 'billedFees'>;

/**
 * The invoice among a property's `others` that was issued from the same draft, or that is in force
 * and replaces the same invoice or names the same work or fee.
 */
export function findDuplicateInvoice(
  { draftId, replacesInvoiceId, items, billedFees }: Candidate,
  others: readonly Invoice[],
): Invoice | undefined {
  const workEntryIds = new Set(listWorkEntryIds(items));
  return (
    others.find((other) => draftId !== null && other.draftId === draftId) ??
    listInvoicesInForce(others).find(
      (other) =>
        (replacesInvoiceId !== null && other.replacesInvoiceId === replacesInvoiceId) ||
        listWorkEntryIds(other.items).some((id) => workEntryIds.has(id)) ||
        billedFees.some((fee) => billsFee(other, fee)),
    )
  );
}

export function billsFee({ billedFees }: Invoice, { sourceId, unitId }: BilledFee): boolean {
  return billedFees
    .filter((fee) => fee.sourceId === sourceId)
    .some((fee) => [fee.unitId, ...(fee.coveredUnitIds ?? [])].includes(unitId));
}
