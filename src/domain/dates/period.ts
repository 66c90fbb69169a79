import moment from 'moment';
import { addDays, getEarlierDate, getLaterDate, toLocalDate } from './calendarDate';

/** Two dates, both inclusive. */
export interface Period {
  firstDate: string;
  lastDate: string;
}

/** Each offset is the number of units before the current one. */
const PRESETS = {
  thisMonth: { unit: 'month', firstOffset: 0, lastOffset: 0 },
  lastMonth: { unit: 'month', firstOffset: 1, lastOffset: 1 },
  lastQuarter: { unit: 'quarter', firstOffset: 1, lastOffset: 1 },
  twelveMonths: { unit: 'month', firstOffset: 11, lastOffset: 0 },
  thisYear: { unit: 'year', firstOffset: 0, lastOffset: 0 },
  lastYear: { unit: 'year', firstOffset: 1, lastOffset: 1 },
} as const;

export type PeriodPreset = keyof typeof PRESETS;

/** The period ends on `today` at the latest. */
export function getPresetPeriod(preset: PeriodPreset, today: string): Period {
  const { unit, firstOffset, lastOffset } = PRESETS[preset];
  const start = moment(today).subtract(firstOffset, unit).startOf(unit);
  const end = moment.min(moment(today), moment(today).subtract(lastOffset, unit).endOf(unit));
  return { firstDate: toLocalDate(start.toDate()), lastDate: toLocalDate(end.toDate()) };
}

export function listPeriodDates({ firstDate, lastDate }: Period): string[] {
  const dates: string[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** January is 0. */
export function getMonthPeriod(year: number, monthIndex: number): Period {
  return {
    firstDate: toLocalDate(new Date(year, monthIndex, 1)),
    lastDate: toLocalDate(new Date(year, monthIndex + 1, 0)),
  };
}

export function formatPeriod(period: Period, formatDate: (date: string) => string): string {
  return `${formatDate(period.firstDate)} – ${formatDate(period.lastDate)}`;
}

export function intersectPeriods(first: Period, second: Period): Period {
  return {
    firstDate: getLaterDate(first.firstDate, second.firstDate),
    lastDate: getEarlierDate(first.lastDate, second.lastDate),
  };
}

export function isInPeriod(date: string, { firstDate, lastDate }: Period): boolean {
  return date >= firstDate && date <= lastDate;
}
