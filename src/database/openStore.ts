import { Kysely } from 'kysely';
import type { SqliteConnection } from '../ports/sqlite';
import { columnDecoderPlugin } from './columnCodec';
import { migrateDatabase } from './migrations/migrate';
import type { DeviceSchema, TableName } from './schema';
import { createSqliteDialect } from './sqliteDialect';
import type { Store } from './store';
import { createRecordWriter, type WriterDependencies } from './sync/recordWriter';

export async function openStore(
  connection: SqliteConnection,
  dependencies: WriterDependencies,
): Promise<Store> {
  try {
    // FULL, because a commit must survive an empty battery.
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const listeners = new Set<(tables: readonly TableName[]) => void>();
  const db = new Kysely<DeviceSchema>({
    dialect: createSqliteDialect(connection, (tables) =>
      listeners.forEach((listener) => listener(tables)),
    ),
    plugins: [columnDecoderPlugin],
  });

  return {
    db,
    write: (work) =>
      db
        .transaction()
        .execute((transaction) => work(createRecordWriter(transaction, dependencies))),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => db.destroy(),
  };
}
