import Database from 'better-sqlite3';
import { join } from 'node:path';
import { migrateDatabase } from '../../src/database/migrate';
import type { Sqlite, SqliteConnection, SqlValue } from '../../src/ports/storage';

/** Real SQLite: in files under `directory`, or in memory until closed if there is none. */
export function createNodeSqlite(directory?: string): Sqlite {
  return {
    openDatabase: async (name) =>
      createConnection(new Database(directory ? join(directory, name) : ':memory:')),
  };
}

let migratedImage: Promise<Buffer> | undefined;

/** In-memory copies of one migrated database, because migrating costs more than most tests. */
export function createMigratedSqlite(): Sqlite {
  return {
    async openDatabase() {
      migratedImage ??= buildMigratedImage();
      return createConnection(new Database(await migratedImage));
    },
  };
}

async function buildMigratedImage(): Promise<Buffer> {
  const database = new Database(':memory:');
  await migrateDatabase(createConnection(database));
  const image = database.serialize();
  database.close();
  return image;
}

function createConnection(database: Database.Database): SqliteConnection {
  return {
    async executeQuery<Row>(sql: string, parameters: readonly SqlValue[]) {
      const statement = database.prepare<SqlValue[], Row>(sql);
      // The addon's array is from outside jest's realm, which fails a strict comparison.
      if (statement.reader) return [...statement.all(...parameters)];
      statement.run(...parameters);
      return [];
    },
    async executeScript(sql) {
      database.exec(sql);
    },
    async close() {
      database.close();
    },
  };
}
