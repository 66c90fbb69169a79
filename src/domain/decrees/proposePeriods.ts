import isEqual from 'fast-deep-equal';
import { groupItems } from '../collections/groupItems';
import { addDays, getYear } from '../dates/calendarDate';
import { MONTHS_PER_YEAR } from '../dates/durations';
import {
  LEAP_YEAR,
  sortAnnualPeriods,
  toPeriodInYear,
  type AnnualPeriod,
  type Frequency,
  type Recurrence,
} from './recurrence';

const PERIOD_MONTHS = 2;
/** A proposed first period leaves the owner at least this long. */
const MIN_NOTICE_DAYS = 14;

/** The periods of one row. */
type PeriodSet = readonly AnnualPeriod[];

/** A decree counts in calendar years. An interval that does not fit them is shortened. */
export function toFrequency(months: number): Frequency {
  return {
    countPerYear: Math.ceil(MONTHS_PER_YEAR / months),
    yearInterval: Math.max(1, Math.floor(months / MONTHS_PER_YEAR)),
  };
}

/** From the first day of one month to the last day of another. January is 1. */
export function buildMonthPeriod(firstMonth: number, lastMonth: number): AnnualPeriod {
  const toMonthDay = (monthIndex: number, day: number): string =>
    new Date(Date.UTC(LEAP_YEAR, monthIndex, day)).toISOString().slice(5, 10);
  return { firstDay: toMonthDay(firstMonth - 1, 1), lastDay: toMonthDay(lastMonth, 0) };
}

/**
 * `count` evenly spaced periods (KÜO § 3(2)), of which the first contains the month of `monthDay`.
 * None crosses New Year, because the work is counted per calendar year.
 */
function buildEvenlySpacedPeriods(count: number, monthDay: string): AnnualPeriod[] {
  const step = MONTHS_PER_YEAR / count;
  const length = step > PERIOD_MONTHS ? PERIOD_MONTHS : 1;
  const monthIndex = Number(monthDay.slice(0, 2)) - 1;
  const months = Array.from(
    { length: count },
    (_, index) => ((monthIndex + Math.floor(index * step)) % MONTHS_PER_YEAR) + 1,
  );
  const shift = months.includes(MONTHS_PER_YEAR) ? length - 1 : 0;
  return months.map((month) => buildMonthPeriod(month - shift, month - shift + length - 1));
}

/**
 * The `count` periods in which a house is visited, beginning with the one that rarer work shares.
 * They follow the most common of `knownSets`, or else begin around `fallbackDay`.
 */
export function proposeHousePeriods(
  count: number,
  knownSets: readonly PeriodSet[],
  fallbackDay: string,
): AnnualPeriod[] {
  const mainPeriod = findMostCommonSet(knownSets.flat().map((period) => [period]))?.[0];
  if (!mainPeriod) return buildEvenlySpacedPeriods(count, fallbackDay);
  if (count === 1) return [mainPeriod];
  const isMain = (period: AnnualPeriod): boolean => isEqual(period, mainPeriod);
  const model = findMostCommonSet(
    knownSets.filter((periods) => periods.length === count && periods.some(isMain)),
  );
  if (!model) return buildEvenlySpacedPeriods(count, mainPeriod.firstDay);
  const mainIndex = model.findIndex(isMain);
  return [...model.slice(mainIndex), ...model.slice(0, mainIndex)];
}

/** `count` of the house's periods, as evenly spaced as they allow. */
export function pickSharedPeriods(housePeriods: PeriodSet, count: number): AnnualPeriod[] {
  const indexes = Array.from({ length: count }, (_, index) =>
    Math.round((index * housePeriods.length) / count),
  );
  return sortAnnualPeriods(housePeriods.filter((_, index) => indexes.includes(index)));
}

/**
 * Completes a recurrence, so that the year of issue gets its work neither twice nor not at all.
 * `doneOn` is the date of the last work, if that is known.
 */
export function proposeRecurrence(
  { periods, yearInterval }: Pick<Recurrence, 'periods' | 'yearInterval'>,
  doneOn: string | null,
  today: string,
): Recurrence {
  const thisYear = getYear(today);
  const regular = { periods, yearInterval, firstPeriodIndex: 0, catchUpPeriod: null };
  const dueYear = doneOn ? getYear(doneOn) + yearInterval : thisYear;
  if (yearInterval > 1 && dueYear > thisYear) return { ...regular, firstYear: dueYear };

  const earliestEnd = addDays(today, MIN_NOTICE_DAYS);
  const doneCount = doneOn && getYear(doneOn) === thisYear ? countDonePeriods(periods, doneOn) : 0;
  const firstPeriodIndex = periods.findIndex(
    (period, index) =>
      index >= doneCount && toPeriodInYear(period, thisYear).lastDate >= earliestEnd,
  );
  if (firstPeriodIndex >= 0) return { ...regular, firstYear: thisYear, firstPeriodIndex };

  const lastDate = `${thisYear}-12-31`;
  if (doneCount > 0 || earliestEnd > lastDate) return { ...regular, firstYear: thisYear + 1 };
  const catchUpPeriod = { firstDate: today, lastDate };
  return { ...regular, firstYear: thisYear + yearInterval, catchUpPeriod };
}

/** The last work stands for the nearest period of its year, and for those before that. */
function countDonePeriods(periods: PeriodSet, doneOn: string): number {
  const doneTime = Date.parse(doneOn);
  const distances = periods.map((period) => {
    const { firstDate, lastDate } = toPeriodInYear(period, getYear(doneOn));
    return Math.max(0, Date.parse(firstDate) - doneTime, doneTime - Date.parse(lastDate));
  });
  return distances.indexOf(Math.min(...distances)) + 1;
}

/** Of equally common ones, the earliest in the year. */
function findMostCommonSet(sets: readonly PeriodSet[]): PeriodSet | undefined {
  const groups = groupItems(sets, (periods) =>
    periods.map(({ firstDay, lastDay }) => firstDay + lastDay).join(),
  );
  const [largestGroup] = [...groups]
    .map(([key, members]) => ({ key, members }))
    .sort(
      (first, second) =>
        second.members.length - first.members.length || (first.key < second.key ? -1 : 1),
    );
  return largestGroup?.members[0];
}
