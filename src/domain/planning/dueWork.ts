import type { Street } from '../addresses/street';
import { addDays } from '../dates/calendarDate';
import type { Period } from '../dates/period';
import { isDueInPeriod, listOccurrences, type Occurrence, type WorkSeries } from './occurrences';

/** A customer is not asked to be at home twice within this many days. */
const MIN_DAYS_BETWEEN_VISITS = 28;

/** Houses that have something in common, so that it is computed once for all of them. */
interface HouseGroup {
  /** The SQLite row ids of the properties, which are far shorter than their ids. */
  rowIds: number[];
}

export interface SeriesGroup extends WorkSeries, HouseGroup {
  /** The number of flats that the task takes the sweep into. */
  flatCount: number;
}

export interface AppointmentGroup extends HouseGroup {
  date: string;
  tasks: string[];
}

export interface StreetHouses extends Street, HouseGroup {
  /** In the order of `rowIds`. */
  assignedUserIds: string[];
}

export interface WorkGroups {
  seriesGroups: SeriesGroup[];
  /** Of the planned appointments. */
  appointmentGroups: AppointmentGroup[];
}

export interface DueWork extends Occurrence, Pick<SeriesGroup, 'task' | 'flatCount'> {
  plannedRowIds: number[];
  unplannedRowIds: number[];
}

export interface StreetWork extends Street {
  /** Houses with due work and no appointment. */
  dueCount: number;
  plannedCount: number;
}

/** Every occurrence of the work until `lastDate`, with the houses that have an appointment for it. */
export function listDueWork(
  { seriesGroups, appointmentGroups }: WorkGroups,
  today: string,
  lastDate: string,
): DueWork[] {
  const appointmentsByRowId = indexByRowId(appointmentGroups, ({ rowIds }) => rowIds);
  return seriesGroups.flatMap((series) =>
    listOccurrences(series, today, lastDate).map((occurrence) => {
      const { task, flatCount, rowIds } = series;
      const isForOccurrence = ({ date, tasks }: AppointmentGroup): boolean =>
        date >= occurrence.creditStart && date < occurrence.creditEnd && tasks.includes(task);
      const plannedRowIds: number[] = [];
      const unplannedRowIds: number[] = [];
      for (const rowId of rowIds) {
        if (appointmentsByRowId.get(rowId)?.some(isForOccurrence)) plannedRowIds.push(rowId);
        else unplannedRowIds.push(rowId);
      }
      return { ...occurrence, task, flatCount, plannedRowIds, unplannedRowIds };
    }),
  );
}

export function indexByRowId<Group>(
  groups: readonly Group[],
  getRowIds: (group: Group) => readonly number[],
): Map<number, Group[]> {
  const groupsByRowId = new Map<number, Group[]>();
  for (const group of groups) {
    for (const rowId of getRowIds(group)) {
      const earlierGroups = groupsByRowId.get(rowId);
      if (earlierGroups) earlierGroups.push(group);
      else groupsByRowId.set(rowId, [group]);
    }
  }
  return groupsByRowId;
}

/** A house with an appointment on one of these days gets no second one in `period`. */
export function getSurroundingPeriod({ firstDate, lastDate }: Period): Period {
  return {
    firstDate: addDays(firstDate, -MIN_DAYS_BETWEEN_VISITS),
    lastDate: addDays(lastDate, MIN_DAYS_BETWEEN_VISITS),
  };
}

/** What a plan for `period` would find in each street. Those with due work come first. */
export function countStreetWork(
  streets: readonly StreetHouses[],
  groups: WorkGroups,
  period: Period,
  today: string,
): StreetWork[] {
  const { firstDate, lastDate } = getSurroundingPeriod(period);
  const plannedRowIds = new Set(
    groups.appointmentGroups
      .filter(({ date }) => date >= firstDate && date <= lastDate)
      .flatMap(({ rowIds }) => rowIds),
  );
  const dueRowIds = new Set(
    listDueWork(groups, today, period.lastDate)
      .filter((work) => isDueInPeriod(work, period))
      .flatMap(({ unplannedRowIds }) => unplannedRowIds),
  );
  return streets.map(({ key, name, city, rowIds }) => ({
    key,
    name,
    city,
    dueCount: rowIds.filter((rowId) => dueRowIds.has(rowId) && !plannedRowIds.has(rowId)).length,
    plannedCount: rowIds.filter((rowId) => plannedRowIds.has(rowId)).length,
  }));
}
