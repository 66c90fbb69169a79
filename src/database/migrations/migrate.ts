import { AppError } from '../../domain/errors/appError';
import type { SqliteConnection } from '../../ports/storage';
import { RECORD_TABLES_SQL } from './0001-records';
import { SYNC_TABLES_SQL } from './0002-sync';
import { DELETED_IDS_SQL } from './0003-deleted-ids';
import { CERTIFICATE_VERDICT_SQL } from './0004-certificate-verdict';
import { BACKGROUND_INDEXES_SQL } from './0005-background-indexes';

// Append only: `user_version` counts the migrations that a database has run. During a first sync,
// the record tables' indexes are rows of `deferredIndex`, so dropping one must handle both states.
const MIGRATIONS = [
  RECORD_TABLES_SQL,
  SYNC_TABLES_SQL,
  DELETED_IDS_SQL,
  CERTIFICATE_VERDICT_SQL,
  BACKGROUND_INDEXES_SQL,
];

export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.executeQuery<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `Schema version ${schemaVersion} is above this app's ${MIGRATIONS.length}`,
    );
  }
  if (schemaVersion === MIGRATIONS.length) return;
  await connection.executeScript(`
    BEGIN IMMEDIATE;
    ${MIGRATIONS.slice(schemaVersion).join('\n')}
    PRAGMA user_version = ${MIGRATIONS.length};
    COMMIT;
  `);
}
