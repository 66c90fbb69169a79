import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { EntityRecord } from '../../domain/entities/registry';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import type { Database, DeviceSchema } from '../schema';

export interface AmountSummary {
  invoiceCount: number;
  total: string;
}

export interface CashTaking extends AmountSummary {
  date: string;
  userId: string | null;
  userName: string | null;
}

// These match the expressions of the index `invoice_cash`.
const CASH_DATE = sql<string>`coalesce("invoice"."issuedOn", date("invoice"."updatedAt"))`;
const IS_CASH = sql<SqlBool>`"invoice"."paidCash" = 1`;
// SQLite would add the totals in floating point.
const JOINED_TOTALS = sql<string | null>`group_concat("invoice"."total")`;

function summarizeTotals(joinedTotals: string | null): AmountSummary {
  const totals = joinedTotals?.split(',') ?? [];
  return { invoiceCount: totals.length, total: sumAmounts(totals) };
}

export function listPriceItems(db: Database): Promise<EntityRecord<'priceItem'>[]> {
  return db
    .selectFrom('priceItem')
    .selectAll()
    .orderBy('text', (order) => order.collate('nocase'))
    .execute();
}

export async function findCancellation(
  db: Database,
  invoiceId: string,
): Promise<EntityRecord<'invoice'> | null> {
  const cancellation = await db
    .selectFrom('invoice')
    .selectAll()
    .where('cancelsInvoiceId', '=', invoiceId)
    .executeTakeFirst();
  return cancellation ?? null;
}

/** The highest sequence among the stored invoices of a series, or 0. */
export async function findHighestSequence(db: Database, seriesPrefix: string): Promise<number> {
  const { sequence } = await db
    .selectFrom('invoice')
    .select(
      sql<number | null>`max(cast(substr("number", ${seriesPrefix.length + 1}) as integer))`.as(
        'sequence',
      ),
    )
    .where('number', 'like', `${seriesPrefix}%`)
    .executeTakeFirstOrThrow();
  return sequence ?? 0;
}

export function buildCancelledCondition(
  builder: ExpressionBuilder<DeviceSchema, 'invoice'>,
): Expression<SqlBool> {
  return builder.exists(
    builder
      .selectFrom('invoice as cancellation')
      .select('cancellation.cancelsInvoiceId')
      .whereRef('cancellation.cancelsInvoiceId', '=', 'invoice.id'),
  );
}

export function buildUnpaidCondition(
  builder: ExpressionBuilder<DeviceSchema, 'invoice'>,
): Expression<SqlBool> {
  return builder.and([
    builder('invoice.paidOn', 'is', null),
    builder('invoice.paidCash', '=', false),
    builder('invoice.status', '!=', 'draft'),
    builder('invoice.cancelsInvoiceId', 'is', null),
    builder.not(buildCancelledCondition(builder)),
  ]);
}

export async function summarizeUnpaid(db: Database): Promise<AmountSummary> {
  const { totals } = await db
    .selectFrom('invoice')
    .select(JOINED_TOTALS.as('totals'))
    .where(buildUnpaidCondition)
    .executeTakeFirstOrThrow();
  return summarizeTotals(totals);
}

/** Cash by day and employee, newest first. A cancellation counts negatively on its own day. */
export async function listCashTakings(
  db: Database,
  { userId, date, limit }: { userId?: string; date?: string; limit?: number },
): Promise<CashTaking[]> {
  let query = db
    .selectFrom('invoice')
    .leftJoin('user', 'user.id', 'invoice.userId')
    .select([
      CASH_DATE.as('date'),
      'invoice.userId',
      'user.name as userName',
      JOINED_TOTALS.as('totals'),
    ])
    .where(IS_CASH)
    .groupBy([CASH_DATE, 'invoice.userId'])
    .orderBy(CASH_DATE, 'desc')
    .orderBy('invoice.userId', 'desc');
  if (userId) query = query.where('invoice.userId', '=', userId);
  if (date) query = query.where(CASH_DATE, '=', date);
  if (limit) query = query.limit(limit);
  const rows = await query.execute();
  return rows.map(({ totals, ...row }) => ({ ...row, ...summarizeTotals(totals) }));
}
