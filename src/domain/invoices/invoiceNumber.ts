/** Accounting imports accept at most 36 letters, digits and hyphens. */
export const INVOICE_NUMBER_PATTERN = /^[A-Za-z0-9-]{1,36}$/;

const SEQUENCE_DIGITS = 5;

/** Each device of each user has its own series, which UStG § 14(4) no. 4 allows. */
export function buildSeriesPrefix(userId: string, deviceNumber: number): string {
  return `${userId}-${deviceNumber}-`;
}

/** `U12-2-00017`. */
export function buildInvoiceNumber(seriesPrefix: string, sequence: number): string {
  return seriesPrefix + String(sequence).padStart(SEQUENCE_DIGITS, '0');
}

/** How the numbers begin that `text` names with their series: as typed, or with leading zeros. */
export function listTypedNumberPrefixes(text: string): string[] {
  const [, userId, deviceNumber, digits = ''] = /\b(u\d+)[-–](\d+)[-–](\d*)/i.exec(text) ?? [];
  if (!userId) return [];
  const seriesPrefix = buildSeriesPrefix(userId.toUpperCase(), Number(deviceNumber));
  return [seriesPrefix + digits, buildInvoiceNumber(seriesPrefix, Number(digits))];
}
