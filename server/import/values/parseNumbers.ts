import { MONTHS_PER_YEAR } from '../../../src/domain/dates/durations';
import { installation } from '../../../src/domain/entities/installation';
import { parseDecimal } from '../../../src/domain/text/parseDecimal';
import type { Cell } from '../table/table';
import { createKeywordLookup } from './keywords';
import { getParsedValue, type ParsedValue } from './parsedValue';
import { EXPONENT_PATTERN } from './parseIdentifiers';

export type DecimalSeparator = ',' | '.';

const OUTPUT_UNIT_PATTERN = / ?kW\b/gi;
const LENGTH_UNIT_PATTERN = / ?(m|Meter|lfm|metres?)$/i;
const APPROXIMATION_PATTERN = /^(ca\.?|circa|etwa|rund|approx\.?|about|~) ?/i;
// The nominal output of a modulating appliance is the upper end of its range.
const RANGE_START_PATTERN = /^(\d[\d.,]* ?(-|–|\.{3}|…|bis|to)|max\.?|bis) ?(?=[\d.,]+$)/i;
const SWEEP_COUNT_PATTERN =
  /^(\d\d?)([.,]0+)?[ -]?(x|×|mal|times)? ?(jährlich|jährl\.|(im|pro|je|\/) ?Jahr|p\. ?a\.|(a|per) year)?$/i;

const findSweepCount = createKeywordLookup({
  '1': 'einmal, einmal jährlich, jährlich, once, yearly, annually',
  '2': 'zweimal, zweimal jährlich, halbjährlich, twice',
  '3': 'dreimal, dreimal jährlich',
  '4': 'viermal, viermal jährlich, vierteljährlich, quarterly',
});

/** Reads a nominal heat output in kW. The column's `separator`, if known, disambiguates `1.050`. */
export function parseOutput(
  cell: Cell,
  separator: DecimalSeparator | undefined,
): ParsedValue<number> {
  const text = String(cell).replace(OUTPUT_UNIT_PATTERN, '');
  const exactText = text.replace(APPROXIMATION_PATTERN, '').replace(RANGE_START_PATTERN, '');
  const parsed = typeof cell === 'number' ? { value: cell } : parseNumber(exactText, separator);
  if ('problem' in parsed) return parsed;
  if (!isInRange('nominalKw', parsed.value)) return { remark: 'invalidOutput' };
  return exactText === text ? parsed : { ...parsed, remark: 'approximateValue' };
}

/** Reads a flue's length in metres. */
export function parseLength(input: string): ParsedValue<number> {
  const text = input.replace(LENGTH_UNIT_PATTERN, '');
  const exactText = text.replace(APPROXIMATION_PATTERN, '');
  // No flue is long enough for a thousands separator.
  const value = getParsedValue(parseNumber(exactText.replace(',', '.'), '.'));
  if (!isInRange('length_m', value)) return { remark: 'invalidLength' };
  // Office programs export an empty number as 0.
  if (value === 0) return {};
  return exactText === text ? { value } : { value, remark: 'approximateValue' };
}

/** Reads the number of sweeps a year, and returns the months between two of them. */
export function parseSweepInterval(text: string): ParsedValue<number> {
  const sweepCount = Number(SWEEP_COUNT_PATTERN.exec(text)?.[1] ?? findSweepCount(text));
  // 0 may be an empty number, which must not cancel the statutory sweeps.
  if (sweepCount === 0) return {};
  const months = MONTHS_PER_YEAR / sweepCount;
  return Number.isInteger(months) ? { value: months } : { remark: 'invalidSweepCount' };
}

/** The decimal separator that a number such as `24,5` proves. */
export function inferDecimalSeparator(input: string): DecimalSeparator | undefined {
  const text = normalizeDigits(input.replace(OUTPUT_UNIT_PATTERN, ''));
  if (/,\d\d?$/.test(text)) return ',';
  return /\.\d\d?$/.test(text) ? '.' : undefined;
}

/** The result has no value if `input` is not a number. */
export function parseNumber(
  input: string,
  separator: DecimalSeparator | undefined,
): ParsedValue<number> {
  const text = normalizeDigits(input);
  if (EXPONENT_PATTERN.test(text)) return { value: Number(text.replace(',', '.')) };
  const parsed = parseDecimal(text);
  if ('value' in parsed) return { value: Number(parsed.value) };
  if (parsed.problem === 'notANumber') return {};
  if (!separator) return { problem: 'ambiguousNumber' };
  return { value: Number(text.replace(/[.,]/, (mark) => (mark === separator ? '.' : ''))) };
}

function normalizeDigits(input: string): string {
  return input.normalize('NFKC').replace(/^\+|(?<=\d)[ '](?=\d{3}\b)/g, '');
}

function isInRange(field: 'nominalKw' | 'length_m', value: number | undefined): boolean {
  return installation.fields[field].schema.isValidSync(value);
}
