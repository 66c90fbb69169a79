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
  type QueryResult,
  type RootOperationNode,
} from 'kysely';
import type { SqliteConnection, SqlValue } from '../ports/sqlite';
import type { TableName } from './schema';

type ChangeListener = (tables: TableName[]) => void;

/**
 * Runs Kysely on one connection behind one queue, so that a transaction never contains, or rolls
 * back, another caller's statement. `onChange` receives the tables that a caller wrote to.
 */
export function createSqliteDialect(sqlite: SqliteConnection, onChange: ChangeListener): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlite, onChange),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(sqlite: SqliteConnection, onChange: ChangeListener): Driver {
  const changedTables = new Set<TableName>();
  let queueTail = Promise.resolve();
  let releaseLock: (() => void) | undefined;

  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters, query }: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlite.executeQuery<Row>(sql, parameters.map(toSqlValue));
      const table = getWrittenTable(query);
      if (table && TableNode.is(table)) changedTables.add(table.table.identifier.name as TableName);
      return { rows };
    },
    streamQuery() {
      throw new Error('SqliteConnection does not support streaming');
    },
  };

  async function acquireConnection(): Promise<DatabaseConnection> {
    await new Promise<void>((onAcquired) => {
      queueTail = queueTail.then(
        () =>
          new Promise((onReleased) => {
            releaseLock = onReleased;
            onAcquired();
          }),
      );
    });
    return connection;
  }

  async function releaseConnection(): Promise<void> {
    const tables = [...changedTables];
    changedTables.clear();
    releaseLock?.();
    if (tables.length > 0) onChange(tables);
  }

  return {
    init: () => Promise.resolve(),
    acquireConnection,
    releaseConnection,
    beginTransaction: () => sqlite.executeScript('BEGIN IMMEDIATE'),
    commitTransaction: () => sqlite.executeScript('COMMIT'),
    async rollbackTransaction() {
      changedTables.clear();
      await sqlite.executeScript('ROLLBACK');
    },
    async destroy() {
      await acquireConnection();
      await sqlite.close().finally(releaseConnection);
    },
  };
}

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
}

function getWrittenTable(query: RootOperationNode): OperationNode | undefined {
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
