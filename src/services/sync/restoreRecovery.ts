import { requestComparison } from '../../api/syncApi';
import {
  deleteLocalValue,
  findLocalValue,
  saveLocalValue,
} from '../../database/queries/localValues';
import type { Database } from '../../database/schema';
import { restartBackfill } from '../../database/sync/backfill';
import {
  enqueueDeletionRecoveries,
  enqueueLocalFiles,
  enqueueRecoveries,
  listRecordVersions,
} from '../../database/sync/recoveryQueries';
import { removeRecords } from '../../database/sync/serverChanges';
import { INITIAL_CURSOR, saveSyncState } from '../../database/sync/syncState';
import { ENTITY_NAMES, type EntityName } from '../../domain/entities/registry';
import { LIMITS } from '../../domain/limits';
import type { SyncContext } from './syncContext';

const SECOND_COMPARISON_KEY = 'needsSecondComparison';

/**
 * Queues what a server that was restored from a backup has lost, then adopts its epoch. The next
 * push sends it, and only the pull after that replaces the device's data.
 */
export async function prepareRecovery(context: SyncContext, epoch: string): Promise<void> {
  for (const entity of ENTITY_NAMES) await compareEntity(context, entity, enqueueRecoveries);
  await context.store.write(async ({ db }) => {
    for (const entity of ENTITY_NAMES)
      await enqueueDeletionRecoveries(db, context.platform, entity);
    await saveSyncState(db, { epoch, cursor: INITIAL_CURSOR });
    await restartBackfill(db);
    if (await hasWaitingDeletion(db)) await saveLocalValue(db, SECOND_COMPARISON_KEY, true);
  });
}

/**
 * A deletion that was waiting hid its records from the comparison. If the server has refused it,
 * they are back, and this device may hold the only copy of their files.
 */
export async function recoverReturnedFiles(context: SyncContext): Promise<void> {
  const { db } = context.store;
  if (!(await findLocalValue(db, SECOND_COMPARISON_KEY))) return;
  for (const entity of ENTITY_NAMES) await compareEntity(context, entity, enqueueLocalFiles);
  await deleteLocalValue(db, SECOND_COMPARISON_KEY);
}

async function hasWaitingDeletion(db: Database): Promise<boolean> {
  const deletion = await db
    .selectFrom('syncOp')
    .select('id')
    .where('op', '=', 'delete')
    .where('state', '=', 'waiting')
    .limit(1)
    .executeTakeFirst();
  return deletion !== undefined;
}

async function compareEntity(
  { store, api, platform }: SyncContext,
  entity: EntityName,
  enqueueMissing: typeof enqueueRecoveries,
): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const records = await listRecordVersions(store.db, entity, lastId, LIMITS.recordsPerComparison);
    if (records.length === 0) return;
    const { resend, remove } = await requestComparison(api, { entity, records });
    await store.write(async ({ db }) => {
      await enqueueMissing(db, platform, entity, resend);
      await removeRecords(db, entity, remove);
    });
    lastId = records.at(-1)?.[0];
  }
}
