import moment from 'moment';
import { addToDate, toTimestamp } from '../dates/calendarDate';
import type { EntityInput, EntityValues } from '../entities/registry';
import type { VisitWork } from './visitWork';

const MIN_DURATION_MINUTES = 15;
const DURATION_STEP_MINUTES = 5;

export interface FollowUpTime {
  date: string;
  time: string;
}

/** The same weekday a week later, which suits the customer's preferred days too. */
export function proposeFollowUpDate(today: string): string {
  return addToDate(today, 1, 'weeks');
}

/** The appointment for what `work` leaves open. */
export function buildFollowUp(
  appointment: EntityValues<'appointment'>,
  work: VisitWork,
  { date, time }: FollowUpTime,
): EntityInput<'appointment'> {
  const { propertyId, userId, preferredWindow, notes } = appointment;
  const openFlatIds = [...new Set(work.openItems.flatMap(({ flatId }) => flatId ?? []))];
  const start = toTimestamp(date, time);
  const minutes = estimateMinutes(appointment, work, openFlatIds);
  return {
    propertyId,
    userId,
    preferredWindow,
    notes,
    start,
    end: moment(start).add(minutes, 'minutes').toISOString(),
    tasks: work.openTasks,
    unitIds: openFlatIds.length > 0 ? openFlatIds : appointment.unitIds,
  };
}

/** In a block the duration shrinks with the number of flats. */
function estimateMinutes(
  { start, end }: EntityValues<'appointment'>,
  { doneWork }: VisitWork,
  openFlatIds: readonly string[],
): number {
  const flatIds = new Set([...openFlatIds, ...doneWork.flatMap(({ unitId }) => unitId ?? [])]);
  const openShare = openFlatIds.length > 0 ? openFlatIds.length / flatIds.size : 1;
  const stepCount = (moment(end).diff(start, 'minutes') * openShare) / DURATION_STEP_MINUTES;
  return Math.max(MIN_DURATION_MINUTES, Math.ceil(stepCount) * DURATION_STEP_MINUTES);
}
