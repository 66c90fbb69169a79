import type { EntityRecord } from '../entities/registry';

import { getClosingStatus } from '../entities/visit';

type Appointment = EntityRecord<'appointment'>;
type Visit = EntityRecord<'visit'>;
type Unit = EntityRecord<'unit'>;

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

/** An appointment that names no flat covers all, and each covers the common parts. */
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
