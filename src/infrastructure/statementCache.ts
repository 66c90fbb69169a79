import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import { createKeyedQueue } from '../concurrency/keyedQueue';
import { hasSmallParameters } from '../database/parameterSize';
import type { SqliteConnection, SqlValue } from '../ports/storage';

/** Enough for the statements of a workday. */
export const MAX_STATEMENT_COUNT = 300;

interface StatementCache extends Pick<SqliteConnection, 'executeQuery'> {
  finalizeStatements(): Promise<void>;
}

/** Keeps recent statements prepared, which saves two of a query's three to five native calls. */
export function createStatementCache(database: SQLiteDatabase): StatementCache {
  // The least recently used one comes first.
  const idleStatements = new Map<string, SQLiteStatement>();
  // A statement has one cursor, so callers of the same SQL take turns.
  const runInTurn = createKeyedQueue();

  /** A running statement is out of the cache, so that it is not evicted. */
  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function returnStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    idleStatements.set(sql, statement);
    const [oldestSql = sql] = idleStatements.keys();
    if (idleStatements.size > MAX_STATEMENT_COUNT) await takeStatement(oldestSql)?.finalizeAsync();
  }

  async function runStatement<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statement = takeStatement(sql) ?? (await database.prepareAsync(sql));
    let rows: Row[];
    try {
      rows = await (await statement.executeAsync<Row>(parameters)).getAllAsync();
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
    await returnStatement(sql, statement);
    return rows;
  }

  return {
    executeQuery<Row>(sql: string, parameters: readonly SqlValue[]) {
      // A prepared statement retains its bound values.
      if (!hasSmallParameters(parameters)) return database.getAllAsync<Row>(sql, [...parameters]);
      return runInTurn(sql, () => runStatement<Row>(sql, [...parameters]));
    },
    async finalizeStatements() {
      for (const sql of idleStatements.keys()) await takeStatement(sql)?.finalizeAsync();
    },
  };
}
