import type { SqliteConnection, SqlValue } from '../ports/storage';
import { hasSmallParameters } from './parameterSize';
import type { TableName } from './schema';

/** A larger result is not that of one property, and is rarely selected again. */
const MAX_ROW_COUNT = 500;

export interface SelectCache {
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  /** Discards the results of every statement that names `table`. */
  invalidateTable(table: TableName): void;
  invalidateAll(): void;
}

/**
 * Answers the repeated selects of one transaction. Each service that takes part in it reads what it
 * needs, so a signed visit asks for the same property and installations many times.
 */
export function createSelectCache(sqlite: SqliteConnection): SelectCache {
  const resultsBySql = new Map<string, Map<string, object[]>>();

  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[]) {
      if (!hasSmallParameters(parameters)) return sqlite.executeQuery<Row>(sql, parameters);
      const parameterKey = JSON.stringify(parameters);
      const results = resultsBySql.get(sql) ?? new Map<string, object[]>();
      const rows =
        results.get(parameterKey) ?? (await sqlite.executeQuery<object>(sql, parameters));
      if (rows.length > MAX_ROW_COUNT) return rows as Row[];
      resultsBySql.set(sql, results.set(parameterKey, rows));
      // Copied, because their columns are decoded in place.
      return rows.map((row) => ({ ...row }) as Row);
    },
    invalidateTable(table) {
      for (const sql of resultsBySql.keys()) {
        if (sql.includes(table)) resultsBySql.delete(sql);
      }
    },
    invalidateAll: () => resultsBySql.clear(),
  };
}
