import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  TableNode,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type OperationNode,
  type RootOperationNode,
} from 'kysely';
import type { SqliteConnection, SqlValue } from '../ports/storage';
import type { TableName } from './schema';
import { createSelectCache } from './selectCache';

type ChangeListener = (tables: TableName[]) => void;

interface ConnectionQueue {
  /** Whether anyone holds the connection or waits for it. */
  hasCallers(): boolean;
}

interface QueuedConnection extends DatabaseConnection {
  release(): void;
  changedTables: Set<TableName>;
}

/**
 * Runs Kysely on one connection behind one queue, so that a transaction never contains, or rolls
 * back, another caller's statement. `onChange` receives the tables that a caller wrote to.
 */
export function createSqliteDialect(
  sqlite: SqliteConnection,
  onChange: ChangeListener,
): Dialect & ConnectionQueue {
  const driver = createDriver(sqlite, onChange);
  return {
    hasCallers: driver.hasCallers,
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(
  sqlite: SqliteConnection,
  onChange: ChangeListener,
): Driver & ConnectionQueue {
  let lastRelease = Promise.resolve();
  let callerCount = 0;
  const selectCache = createSelectCache(sqlite);

  async function acquireConnection(): Promise<QueuedConnection> {
    callerCount++;
    const previousRelease = lastRelease;
    let release!: () => void;
    lastRelease = new Promise((resolve) => (release = resolve));
    await previousRelease;

    const changedTables = new Set<TableName>();
    return {
      release,
      changedTables,
      async executeQuery<Row>({ sql, parameters, query }: CompiledQuery) {
        const values = parameters.map(toSqlValue);
        // A select without a table, such as that of `changes()`, has no repeatable result.
        if (query.kind === 'SelectQueryNode' && query.from) {
          return { rows: await selectCache.selectRows<Row>(sql, values) };
        }
        const table = findWrittenTable(query);
        if (table) selectCache.invalidateTable(table);
        // Raw SQL may write to any table.
        else if (!sql.trimStart().startsWith('select')) selectCache.invalidateAll();
        const rows = await sqlite.executeQuery<Row>(sql, values);
        if (table) changedTables.add(table);
        return { rows };
      },
      streamQuery() {
        throw new Error('SqliteConnection does not support streaming');
      },
    };
  }

  return {
    hasCallers: () => callerCount > 0,
    init: selectCache.loadTriggers,
    acquireConnection,
    async releaseConnection({ release, changedTables }: QueuedConnection) {
      callerCount--;
      release();
      if (changedTables.size > 0) onChange([...changedTables]);
    },
    beginTransaction: () => sqlite.executeScript('BEGIN IMMEDIATE'),
    commitTransaction: () => sqlite.executeScript('COMMIT'),
    async rollbackTransaction({ changedTables }: QueuedConnection) {
      changedTables.clear();
      selectCache.invalidateAll();
      await sqlite.executeScript('ROLLBACK');
    },
    async destroy() {
      const { release } = await acquireConnection();
      await sqlite.close().finally(release);
    },
  };
}

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

function findWrittenTable(query: RootOperationNode): TableName | undefined {
  const target = getWriteTarget(query);
  return target && TableNode.is(target) ? (target.table.identifier.name as TableName) : undefined;
}

function getWriteTarget(query: RootOperationNode): OperationNode | undefined {
  switch (query.kind) {
    case 'InsertQueryNode':
      return query.into;
    case 'UpdateQueryNode':
      return query.table;
    case 'DeleteQueryNode':
      return query.from.froms[0];
    default:
      return undefined;
  }
}
