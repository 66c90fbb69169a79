import { Kysely } from 'kysely';
import type { SqliteConnection } from '../ports/storage';
import { buildCacheSizeSql, CACHE_KILOBYTES } from './cacheSize';
import { columnDecoderPlugin } from './columnCodec';
import { migrateDatabase } from './migrate';
import type { DeviceSchema, TableName } from './schema';
import { createSqliteDialect } from './sqliteDialect';
import type { Store } from './store';
import { createRecordWriter, type WriterDependencies } from './sync/recordWriter';

const CONNECTION_SETTINGS = `
  -- Applies to a new database, and only before WAL is selected.
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  -- A commit must survive an empty battery.
  PRAGMA synchronous = FULL;
  -- A first sync is checkpointed every 64 MB, and the log then shrinks to 8 MB.
  PRAGMA wal_autocheckpoint = 4000;
  PRAGMA journal_size_limit = 8000000;
  ${buildCacheSizeSql(CACHE_KILOBYTES)};
  PRAGMA temp_store = MEMORY;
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
    write: (work, editOrigin) =>
      db
        .transaction()
        .execute((transaction) => work(createRecordWriter(transaction, dependencies, editOrigin))),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => db.destroy(),
  };
}
