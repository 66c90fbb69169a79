// The text after the number of a floor or an area: `2. OG`, `2nd floor`, `65 m²`.
const OTHER_NUMBER_SUFFIX = /^(\.|st|nd|rd|th)? ?([ou]g\b|etage|stock|\w*geschoss|floor|m²|qm\b)/i;
// The text before a flat's number, or before the last part of one such as `Whg. 2.01`.
const FLAT_NUMBER_PREFIX = /\b(whg|wohnung|we|app?t?|flat)[ .-]*(n[ro][ .]*)?(\d+[./-])*$/i;

/** Adds `amount` to the flat's number in `label`, or else to its last one. Null if it has none. */
export function incrementLabel(label: string, amount: number): string | null {
  const numbers = Array.from(label.matchAll(/\d+/g), ({ 0: digits, index }) => ({
    prefix: label.slice(0, index),
    digits,
    suffix: label.slice(index + digits.length),
  }));
  const candidates = numbers.filter(({ suffix }) => !OTHER_NUMBER_SUFFIX.test(suffix));
  const number =
    candidates.findLast(({ prefix }) => FLAT_NUMBER_PREFIX.test(prefix)) ??
    candidates.at(-1) ??
    numbers.at(-1);
  if (!number) return null;
  const { prefix, digits, suffix } = number;
  return prefix + String(Number(digits) + amount).padStart(digits.length, '0') + suffix;
}

/** `count` consecutive labels from `firstLabel`, numbered from 1 if it has no number. */
export function buildLabelSeries(firstLabel: string, count: number): string[] {
  if (count === 1) return [firstLabel];
  return Array.from(
    { length: count },
    (_, index) => incrementLabel(firstLabel, index) ?? `${firstLabel} ${index + 1}`,
  );
}
