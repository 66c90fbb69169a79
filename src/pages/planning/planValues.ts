import type { Street } from '../../domain/addresses/street';
import { findDayOffReason, type WorkSchedule } from '../../domain/calendar/workSchedule';
import { addDays } from '../../domain/dates/calendarDate';
import { listPeriodDates, type Period } from '../../domain/dates/period';
import { DEFAULT_MINUTES_PER_STOP } from '../../domain/planning/stopDuration';
import type { PlanOptions } from '../../domain/planning/streetPlan';

/** In calendar days. */
export const PLAN_LENGTHS = { day: 1, week: 7, twoWeeks: 14, month: 31 };
export type PlanLength = keyof typeof PLAN_LENGTHS;

/** The street picker counts the houses of its loaded streets alone. */
export const STREETS_PER_PAGE = 24;

const OFFERED_DAY_COUNT = 5;
/** Longer than a usual leave. */
const SEARCHED_DAY_COUNT = 42;

export interface PlanValues extends Omit<PlanOptions, 'period' | 'now' | 'planner'> {
  /** In walking order. */
  streets: Street[];
  firstDate: string;
  length: PlanLength;
}

export interface PlanStreetParams extends Partial<
  Pick<PlanValues, 'streets' | 'userId' | 'length'>
> {
  /** The plan is proposed from the first working day on or after this date. */
  fromDate?: string;
}

export function getPlanPeriod({
  firstDate,
  length,
}: Pick<PlanValues, 'firstDate' | 'length'>): Period {
  return { firstDate, lastDate: addDays(firstDate, PLAN_LENGTHS[length] - 1) };
}

/** Working on a day off is decided anew for each first day. */
export function buildFirstDateChanges(firstDate: string): Partial<PlanValues> {
  return { firstDate, worksOnFirstDay: false };
}

/** The first few working days from `fromDate` on, but not before tomorrow. */
export function listOfferedDates(
  schedule: WorkSchedule,
  today: string,
  fromDate = today,
): string[] {
  const firstDate = fromDate > today ? fromDate : addDays(today, 1);
  return listPeriodDates({ firstDate, lastDate: addDays(firstDate, SEARCHED_DAY_COUNT) })
    .filter((date) => !findDayOffReason(schedule, date))
    .slice(0, OFFERED_DAY_COUNT);
}

export function proposePlanValues(
  { streets = [], userId = null, length = 'twoWeeks' }: PlanStreetParams,
  firstDate: string,
): PlanValues {
  return {
    streets,
    userId,
    firstDate,
    length,
    startTime: null,
    worksOnFirstDay: false,
    minutesPerStop: DEFAULT_MINUTES_PER_STOP,
    order: 'bySide',
    overrides: {},
  };
}
