import { listTypedNumberPrefixes } from '../../domain/invoices/invoiceNumber';
import type { Database } from '../schema';

// More matches than this fill a page sooner along the list's own index.
const MAX_MATCH_COUNT = 100;

/**
 * The properties of the invoices whose number `text` names or begins, from the index
 * `invoice_number`. Null if `text` has no number, or too little of one to narrow a search.
 */
export async function findNumberedProperties(db: Database, text: string): Promise<string[] | null> {
  const prefixes = listTypedNumberPrefixes(text);
  if (prefixes.length === 0) return null;
  const invoices = await db
    .selectFrom('invoice')
    .select('propertyId')
    // The colon follows the digits in ASCII.
    .where(({ or, between }) =>
      or(prefixes.map((prefix) => between('number', prefix, `${prefix}:`))),
    )
    .limit(MAX_MATCH_COUNT + 1)
    .execute();
  return invoices.length > MAX_MATCH_COUNT ? null : invoices.map(({ propertyId }) => propertyId);
}
