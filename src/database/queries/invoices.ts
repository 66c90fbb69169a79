import { sql, type SqlBool } from 'kysely';
import type { EntityRecord } from '../../domain/entities/registry';
import type { BillingRecords } from '../../domain/invoices/billedWork';
import { IS_COUNTED } from '../../domain/invoices/countedInvoices';
import { buildInvoiceNumber } from '../../domain/invoices/invoiceNumber';
import { subtractAmount, sumAmounts } from '../../domain/invoices/invoiceTotals';
import type { Database } from '../schema';
import { IS_CASH } from './payments';
import { listPropertyRecords } from './records';
import { listWorkEntries } from './workEntries';

interface AmountSummary {
  invoiceCount: number;
  total: string;
}

export const IS_IN_FORCE = sql<SqlBool>`"invoice"."status" != 'draft'
  and "invoice"."cancelsInvoiceId" is null
  and "invoice"."id" not in (
    select "cancelsInvoiceId" from ${sql.table('invoice')} where "cancelsInvoiceId" is not null)`;
export const IS_UNPAID = sql<SqlBool>`"invoice"."paidOn" is null
  and cast("invoice"."total" as real) > 0 and ${IS_IN_FORCE}`;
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

/**
 * The highest sequence of a series, and at least `knownSequence`, below which it reads nothing. Cash
 * payments name invoices that have left the device.
 */
export async function findHighestSequence(
  db: Database,
  seriesPrefix: string,
  knownSequence: number,
): Promise<number> {
  const numbers = db
    .selectFrom('invoice')
    .select('number')
    .unionAll(db.selectFrom('payment').select('invoiceNumber as number').where(IS_CASH));
  const { sequence } = await db
    .selectFrom(numbers.as('known'))
    .select(
      sql<number | null>`max(cast(substr("number", ${seriesPrefix.length + 1}) as integer))`.as(
        'sequence',
      ),
    )
    // The colon follows the digits in ASCII. Unlike `like`, a range can use the index.
    .where('number', '>=', buildInvoiceNumber(seriesPrefix, knownSequence + 1))
    .where('number', '<', `${seriesPrefix}:`)
    .executeTakeFirstOrThrow();
  if (sequence === null || sequence <= knownSequence) return knownSequence;
  // As text, 100000 precedes 99999, so only a further search finds it.
  return findHighestSequence(db, seriesPrefix, sequence);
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

/** The number of unpaid invoices, and what is still owed on them. */
export async function summarizeUnpaid(db: Database): Promise<AmountSummary> {
  // Joined as text, because SQLite would add the amounts in floating point.
  const joined = await db
    .selectFrom('invoice')
    .select([
      sql<string | null>`group_concat("total")`.as('totals'),
      sql<string | null>`group_concat(nullif("paidAmount", '0.00'))`.as('paidAmounts'),
    ])
    .where(IS_UNPAID)
    .executeTakeFirstOrThrow();
  const totals = joined.totals?.split(',') ?? [];
  const paidAmounts = joined.paidAmounts?.split(',') ?? [];
  return {
    invoiceCount: totals.length,
    total: subtractAmount(sumAmounts(totals), sumAmounts(paidAmounts)),
  };
}

export async function loadBillingRecords(
  db: Database,
  ...propertyIds: string[]
): Promise<BillingRecords> {
  return {
    entries: await listWorkEntries(db, ...propertyIds),
    visits: await listPropertyRecords(db, 'visit', ...propertyIds),
    invoices: await listPropertyRecords(db, 'invoice', ...propertyIds),
    waivers: await listPropertyRecords(db, 'workWaiver', ...propertyIds),
  };
}
