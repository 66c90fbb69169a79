import { addToDate } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import type { DefectArea, DefectSeverity } from '../entities/defect';

export const DEFECT_STATES = ['fixed', 'open', 'overdue'] as const;
export type DefectState = (typeof DEFECT_STATES)[number];

/** The number of defects that were found in one month and share the other values. */
export interface DefectGroup {
  /** `YYYY-MM`. */
  month: string;
  area: DefectArea;
  severity: DefectSeverity;
  state: DefectState;
  count: number;
}

type DefectFilter = Partial<Pick<DefectGroup, 'area' | 'severity' | 'state'>>;

export interface Timeline {
  unit: 'months' | 'years';
  bars: { label: string; value: number }[];
}

const MAX_TIMELINE_MONTHS = 24;
const KEY_LENGTHS = { months: 'YYYY-MM'.length, years: 'YYYY'.length };

export function countDefects(
  groups: readonly DefectGroup[],
  { area, severity, state }: DefectFilter = {},
): number {
  return groups
    .filter((group) => !area || group.area === area)
    .filter((group) => !severity || group.severity === severity)
    .filter((group) => !state || group.state === state)
    .reduce((sum, { count }) => sum + count, 0);
}

/** Every month of `period`, or every year of a long one, including those without defects. */
export function buildTimeline(
  groups: readonly DefectGroup[],
  { firstDate, lastDate }: Period,
  formatMonth: (date: string) => string,
): Timeline {
  const unit = lastDate < addToDate(firstDate, MAX_TIMELINE_MONTHS, 'months') ? 'months' : 'years';
  const getKey = (date: string): string => date.slice(0, KEY_LENGTHS[unit]);
  const bars: Timeline['bars'] = [];
  for (let date = firstDate; getKey(date) <= getKey(lastDate); date = addToDate(date, 1, unit)) {
    const key = getKey(date);
    bars.push({
      label: unit === 'months' ? formatMonth(date) : key,
      value: countDefects(groups.filter(({ month }) => getKey(month) === key)),
    });
  }
  return { unit, bars };
}
