import type { UntypedValues } from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { serializeRows } from '../../domain/sync/pageText';
import type { OperationResult, PushResponse } from '../../domain/sync/protocol';
import { expandMergeGroups, pickFields } from '../../domain/sync/recordValues';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';
import { dropOperations } from './operationQueue';
import { buildValueList } from './recordRows';
import { markOperationRefused } from './refusedOperations';
import { refreshRollups } from './rollups';
import { saveServerChanges } from './serverChanges';
import { getSyncState, INITIAL_CURSOR, saveSyncState } from './syncState';
import type { QueuedOperation } from './syncTables';

/** Removes the acknowledged operations, refuses the others, and stores the server's copies. */
export async function savePushResults(
  db: Database,
  operations: QueuedOperation[],
  response: PushResponse,
): Promise<void> {
  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  const acknowledgedSequences: number[] = [];
  for (const operation of operations) {
    const result = resultsById.get(operation.id);
    if (!result) throw new AppError('unexpectedResponse', `results lacks the id ${operation.id}`);
    if (result.status === 'applied' || result.status === 'merged') {
      acknowledgedSequences.push(operation.sequence);
      await saveResultDetails(db, operation, result);
    } else {
      await markOperationRefused(db, operation, result);
    }
  }
  await db
    .deleteFrom('syncOp')
    .where('sequence', 'in', buildValueList(acknowledgedSequences))
    .execute();
  await saveServerChanges(db, serializeRows(response));
  await refreshRollups(db, operations);
  const { cursor } = await getSyncState(db);
  await saveSyncState(db, { epoch: response.epoch, cursor: cursor ?? INITIAL_CURSOR });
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

/** One conflict per field or merge group, so that the user decides each on its own. */
async function saveConflicts(
  db: Database,
  { entity, recordId, propertyId, address, createdAt, payload }: QueuedOperation,
  overwritten: UntypedValues,
): Promise<void> {
  const remainingFields = new Set(Object.keys(overwritten).filter((name) => name in payload));
  for (const name of remainingFields) {
    const group = expandMergeGroups(entity, [name]);
    group.forEach((member) => remainingFields.delete(member));
    const values = {
      myValues: pickFields(payload, group),
      theirValues: pickFields(overwritten, group),
    };
    await db
      .insertInto('syncConflict')
      .values({ entity, recordId, propertyId, address, createdAt, ...encodeRow(values) })
      .execute();
  }
}
