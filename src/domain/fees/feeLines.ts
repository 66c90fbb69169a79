import Decimal from 'decimal.js';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import type { InvoiceItem } from '../invoices/invoiceTotals';
import {
  DWELLING_LIMIT_ROWS,
  FEE_UNIT_ROW_NO,
  getFeeRate,
  getRateUnit,
  listBillableRows,
  SURCHARGED_ROWS,
  type FeeRow,
  type FeeTable,
} from './feeTable';

/** How often each row of the fee table is due, by its number. */
export type FeeQuantities = Partial<Record<string, number>>;

export interface FeeLine extends FeeRow {
  quantity: number;
  feeUnits: string;
  /** The lines whose sum is the most that this one may cost. */
  limits: FeeLine[];
}

/** The rows that are due, in the table's order. A surcharge counts once. */
export function calculateFeeLines(quantities: FeeQuantities, table: FeeTable): FeeLine[] {
  const lines: FeeLine[] = [];
  for (const row of listBillableRows(table)) {
    const quantity = quantities[row.rowNo] ?? 0;
    if (quantity <= 0) continue;
    const raisedRows = SURCHARGED_ROWS[row.rowNo];
    if (raisedRows) {
      const base = sumFeeUnits(lines.filter(({ rowNo }) => raisedRows.test(rowNo)));
      const feeUnits = Decimal.mul(base, row.rate).div(100).toDecimalPlaces(3).toFixed();
      lines.push({ ...row, quantity: 1, feeUnits, limits: [] });
    } else {
      lines.push(calculateLine(row, quantity, listLimits(row, quantities, table)));
    }
  }
  return lines;
}

function calculateLine(row: FeeRow, quantity: number, limits: FeeLine[] = []): FeeLine {
  const maximum = limits.length > 0 ? sumFeeUnits(limits) : Infinity;
  const feeUnits = Decimal.min(Decimal.mul(row.rate, quantity), maximum).toFixed();
  return { ...row, quantity, feeUnits, limits };
}

function listLimits(row: FeeRow, quantities: FeeQuantities, table: FeeTable): FeeLine[] {
  const limitRowNos: string[] = DWELLING_LIMIT_ROWS[row.rowNo] ?? [];
  const hasDwellings = limitRowNos.some((rowNo) => quantities[rowNo]);
  const getDwellingCount = (rowNo: string): number =>
    hasDwellings ? (quantities[rowNo] ?? 0) : Number(rowNo === limitRowNos.at(-1));
  return table.rows
    .filter(({ rowNo }) => limitRowNos.includes(rowNo))
    .map((limitRow) => calculateLine(limitRow, getDwellingCount(limitRow.rowNo)));
}

export function sumFeeUnits(lines: readonly FeeLine[]): string {
  return Decimal.sum(0, ...lines.map(({ feeUnits }) => feeUnits)).toFixed();
}

/** An item's quantity is its fee units, so that no price is rounded before the total. */
export function buildFeeItems(quantities: FeeQuantities, table: FeeTable): InvoiceItem[] {
  const t = i18n.getFixedT(table.language, 'fees');
  return calculateFeeLines(quantities, table).map((line) => ({
    text: t('item', {
      text: line.text,
      rowNo: line.rowNo,
      factors: formatFeeFactors(line, table.language),
    }),
    qty: line.feeUnits,
    unitPrice: getFeeRate(table, FEE_UNIT_ROW_NO),
  }));
}

/** `11,7 AW`, `+50 %` or `1,40 €`. */
export function formatFeeRate(
  { rowNo, rate }: Pick<FeeRow, 'rowNo' | 'rate'>,
  language: Language,
): string {
  const { formatMoney, formatNumber } = createFormat(language);
  const unit = getRateUnit(rowNo);
  if (unit === 'euros') return formatMoney(rate);
  return i18n.getFixedT(language, 'fees')(`rates.${unit}`, { rate: formatNumber(rate) });
}

/** `9 × 1 AW`, or `70 × 0,8 AW, höchstens 45 AW`. */
export function formatFeeFactors(line: FeeLine, language: Language): string {
  const rate = formatFeeRate(line, language);
  const factors = line.quantity > 1 ? `${line.quantity}\u00a0×\u00a0${rate}` : rate;
  if (line.limits.length === 0) return factors;
  const maximum = formatFeeRate({ ...line, rate: sumFeeUnits(line.limits) }, language);
  return i18n.getFixedT(language, 'fees')('limitedFactors', { factors, maximum });
}

export function subtractFeeQuantities(
  minuend: FeeQuantities,
  subtrahend: FeeQuantities,
): FeeQuantities {
  const entries = Object.entries(minuend).map(([rowNo, quantity = 0]) => [
    rowNo,
    Math.max(0, quantity - (subtrahend[rowNo] ?? 0)),
  ]);
  return Object.fromEntries(entries);
}
