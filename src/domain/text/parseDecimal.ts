export type ParsedDecimal = { value: string } | { problem: 'notANumber' | 'ambiguousNumber' };

const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const POINT_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const COMMA_GROUPED_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/**
 * Reads a number typed with a decimal comma or point, with or without thousands separators, as
 * text with a point. `1.234` and `1,234` are ambiguous.
 */
export function parseDecimal(input: string): ParsedDecimal {
  const text = input.trim().replace('−', '-');
  const isPointGrouped = POINT_GROUPED_PATTERN.test(text);
  const isCommaGrouped = COMMA_GROUPED_PATTERN.test(text);
  if (PLAIN_PATTERN.test(text)) {
    return isPointGrouped || isCommaGrouped
      ? { problem: 'ambiguousNumber' }
      : { value: normalizeSeparator(text) };
  }
  if (isPointGrouped) return { value: normalizeSeparator(text.replaceAll('.', '')) };
  if (isCommaGrouped) return { value: normalizeSeparator(text.replaceAll(',', '')) };
  return { problem: 'notANumber' };
}

function normalizeSeparator(text: string): string {
  return text
    .replace(',', '.')
    .replace(/\.$/, '')
    .replace(/^(-?)\./, (_match, sign: string) => `${sign}0.`);
}
