import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Enough for the statements of a whole visit. */
export const MAX_IDLE_STATEMENT_COUNT = 160;

interface StatementCache {
  /** Lends `work` a statement of its own, since a statement has only one cursor. */
  runWithStatement<Result>(
    sql: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result>;
  finalizeAll(): Promise<void>;
}

/** Keeps the most recently used statements prepared, which saves two native calls per query. */
export function createStatementCache(database: SQLiteDatabase): StatementCache {
  const idleEntries: { sql: string; statement: SQLiteStatement }[] = [];

  function takeIdleStatement(sql: string): SQLiteStatement | undefined {
    const index = idleEntries.findIndex((entry) => entry.sql === sql);
    return index < 0 ? undefined : idleEntries.splice(index, 1)[0]?.statement;
  }

  async function trimIdleEntries(keptCount: number): Promise<void> {
    for (const { statement } of idleEntries.splice(keptCount)) await statement.finalizeAsync();
  }

  return {
    async runWithStatement(sql, work) {
      const statement = takeIdleStatement(sql) ?? (await database.prepareAsync(sql));
      const result = await work(statement).catch(async (error: unknown) => {
        await statement.finalizeAsync();
        throw error;
      });
      idleEntries.unshift({ sql, statement });
      await trimIdleEntries(MAX_IDLE_STATEMENT_COUNT);
      return result;
    },
    finalizeAll: () => trimIdleEntries(0),
  };
}
