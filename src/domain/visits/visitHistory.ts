import { addToDate, toLocalDate } from '../dates/calendarDate';
import type { EntityRecord } from '../entities/registry';

import { getClosingStatus } from '../entities/visit';

type Appointment = EntityRecord<'appointment'>;
type Visit = EntityRecord<'visit'>;
type Unit = EntityRecord<'unit'>;

/** A partial visit that is older belongs to an earlier round, whose rest was never done. */
const MAX_ROUND_DAYS = 90;

export interface FlatState {
  unit: Unit;
  doneOn: string | null;
}

export function sortNewestFirst(visits: readonly Visit[]): Visit[] {
  return [...visits].sort(
    (first, second) => Date.parse(second.finishedAt) - Date.parse(first.finishedAt),
  );
}

/** Whether the appointment was moved to a time after the visit that found nobody. */
export function isPostponed(
  { start }: Pick<Appointment, 'start'>,
  { plannedStart, finishedAt }: Pick<Visit, 'plannedStart' | 'finishedAt'>,
): boolean {
  return plannedStart !== null && start !== plannedStart && start > finishedAt;
}

/** The visit that gave the appointment its status. `CLOSING_VISITS` is the same rule in SQL. */
export function findClosingVisit(
  appointment: Appointment,
  visits: readonly Visit[],
): Visit | undefined {
  return sortNewestFirst(visits).find(
    (visit) =>
      visit.appointmentId === appointment.id &&
      getClosingStatus(visit.outcome) === appointment.status &&
      !(visit.outcome === 'noAccess' && isPostponed(appointment, visit)),
  );
}

/** How often in a row nobody let the sweep in. */
export function countFailedAttempts(visits: readonly Visit[]): number {
  return takeWhile(sortNewestFirst(visits), ({ outcome }) => outcome === 'noAccess').length;
}

/** When each flat was done, by the partial visits before `timestamp` that no complete one followed. */
export function listFlatStates(
  units: readonly Unit[],
  visits: readonly Visit[],
  timestamp: string,
): FlatState[] {
  const firstDate = addToDate(toLocalDate(timestamp), -MAX_ROUND_DAYS, 'days');
  const roundVisits = takeWhile(
    sortNewestFirst(visits).filter(({ finishedAt }) => finishedAt < timestamp),
    ({ outcome, finishedAt }) => outcome !== 'done' && toLocalDate(finishedAt) >= firstDate,
  );
  return units.map((unit) => {
    const visit = roundVisits.find(({ unitIds }) => unitIds.includes(unit.id));
    return { unit, doneOn: visit ? toLocalDate(visit.finishedAt) : null };
  });
}

/** The state of every flat once `visit` was finished, for the manager's report. */
export function listFlatStatesAfter(
  visit: Visit,
  units: readonly Unit[],
  visits: readonly Visit[],
): FlatState[] {
  return listFlatStates(units, visits, visit.finishedAt).map((state) =>
    visit.outcome !== 'noAccess' && coversUnit(visit, state.unit.id)
      ? { ...state, doneOn: toLocalDate(visit.finishedAt) }
      : state,
  );
}

/** An appointment or visit that names no flat covers all, and each covers the common parts. */
export function coversUnit(
  { unitIds }: { unitIds: readonly string[] },
  unitId: string | null,
): boolean {
  return unitId === null || unitIds.length === 0 || unitIds.includes(unitId);
}

export function isBlockOfFlats(units: readonly Unit[]): boolean {
  return units.length > 1;
}

function takeWhile<Item>(items: Item[], predicate: (item: Item) => boolean): Item[] {
  const endIndex = items.findIndex((item) => !predicate(item));
  return endIndex === -1 ? items : items.slice(0, endIndex);
}
