import { isBusinessDay } from '../calendar/holidays';
import { addDays } from '../dates/calendarDate';

/** The scheme's notice period, which the mandate's wording does not shorten. */
const PRE_NOTIFICATION_DAYS = 14;
/** A bank needs the file one business day ahead, and today's cut-off time may have passed. */
const SUBMISSION_BANK_DAYS = 2;
const BANK_HOLIDAY_PATTERN = /-12-(24|31)$/;

/** The collection date that an invoice of `issuedOn` announces. */
export function getAnnouncedDate(issuedOn: string): string {
  return advanceToBankDay(addDays(issuedOn, PRE_NOTIFICATION_DAYS));
}

/** The earliest collection date of a file that the bank gets `today`. */
export function getEarliestCollectionDate(today: string): string {
  let date = advanceToBankDay(today);
  for (let day = 0; day < SUBMISSION_BANK_DAYS; day++) {
    date = advanceToBankDay(addDays(date, 1));
  }
  return date;
}

// The days on which the euro's clearing system is closed are all nationwide holidays.
function advanceToBankDay(date: string): string {
  const isBankDay = isBusinessDay(date, null) && !BANK_HOLIDAY_PATTERN.test(date);
  return isBankDay ? date : advanceToBankDay(addDays(date, 1));
}
