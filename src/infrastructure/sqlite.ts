import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite, SqlValue } from '../ports/storage';

export const sqlite: Sqlite = {
  async openDatabase(name) {
    // By default all callers share one native connection, and with it each other's transactions.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      executeQuery: <Row>(sql: string, parameters: readonly SqlValue[]) =>
        database.getAllAsync<Row>(sql, [...parameters]),
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
};
