import iconv from 'iconv-lite';
import moment from 'moment';
import type { DatevSettings } from '../../../src/domain/banking/datevSettings';
import type { Period } from '../../../src/domain/dates/period';
import { escapeFormula } from '../../../src/domain/text/germanCsv';
import { transliterateText } from '../../../src/domain/text/transliterate';
import { normalizeCellText } from '../../import/table/table';
import { mapInSlices } from '../../scheduling/timeSlices';
import { BOOKING_COLUMNS, DEBTOR_COLUMNS } from './extfColumns';

/** The formatted cells of a row by their column's name. All others stay empty. */
export type ExtfRow = Record<string, string>;

export interface ExtfHeader {
  settings: DatevSettings;
  createdAt: Date;
  fiscalYearStart: string;
  /** Only a booking batch has one. */
  period: Period | null;
}

const FORMATS = {
  bookings: { category: 21, name: 'Buchungsstapel', version: 13, columns: BOOKING_COLUMNS },
  debtors: { category: 16, name: 'Debitoren/Kreditoren', version: 5, columns: DEBTOR_COLUMNS },
};

type Format = (typeof FORMATS)[keyof typeof FORMATS];

const ENCODING = 'cp1252';
const HEADER_VERSION = 700;
const HEADER_FIELD_COUNT = 31;
const LEDGER_ACCOUNT_LENGTH = 4;
// Windows-1252 has Latin-1 and these.
const UNENCODABLE_PATTERN = /[^ -ÿ€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/gu;

/** A text cell. It is quoted, so that separators stay text, and no spreadsheet evaluates it. */
export function formatText(text: string | null | undefined, maxLength: number): string {
  const encodableText = normalizeCellText(text ?? '').replace(
    UNENCODABLE_PATTERN,
    transliterateText,
  );
  return `"${escapeFormula(encodableText).slice(0, maxLength).replaceAll('"', '""')}"`;
}

export async function buildExtfFile<Item>(
  formatName: keyof typeof FORMATS,
  header: ExtfHeader,
  items: Item[],
  formatRow: (item: Item) => ExtfRow,
): Promise<Buffer> {
  const format = FORMATS[formatName];
  const rows = await mapInSlices(items, (item) => {
    const row = formatRow(item);
    return encodeLine(format.columns.map((column) => row[column] ?? ''));
  });
  return Buffer.concat([
    encodeLine(buildHeaderCells(format, header)),
    encodeLine(format.columns),
    ...rows,
  ]);
}

function encodeLine(cells: (string | number)[]): Uint8Array {
  return iconv.encode(`${cells.join(';')}\r\n`, ENCODING);
}

function buildHeaderCells(
  format: Format,
  { settings, createdAt, fiscalYearStart, period }: ExtfHeader,
): (string | number)[] {
  const formatDate = (date: string): string => date.replaceAll('-', '');
  // By the fields' numbers in DATEV's description.
  const cells: Partial<Record<number, string | number>> = {
    1: '"EXTF"',
    2: HEADER_VERSION,
    3: format.category,
    4: `"${format.name}"`,
    5: format.version,
    6: moment(createdAt).format('YYYYMMDDHHmmssSSS'),
    9: '"Kehrtag"',
    11: settings.adviserNo,
    12: settings.clientNo,
    13: formatDate(fiscalYearStart),
    14: LEDGER_ACCOUNT_LENGTH,
    27: `"${settings.chart.slice(-2)}"`,
    ...(period && {
      15: formatDate(period.firstDate),
      16: formatDate(period.lastDate),
      17: '"Rechnungen und Zahlungen"',
      // Financial accounting for any purpose. The adviser, not the import, locks the batch.
      19: 1,
      20: 0,
      21: 0,
      22: '"EUR"',
    }),
  };
  return Array.from({ length: HEADER_FIELD_COUNT }, (_, index) => cells[index + 1] ?? '');
}
