import { addDays, addToDate } from '../../../src/domain/dates/calendarDate';
import { buildMonthPeriod } from '../../../src/domain/decrees/proposePeriods';
import {
  getMonthDay,
  hasOverlappingPeriods,
  LEAP_YEAR,
  MAX_PERIODS_PER_YEAR,
  sortAnnualPeriods,
  type AnnualPeriod,
} from '../../../src/domain/decrees/recurrence';
import { dateSchema } from '../../../src/domain/entities/schemas';
import type { ListedPeriods } from '../../../src/domain/import/customerList';
import { findMonthNumber } from './parseDate';
import type { ParsedValue } from './parsedValue';

const PERIOD_SEPARATOR = /\s*(?:[,;|+&/\n]|\s(?:und|u\.|sowie|and)\s)\s*/i;
const RANGE_SEPARATOR = /\s*(?:[-–—]|\bbis(?: zum)?\b|\bto\b)\s*/i;
const RANGE_PREFIX = /^(vo[nm]|from) /i;
const CYCLE_PATTERN = /\(?(?:alle|jedes|every) ([2-9])\.? (?:Jahre?|years)\)?:?/i;
const DAY_PATTERN =
  /^(?<day>\d\d?)(\. ?| )(?<month>\d\d?|\p{L}+)(\.? ?|\.? ?(?<=\D)(?<year>(20)?\d\d))$/u;
const MONTH_PATTERN = /^(?<month>\p{L}+)\.?( (?<year>20\d\d))?$/u;
const WEEK_WORD_PATTERN = /\b(KW|CW|Kalenderwochen?|Wochen?|weeks?)(?!\p{L})\.?/giu;
const WEEK_PATTERN = /^(\d\d?)\.?$/;
const WEEKS_PER_YEAR = 53;
// A common year that begins on a Monday.
const WEEK_ONE_START = '2001-01-01';

/** A day, week or month, which stands for all of its days. */
interface Bound extends AnnualPeriod {
  isSingleDay?: boolean;
  year?: number;
}

/** Reads a decree's periods, such as `01.03.–30.04. und 01.10.–30.11.`, `März-April` or `KW 7-10`. */
export function parsePeriods(input: string): ParsedValue<ListedPeriods> {
  const cycle = CYCLE_PATTERN.exec(input)?.[1];
  const text = input.replace(CYCLE_PATTERN, '');
  const weekText = text.replace(WEEK_WORD_PATTERN, '');
  const isInWeeks = weekText !== text;
  const parts = weekText.trim().split(PERIOD_SEPARATOR).filter(Boolean);
  const ranges = parts.flatMap((part) => parseRange(part, isInWeeks) ?? []);
  const periods = sortAnnualPeriods(ranges.map(({ firstDay, lastDay }) => ({ firstDay, lastDay })));

  const isComplete = ranges.length > 0 && ranges.length === parts.length;
  // "März/April" may be one period or two.
  const isAmbiguous = text.includes('/') && !parts.every((part) => RANGE_SEPARATOR.test(part));
  const isPossible = periods.length <= MAX_PERIODS_PER_YEAR && !hasOverlappingPeriods(periods);
  if (!isComplete || isAmbiguous || !isPossible) return { remark: 'invalidPeriods' };
  const value = { periods, yearInterval: cycle ? Number(cycle) : undefined, year: ranges[0]?.year };
  return isInWeeks ? { value, remark: 'periodsInWeeks' } : { value };
}

function parseRange(text: string, isInWeeks: boolean): Bound | undefined {
  const bounds = text
    .replace(RANGE_PREFIX, '')
    .split(RANGE_SEPARATOR)
    .map((bound) => (isInWeeks ? parseWeek(bound) : (parseDay(bound) ?? parseMonth(bound))));
  const [first, last] = [bounds[0], bounds.at(-1)];
  if (!first || !last || bounds.length > 2) return undefined;
  // One day alone is a deadline or an appointment, which does not say when the period begins.
  if (bounds.length === 1 && first.isSingleDay) return undefined;
  return { firstDay: first.firstDay, lastDay: last.lastDay, year: getStartYear(first, last) };
}

function getStartYear(first: Bound, last: Bound): number | undefined {
  if (first.year || !last.year) return first.year;
  return last.lastDay < first.firstDay ? last.year - 1 : last.year;
}

function parseDay(text: string): Bound | undefined {
  const { day, month, year } = DAY_PATTERN.exec(text)?.groups ?? {};
  if (!day || !month) return undefined;
  const monthDay = [findMonthNumber(month) ?? month, day]
    .map((number) => number.padStart(2, '0'))
    .join('-');
  if (!dateSchema.isValidSync(`${LEAP_YEAR}-${monthDay}`)) return undefined;
  return { firstDay: monthDay, lastDay: monthDay, isSingleDay: true, year: parseYear(year) };
}

function parseMonth(text: string): Bound | undefined {
  const { month = '', year } = MONTH_PATTERN.exec(text)?.groups ?? {};
  const number = Number(findMonthNumber(month));
  return number ? { ...buildMonthPeriod(number, number), year: parseYear(year) } : undefined;
}

/** A week's dates differ by up to three days from year to year. */
function parseWeek(text: string): Bound | undefined {
  const week = Number(WEEK_PATTERN.exec(text)?.[1]);
  if (!week || week > WEEKS_PER_YEAR) return undefined;
  const monday = addToDate(WEEK_ONE_START, week - 1, 'weeks');
  const lastDate = week === WEEKS_PER_YEAR ? monday : addDays(monday, 6);
  return { firstDay: getMonthDay(monday), lastDay: getMonthDay(lastDate) };
}

function parseYear(text: string | undefined): number | undefined {
  return text ? Number(text.padStart(4, '20')) : undefined;
}
