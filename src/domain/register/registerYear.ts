import { getEarlierDate } from '../dates/calendarDate';
import type { Period } from '../dates/period';

/** SchfHwG § 19(3) and (4). */
export const RETAINED_YEAR_COUNT = 7;

export interface RegisterYear extends Period {
  year: number;
  /** The day on which its periods are judged: today, or the day after the year's last. */
  assessedOn: string;
}

export function buildRegisterYear(year: number, today: string): RegisterYear {
  const nextYearStart = `${year + 1}-01-01`;
  return {
    year,
    firstDate: `${year}-01-01`,
    lastDate: `${year}-12-31`,
    assessedOn: getEarlierDate(today, nextYearStart),
  };
}

/** What happens after the year's end is no part of its register. */
export function omitLaterDate(date: string | null, { lastDate }: RegisterYear): string | null {
  return date !== null && date <= lastDate ? date : null;
}

/** A record that was taken back is listed until the year in which that happened. */
export function isVoidListed(
  { voidedOn }: { voidedOn: string | null },
  { firstDate }: RegisterYear,
): boolean {
  return voidedOn !== null && voidedOn >= firstDate;
}
