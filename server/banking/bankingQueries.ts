import { sql } from 'kysely';
import { listFieldValues } from '../../src/domain/sync/recordReader';
import { matchAny, selectRecords } from '../sync/recordQueries';
import type { BankingTransaction } from './bankingTransaction';

type DistrictDatabase = Pick<BankingTransaction, 'db' | 'districtId'>;
type InvoiceQuery = ReturnType<typeof selectRecords<'invoice'>>;

/** By a collection's id, the date of the statement line that credited or returned it. */
export type BookingDates = Record<'credit' | 'return', Map<string, string>>;

interface BookedId {
  id: string;
  date: string;
  isCredit: boolean;
}

export function selectIssuedInvoices({ db, districtId }: BankingTransaction): InvoiceQuery {
  return selectRecords(db, 'invoice')
    .where('districtId', '=', districtId)
    .where('status', '!=', 'draft');
}

export function selectUnpaidInvoices(transaction: BankingTransaction): InvoiceQuery {
  const isCancelled = sql`exists (
    select from invoice as cancellation
    where cancellation."propertyId" = invoice."propertyId"
      and cancellation."cancelsInvoiceId" = invoice.id)`;
  return selectIssuedInvoices(transaction)
    .where('paidOn', 'is', null)
    .where('cancelsInvoiceId', 'is', null)
    .where(sql<boolean>`not ${isCancelled}`);
}

export async function loadBookingDates(
  transaction: BankingTransaction,
  collections: { id: string }[],
): Promise<BookingDates> {
  const dates: BookingDates = { credit: new Map(), return: new Map() };
  const rows = await listBookedIds(transaction, 'collectionIds', collections);
  for (const { id, date, isCredit } of rows) dates[isCredit ? 'credit' : 'return'].set(id, date);
  return dates;
}

/** The ids of those `payments` that a statement line stands for. */
export async function loadConfirmedIds(
  transaction: DistrictDatabase,
  payments: { id: string }[],
): Promise<Set<string>> {
  return new Set(listFieldValues(await listBookedIds(transaction, 'paymentIds', payments), 'id'));
}

/** Those of `records` that a booking lists in `field`, unless that booking was undone. */
async function listBookedIds(
  { db, districtId }: DistrictDatabase,
  field: 'paymentIds' | 'collectionIds',
  records: { id: string }[],
): Promise<BookedId[]> {
  if (records.length === 0) return [];
  const { rows } = await sql<BookedId>`
    select listed.id, to_char(booking.date, 'YYYY-MM-DD') as date,
      booking.amount::numeric > 0 as "isCredit"
    from "bankBooking" as booking, json_array_elements_text(${sql.ref(field)}) as listed (id)
    where booking."districtId" = ${districtId}
      and listed.id = ${matchAny(listFieldValues(records, 'id'))}
      and booking.id not in (
        select "voidsId" from "bankBooking"
        where "districtId" = ${districtId} and "voidsId" is not null)`.execute(db);
  return rows;
}
