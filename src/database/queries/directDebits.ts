import { isInCollection, loadDebitItems, type DebitItem } from '../../domain/banking/directDebits';
import type { Database } from '../schema';
import { buildValueList } from '../sync/recordRows';
import { IS_UNPAID } from './invoices';
import { createRecordReader } from './recordReader';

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

/** The unpaid invoices whose customers can expect a direct debit. */
export async function listInvoiceIdsInCollection(db: Database, today: string): Promise<string[]> {
  const items = await listDebitItems(db, today);
  return items.filter(isInCollection).map(({ invoiceId }) => invoiceId);
}
