import { getYear } from '../dates/calendarDate';
import { describeEntity } from './description';
import { field } from './fields';

/**
 * The closing of one year's register (SchfHwG § 19(2)). Its id derives from the district and the
 * year, so of two closings the first to reach the server stands.
 */
export const registerClosing = describeEntity(
  {
    year: field.integer(2000, 2999),
    date: field.date(),
    userId: field.userId(),
    houseCount: field.integer(0, 1_000_000),
    /** Every house's entries as they read at the closing. */
    snapshotUri: field.file(),
    createdAt: field.timestamp(),
  },
  {
    scope: 'master',
    appendOnly: true,
    findViolation: ({ year, date }) =>
      year < getYear(date) ? null : { field: 'year', message: `${year} has not ended by ${date}` },
  },
);
