import { indexById } from '../../domain/collections/indexById';
import { AppError } from '../../domain/errors/appError';
import type { OperationResult, PushResponse } from '../../domain/sync/protocol';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';
import { listConflictedIds, saveConflicts, updateMyValues } from './conflicts';
import { dropOperations } from './operationQueue';
import { buildValueList } from './recordRows';
import { markOperationForwarded, markOperationRefused } from './refusedOperations';
import { refreshRollups } from './rollups';
import { saveServerChanges } from './serverChanges';
import { saveSyncState } from './syncState';
import type { QueuedOperation } from './syncTables';

/** Removes the acknowledged operations, refuses the others, and stores the server's copies. */
export async function savePushResults(
  db: Database,
  operations: QueuedOperation[],
  response: PushResponse,
): Promise<void> {
  const resultsById = indexById(response.results);
  const acknowledgedSequences: number[] = [];
  const conflictedIds = new Set(await listConflictedIds(db));
  for (const operation of operations) {
    const result = resultsById.get(operation.id);
    if (!result) throw new AppError('unexpectedResponse', `results lacks the id ${operation.id}`);
    if (result.status === 'applied' || result.status === 'merged') {
      acknowledgedSequences.push(operation.sequence);
      if (conflictedIds.has(operation.recordId)) await updateMyValues(db, operation);
      if (result.overwritten) conflictedIds.add(operation.recordId);
      await saveResultDetails(db, operation, result);
    } else if (result.isForwarded) {
      await markOperationForwarded(db, operation, result);
    } else {
      await markOperationRefused(db, operation, result);
    }
  }
  await db
    .deleteFrom('syncOp')
    .where('sequence', 'in', buildValueList(acknowledgedSequences))
    .execute();
  await saveServerChanges(db, response, listLostPropertyIds(operations, response));
  await refreshRollups(db, operations);
  await saveSyncState(db, { epoch: response.epoch });
}

/** A record that the server has, and does not give back, lies on a property that the user has lost. */
function listLostPropertyIds(
  operations: QueuedOperation[],
  { results, removed }: PushResponse,
): string[] {
  const receivedIds = new Set(
    results
      .filter(({ status, isForwarded }) => status !== 'refused' || isForwarded)
      .map(({ id }) => id),
  );
  return operations
    .filter(
      ({ id, op, entity }) => op === 'upsert' && entity !== 'appointment' && receivedIds.has(id),
    )
    .filter(({ entity, recordId }) => removed[entity]?.includes(recordId))
    .flatMap(({ propertyId }) => propertyId ?? []);
}

async function saveResultDetails(
  db: Database,
  operation: QueuedOperation,
  { overwritten, recordId, version }: OperationResult,
): Promise<void> {
  if (overwritten) await saveConflicts(db, operation, overwritten);
  if (operation.op === 'delete' && version > 0) {
    const { entity, payload } = operation;
    const deletion = encodeRow({ entity, recordId: operation.recordId, version, payload });
    await db.replaceInto('syncDeletion').values(deletion).execute();
  }
  // The copy was of a deleted record, so the server takes none of its files.
  if (operation.op === 'recover' && version === 0) await dropOperations(db, [operation.sequence]);
  if (recordId) {
    await db
      .updateTable('fileUpload')
      .set({ recordId })
      .where('operationSequence', '=', operation.sequence)
      .execute();
  }
}
