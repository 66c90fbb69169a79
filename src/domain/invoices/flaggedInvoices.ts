import { indexByProperty } from '../collections/indexByProperty';
import type { EntityRecord } from '../entities/registry';
import { listFieldValues, type RecordReader } from '../sync/recordReader';
import { findDuplicateInvoice } from './duplicateInvoices';

type Invoice = EntityRecord<'invoice'>;

/**
 * The ids of those `invoices` that an open `billedTwice` flag concerns. A flag names only the invoice
 * that reached the server last, which may be the one that the customer has paid.
 */
export async function loadBilledTwiceIds(
  readRecords: RecordReader,
  invoices: readonly Invoice[],
): Promise<Set<string>> {
  const flags = await readRecords('reviewFlag', {
    propertyId: listFieldValues(invoices, 'propertyId'),
    reason: ['billedTwice'],
  });
  const openFlags = flags.filter(({ reviewedAt }) => !reviewedAt);
  if (openFlags.length === 0) return new Set();
  const listFlaggedInvoices = indexByProperty(
    await readRecords('invoice', { id: listFieldValues(openFlags, 'recordId') }),
  );
  const concernedInvoices = invoices.filter((invoice) =>
    listFlaggedInvoices(invoice.propertyId).some((flagged) => mayBillSameWork(flagged, invoice)),
  );
  return new Set(listFieldValues(concernedInvoices, 'id'));
}

function mayBillSameWork(invoice: Invoice, other: Invoice): boolean {
  if (findDuplicateInvoice(invoice, [other])) return true;
  const areForDifferentFlats = listFieldValues([invoice, other], 'billedUnitId').length > 1;
  return invoice.serviceDate === other.serviceDate && !areForDifferentFlats;
}
