import Database from 'better-sqlite3';
import { join } from 'node:path';
import type { Sqlite, SqlValue } from '../../src/ports/storage';

/** Real SQLite: in files under `directory`, or in memory until closed if there is none. */
export function createNodeSqlite(directory?: string): Sqlite {
  return {
    async openDatabase(name) {
      const database = new Database(directory ? join(directory, name) : ':memory:');
      return {
        async executeQuery<Row>(sql: string, parameters: readonly SqlValue[]) {
          const statement = database.prepare<SqlValue[], Row>(sql);
          if (statement.reader) return statement.all(...parameters);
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
    },
  };
}
