import type { SqliteConnection, SqlValue } from '../ports/storage';
import { hasSmallParameters } from './parameterSize';
import type { TableName } from './schema';

/** Enough for the selects of a visit. */
export const MAX_RESULT_COUNT = 100;
/** A larger result is not that of one property, and is rarely selected again. */
const MAX_ROW_COUNT = 200;

export interface SelectCache {
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  /** Discards the results of every statement that names `table`. */
  invalidateTable(table: TableName): void;
  invalidateAll(): void;
}

/**
 * Answers a repeated select from memory. Each screen and service reads what it needs, so a visit
 * asks for the same property and installations many times. The calls must not overlap.
 */
export function createSelectCache(sqlite: SqliteConnection): SelectCache {
  // By SQL and parameters. The least recently used one comes first.
  const results = new Map<string, object[]>();

  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[]) {
      if (!hasSmallParameters(parameters)) return sqlite.executeQuery<Row>(sql, parameters);
      const key = sql + JSON.stringify(parameters);
      const rows = results.get(key) ?? (await sqlite.executeQuery<object>(sql, parameters));
      if (rows.length > MAX_ROW_COUNT) return rows as Row[];
      results.delete(key);
      results.set(key, rows);
      const [oldestKey = key] = results.keys();
      if (results.size > MAX_RESULT_COUNT) results.delete(oldestKey);
      // Copied, because their columns are decoded in place.
      return rows.map((row) => ({ ...row }) as Row);
    },
    invalidateTable(table) {
      for (const key of results.keys()) {
        if (key.includes(table)) results.delete(key);
      }
    },
    invalidateAll: () => results.clear(),
  };
}
