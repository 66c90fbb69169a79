import { AppError } from '../domain/errors/appError';
import type { SqliteConnection } from '../ports/storage';
import { MIGRATIONS } from './migrations';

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
