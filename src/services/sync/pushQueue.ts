import { requestPush } from '../../api/syncApi';
import { listNextOperations } from '../../database/sync/operationQueue';
import { savePushResults } from '../../database/sync/pushResults';
import { refuseOversizedOperation } from '../../database/sync/refusedOperations';
import { getSyncState } from '../../database/sync/syncState';
import type { QueuedOperation } from '../../database/sync/syncTables';
import { LIMITS } from '../../domain/limits';
import type { SyncOperation } from '../../domain/sync/protocol';
import { getHttpStatus, type SyncContext } from './syncContext';

// Far below the server's limit, so that a weak connection still makes progress.
const BATCH_PAYLOAD_BYTES = 512 * 1024;

/** Sends the waiting operations in order, in as many requests as they need. */
export async function pushQueue(context: SyncContext): Promise<void> {
  const { store } = context;
  let maxCount: number = LIMITS.operationsPerPush;
  for (;;) {
    const batch = await listNextOperations(store.db, maxCount, BATCH_PAYLOAD_BYTES);
    const [firstOperation] = batch;
    if (!firstOperation) return;
    try {
      await pushBatch(context, batch);
    } catch (error) {
      // A proxy in front of the server may have a lower limit.
      if (getHttpStatus(error) !== 413) throw error;
      if (batch.length > 1) maxCount = Math.ceil(batch.length / 2);
      else if (firstOperation.op === 'delete') throw error;
      else await store.write(({ db }) => refuseOversizedOperation(db, firstOperation));
    }
  }
}

async function pushBatch({ store, api }: SyncContext, batch: QueuedOperation[]): Promise<void> {
  const { epoch } = await getSyncState(store.db);
  const request = { ops: batch.map(toWireOperation), epoch: epoch ?? undefined };
  const response = await requestPush(api, request);
  await store.write(({ db }) => savePushResults(db, batch, response));
}

function toWireOperation(operation: QueuedOperation): SyncOperation {
  const { id, entity, recordId, op, baseVersion, payload, createdAt } = operation;
  return { id, entity, recordId, op, baseVersion, payload, createdAt };
}
