import { getEntity } from '../../../src/domain/entities/registry';
import { AppError } from '../../../src/domain/errors/appError';
import { canReadRecord, checkActionPermitted, createNotAssignedError } from '../access';
import { isOwnEntry } from '../history';
import { describeDeletion, saveLostDeletion } from '../restore/lostDeletions';
import { applyRecovery } from '../restore/recovery';
import { deleteWithDependents } from '../write/mutations';
import { isDeleted, type RecordState } from '../write/recordState';
import { applyCreate } from './applyCreate';
import { applyEdit, applyEditToDeleted } from './applyEdit';
import { isOwnLateRecord } from './lateWork';
import { listLaterEntries, type Operation, type Outcome, type PushContext } from './pushContext';
import { acknowledgeRepeatedFact } from './repeatedFacts';
import { applyRecordRules } from './rules/recordRules';

/** Throws an `AppError` to refuse the operation. */
export async function applyOperation(push: PushContext, operation: Operation): Promise<Outcome> {
  const { entity, recordId, op } = operation;
  const state = await push.unit.cache.findState(entity, recordId);
  if (state && state.districtId !== push.principal.districtId) throw createNotAssignedError();
  if (op === 'recover') return applyRecovery(push, operation, state);
  if (op === 'delete') return applyDelete(push, operation, state);
  const outcome = await applyUpsert(push, operation, state);
  await applyRecordRules(push, state, await push.unit.cache.getState(entity, recordId));
  return outcome;
}

async function applyUpsert(
  push: PushContext,
  operation: Operation,
  state: RecordState | null,
): Promise<Outcome> {
  const { entity, recordId, baseVersion, payload } = operation;
  if (state && !isDeleted(state)) {
    const isRepeatedFact = getEntity(entity).appendOnly && isWholeNewRecord(operation);
    return isRepeatedFact
      ? acknowledgeRepeatedFact(push, state)
      : applyEdit(push, operation, state);
  }
  if (state && !isWholeNewRecord(operation)) return applyEditToDeleted(push, operation, state);
  if (baseVersion > 0) throw new AppError('recordNotFound', `${entity} ${recordId} does not exist`);
  const { version } = await applyCreate(push, { entity, recordId }, payload);
  return { status: 'applied', version };
}

/** An edit that was queued before its record's creation was acknowledged has base version 0 too. */
function isWholeNewRecord({ entity, baseVersion, payload }: Operation): boolean {
  const hasRequiredFields = Object.entries(getEntity(entity).fields).every(
    ([name, field]) => name in payload || name === 'propertyId' || 'defaultValue' in field,
  );
  return baseVersion === 0 && hasRequiredFields;
}

async function applyDelete(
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
  const isReadable = canReadRecord(principal, state);
  if (!isReadable) await checkOwnLateRecords(push, [state]);
  checkActionPermitted(principal, state.entity, 'delete', state.values);
  const isStale = listLaterEntries(push, operation).some(
    (entry) => !isOwnEntry(entry, principal.deviceId),
  );
  if (isStale && getEntity(state.entity).serverWinsConflicts) {
    return { status: 'superseded', version: state.version };
  }

  const transitionCount = unit.transitions.length;
  const { version } = await deleteWithDependents(unit, state);
  const affectedStates = unit.transitions.slice(transitionCount).map(({ after }) => after);
  if (!isReadable) await checkOwnLateRecords(push, affectedStates);
  checkDeletionWasSeen(push, operation, affectedStates.filter(isDeleted));
  return { status: isStale ? 'merged' : 'applied', version };
}

/** A deletion must not cascade to records that its user had not received. */
function checkDeletionWasSeen(
  { principal }: PushContext,
  { entity, recordId, deletedIds }: Operation,
  tombstones: RecordState[],
): void {
  if (!deletedIds) return;
  const seenIds = new Set([recordId, ...deletedIds]);
  if (tombstones.some((state) => canReadRecord(principal, state) && !seenIds.has(state.recordId))) {
    throw new AppError(
      'recordHasNewerWork',
      `${entity} ${recordId} has records that deletedIds lacks`,
    );
  }
}

async function checkOwnLateRecords(push: PushContext, states: RecordState[]): Promise<void> {
  for (const state of states) {
    if (!(await isOwnLateRecord(push, state))) throw createNotAssignedError();
  }
}
