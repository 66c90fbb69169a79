import { sql } from 'kysely';
import type { Database } from './schema';

/**
 * Moves the write-ahead log into the database file, after a large write. Otherwise a later commit
 * fills the log and does so while its user waits.
 */
export async function checkpointLog(db: Database): Promise<void> {
  await sql`PRAGMA wal_checkpoint(PASSIVE)`.execute(db);
}
