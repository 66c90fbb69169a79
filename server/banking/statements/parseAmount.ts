import Decimal from 'decimal.js';
import type { Cell } from '../../import/table/table';
import { getParsedValue } from '../../import/values/parsedValue';
import { parseNumber, type DecimalSeparator } from '../../import/values/parseNumbers';

const CURRENCY_PATTERN = /€|euro?/gi;
// `-12,50`, `12,50-`, `12,50 S` and `(12,50)`.
const NEGATIVE_PATTERN = /^[-−–] ?| ?[-−–S]$|^\((?=.*\)$)/;
const SUFFIX_PATTERN = / ?[+H)]$/;
const MAX_AMOUNT = 1e12;
/** A spreadsheet's binary floating point is exact to this many places. */
const EXACT_DECIMAL_PLACES = 6;

/** The cell's digits and separators, without currency and sign. */
export function extractDigits(text: string): string {
  return removeCurrency(text).replace(NEGATIVE_PATTERN, '').replace(SUFFIX_PATTERN, '').trim();
}

/**
 * Returns signed euros with two decimal places. Null if the cell is no amount of whole cents, or is
 * ambiguous like `1.234` without the column's decimal `separator`.
 */
export function parseAmount(cell: Cell, separator: DecimalSeparator | undefined): string | null {
  const value = typeof cell === 'number' ? cell : parseSignedNumber(cell, separator);
  if (value === undefined || !(Math.abs(value) < MAX_AMOUNT)) return null;
  const amount = new Decimal(value).toDecimalPlaces(EXACT_DECIMAL_PLACES);
  return amount.decimalPlaces() > 2 ? null : amount.toFixed(2);
}

function parseSignedNumber(
  text: string,
  separator: DecimalSeparator | undefined,
): number | undefined {
  const value = getParsedValue(parseNumber(extractDigits(text), separator));
  if (value === undefined || value < 0) return undefined;
  return NEGATIVE_PATTERN.test(removeCurrency(text)) ? -value : value;
}

function removeCurrency(text: string): string {
  return text.replace(CURRENCY_PATTERN, '').trim();
}
