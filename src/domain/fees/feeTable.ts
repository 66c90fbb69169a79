import { feeRowTexts as germanTexts } from '../../i18n/de/feeRowTexts';
import { feeRowTexts as englishTexts } from '../../i18n/en/feeRowTexts';
import type { Language } from '../../i18n/language';
import type { EntityValues } from '../entities/registry';
import { sortNaturally } from '../text/naturalOrder';

/** The date of the text of KÜO Anlage 3 from which `STATUTORY_RATES` are taken. */
export const STATUTORY_TABLE_DATE = '2025-01-22';

/** The table of this date has every row's last rate. */
export const LAST_DATE = '2999-12-31';

/** The row that holds the price of one fee unit (Arbeitswert) in euros: KÜO § 6(3). */
export const FEE_UNIT_ROW_NO = 'AW';

export type StatutoryRowNo = keyof typeof englishTexts;

// Rows 3.3 and 3.8 are left out, because their checks have been repealed.
const STATUTORY_RATES: Record<StatutoryRowNo, string> = {
  [FEE_UNIT_ROW_NO]: '1.40',
  '1': '30',
  '1.1': '10',
  '1.2': '2',
  '1.3': '2',
  '1.4': '25',
  '2.1': '11.7',
  '2.2': '4',
  '2.3.1': '1',
  '2.3.2': '1',
  '2.4': '6',
  '2.5.1.1': '10',
  '2.5.1.2': '25',
  '2.5.2': '0.7',
  '2.6': '15',
  '2.7.1': '50',
  '2.7.2': '100',
  '3.1': '6',
  '3.2': '3',
  '3.4.1': '1.5',
  '3.4.2': '9',
  '3.5': '10',
  '3.6.1': '5',
  '3.6.2': '30',
  '3.7': '3',
  '3.9': '2',
  '3.10.1': '2',
  '3.10.2': '10',
  '3.11.1': '8',
  '3.11.2': '10',
  '3.12': '7',
  '3.13': '0.8',
  '3.13.1': '35',
  '3.13.2': '45',
  '3.14': '0.8',
  '4': '5',
  '5.1': '60',
  '5.2': '1',
};

/** For each row whose rate is a percentage: the rows that it raises. */
export const SURCHARGED_ROWS: Partial<Record<string, RegExp>> = {
  '2.5.1.1': /^2\.[1-4]\b/,
  '2.5.1.2': /^2\.[1-4]\b/,
  '2.7.1': /^2\.[1-6]\b/,
  '2.7.2': /^2\.[1-6]\b/,
};

/** The most that rows 1.1 and 1.2 may add up to. */
export const DECREE_LIMIT_ROW_NO = '1';

/**
 * For each row that has a maximum per dwelling: the rows that hold it. Their quantities count the
 * dwellings. Without any, the last row applies once.
 */
export const DWELLING_LIMIT_ROWS: Partial<Record<string, StatutoryRowNo[]>> = {
  '3.13': ['3.13.1', '3.13.2'],
};

const UNBILLABLE_ROW_NOS = [
  FEE_UNIT_ROW_NO,
  DECREE_LIMIT_ROW_NO,
  ...Object.values(DWELLING_LIMIT_ROWS).flat(),
];

export interface FeeRow {
  rowNo: string;
  text: string;
  rate: string;
  /** The first day of the master's rate. Null for the statutory one. */
  validFrom: string | null;
}

/** The rates of one day. */
export interface FeeTable {
  language: Language;
  /** The fee unit's row first, and the others by number. */
  rows: FeeRow[];
}

/** The statutory table with those of the master's `rates` that apply on `date`. */
export function buildFeeTable(
  rates: readonly EntityValues<'feeRate'>[],
  date: string,
  language: Language,
): FeeTable {
  const texts: Partial<Record<string, string>> = language === 'de' ? germanTexts : englishTexts;
  const rowsByNo = new Map<string, FeeRow>();
  const statutoryRates = Object.entries(STATUTORY_RATES).map(([rowNo, rate]) => ({
    rowNo,
    rate,
    text: null,
    validFrom: null,
  }));
  const applicableRates = rates
    .filter(({ validFrom }) => validFrom <= date)
    .sort((first, second) => Date.parse(first.validFrom) - Date.parse(second.validFrom));
  for (const { rowNo, rate, text, validFrom } of [...statutoryRates, ...applicableRates]) {
    rowsByNo.set(rowNo, { rowNo, rate, validFrom, text: text ?? texts[rowNo] ?? rowNo });
  }
  const rows = sortNaturally([...rowsByNo.values()], ({ rowNo }) =>
    rowNo === FEE_UNIT_ROW_NO ? '' : rowNo.replaceAll('.', ' '),
  );
  return { language, rows };
}

export function getFeeRate({ rows }: FeeTable, rowNo: StatutoryRowNo): string {
  return rows.find((row) => row.rowNo === rowNo)?.rate ?? STATUTORY_RATES[rowNo];
}

export function getRateUnit(rowNo: string): 'euros' | 'percent' | 'feeUnits' {
  if (rowNo === FEE_UNIT_ROW_NO) return 'euros';
  return Object.hasOwn(SURCHARGED_ROWS, rowNo) ? 'percent' : 'feeUnits';
}

/** The rows that can stand on an invoice. */
export function listBillableRows({ rows }: FeeTable): FeeRow[] {
  return rows.filter(({ rowNo }) => !UNBILLABLE_ROW_NOS.includes(rowNo));
}
