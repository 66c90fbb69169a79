import { sql } from 'kysely';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { endBackfill } from './backfill';
import { buildIsSyncedCondition } from './serverChanges';
import { saveSyncState } from './syncState';

const UNSENT_WORK_TABLES = [
  'syncOp',
  'fileUpload',
  'syncDeletion',
  'deferredRemoval',
  'begunVisit',
  'orphanedDraft',
  'localValue',
  'runItem',
] as const;

/** Deletes the queues and drafts, after which `eraseSyncedRecords` leaves no record. */
export function discardUnsentWork(db: Database): Promise<void> {
  return db.transaction().execute(async (transaction) => {
    for (const table of UNSENT_WORK_TABLES) await transaction.deleteFrom(table).execute();
  });
}

/** Deletes every record without an unsent operation. The next sync is a full one. */
export async function eraseSyncedRecords(db: Database): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const entity of ENTITY_NAMES) {
      await transaction.deleteFrom(entity).where(buildIsSyncedCondition(entity)).execute();
    }
    await transaction.deleteFrom('syncConflict').execute();
    await endBackfill(transaction);
    await saveSyncState(transaction, { cursor: null, lastSyncedAt: null });
  });
  // Deleted rows stay readable in free pages and in the write-ahead log until these have run.
  await sql`VACUUM`.execute(db);
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}
