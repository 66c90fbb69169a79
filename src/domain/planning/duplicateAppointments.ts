import { DAY_MS } from '../dates/durations';
import type { EntityValues } from '../entities/registry';

/** The usual length of a decree's period. Quarterly sweeps are further apart. */
const SAME_WORK_DAYS = 61;

type Appointment = Pick<EntityValues<'appointment'>, 'start' | 'tasks' | 'unitIds' | 'status'>;

/** Whether two appointments of one property are both planned for the same work. */
export function isDuplicateAppointment(first: Appointment, second: Appointment): boolean {
  return (
    first.status === 'planned' &&
    second.status === 'planned' &&
    Math.abs(Date.parse(first.start) - Date.parse(second.start)) <= SAME_WORK_DAYS * DAY_MS &&
    haveCommonTask(first.tasks, second.tasks) &&
    haveCommonFlat(first.unitIds, second.unitIds)
  );
}

/** A first visit to a house without installations on record has no task. */
function haveCommonTask(first: readonly string[], second: readonly string[]): boolean {
  if (first.length === 0) return second.length === 0;
  return first.some((task) => second.includes(task));
}

/** An appointment without `unitIds` covers the whole property. */
function haveCommonFlat(first: readonly string[], second: readonly string[]): boolean {
  return first.length === 0 || second.length === 0 || first.some((id) => second.includes(id));
}
