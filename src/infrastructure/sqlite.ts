import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite, SqlValue } from '../ports/sqlite';
import { createStatementCache } from './statementCache';

export const sqlite: Sqlite = {
  async openDatabase(name) {
    // By default all callers share one native connection, and with it each other's transactions.
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    const statements = createStatementCache(database);
    return {
      executeQuery: <Row>(sql: string, parameters: readonly SqlValue[]) =>
        statements.runWithStatement(sql, async (statement) => {
          const result = await statement.executeAsync<Row>([...parameters]);
          return result.getAllAsync();
        }),
      executeScript: (sql) => database.execAsync(sql),
      async close() {
        await statements.finalizeAll();
        await database.closeAsync();
      },
    };
  },
};
