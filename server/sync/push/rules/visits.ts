import type { EntityValues } from '../../../../src/domain/entities/registry';
import { getClosingStatus } from '../../../../src/domain/entities/visit';
import { isPostponed } from '../../../../src/domain/visits/visitHistory';
import { canReadRecord, isFormerAssignee } from '../../access';
import { updateValues } from '../../write/mutations';
import { isDeleted, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';

type Appointment = EntityValues<'appointment'>;
type Visit = EntityValues<'visit'>;

/** Closes a new visit's appointment, since the device's own edit can be superseded or refused. */
export async function applyVisit(push: PushContext, state: RecordState): Promise<void> {
  const { unit, principal, operations } = push;
  const isReverted = operations.some(
    ({ op, recordId }) => op === 'delete' && recordId === state.recordId,
  );
  const visit = state.values as Visit;
  const target = await findAppointment(push, visit, visit.appointmentId);
  if (isReverted || !target) return;
  const wasHandedOn = await isFormerAssignee(
    unit.db,
    principal.userId,
    target.recordId,
    'appointment',
  );
  if (!wasHandedOn && !canReadRecord(principal, target)) return;

  const appointment = target.values as Appointment;
  const isPlanned = appointment.status === 'planned';
  // After no access, an appointment that was moved to a later time is still to be kept.
  const isKept = visit.outcome === 'noAccess' && (!isPlanned || isPostponed(appointment, visit));
  if (!isKept) {
    await updateValues(unit, target, {
      status: getClosingStatus(visit.outcome),
      // Workloads and calendars count an appointment for its user.
      userId: wasHandedOn ? principal.userId : appointment.userId,
    });
  }

  const followUp = await findOpenFollowUp(push, visit);
  // The visit must not reach an appointment that only a master could cancel.
  const isOwn =
    followUp && [principal.userId, appointment.userId].includes(followUp.values.userId as string);
  if (isOwn && (isPlanned ? isKept : await hasOtherFollowUp(push, visit))) {
    await updateValues(unit, followUp, { status: 'cancelled' });
  }
}

async function findAppointment(
  { unit }: PushContext,
  { propertyId }: Visit,
  id: string | null,
): Promise<RecordState | null> {
  const state = id ? await unit.cache.findState('appointment', id) : null;
  return state && !isDeleted(state) && state.values.propertyId === propertyId ? state : null;
}

async function findOpenFollowUp(push: PushContext, visit: Visit): Promise<RecordState | null> {
  const followUp = await findAppointment(push, visit, visit.followUpId);
  return followUp?.values.status === 'planned' ? followUp : null;
}

/** Two offline devices can each finish the same appointment, and each plan a follow-up. */
async function hasOtherFollowUp(push: PushContext, visit: Visit): Promise<boolean> {
  const otherVisits = (await push.unit.cache.listPropertyStates(visit.propertyId))
    .filter((state) => state.entity === 'visit' && !isDeleted(state))
    .map(({ values }) => values as Visit)
    .filter(
      (other) =>
        other.appointmentId === visit.appointmentId && other.followUpId !== visit.followUpId,
    );
  for (const other of otherVisits) {
    if (await findOpenFollowUp(push, other)) return true;
  }
  return false;
}
