// The no-break space keeps the dot from starting a line.
const DETAIL_SEPARATOR = '\u00a0· ';

/** Joins the parts that are present: `Natural gas · 20 kW`. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
