import {
  getCollectionState,
  isInCollection,
  loadDebitItems,
  type CollectionState,
  type DebitItem,
} from '../../domain/banking/directDebits';
import type { Collection } from '../../domain/banking/mandates';
import { listEffectiveRecords } from '../../domain/entities/voids';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';
import { IS_UNPAID } from './invoices';
import { loadAccounts } from './payments';
import { createRecordReader } from './recordReader';
import { listPropertyRecords } from './records';

/** The unpaid invoices that have announced a direct debit: all, or those among `invoiceIds`. */
export async function listDebitItems(
  db: Database,
  today: string,
  invoiceIds?: string[],
): Promise<DebitItem[]> {
  const invoices = await db
    .selectFrom('invoice')
    .selectAll()
    .where(IS_UNPAID)
    .where('mandateId', 'is not', null)
    .$call((query) => (invoiceIds ? query.where('id', 'in', buildValueList(invoiceIds)) : query))
    .orderBy('dueOn')
    .orderBy('number')
    .execute();
  return loadDebitItems(createRecordReader(db), invoices, today);
}

/** The unpaid invoices whose customers can expect a direct debit: all, or those among `invoiceIds`. */
export async function listInvoiceIdsInCollection(
  db: Database,
  today: string,
  invoiceIds?: string[],
): Promise<string[]> {
  const items = await listDebitItems(db, today, invoiceIds);
  return items.filter(isInCollection).map(({ invoiceId }) => invoiceId);
}

/** The latest direct debit on the invoice's account. */
export async function findInvoiceCollection(
  db: Database,
  propertyId: string,
  invoiceId: string,
): Promise<(Collection & { state: CollectionState }) | null> {
  const collections = listEffectiveRecords(
    await listPropertyRecords(db, 'debitCollection', propertyId),
  );
  if (collections.length === 0) return null;
  const accounts = await loadAccounts(db, propertyId);
  const account = accounts.get(invoiceId);
  const collection = collections
    .filter((item) => accounts.get(item.invoiceId) === account)
    .sort((left, right) => left.date.localeCompare(right.date))
    .at(-1);
  if (!account || !collection) return null;
  return { ...collection, state: getCollectionState(collection, account.payments) };
}
