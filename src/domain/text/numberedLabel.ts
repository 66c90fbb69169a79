const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** Adds `amount` to the last number in `label`. Null if it has none. */
export function incrementLabel(label: string, amount: number): string | null {
  if (!LAST_NUMBER_PATTERN.test(label)) return null;
  return label.replace(LAST_NUMBER_PATTERN, (digits) =>
    String(Number(digits) + amount).padStart(digits.length, '0'),
  );
}

/** `count` consecutive labels from `firstLabel`, numbered from 1 if it has no number. */
export function buildLabelSeries(firstLabel: string, count: number): string[] {
  if (count === 1) return [firstLabel];
  return Array.from(
    { length: count },
    (_, index) => incrementLabel(firstLabel, index) ?? `${firstLabel} ${index + 1}`,
  );
}
