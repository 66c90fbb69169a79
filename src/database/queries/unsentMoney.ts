import type { Database } from '../schema';

/** The issued invoices, payments and revocations that this device has and the server lacks. */
export async function countUnsentMoneyRecords(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('syncOp')
    .leftJoin('invoice', 'invoice.id', 'syncOp.recordId')
    .select(({ fn }) => fn.count<number>('syncOp.recordId').distinct().as('count'))
    .where('syncOp.baseVersion', '=', 0)
    .where((eb) =>
      eb.or([
        eb('syncOp.entity', 'in', ['payment', 'mandateRevocation']),
        eb('invoice.status', '!=', 'draft'),
      ]),
    )
    .executeTakeFirstOrThrow();
  return count;
}
