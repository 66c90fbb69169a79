import { sql, type SqlBool } from 'kysely';
import type { AccountUser } from '../../domain/account/account';
import type { EntityRecord } from '../../domain/entities/registry';
import { IS_COUNTED } from '../../domain/invoices/countedInvoices';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import type { Database } from '../schema';

interface AmountSummary {
  invoiceCount: number;
  total: string;
}

interface CashDay {
  date: string;
  total: string;
  takings: (AmountSummary & { userId: string | null; userName: string | null })[];
}

const CASH_DATE = sql<string>`"invoice"."issuedOn"`;
// The literal matches the condition of the index `invoice_cash`.
const IS_CASH = sql<SqlBool>`"invoice"."paidCash" = 1`;
const IS_IN_FORCE = sql<SqlBool>`"invoice"."status" != 'draft'
  and "invoice"."cancelsInvoiceId" is null
  and "invoice"."id" not in (
    select "cancelsInvoiceId" from ${sql.table('invoice')} where "cancelsInvoiceId" is not null)`;
export const IS_UNPAID = sql<SqlBool>`"invoice"."paidOn" is null and "invoice"."paidCash" = 0 and ${IS_IN_FORCE}`;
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
    .where(IS_COUNTED)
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

export async function filterCancelledIds(db: Database, invoiceIds: string[]): Promise<string[]> {
  const cancellations = await db
    .selectFrom('invoice')
    .select('cancelsInvoiceId')
    .where('cancelsInvoiceId', 'in', invoiceIds)
    .execute();
  return cancellations.flatMap(({ cancelsInvoiceId }) => cancelsInvoiceId ?? []);
}

/** The issued invoice of an appointment, unless it was cancelled. */
export async function findAppointmentInvoice(
  db: Database,
  propertyId: string,
  appointmentId: string | null,
): Promise<EntityRecord<'invoice'> | null> {
  if (!appointmentId) return null;
  const invoice = await db
    .selectFrom('invoice')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('appointmentId', '=', appointmentId)
    .where(IS_IN_FORCE)
    .executeTakeFirst();
  return invoice ?? null;
}

export async function summarizeUnpaid(db: Database): Promise<AmountSummary> {
  const { totals } = await db
    .selectFrom('invoice')
    .select(JOINED_TOTALS.as('totals'))
    .where(IS_UNPAID)
    .executeTakeFirstOrThrow();
  return summarizeTotals(totals);
}

/**
 * Cash by day and employee, newest first. A cancellation counts negatively on its own day. An
 * employee gets only their own takings, because their device lacks most of their colleagues'.
 */
export async function listCashDays(
  db: Database,
  viewer: Pick<AccountUser, 'id' | 'role'>,
  range: { date: string } | { dayCount: number },
): Promise<CashDay[]> {
  const cashInvoices = db
    .selectFrom('invoice')
    .where(IS_CASH)
    .$if(viewer.role !== 'master', (query) => query.where('invoice.userId', '=', viewer.id));
  const dates =
    'date' in range
      ? [range.date]
      : cashInvoices
          .select(CASH_DATE.as('date'))
          .distinct()
          .orderBy(CASH_DATE, 'desc')
          .limit(range.dayCount);
  const rows = await cashInvoices
    .leftJoin('user', 'user.id', 'invoice.userId')
    .select([
      CASH_DATE.as('date'),
      'invoice.userId',
      'user.name as userName',
      JOINED_TOTALS.as('totals'),
    ])
    .where(CASH_DATE, 'in', dates)
    .where(IS_COUNTED)
    .where('invoice.status', '!=', 'draft')
    .groupBy([CASH_DATE, 'invoice.userId'])
    .orderBy(CASH_DATE, 'desc')
    .orderBy('user.name')
    .execute();

  return [...new Set(rows.map(({ date }) => date))].map((date) => {
    const takings = rows
      .filter((row) => row.date === date)
      .map(({ userId, userName, totals }) => ({ userId, userName, ...summarizeTotals(totals) }));
    return { date, takings, total: sumAmounts(takings.map(({ total }) => total)) };
  });
}
