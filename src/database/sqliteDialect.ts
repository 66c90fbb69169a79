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
import { createSelectCache, type SelectCache } from './selectCache';

type ChangeListener = (tables: TableName[]) => void;

interface ConnectionQueue {
  /** Whether anyone holds the connection or waits for it. */
  hasCallers(): boolean;
}

interface QueuedConnection extends DatabaseConnection {
  release(): void;
  changedTables: Set<TableName>;
  /** Set while the caller has a transaction. */
  selectCache?: SelectCache;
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

  async function acquireConnection(): Promise<QueuedConnection> {
    callerCount++;
    const previousRelease = lastRelease;
    let release!: () => void;
    lastRelease = new Promise((resolve) => (release = resolve));
    await previousRelease;

    const changedTables = new Set<TableName>();
    const connection: QueuedConnection = {
      release,
      changedTables,
      async executeQuery<Row>({ sql, parameters, query }: CompiledQuery) {
        const { selectCache } = connection;
        const values = parameters.map(toSqlValue);
        // A select without a table, such as that of `changes()`, has no repeatable result.
        if (selectCache && query.kind === 'SelectQueryNode' && query.from) {
          return { rows: await selectCache.selectRows<Row>(sql, values) };
        }
        const rows = await sqlite.executeQuery<Row>(sql, values);
        const table = findWrittenTable(query);
        if (table) changedTables.add(table);
        // Raw SQL may write to any table, and so may the trigger of a deletion.
        if (table && query.kind !== 'DeleteQueryNode') selectCache?.invalidateTable(table);
        else selectCache?.invalidateAll();
        return { rows };
      },
      streamQuery() {
        throw new Error('SqliteConnection does not support streaming');
      },
    };
    return connection;
  }

  return {
    hasCallers: () => callerCount > 0,
    init: () => Promise.resolve(),
    acquireConnection,
    async releaseConnection({ release, changedTables }: QueuedConnection) {
      callerCount--;
      release();
      if (changedTables.size > 0) onChange([...changedTables]);
    },
    async beginTransaction(connection: QueuedConnection) {
      await sqlite.executeScript('BEGIN IMMEDIATE');
      connection.selectCache = createSelectCache(sqlite);
    },
    commitTransaction: () => sqlite.executeScript('COMMIT'),
    async rollbackTransaction({ changedTables }: QueuedConnection) {
      changedTables.clear();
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
