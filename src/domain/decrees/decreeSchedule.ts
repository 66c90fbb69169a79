import * as yup from 'yup';
import { addDays, countDays, getLaterDate, getYear } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import { dateSchema } from '../entities/schemas';
import { recurrenceSchema, toPeriodInYear, type Recurrence } from './recurrence';

/** The work that a Feuerstättenbescheid prescribes. */
export const DECREED_TASKS = ['sweep', 'inspection', 'measurement'] as const;
export type DecreedTask = (typeof DECREED_TASKS)[number];

export function isDecreedTask(task: string): task is DecreedTask {
  return (DECREED_TASKS as readonly string[]).includes(task);
}

/** Work up to this many days before a period counts for it, unless the period before is nearer. */
const EARLY_CREDIT_DAYS = 30;

/** What the current decree says about one task on one fireplace. */
export const decreeScheduleSchema = recurrenceSchema.shape({
  task: yup.string().oneOf(DECREED_TASKS).defined(),
  /** The issue date of the earliest decree since which the recurrence has not changed. */
  startsOn: dateSchema,
  /** Later than `startsOn` if that decree was entered or imported afterwards. */
  recordedOn: dateSchema,
});
export type DecreeSchedule = yup.InferType<typeof decreeScheduleSchema>;

export interface DecreedInstallation {
  decreeSchedules?: DecreeSchedule[] | null;
}

/** Work counts for a period from `creditStart` until before `creditEnd`, the next one's start. */
export interface CreditedPeriod extends Period {
  creditStart: string;
  creditEnd: string;
}

export function findSchedule(
  { decreeSchedules }: DecreedInstallation,
  task: string,
): DecreeSchedule | undefined {
  return decreeSchedules?.find((schedule) => schedule.task === task);
}

/** The periods that end on or after `fromDate` and begin by the end of `lastYear`, in order. */
export function listPeriods(
  recurrence: Recurrence,
  fromDate: string,
  lastYear: number,
): CreditedPeriod[] {
  const { periods, yearInterval, firstYear, firstPeriodIndex, catchUpPeriod } = recurrence;
  // One cycle more at each end gives every listed period both of its neighbours.
  const firstCycle = Math.floor((getYear(fromDate) - 2 - firstYear) / yearInterval);
  const lastCycle = Math.max(0, Math.floor((lastYear - firstYear) / yearInterval) + 1);
  const datedPeriods: Period[] = catchUpPeriod ? [catchUpPeriod] : [];
  for (let cycle = Math.max(0, firstCycle); cycle <= lastCycle; cycle++) {
    const year = firstYear + cycle * yearInterval;
    const annualPeriods = cycle === 0 ? periods.slice(firstPeriodIndex) : periods;
    datedPeriods.push(...annualPeriods.map((period) => toPeriodInYear(period, year)));
  }

  return datedPeriods.flatMap((period, index) => {
    const nextPeriod = datedPeriods[index + 1];
    const isListed = period.lastDate >= fromDate && getYear(period.firstDate) <= lastYear;
    if (!isListed || !nextPeriod) return [];
    const creditStart = getCreditStart(period, datedPeriods[index - 1]);
    return { ...period, creditStart, creditEnd: getCreditStart(nextPeriod, period) };
  });
}

/** The periods that have not ended by `date`: at least three. */
export function listUpcomingPeriods(recurrence: Recurrence, date: string): CreditedPeriod[] {
  const { firstYear, yearInterval, periods } = recurrence;
  const cycleCount = Math.ceil(3 / periods.length);
  const lastYear = Math.max(getYear(date), firstYear) + cycleCount * yearInterval;
  return listPeriods(recurrence, date, lastYear);
}

export function findFirstRegularPeriod(recurrence: Recurrence, date: string): Period | undefined {
  return listUpcomingPeriods({ ...recurrence, catchUpPeriod: null }, date)[0];
}

/**
 * The period in which the work is due after it was last done on `doneOn`. A missed period stays due
 * until any later work. Without a last date, nothing is known of the time before `recordedOn`.
 */
export function findNextPeriod(
  schedule: DecreeSchedule,
  doneOn: string | null,
): CreditedPeriod | undefined {
  if (!doneOn) return listUpcomingPeriods(schedule, schedule.recordedOn)[0];
  const fromDate = getLaterDate(doneOn, schedule.startsOn);
  return listUpcomingPeriods(schedule, fromDate).find(({ creditStart }) => creditStart > doneOn);
}

/** The period for which work on `date` counts; undefined before the first. */
export function findCreditedPeriod(
  schedule: DecreeSchedule,
  date: string,
): CreditedPeriod | undefined {
  return listPeriods(schedule, schedule.startsOn, getYear(date) + 1).findLast(
    ({ creditStart }) => creditStart <= date,
  );
}

function getCreditStart({ firstDate }: Period, previousPeriod: Period | undefined): string {
  const gapDays = previousPeriod ? countDays(previousPeriod.lastDate, firstDate) - 1 : Infinity;
  return addDays(firstDate, -Math.min(EARLY_CREDIT_DAYS, Math.floor(gapDays / 2)));
}
