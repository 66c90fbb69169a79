import type { SqliteConnection, SqlValue } from '../ports/storage';
import { hasSmallParameters } from './parameterSize';
import type { TableName } from './schema';

/** Enough for the selects of a visit. */
export const MAX_RESULT_COUNT = 100;
/** A larger result is not that of one property, and is rarely selected again. */
const MAX_ROW_COUNT = 200;

const SELECT_TRIGGERED_TABLES = `
  select "trigger".tbl_name as source, "table".name as target
  from sqlite_master as "trigger" join sqlite_master as "table" on instr("trigger".sql, "table".name)
  where "trigger".type = 'trigger' and "table".type = 'table'`;

interface TriggeredTable {
  source: string;
  target: string;
}

export interface SelectCache {
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  /** Reads from the schema which other tables a write can change. */
  loadTriggers(): Promise<void>;
  /** Discards the results of every statement that names `table`, or a table of its triggers. */
  invalidateTable(table: TableName): void;
  invalidateAll(): void;
}

/**
 * Answers a repeated select from memory. Each screen and service reads what it needs, so a visit
 * asks for the same property and installations many times. No write may overlap a call.
 */
export function createSelectCache(sqlite: SqliteConnection): SelectCache {
  // By SQL and parameters. The least recently used one comes first.
  const results = new Map<string, Promise<object[]>>();
  let triggeredTables: TriggeredTable[] = [];

  /** Stores the promise, so that concurrent callers share one statement. */
  function getResult(key: string, sql: string, parameters: readonly SqlValue[]): Promise<object[]> {
    const result = results.get(key) ?? sqlite.executeQuery<object>(sql, parameters);
    results.delete(key);
    results.set(key, result);
    const [oldestKey = key] = results.keys();
    if (results.size > MAX_RESULT_COUNT) results.delete(oldestKey);
    return result;
  }

  return {
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[]) {
      if (!hasSmallParameters(parameters)) return sqlite.executeQuery<Row>(sql, parameters);
      const key = sql + JSON.stringify(parameters);
      try {
        const rows = await getResult(key, sql, parameters);
        if (rows.length > MAX_ROW_COUNT) results.delete(key);
        // Copied, because their columns are decoded in place.
        return rows.map((row) => ({ ...row }) as Row);
      } catch (error) {
        results.delete(key);
        throw error;
      }
    },
    async loadTriggers() {
      triggeredTables = await sqlite.executeQuery<TriggeredTable>(SELECT_TRIGGERED_TABLES, []);
    },
    invalidateTable(table) {
      const targets = triggeredTables.filter(({ source }) => source === table);
      for (const name of new Set([table, ...targets.map(({ target }) => target)])) {
        for (const key of results.keys()) {
          if (key.includes(name)) results.delete(key);
        }
      }
    },
    invalidateAll: () => results.clear(),
  };
}
