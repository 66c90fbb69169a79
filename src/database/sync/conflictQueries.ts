import type { Database } from '../schema';
import type { SyncConflict } from './syncTables';

/** Returns the deleted conflict, or null if it was already resolved. */
export async function deleteConflict(db: Database, id: number): Promise<SyncConflict | null> {
  const query = db.deleteFrom('syncConflict').where('id', '=', id).returningAll();
  return (await query.executeTakeFirst()) ?? null;
}
