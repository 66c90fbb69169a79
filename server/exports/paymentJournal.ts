import { sql } from 'kysely';
import type { Period } from '../../src/domain/dates/period';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import { formatDateCell, formatDecimalCell, formatTextCell } from '../../src/domain/text/germanCsv';
import type { ServerDatabase } from '../database/database';
import { readBatches } from '../database/snapshot';
import { selectRecords } from '../sync/recordQueries';
import { buildJournalCsv } from './journalCsv';

type JournalPayment = EntityRecord<'payment'> & { userName: string | null };

const COLUMNS: Record<string, (payment: JournalPayment) => string> = {
  Datum: ({ date }) => formatDateCell(date),
  Art: formatPaymentKind,
  Rechnungsnummer: ({ invoiceNumber }) => formatTextCell(invoiceNumber),
  'Betrag (EUR)': ({ amount }) => formatDecimalCell(amount),
  Zahlart: ({ method }) => (method === 'cash' ? 'bar' : 'unbar'),
  Mitarbeiter: ({ userName }) => formatTextCell(userName),
};

/** The CSV text of the payments, refunds and voids that are dated in `period`. */
export async function buildPaymentJournal(
  db: ServerDatabase,
  districtId: string,
  period: Period,
): Promise<string> {
  const csv = await buildJournalCsv(
    db,
    Object.keys(COLUMNS),
    (snapshot) => readPayments(snapshot, districtId, period),
    (payment) => Object.values(COLUMNS).map((formatCell) => formatCell(payment)),
  );
  if (csv) return csv;
  throw new AppError(
    'paymentJournalEmpty',
    `No payment from ${period.firstDate} to ${period.lastDate}`,
  );
}

export function formatPaymentKind({ voidsId, amount, method }: EntityRecord<'payment'>): string {
  if (voidsId) return 'Rücknahme';
  if (!amount.startsWith('-')) return 'Zahlung';
  return method === 'directDebit' ? 'Rücklastschrift' : 'Erstattung';
}

function readPayments(
  snapshot: ServerDatabase,
  districtId: string,
  { firstDate, lastDate }: Period,
): AsyncGenerator<JournalPayment[]> {
  const query = selectRecords(snapshot, 'payment')
    .select(
      sql<string | null>`(select name from "user" where id = payment."userId")`.as('userName'),
    )
    .where('districtId', '=', districtId)
    .where(sql<boolean>`payment.date between ${firstDate} and ${lastDate}`)
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy('id');
  return readBatches(snapshot, query);
}
