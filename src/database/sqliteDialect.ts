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
import type { ConnectionQueue, Ticket } from './connectionQueue';
import type { TableName } from './schema';
import { createSelectCache } from './selectCache';

type ChangeListener = (tables: TableName[]) => void;

interface QueuedConnection extends DatabaseConnection {
  ticket: Ticket;
  isInTransaction: boolean;
  changedTables: Set<TableName>;
}

const RAW_SELECT_PATTERN = /^\s*(select|with)\b/;

/**
 * Runs Kysely on one connection behind `queue`, so that a transaction never contains, or rolls
 * back, another caller's statement. `onChange` receives the tables that a caller wrote to.
 */
export function createSqliteDialect(
  sqlite: SqliteConnection,
  queue: ConnectionQueue,
  onChange: ChangeListener,
): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => createDriver(sqlite, queue, onChange),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}

function createDriver(
  sqlite: SqliteConnection,
  queue: ConnectionQueue,
  onChange: ChangeListener,
): Driver {
  const selectCache = createSelectCache(sqlite);

  async function executeSelect<Row>(
    { ticket, isInTransaction }: QueuedConnection,
    { sql, parameters, query }: CompiledQuery,
  ): Promise<Row[]> {
    if (!isInTransaction) await ticket.waitToRead();
    const values = parameters.map(toSqlValue);
    // A select without a table, such as that of `changes()`, has no repeatable result.
    const isRepeatable = query.kind === 'SelectQueryNode' && query.from;
    return isRepeatable ? selectCache.selectRows(sql, values) : sqlite.executeQuery(sql, values);
  }

  async function executeWrite<Row>(
    { ticket, changedTables }: QueuedConnection,
    { sql, parameters, query }: CompiledQuery,
  ): Promise<Row[]> {
    await ticket.waitToWrite();
    const table = findWrittenTable(query);
    if (table) selectCache.invalidateTable(table);
    // Raw SQL may write to any table.
    else selectCache.invalidateAll();
    const rows = await sqlite.executeQuery<Row>(sql, parameters.map(toSqlValue));
    if (table) changedTables.add(table);
    return rows;
  }

  return {
    init: selectCache.loadTriggers,
    async acquireConnection() {
      const connection: QueuedConnection = {
        ticket: queue.takeTicket(),
        isInTransaction: false,
        changedTables: new Set(),
        async executeQuery<Row>(compiledQuery: CompiledQuery) {
          const executeStatement = isSelect(compiledQuery) ? executeSelect : executeWrite;
          return { rows: await executeStatement<Row>(connection, compiledQuery) };
        },
        streamQuery() {
          throw new Error('SqliteConnection does not support streaming');
        },
      };
      return connection;
    },
    async releaseConnection({ ticket, changedTables }: QueuedConnection) {
      ticket.leave();
      if (changedTables.size > 0) onChange([...changedTables]);
    },
    async beginTransaction(connection: QueuedConnection) {
      connection.isInTransaction = true;
      await connection.ticket.waitToWrite();
      await sqlite.executeScript('BEGIN IMMEDIATE');
    },
    commitTransaction: () => sqlite.executeScript('COMMIT'),
    async rollbackTransaction({ changedTables }: QueuedConnection) {
      changedTables.clear();
      selectCache.invalidateAll();
      await sqlite.executeScript('ROLLBACK');
    },
    async destroy() {
      const ticket = queue.takeTicket();
      await ticket.waitToWrite();
      await sqlite.close().finally(ticket.leave);
    },
  };
}

function isSelect({ sql, query }: CompiledQuery): boolean {
  return query.kind === 'RawNode' ? RAW_SELECT_PATTERN.test(sql) : query.kind === 'SelectQueryNode';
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
