import { AppError } from '../../../src/domain/errors/appError';
import { isFinalRecord } from '../../../src/domain/sync/finality';
import { listFieldNames } from '../../../src/domain/sync/recordValues';
import { canReadRecord, isActionPermitted } from '../access';
import { loadHistory } from '../history';
import type { Operation, PushContext } from '../push/pushContext';
import type { LostDeletion } from '../tables';
import { deleteWithDependents } from '../write/mutations';
import { getStatePropertyId, isDeleted } from '../write/recordState';
import type { HistoryEntry } from '../write/saveTransitions';
import type { UnitOfWork } from '../write/unitOfWork';
import { describeDeletion, saveLostDeletion } from './lostDeletions';

/** Repeats a deletion that the backup lacks. `entries` is the record's whole history. */
export async function recoverDeletion(
  { unit, principal }: PushContext,
  operation: Operation,
  entries: HistoryEntry[],
): Promise<void> {
  const deletion = describeDeletion(principal, operation, operation.baseVersion);
  const versions = entries.filter(isUserChange).map((entry) => (entry.recovery ?? entry).version);
  if (versions.some((version) => version >= deletion.version)) return;
  await repeatDeletion(unit, deletion);
  await saveLostDeletion(unit, deletion);
}

/** Whether the record of `copy` went with a parent whose deletion has been repeated. */
export async function isDeletedWithParent(
  unit: UnitOfWork,
  copy: Operation,
  deletions: LostDeletion[],
): Promise<boolean> {
  if (isFinalRecord(copy.entity, copy.payload)) return false;
  for (const deletion of deletions.filter(({ recordId }) => recordId !== copy.recordId)) {
    const parent = await unit.cache.findState(deletion.entity, deletion.recordId);
    const isRepeated = parent && isDeleted(parent) && parent.version < unit.lock.minimumVersion;
    if (!isRepeated || !canReadRecord(deletion, parent)) continue;
    if (getStatePropertyId(parent) === copy.payload.propertyId) return true;
  }
  return false;
}

/** Deletes with the rights of the deletion's user, unless that would cascade to newer records. */
export async function repeatDeletion(unit: UnitOfWork, deletion: LostDeletion): Promise<void> {
  const { entity, recordId, version, deletedIds } = deletion;
  const state = await unit.cache.findState(entity, recordId);
  if (!state || isDeleted(state) || !canReadRecord(deletion, state)) return;
  if (!isActionPermitted(deletion, entity, 'delete', state.values)) return;

  const transitionCount = unit.transitions.length;
  unit.recovery = { recordId, supplied: { version, fields: listFieldNames(entity) } };
  try {
    await unit.runAtomically(async () => {
      await deleteWithDependents(unit, state);
      const dependents = unit.transitions
        .slice(transitionCount + 1)
        .map(({ after }) => ({ ...after, baseVersion: 0 }));
      const history = await loadHistory(unit.db, dependents);
      const isNewer = (entry: HistoryEntry): boolean =>
        entry.version >= unit.lock.minimumVersion ||
        (entry.recovery !== null && !deletedIds.includes(entry.recordId));
      if ([...history.values()].flat().filter(isUserChange).some(isNewer)) {
        throw new AppError(
          'recordHasNewerWork',
          `A record under ${entity} ${recordId} is newer than the backup`,
        );
      }
    });
  } catch (error) {
    // The record then stays, and the response gives it back to the device.
    if (!(error instanceof AppError)) throw error;
  } finally {
    unit.recovery = null;
  }
}

/** False for the server's note that a photo's files have arrived, which follows its recovery. */
function isUserChange({ authorKind, earlierValues }: HistoryEntry): boolean {
  return !(authorKind === 'server' && 'uploaded' in earlierValues);
}
