import moment from 'moment';
import { addToDate, toTimestamp } from '../dates/calendarDate';
import type { EntityInput, EntityValues } from '../entities/registry';

const MIN_DURATION_MINUTES = 15;

/** The work of an appointment or visit. Without `unitIds` it covers every flat. */
type Work = Pick<EntityValues<'appointment'>, 'tasks' | 'unitIds'>;

export interface FollowUpTime {
  date: string;
  time: string;
}

/** The same weekday a week later, which suits the customer's preferred days too. */
export function proposeFollowUpDate(today: string): string {
  return addToDate(today, 1, 'weeks');
}

/** What is left of `planned` after `done`, which is null if nobody let the sweep in. */
function getRemainingWork(planned: Work, done: Work | null, allUnitIds: string[]): Work {
  if (!done) return { tasks: planned.tasks, unitIds: planned.unitIds };
  const plannedUnitIds = planned.unitIds.length > 0 ? planned.unitIds : allUnitIds;
  const unitIds =
    done.unitIds.length > 0 ? plannedUnitIds.filter((id) => !done.unitIds.includes(id)) : [];
  const tasks = planned.tasks.filter((task) => !done.tasks.includes(task));
  return {
    // A flat that was left out needs every task, and a task that was left out every flat.
    tasks: unitIds.length > 0 || tasks.length === 0 ? planned.tasks : tasks,
    unitIds: tasks.length > 0 || unitIds.length === 0 ? planned.unitIds : unitIds,
  };
}

/** The appointment for the rest. In a block its duration shrinks with the number of flats. */
export function buildFollowUp(
  appointment: EntityValues<'appointment'>,
  done: Work | null,
  allUnitIds: string[],
  { date, time }: FollowUpTime,
): EntityInput<'appointment'> {
  const { propertyId, userId, preferredWindow, notes } = appointment;
  const work = getRemainingWork(appointment, done, allUnitIds);
  const unitShare = work.unitIds.length / (appointment.unitIds.length || allUnitIds.length) || 1;
  const plannedMinutes = moment(appointment.end).diff(appointment.start, 'minutes');
  const minutes = Math.max(MIN_DURATION_MINUTES, Math.ceil((plannedMinutes * unitShare) / 5) * 5);
  const start = toTimestamp(date, time);
  const end = moment(start).add(minutes, 'minutes').toISOString();
  return { propertyId, userId, preferredWindow, notes, start, end, ...work };
}
