import { installation } from '../../../src/domain/entities/installation';
import { parseDecimal } from '../../../src/domain/text/parseDecimal';
import type { Cell } from '../table/table';
import type { ParsedValue } from './parsedValue';
import { EXPONENT_PATTERN } from './parseIdentifiers';

export type DecimalSeparator = ',' | '.';

/** Reads a nominal heat output in kW. The column's `separator`, if known, disambiguates `1.050`. */
export function parseOutput(
  cell: Cell,
  separator: DecimalSeparator | undefined,
): ParsedValue<number> {
  if (typeof cell === 'number') return checkRange(cell);
  const text = extractNumberText(cell);
  if (EXPONENT_PATTERN.test(text)) return checkRange(Number(text.replace(',', '.')));
  const parsed = parseDecimal(text);
  if ('value' in parsed) return checkRange(Number(parsed.value));
  if (parsed.problem === 'notANumber') return { problem: 'invalidOutput' };
  if (!separator) return { problem: 'ambiguousNumber' };
  return checkRange(Number(text.replace(/[.,]/, (mark) => (mark === separator ? '.' : ''))));
}

/** The decimal separator that a number such as `24,5` proves. */
export function inferDecimalSeparator(input: string): DecimalSeparator | undefined {
  const text = extractNumberText(input);
  if (/,\d\d?$/.test(text)) return ',';
  return /\.\d\d?$/.test(text) ? '.' : undefined;
}

function extractNumberText(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/^\+| ?kW$/gi, '')
    .replace(/(?<=\d)[ '](?=\d{3}\b)/g, '');
}

function checkRange(kilowatts: number): ParsedValue<number> {
  return installation.fields.nominalKw.schema.isValidSync(kilowatts)
    ? { value: kilowatts }
    : { problem: 'invalidOutput' };
}
