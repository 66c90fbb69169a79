import { requestPush } from '../../api/syncApi';
import { listNextOperations } from '../../database/sync/operationQueue';
import { savePushResults } from '../../database/sync/pushResults';
import { getSyncState } from '../../database/sync/syncState';
import type { QueuedOperation } from '../../database/sync/syncTables';
import { LIMITS } from '../../domain/limits';
import type { SyncOperation } from '../../domain/sync/protocol';
import type { SyncContext } from './syncContext';

// Far below the server's limit, so that a weak connection still makes progress.
const BATCH_PAYLOAD_BYTES = 512 * 1024;

/** Sends the waiting operations in order, in as many requests as they need. */
export async function pushQueue({ store, api }: SyncContext): Promise<void> {
  for (;;) {
    const batch = await listNextOperations(store.db, LIMITS.operationsPerPush, BATCH_PAYLOAD_BYTES);
    if (batch.length === 0) return;
    const { epoch } = await getSyncState(store.db);
    const response = await requestPush(api, {
      ops: batch.map(toWireOperation),
      epoch: epoch ?? undefined,
    });
    await store.write(({ db }) => savePushResults(db, batch, response));
  }
}

function toWireOperation(operation: QueuedOperation): SyncOperation {
  const { id, entity, recordId, op, baseVersion, payload, createdAt } = operation;
  return { id, entity, recordId, op, baseVersion, payload, createdAt };
}
