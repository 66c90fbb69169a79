import { addDays, addToDate } from '../dates/calendarDate';
import { EARLY_WORK_DAYS } from '../dueWork/dueInstallations';

const EARLY_DAYS_PER_MONTH = 5;

/**
 * The first day after a round that began on `startDate`. That is a little before its interval has
 * passed, because the next round's visit is planned ahead of the due date.
 */
export function getRoundEnd(startDate: string, intervalMonths: number): string {
  const earlyDays = Math.min(EARLY_WORK_DAYS, intervalMonths * EARLY_DAYS_PER_MONTH);
  return addDays(addToDate(startDate, intervalMonths, 'months'), -earlyDays);
}

/**
 * The first day of the round to which work on `date` belongs. `isComplete` says whether the work
 * from `startDate` until before `endDate` has finished its round.
 */
export function findRoundStart(
  workDates: readonly string[],
  date: string,
  intervalMonths: number,
  isComplete: (startDate: string, endDate: string) => boolean,
): string {
  const dates = [...new Set(workDates.filter((workDate) => workDate < date)), date].sort();
  // No round spans a gap of its own length, so the work before the last such gap is irrelevant.
  const firstIndex = dates.findLastIndex((workDate, index) => {
    const previousDate = dates[index - 1];
    return !previousDate || workDate >= getRoundEnd(previousDate, intervalMonths);
  });
  return dates
    .slice(firstIndex)
    .reduce((startDate, workDate) =>
      workDate >= getRoundEnd(startDate, intervalMonths) || isComplete(startDate, workDate)
        ? workDate
        : startDate,
    );
}
