export const DETAIL_SEPARATOR = ' · ';

/** Joins the parts that are present: `Natural gas · 20 kW`. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
