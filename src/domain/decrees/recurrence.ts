import * as yup from 'yup';
import { MONTHS_PER_YEAR } from '../dates/durations';
import type { Period } from '../dates/period';
import { dateSchema } from '../entities/schemas';

export const MAX_PERIODS_PER_YEAR = 12;
const MAX_YEAR_INTERVAL = 10;

/** Every day of the calendar exists in this year. */
export const LEAP_YEAR = 2000;

const monthDaySchema = yup
  .string()
  .test(
    'monthDay',
    '${path} must be a day in the format MM-DD',
    (value) => value == null || dateSchema.isValidSync(`${LEAP_YEAR}-${value}`),
  )
  .defined();

/** A `lastDay` before its `firstDay` lies in the following year. */
const annualPeriodSchema = yup.object({ firstDay: monthDaySchema, lastDay: monthDaySchema });
export type AnnualPeriod = yup.InferType<typeof annualPeriodSchema>;

/** When the work of one row of a decree is due. */
export const recurrenceSchema = yup.object({
  /** In calendar order. Their number is how often the work is due in a year. */
  periods: yup.array(annualPeriodSchema).min(1).max(MAX_PERIODS_PER_YEAR).defined(),
  /** 2 for every second year. */
  yearInterval: yup.number().integer().min(1).max(MAX_YEAR_INTERVAL).defined(),
  firstYear: yup.number().integer().min(1000).max(2900).defined(),
  /** The work of the earlier periods of `firstYear` was done before the decree. */
  firstPeriodIndex: yup.number().integer().min(0).defined(),
  /** A single period for work that the year of issue still lacked after its last regular period. */
  catchUpPeriod: yup
    .object({ firstDate: dateSchema, lastDate: dateSchema })
    .nullable()
    .default(null),
});
export type Recurrence = yup.InferType<typeof recurrenceSchema>;

export interface Frequency {
  countPerYear: number;
  yearInterval: number;
}

export type RecurrenceProblem = 'periodsOverlap' | 'firstPeriodUnknown' | 'catchUpMisplaced';

export function pickRecurrence(source: Recurrence): Recurrence {
  const { periods, yearInterval, firstYear, firstPeriodIndex, catchUpPeriod } = source;
  return { periods, yearInterval, firstYear, firstPeriodIndex, catchUpPeriod };
}

/** The `MM-DD` of a date. */
export function getMonthDay(date: string): string {
  return date.slice(5);
}

/** 29 February is the 28th in a common year. */
export function toDateInYear(monthDay: string, year: number): string {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return `${year}-${monthDay === '02-29' && !isLeapYear ? '02-28' : monthDay}`;
}

/** The period that begins in `year`. */
export function toPeriodInYear({ firstDay, lastDay }: AnnualPeriod, year: number): Period {
  return {
    firstDate: toDateInYear(firstDay, year),
    lastDate: toDateInYear(lastDay, lastDay < firstDay ? year + 1 : year),
  };
}

export function sortAnnualPeriods(periods: readonly AnnualPeriod[]): AnnualPeriod[] {
  return [...periods].sort((first, second) => (first.firstDay < second.firstDay ? -1 : 1));
}

export function getFrequency({ periods, yearInterval }: Recurrence): Frequency {
  return { countPerYear: periods.length, yearInterval };
}

export function getAverageIntervalMonths({ periods, yearInterval }: Recurrence): number {
  return (yearInterval * MONTHS_PER_YEAR) / periods.length;
}

/** Also true if `periods` are not in calendar order. */
export function hasOverlappingPeriods(periods: readonly AnnualPeriod[]): boolean {
  const twoYears = [LEAP_YEAR, LEAP_YEAR + 1].flatMap((year) =>
    periods.map((period) => toPeriodInYear(period, year)),
  );
  return twoYears.some(
    ({ firstDate }, index) => firstDate <= (twoYears[index - 1]?.lastDate ?? ''),
  );
}

export function findRecurrenceProblem(recurrence: Recurrence): RecurrenceProblem | null {
  const { periods, firstYear, firstPeriodIndex, catchUpPeriod } = recurrence;
  if (hasOverlappingPeriods(periods)) return 'periodsOverlap';
  const firstPeriod = periods[firstPeriodIndex];
  if (!firstPeriod) return 'firstPeriodUnknown';
  if (!catchUpPeriod) return null;
  const { firstDate, lastDate } = catchUpPeriod;
  const regularStart = toDateInYear(firstPeriod.firstDay, firstYear);
  return firstDate <= lastDate && lastDate < regularStart ? null : 'catchUpMisplaced';
}
