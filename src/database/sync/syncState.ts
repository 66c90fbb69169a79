import type { Database } from '../schema';
import type { SyncState } from './syncTables';

export function getSyncState(db: Database): Promise<SyncState> {
  return db.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

export async function saveSyncState(db: Database, changes: Partial<SyncState>): Promise<void> {
  await db.updateTable('syncState').set(changes).execute();
}
