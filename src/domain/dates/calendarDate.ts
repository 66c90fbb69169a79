import moment, { type Moment } from 'moment';
import { DAY_MS } from './durations';

const DATE_FORMAT = 'YYYY-MM-DD';

type DateUnit = 'weeks' | 'months' | 'years';

/** In the local time zone. `Date` parses a timestamp several times faster than moment. */
function toMoment(input: Date | string): Moment {
  return moment(typeof input === 'string' && input.endsWith('Z') ? new Date(input) : input);
}

/** The date of `instant` in the local time zone, as `YYYY-MM-DD`. */
export function toLocalDate(instant: Date | string): string {
  return toMoment(instant).format(DATE_FORMAT);
}

/** Clamps to the month's end: 29 February plus 12 months is 28 February. */
export function addToDate(date: string, amount: number, unit: DateUnit): string {
  return moment.utc(new Date(date)).add(amount, unit).format(DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

/** The timestamp of `time` (`HH:mm`) on `date` in the local time zone. */
export function toTimestamp(date: string, time = '00:00'): string {
  return moment(`${date}T${time}`).toISOString();
}

/** The time of `instant` in the local time zone, as `HH:mm`. */
export function toLocalTime(instant: Date | string): string {
  return toMoment(instant).format('HH:mm');
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Negative if `lastDate` is the earlier one. */
export function countDays(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

export function getEarlierDate(date: string, otherDate: string | null): string {
  return otherDate !== null && otherDate < date ? otherDate : date;
}

export function getLaterDate(date: string, otherDate: string | null): string {
  return otherDate !== null && otherDate > date ? otherDate : date;
}
