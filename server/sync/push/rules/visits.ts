import { toLocalDate } from '../../../../src/domain/dates/calendarDate';
import type { EntityValues } from '../../../../src/domain/entities/registry';
import { getClosingStatus } from '../../../../src/domain/entities/visit';
import { canReadRecord, isFormerAssignee } from '../../access';
import { updateValues } from '../../write/mutations';
import { isDeleted, type RecordState } from '../../write/recordState';
import type { PushContext } from '../pushContext';

type Visit = EntityValues<'visit'>;

/** Makes the edits that follow a new visit, since the device's own can be superseded or refused. */
export async function applyVisit(push: PushContext, state: RecordState): Promise<void> {
  const isReverted = push.operations.some(
    ({ op, recordId }) => op === 'delete' && recordId === state.recordId,
  );
  if (isReverted) return;
  const visit = state.values as Visit;
  await closeAppointment(push, visit);
  if (!canReadRecord(push.principal, state)) await saveDoneDates(push, visit);
}

async function closeAppointment(push: PushContext, visit: Visit): Promise<void> {
  const { unit, principal } = push;
  const state = await findVisitedState(push, visit, 'appointment', visit.appointmentId);
  if (!state) return;
  const { status, start } = state.values as EntityValues<'appointment'>;
  // After no access, an appointment that was moved to a later time is still to be kept.
  if (visit.outcome === 'noAccess' && (status !== 'planned' || start > visit.finishedAt)) return;
  const isPermitted =
    canReadRecord(principal, state) ||
    (await isFormerAssignee(unit.db, principal.userId, state.recordId, 'appointment'));
  if (isPermitted) await updateValues(unit, state, { status: getClosingStatus(visit.outcome) });
}

async function saveDoneDates(push: PushContext, visit: Visit): Promise<void> {
  const date = toLocalDate(visit.finishedAt);
  for (const { installationId, task } of visit.replacedDates) {
    const state = await findVisitedState(push, visit, 'installation', installationId);
    if (!state) continue;
    const doneOn = (state.values as EntityValues<'installation'>)[`${task}DoneOn`];
    if (!doneOn || doneOn < date) await updateValues(push.unit, state, { [`${task}DoneOn`]: date });
  }
}

/** Null unless the record exists and lies in the property of `visit`. */
async function findVisitedState(
  { unit }: PushContext,
  visit: Visit,
  entity: 'appointment' | 'installation',
  recordId: string | null,
): Promise<RecordState | null> {
  const state = recordId ? await unit.cache.findState(entity, recordId) : null;
  return state && !isDeleted(state) && state.values.propertyId === visit.propertyId ? state : null;
}
