import type { Database } from '../schema';
import type { SyncState } from './syncTables';

/** Unlike no cursor, this one also yields every removal, for a device that already has data. */
export const INITIAL_CURSOR = new Date(0).toISOString();

export function getSyncState(db: Database): Promise<SyncState> {
  return db.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function saveSyncState(db: Database, changes: Partial<SyncState>): Promise<void> {
  await db.updateTable('syncState').set(changes).execute();
}
