import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../ports/storage';
import { createStatementCache } from './statementCache';

export const sqlite: Sqlite = {
  async openDatabase(name) {
    // By default all callers share one native connection, and with it each other's transactions.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    const { executeQuery, finalizeStatements } = createStatementCache(database);
    return {
      executeQuery,
      executeScript: (sql) => database.execAsync(sql),
      async close() {
        await finalizeStatements();
        await database.closeAsync();
      },
    };
  },
};
