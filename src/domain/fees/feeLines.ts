import Decimal from 'decimal.js';
import { createFormat } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import type { Language } from '../../i18n/language';
import type { InvoiceItem } from '../invoices/invoiceTotals';
import {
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
      lines.push({ ...row, quantity: 1, feeUnits });
    } else {
      lines.push({ ...row, quantity, feeUnits: Decimal.mul(row.rate, quantity).toFixed() });
    }
  }
  return lines;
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

/** `9 × 1 AW`. */
export function formatFeeFactors(line: FeeLine, language: Language): string {
  const rate = formatFeeRate(line, language);
  return line.quantity === 1 ? rate : `${line.quantity}\u00a0×\u00a0${rate}`;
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
