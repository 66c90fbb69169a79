import { AppError } from '../../../src/domain/errors/appError';
import { listFieldNames } from '../../../src/domain/sync/recordValues';
import { canReadRecord, isActionPermitted } from '../access';
import { loadHistory } from '../history';
import type { PushContext } from '../push/pushContext';
import { deleteWithDependents } from '../write/mutations';
import { isDeleted, type RecordState } from '../write/recordState';
import type { HistoryEntry } from '../write/saveTransitions';

/** Repeats a deletion that the backup lacks, unless it would now cascade to newer records. */
export async function recoverDeletion(
  { unit, principal }: PushContext,
  state: RecordState,
  entries: HistoryEntry[],
  version: number,
): Promise<void> {
  const { entity, recordId, values } = state;
  if (isDeleted(state) || !canReadRecord(principal, state)) return;
  if (!isActionPermitted(principal, entity, 'delete', values)) return;
  if (entries.some((entry) => (entry.recovery ?? entry).version >= version)) return;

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
        entry.recovery !== null || entry.version >= unit.lock.minimumVersion;
      if ([...history.values()].flat().some(isNewer)) {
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
