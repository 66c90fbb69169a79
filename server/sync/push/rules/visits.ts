import type { EntityValues } from '../../../../src/domain/entities/registry';
import { closeVisit } from '../../../../src/domain/visits/closeVisit';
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
  const { unit } = push;
  await closeVisit(visit, {
    async findValues(entity, id) {
      const target = await unit.cache.findState(entity, id);
      if (!target || isDeleted(target) || target.values.propertyId !== visit.propertyId)
        return null;
      const mayChange =
        entity === 'appointment'
          ? await mayCloseAppointment(push, visit, target)
          : !canReadRecord(push.principal, state);
      return mayChange ? target.values : null;
    },
    updateRecord: async (entity, id, changes) =>
      updateValues(unit, await unit.cache.getState(entity, id), changes),
  });
}

async function mayCloseAppointment(
  { unit, principal }: PushContext,
  visit: Visit,
  state: RecordState,
): Promise<boolean> {
  const { status, start } = state.values as EntityValues<'appointment'>;
  // After no access, an appointment that was moved to a later time is still to be kept.
  if (visit.outcome === 'noAccess' && (status !== 'planned' || start > visit.finishedAt))
    return false;
  return (
    canReadRecord(principal, state) ||
    isFormerAssignee(unit.db, principal.userId, state.recordId, 'appointment')
  );
}
