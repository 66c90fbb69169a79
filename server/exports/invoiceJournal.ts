import Decimal from 'decimal.js';
import { sql } from 'kysely';
import { formatCityLine } from '../../src/domain/addresses/addressFormat';
import type { Period } from '../../src/domain/dates/period';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { AppError } from '../../src/domain/errors/appError';
import { IS_COUNTED } from '../../src/domain/invoices/countedInvoices';
import {
  calculateTotals,
  subtractAmount,
  type InvoiceTotals,
} from '../../src/domain/invoices/invoiceTotals';
import { formatDateCell, formatDecimalCell, formatTextCell } from '../../src/domain/text/germanCsv';
import type { ServerDatabase } from '../database/database';
import { readBatches } from '../database/snapshot';
import { selectRecords } from '../sync/recordQueries';
import { buildJournalCsv } from './journalCsv';

interface JournalInvoice extends EntityRecord<'invoice'> {
  originalNumber: string | null;
  cancelsCashInvoice: boolean | null;
  replacedNumber: string | null;
  cancellationNumbers: string | null;
  isRepeatedCancellation: boolean;
  userName: string | null;
}

const COLUMNS: Record<string, (invoice: JournalInvoice & InvoiceTotals) => string> = {
  Rechnungsnummer: ({ number }) => formatTextCell(number),
  Rechnungsdatum: ({ issuedOn }) => formatDateCell(issuedOn),
  Leistungsdatum: ({ serviceDate }) => formatDateCell(serviceDate),
  Art: formatKind,
  Kundennummer: ({ customerNo }) => formatTextCell(customerNo),
  Empfänger: ({ recipient }) => formatTextCell(recipient?.name),
  Straße: ({ recipient }) => formatTextCell(recipient?.street),
  'PLZ und Ort': ({ recipient }) => formatTextCell(recipient && formatCityLine(recipient)),
  Liegenschaft: ({ propertyAddress }) => formatTextCell(propertyAddress),
  'Netto (EUR)': ({ net }) => formatDecimalCell(net),
  'USt-Satz (%)': ({ taxRate }) => formatDecimalCell(Decimal.mul(taxRate, 100).toFixed()),
  'USt (EUR)': ({ tax }) => formatDecimalCell(tax),
  'Brutto (EUR)': ({ total }) => formatDecimalCell(total),
  Zahlart: ({ paidCash, cancelsCashInvoice }) => (paidCash || cancelsCashInvoice ? 'bar' : 'unbar'),
  'Fällig am': ({ dueOn }) => formatDateCell(dueOn),
  'Bezahlt am': ({ paidOn }) => formatDateCell(paidOn),
  'Storno zu': ({ originalNumber }) => formatTextCell(originalNumber),
  'Storniert durch': ({ cancellationNumbers }) => formatTextCell(cancellationNumbers),
  'Ausgestellt von': ({ userName }) => formatTextCell(userName),
  'Ersatz für': ({ replacedNumber }) => formatTextCell(replacedNumber),
  'Offen (EUR)': formatOpenAmount,
};

/** The CSV text of the invoices and cancellations that were issued in `period`. */
export async function buildInvoiceJournal(
  db: ServerDatabase,
  districtId: string,
  period: Period,
): Promise<string> {
  const csv = await buildJournalCsv(
    db,
    Object.keys(COLUMNS),
    (snapshot) => readInvoices(snapshot, districtId, period),
    formatRow,
  );
  if (csv) return csv;
  throw new AppError('journalEmpty', `No invoice from ${period.firstDate} to ${period.lastDate}`);
}

/** Empty for a cancellation and a cancelled invoice, so that the column's sum is what is owed. */
function formatOpenAmount({
  cancelsInvoiceId,
  cancellationNumbers,
  total,
  paidAmount,
}: JournalInvoice): string {
  if (cancelsInvoiceId || cancellationNumbers) return '';
  return formatDecimalCell(subtractAmount(total, paidAmount));
}

function formatKind({ cancelsInvoiceId, isRepeatedCancellation }: JournalInvoice): string {
  if (isRepeatedCancellation) return 'Doppeltes Storno';
  return cancelsInvoiceId ? 'Storno' : 'Rechnung';
}

function formatRow(invoice: JournalInvoice): string[] {
  const items = invoice.isRepeatedCancellation ? [] : invoice.items;
  const values = { ...invoice, ...calculateTotals(items, invoice.taxRate) };
  return Object.values(COLUMNS).map((formatCell) => formatCell(values));
}

function readInvoices(
  snapshot: ServerDatabase,
  districtId: string,
  { firstDate, lastDate }: Period,
): AsyncGenerator<JournalInvoice[]> {
  const query = selectRecords(snapshot, 'invoice')
    .select([
      sql<string | null>`(
        select number from invoice as original where original.id = invoice."cancelsInvoiceId"
      )`.as('originalNumber'),
      sql<boolean | null>`(
        select "paidCash" from invoice as original where original.id = invoice."cancelsInvoiceId"
      )`.as('cancelsCashInvoice'),
      sql<string | null>`(
        select number from invoice as replaced where replaced.id = invoice."replacesInvoiceId"
      )`.as('replacedNumber'),
      // Two offline devices can each cancel the same invoice.
      sql<string | null>`(
        select string_agg(number, ', ' order by number) from invoice as cancellation
        where cancellation."propertyId" = invoice."propertyId"
          and cancellation."cancelsInvoiceId" = invoice.id
      )`.as('cancellationNumbers'),
      sql<boolean>`not ${IS_COUNTED}`.as('isRepeatedCancellation'),
      sql<string | null>`(select name from "user" where id = invoice."userId")`.as('userName'),
    ])
    .where('districtId', '=', districtId)
    .where('status', '!=', 'draft')
    .where(sql<boolean>`"issuedOn" between ${firstDate} and ${lastDate}`)
    .orderBy('issuedOn')
    .orderBy('number');
  return readBatches(snapshot, query);
}
