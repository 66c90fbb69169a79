import { sql } from 'kysely';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import type { Database } from '../schema';

export interface DebitBatchRow {
  id: string;
  createdAt: string;
  collectionCount: number;
  total: string;
  firstDate: string;
  state: 'submitted' | 'executed' | 'withdrawn';
}

/** Newest first. */
export async function listDebitBatches(db: Database, limit: number): Promise<DebitBatchRow[]> {
  const batches = db
    .selectFrom('debitBatch')
    .select(['id', 'createdAt'])
    .orderBy('createdAt', 'desc')
    .limit(limit);
  // A void counts as −1, so that it cancels its payment.
  const debitCount = sql`(
    select sum(iif("payment"."voidsId" is null, 1, -1)) from ${sql.table('payment')}
    where "payment"."propertyId" = "item"."propertyId"
      and "payment"."invoiceId" = "item"."invoiceId" and "payment"."method" = 'directDebit')`;
  const rows = await db
    .selectFrom(batches.as('batch'))
    .innerJoin('debitCollection as item', 'item.batchId', 'batch.id')
    .select([
      'batch.id',
      'batch.createdAt',
      // Joined as text, because SQLite would add the amounts in floating point.
      sql<string | null>`group_concat("amount") filter (where "voidsId" is null)`.as('amountList'),
      sql<string>`min("date")`.as('firstDate'),
      sql<number>`count("voidsId")`.as('voidCount'),
      sql<number>`total(${debitCount})`.as('paymentCount'),
    ])
    .groupBy('batch.id')
    .orderBy('batch.createdAt', 'desc')
    .execute();
  return rows.map(({ amountList, voidCount, paymentCount, ...batch }) => {
    const amounts = amountList?.split(',') ?? [];
    const bankState = paymentCount > 0 ? 'executed' : 'submitted';
    return {
      ...batch,
      collectionCount: amounts.length,
      total: sumAmounts(amounts),
      state: voidCount > 0 ? 'withdrawn' : bankState,
    };
  });
}
