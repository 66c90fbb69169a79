import type { EntityName } from '../../domain/entities/registry';
import type { OperationResult } from '../../domain/sync/protocol';
import type { Cryptography } from '../../ports/storage';
import { findRecord } from '../queries/records';
import type { Database } from '../schema';
import { dropOperations } from './operationQueue';
import { getServerCopy, saveWithPendingEdits } from './pendingEdits';
import { refreshRollups } from './rollups';
import { removeRecords } from './serverChanges';
import type { QueuedOperation } from './syncTables';

// An operation is refused with one of these because an earlier one was.
const DEPENDENT_ERROR_CODES = ['creationRefused', 'missingReference', 'recordNotFound'];

/** The `errorCode` of a refused operation that the server has given to the master. */
export const FORWARDED_ERROR_CODE = 'forwardedToMaster';

/** Its files no longer wait for it, because the master needs them to apply it. */
export async function markOperationForwarded(
  db: Database,
  operation: QueuedOperation,
  result: OperationResult,
): Promise<void> {
  await markOperationRefused(db, operation, { ...result, code: FORWARDED_ERROR_CODE });
  await db
    .updateTable('fileUpload')
    .set({ operationSequence: 0 })
    .where('operationSequence', '=', operation.sequence)
    .execute();
}

export async function markOperationRefused(
  db: Database,
  { sequence, entity, recordId, isCreate, baseVersion }: QueuedOperation,
  { status, code, message }: OperationResult,
): Promise<void> {
  const followsRefusedCreation =
    !isCreate && baseVersion === 0 && (await listRefusedCreation(db, entity, recordId)).length > 0;
  await db
    .updateTable('syncOp')
    .set({
      state: status === 'superseded' ? 'superseded' : 'refused',
      errorCode: followsRefusedCreation ? 'creationRefused' : (code ?? null),
      errorMessage: message ?? null,
    })
    .where('sequence', '=', sequence)
    .execute();
}

/** If the record's creation was refused: the sequences of all its refused operations. */
export async function listRefusedCreation(
  db: Database,
  entity: EntityName,
  recordId: string,
): Promise<number[]> {
  const operations = await db
    .selectFrom('syncOp')
    .select(['sequence', 'isCreate'])
    .where('entity', '=', entity)
    .where('recordId', '=', recordId)
    .where('state', '=', 'refused')
    .execute();
  const isCreationRefused = operations.some(({ isCreate }) => isCreate);
  return isCreationRefused ? operations.map(({ sequence }) => sequence) : [];
}

export async function findOperation(db: Database, id: string): Promise<QueuedOperation | null> {
  return (
    (await db.selectFrom('syncOp').selectAll().where('id', '=', id).executeTakeFirst()) ?? null
  );
}

/** Resets the attempts of a waiting operation, or requeues a refused one with its dependents. */
export async function requeueOperation(
  db: Database,
  cryptography: Cryptography,
  id: string,
): Promise<void> {
  const operation = await findOperation(db, id);
  if (operation?.state === 'waiting') {
    await db.updateTable('syncOp').set({ attempts: 0 }).where('id', '=', id).execute();
  }
  if (operation?.state !== 'refused') return;

  const dependents = await db
    .selectFrom('syncOp')
    .select(['sequence', 'entity', 'recordId'])
    .where('state', '=', 'refused')
    .where('errorCode', 'in', DEPENDENT_ERROR_CODES)
    .where('propertyId', 'is not distinct from', operation.propertyId)
    .where('sequence', '!=', operation.sequence)
    .execute();
  for (const refusedOperation of [operation, ...dependents]) {
    await changeQueueState(db, refusedOperation, {
      // The server would replay its refusal for the old id.
      id: cryptography.createUuid(),
      state: 'waiting',
      attempts: 0,
      errorCode: null,
      errorMessage: null,
    });
  }
}

export function refuseOversizedOperation(db: Database, operation: QueuedOperation): Promise<void> {
  return changeQueueState(db, operation, { state: 'refused', errorCode: 'recordTooLarge' });
}

/** Changes whether an operation waits, and with that whether its record shows it. */
async function changeQueueState(
  db: Database,
  { sequence, entity, recordId }: Pick<QueuedOperation, 'sequence' | 'entity' | 'recordId'>,
  changes: Partial<QueuedOperation>,
): Promise<void> {
  const row = await findRecord(db, entity, recordId);
  const serverCopy = row && (await getServerCopy(db, entity, row));
  await db.updateTable('syncOp').set(changes).where('sequence', '=', sequence).execute();
  if (serverCopy) await saveWithPendingEdits(db, entity, serverCopy);
}

/** Does nothing to a waiting operation, which the server may have applied already. */
export async function discardRefusedOperation(db: Database, id: string): Promise<void> {
  const operation = await findOperation(db, id);
  if (!operation || operation.state === 'waiting') return;
  const { sequence, entity, recordId, isCreate } = operation;
  const laterSequences = isCreate ? await listRefusedCreation(db, entity, recordId) : [];
  await dropOperations(db, [sequence, ...laterSequences]);
  const row = await findRecord(db, entity, recordId);
  if (row?.version === 0) await removeRecords(db, entity, [recordId]);
  await refreshRollups(db, [operation]);
}
