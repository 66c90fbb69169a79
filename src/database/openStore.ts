import { Kysely } from 'kysely';
import type { SqliteConnection } from '../ports/sqlite';
import { columnDecoderPlugin } from './columnCodec';
import { migrateDatabase } from './migrations/migrate';
import type { DeviceSchema, TableName } from './schema';
import { createSqliteDialect } from './sqliteDialect';
import type { Store } from './store';
import { createRecordWriter, type WriterDependencies } from './sync/recordWriter';

// A commit must survive an empty battery, and the 32 MB cache holds the search indexes.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -32000;
`;

export async function openStore(
  connection: SqliteConnection,
  dependencies: WriterDependencies,
): Promise<Store> {
  try {
    await connection.executeScript(CONNECTION_SETTINGS);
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
