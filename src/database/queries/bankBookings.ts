import { sql } from 'kysely';
import type { EntityRecord } from '../../domain/entities/registry';
import { transliterateText } from '../../domain/text/transliterate';
import type { Database } from '../schema';
import { listRecords } from './records';
import { matchEffective } from './voidConditions';

export interface BookingRow extends EntityRecord<'bankBooking'> {
  /** Those of its first payments. */
  invoiceNumbers: string[];
}

const LISTED_PAYMENT_COUNT = 3;

/** The newest bookings whose payer or text contains `searchText`. */
export async function searchBookings(
  db: Database,
  searchText: string,
  limit: number,
): Promise<BookingRow[]> {
  // SQLite changes the case of ASCII letters only, and banks write MÜLLER or MUELLER.
  const matches = [searchText, searchText.toUpperCase(), transliterateText(searchText)].map(
    (text) => sql<boolean>`instr(upper("name" || ' ' || "text"), upper(${text.trim()}))`,
  );
  const bookings = await db
    .selectFrom('bankBooking')
    .selectAll()
    .where(matchEffective('bankBooking'))
    .where(({ or }) => or(matches))
    .orderBy('date', 'desc')
    .limit(limit)
    .execute();
  const listFirstIds = ({ paymentIds }: EntityRecord<'bankBooking'>): string[] =>
    paymentIds.slice(0, LISTED_PAYMENT_COUNT);
  const payments = await listRecords(db, 'payment', bookings.flatMap(listFirstIds));
  const numbersById = new Map(payments.map(({ id, invoiceNumber }) => [id, invoiceNumber]));
  return bookings.map((booking) => ({
    ...booking,
    invoiceNumbers: listFirstIds(booking).flatMap((id) => numbersById.get(id) ?? []),
  }));
}

/** Whether a statement line stands for the payment. An employee's device has no statement lines. */
export async function isPaymentConfirmed(db: Database, paymentId: string): Promise<boolean> {
  const booking = await db
    .selectFrom('bankBooking')
    .select('id')
    .where(sql<boolean>`instr("paymentIds", ${paymentId})`)
    .where(matchEffective('bankBooking'))
    .executeTakeFirst();
  return booking !== undefined;
}

export async function findLastBookingDate(db: Database): Promise<string | null> {
  const { date } = await db
    .selectFrom('bankBooking')
    .select(({ fn }) => fn.max<string | null>('date').as('date'))
    .executeTakeFirstOrThrow();
  return date;
}
