import { getEntity } from '../../../src/domain/entities/registry';
import { AppError } from '../../../src/domain/errors/appError';
import { canReadRecord, checkActionPermitted, createNotAssignedError } from '../access';
import { isOwnEntry, loadHistory } from '../history';
import { describeDeletion, saveLostDeletion } from '../restore/lostDeletions';
import { deleteWithDependents, updateValues } from '../write/mutations';
import { isDeleted, type RecordState } from '../write/recordState';
import {
  hasFlaggedSource,
  isEvictionPending,
  isFormerRecipient,
  isOwnLateRecord,
} from './lateWork';
import { listLaterEntries, type Operation, type Outcome, type PushContext } from './pushContext';
import { flagForReview } from './reviewFlags';
import { isAppointmentExpected } from './rules/announcedAppointments';

export async function applyDelete(
  push: PushContext,
  operation: Operation,
  state: RecordState | null,
): Promise<Outcome> {
  const { unit, principal } = push;
  const { baseVersion } = operation;
  // A restore has taken the record, and another device may still bring it back.
  if (!state && baseVersion > 0 && baseVersion < unit.lock.minimumVersion) {
    await saveLostDeletion(unit, describeDeletion(principal, operation, baseVersion + 1));
  }
  if (!state || isDeleted(state)) {
    const version = state && canReadRecord(principal, state) ? state.version : 0;
    return { status: 'applied', version };
  }
  const isStale = listLaterEntries(push, operation).some(
    (entry) => !isOwnEntry(entry, principal.deviceId),
  );
  // Issuing an invoice deletes its draft, also on a property that has been reassigned.
  const isUnchangedDraft = state.values.status === 'draft' && !isStale;
  const isReadable = canReadRecord(principal, state);
  // The voids of an undone visit are accepted as late work, so the visit must go with them.
  const isLateUndo =
    state.entity === 'visit' && !isReadable && (await isEvictionPending(push, state));
  const hasAccess =
    isReadable || isLateUndo || (isUnchangedDraft && (await isFormerRecipient(push, state)));
  if (!hasAccess) await checkOwnLateRecords(push, [state]);
  checkActionPermitted(principal, state.entity, 'delete', state.values);
  if (isStale && getEntity(state.entity).serverWinsConflicts) {
    return { status: 'superseded', version: state.version };
  }
  // Cancelled, it stays in the calendar, which shows that its customer has yet to be told.
  if (state.entity === 'appointment' && (await isAppointmentExpected(unit, state))) {
    await updateValues(unit, state, { status: 'cancelled' });
    return { status: 'merged', version: 0 };
  }

  const transitionCount = unit.transitions.length;
  const { version } = await deleteWithDependents(unit, state);
  const affectedStates = unit.transitions.slice(transitionCount).map(({ after }) => after);
  if (!hasAccess) await checkOwnLateRecords(push, affectedStates);
  await checkDeletionWasSeen(push, operation, affectedStates.filter(isDeleted));
  if (isLateUndo) await flagForReview(push, state, state.values.propertyId as string, 'reassigned');
  return { status: isStale ? 'merged' : 'applied', version };
}

/** A deletion must take no record, and no edit, that its user had not received. */
async function checkDeletionWasSeen(
  { unit, principal }: PushContext,
  { entity, recordId, baseVersion, deletedIds, deletedVersions = [] }: Operation,
  tombstones: RecordState[],
): Promise<void> {
  if (!deletedIds) return;
  const seenVersions = new Map(deletedIds.map((id, index) => [id, deletedVersions[index]]));
  seenVersions.set(recordId, baseVersion);
  const readable = tombstones.filter((state) => canReadRecord(principal, state));
  const laterEntries = await loadHistory(
    unit.db,
    readable.map((state) => ({
      ...state,
      baseVersion: seenVersions.get(state.recordId) ?? state.version,
    })),
  );
  const unseenEdit = [...laterEntries.values()]
    .flat()
    .find((entry) => entry.authorKind !== 'server' && entry.deviceId !== principal.deviceId);
  const unseen = readable.find((state) => !seenVersions.has(state.recordId)) ?? unseenEdit;
  if (!unseen) return;
  throw new AppError(
    'recordHasNewerWork',
    `Deleting ${entity} ${recordId} would remove an unseen version of ${unseen.entity} ${unseen.recordId}`,
  );
}

async function checkOwnLateRecords(push: PushContext, states: RecordState[]): Promise<void> {
  for (const state of states) {
    const isOwn =
      (await isOwnLateRecord(push, state)) || (await hasFlaggedSource(push, state, 'reassigned'));
    if (!isOwn) throw createNotAssignedError();
  }
}
