import { requestPush } from '../../api/syncApi';
import { findNextBatch, getOldestSequence } from '../../database/sync/operationQueue';
import { savePushResults } from '../../database/sync/pushResults';
import { refuseOversizedOperation } from '../../database/sync/refusedOperations';
import { getSyncState } from '../../database/sync/syncState';
import type { QueuedOperation } from '../../database/sync/syncTables';
import { LIMITS } from '../../domain/limits';
import type { SyncOperation } from '../../domain/sync/protocol';
import { PROTOCOL_VERSION } from '../../domain/sync/protocol';
import { transferInParts } from '../transfer/requestSizing';
import { getHttpStatus, type SyncContext } from './syncContext';

/** Sends the waiting operations in order, in as many requests as the link needs. */
export function pushQueue(context: SyncContext): Promise<void> {
  const { platform, store } = context;
  let maxCount: number = LIMITS.operationsPerPush;
  return transferInParts(platform.clock, async (maxBytes) => {
    const { operations, byteCount } = await findNextBatch(store.db, maxCount, maxBytes);
    const [firstOperation] = operations;
    if (!firstOperation) return null;
    try {
      await pushBatch(context, operations);
    } catch (error) {
      // A proxy in front of the server may have a lower limit.
      if (getHttpStatus(error) !== 413) throw error;
      if (operations.length > 1) maxCount = Math.ceil(operations.length / 2);
      else if (firstOperation.op === 'delete') throw error;
      else await store.write(({ db }) => refuseOversizedOperation(db, firstOperation));
    }
    return byteCount;
  });
}

async function pushBatch({ store, api }: SyncContext, batch: QueuedOperation[]): Promise<void> {
  const { epoch } = await getSyncState(store.db);
  const queue = {
    oldest: await getOldestSequence(store.db),
    newest: Math.max(...batch.map(({ sequence }) => sequence)),
  };
  const request = {
    ops: batch.map(toWireOperation),
    protocolVersion: PROTOCOL_VERSION,
    epoch: epoch ?? undefined,
    queue,
  };
  const response = await requestPush(api, request);
  await store.write(({ db }) => savePushResults(db, batch, response));
}

function toWireOperation(operation: QueuedOperation): SyncOperation {
  const { id, entity, recordId, op, baseVersion, payload, createdAt } = operation;
  return { id, entity, recordId, op, baseVersion, payload, createdAt };
}
