import { DAY_MS } from '../../../src/domain/dates/durations';

/** Negative if `lastDate` is the earlier one. */
export function countDays(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}
