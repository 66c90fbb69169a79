import { getHolidays } from 'feiertagejs';
import { getWeekday } from './weekdays';

/** The second part of each state's ISO 3166-2 code. */
export const FEDERAL_STATES = [
  'BW',
  'BY',
  'BE',
  'BB',
  'HB',
  'HH',
  'HE',
  'MV',
  'NI',
  'NW',
  'RP',
  'SL',
  'SN',
  'ST',
  'SH',
  'TH',
] as const;
export type FederalState = (typeof FEDERAL_STATES)[number];

type Holiday = ReturnType<typeof getHolidays>[number];

// The library's own lookup by date constructs a dozen Intl.DateTimeFormat objects in each call.
const holidaysByYearAndState = new Map<string, Holiday[]>();

/** Without a `state`, only the nationwide holidays count. */
export function findHoliday(date: string, state: FederalState | null): Holiday | undefined {
  const year = date.slice(0, 'YYYY'.length);
  const cacheKey = `${year}/${state}`;
  const holidays = holidaysByYearAndState.get(cacheKey) ?? getHolidays(year, state ?? 'BUND');
  holidaysByYearAndState.set(cacheKey, holidays);
  return holidays.find(({ dateString }) => dateString === date);
}

/** A Werktag: Monday to Saturday, except public holidays. */
export function isStatutoryWorkday(date: string, state: FederalState | null): boolean {
  return getWeekday(date) !== 'Sun' && !findHoliday(date, state);
}

/** An Arbeitstag: Monday to Friday, except public holidays. */
export function isBusinessDay(date: string, state: FederalState | null): boolean {
  return getWeekday(date) !== 'Sat' && isStatutoryWorkday(date, state);
}
