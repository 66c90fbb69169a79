import { addDays, getLaterDate, getYear } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import { listPeriods, type CreditedPeriod } from '../decrees/decreeSchedule';
import type { Recurrence } from '../decrees/recurrence';
import { EARLY_WORK_DAYS } from '../dueWork/dueInstallations';
import type { TaskType } from '../entities/appointment';

export const AVERAGE_MONTH_DAYS = 365.25 / 12;

/** They sort before and after every date. */
const BEFORE_ALL_DATES = '';
export const AFTER_ALL_DATES = '9';

/** When a task is next due, and how it recurs from then on. */
export interface WorkSeries {
  task: TaskType;
  /** With a decree: the first day of the next period. */
  dueFrom: string | null;
  dueOn: string;
  recurrence: Recurrence | null;
  /** Without a decree. Null for work that does not recur, or has no date to count from. */
  intervalMonths: number | null;
}

/**
 * One time that a task is due. It can be planned from `firstDate` to `lastDate`, and an appointment
 * from `creditStart` until before `creditEnd` counts as planned for it.
 */
export interface Occurrence extends CreditedPeriod {
  dueOn: string;
  /** Whether a decree's period, which has not ended yet, sets `firstDate` and `lastDate`. */
  hasPeriod: boolean;
}

/** The next occurrence, and the later ones that can be planned by `lastDate`. */
export function listOccurrences(series: WorkSeries, today: string, lastDate: string): Occurrence[] {
  const { task, dueFrom, dueOn } = series;
  const laterOccurrences = dueFrom
    ? listLaterPeriods(series, today, lastDate)
    : listLaterIntervals(series, today, lastDate);
  const creditEnd = laterOccurrences[0]?.creditStart ?? AFTER_ALL_DATES;
  const hasPeriod = dueFrom !== null && dueOn >= today;
  // A defect is never checked early, because the owner has until the deadline.
  const earlyDays = task === 'defectCheck' ? 0 : EARLY_WORK_DAYS;
  const nextOccurrence = {
    dueOn,
    hasPeriod,
    firstDate: dueFrom ?? addDays(dueOn, -earlyDays),
    lastDate: hasPeriod ? dueOn : getDayBefore(creditEnd),
    creditStart: BEFORE_ALL_DATES,
    creditEnd,
  };
  return [nextOccurrence, ...laterOccurrences.filter(({ firstDate }) => firstDate <= lastDate)];
}

/** Whether a plan for `period` takes it up. Without a decree, early work is worth no trip of its own. */
export function isDueInPeriod(occurrence: Occurrence, period: Period): boolean {
  const latestStart = occurrence.hasPeriod ? period.lastDate : period.firstDate;
  return occurrence.firstDate <= latestStart && occurrence.lastDate >= period.firstDate;
}

/** Overdue work that is done today also counts for the period that is running. */
function listLaterPeriods(
  { recurrence, dueOn }: WorkSeries,
  today: string,
  lastDate: string,
): Occurrence[] {
  if (!recurrence) return [];
  return listPeriods(recurrence, today, getYear(lastDate) + 1)
    .filter(({ firstDate, creditStart }) => firstDate > dueOn && creditStart > today)
    .map((period) => ({ ...period, dueOn: period.lastDate, hasPeriod: true }));
}

/** Assumes that the work is done when it is due, and overdue work today. At least one is listed. */
function listLaterIntervals(
  { intervalMonths, dueOn }: WorkSeries,
  today: string,
  lastDate: string,
): Occurrence[] {
  if (!intervalMonths) return [];
  const intervalDays = Math.round(intervalMonths * AVERAGE_MONTH_DAYS);
  const creditDays = Math.floor(intervalDays / 2);
  const occurrences: Occurrence[] = [];
  let creditStart = addDays(getLaterDate(dueOn, today), intervalDays - creditDays);
  do {
    const projectedDate = addDays(creditStart, creditDays);
    const creditEnd = addDays(creditStart, intervalDays);
    occurrences.push({
      dueOn: projectedDate,
      hasPeriod: false,
      firstDate: addDays(projectedDate, -Math.min(EARLY_WORK_DAYS, creditDays)),
      lastDate: getDayBefore(creditEnd),
      creditStart,
      creditEnd,
    });
    creditStart = creditEnd;
  } while (creditStart <= lastDate);
  return occurrences;
}

function getDayBefore(date: string): string {
  return date === AFTER_ALL_DATES ? date : addDays(date, -1);
}
