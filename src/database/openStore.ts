import { Kysely, sql } from 'kysely';
import type { SqliteConnection } from '../ports/storage';
import { columnDecoderPlugin } from './columnCodec';
import { createConnectionQueue } from './connectionQueue';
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
  -- 32 MB, which hold the search indexes.
  PRAGMA cache_size = -32000;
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
  const queue = createConnectionQueue();
  const dialect = createSqliteDialect(connection, queue, (tables) =>
    listeners.forEach((listener) => listener(tables)),
  );
  const db = new Kysely<DeviceSchema>({ dialect, plugins: [columnDecoderPlugin] });

  // Shared, because two loops would each take the other for a caller, and never end.
  let idleWait: Promise<void> | undefined;

  async function pollUntilIdle(): Promise<void> {
    do {
      await queue.waitForCallers();
      // A caller queues its next statement while this one runs.
      await sql`select 1`.execute(db);
    } while (queue.hasCallers());
  }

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
    waitUntilIdle: () => (idleWait ??= pollUntilIdle().finally(() => (idleWait = undefined))),
    close: () => db.destroy(),
  };
}
