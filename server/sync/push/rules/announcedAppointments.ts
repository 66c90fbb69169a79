import { isOverlapping } from '../../../../src/domain/calendar/timeSpan';
import type { EntityValues } from '../../../../src/domain/entities/registry';
import { isVisitExpected } from '../../../../src/domain/notices/noticeState';
import { listChangedFields, pickFields } from '../../../../src/domain/sync/recordValues';
import { loadNoticeHistory } from '../../../notices/loadNoticeHistory';
import { matchAny } from '../../recordQueries';
import type { RecordState, Transition } from '../../write/recordState';
import type { UnitOfWork } from '../../write/unitOfWork';
import type { PushContext } from '../pushContext';
import { flagForReview } from '../reviewFlags';
import { loadAppointments } from './duplicateAppointments';

const SLOT_FIELDS = ['userId', 'start', 'end', 'status'];

/** Whether a customer expects the appointment, perhaps by a notice that the device has not received. */
export async function isAppointmentExpected(
  { cache, now }: UnitOfWork,
  { recordId: appointmentId, values }: RecordState,
): Promise<boolean> {
  const { propertyId, status } = values as EntityValues<'appointment'>;
  if (status === 'done') return false;
  return isVisitExpected(await loadNoticeHistory(cache, { propertyId, appointmentId }), now);
}

/**
 * Flags each appointment that the push plans at a time to which a customer has moved theirs. An
 * offline device cannot know of the move. Both stand, because both may have been announced.
 */
export async function flagTakenSlots(push: PushContext): Promise<void> {
  const { unit } = push;
  const ids = unit.transitions.filter(isSlotChange).map(({ after }) => after.recordId);
  const appointments = (await loadAppointments(unit, [...new Set(ids)])).filter(isPlanned);
  if (appointments.length === 0) return;

  const movedIds = await listMovedIds(
    unit,
    appointments.map(({ userId }) => userId),
  );
  const movedAppointments = (await loadAppointments(unit, movedIds)).filter(isPlanned);
  for (const appointment of appointments) {
    const { id: recordId, propertyId, userId } = appointment;
    const isTaken = movedAppointments.some(
      (moved) =>
        moved.id !== recordId && moved.userId === userId && isOverlapping(moved, appointment),
    );
    if (isTaken)
      await flagForReview(push, { entity: 'appointment', recordId }, propertyId, 'slotTaken');
  }
}

function isPlanned({ status }: EntityValues<'appointment'>): boolean {
  return status === 'planned';
}

function isSlotChange({ before, after, recovery }: Transition): boolean {
  if (after.entity !== 'appointment' || recovery) return false;
  return listChangedFields(before?.values ?? {}, pickFields(after.values, SLOT_FIELDS)).length > 0;
}

/** The users' future appointments whose stored time a customer has chosen. */
async function listMovedIds({ db, now }: UnitOfWork, userIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('appointment')
    .innerJoin('noticeReply', 'noticeReply.propertyId', 'appointment.propertyId')
    .select('appointment.id')
    .where('appointment.userId', '=', matchAny([...new Set(userIds)]))
    .where('appointment.start', '>', now.toISOString())
    .where('noticeReply.kind', '=', 'move')
    .whereRef('noticeReply.appointmentId', '=', 'appointment.id')
    .whereRef('noticeReply.start', '=', 'appointment.start')
    .execute();
  return rows.map(({ id }) => id);
}
