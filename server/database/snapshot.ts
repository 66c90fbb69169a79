import { randomUUID } from 'node:crypto';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { ServerDatabase, ServerTables } from './database';

const BATCH_ROW_COUNT = 200;

/** Runs `read` in a transaction that sees no later commit. */
export function readFromSnapshot<Result>(
  db: ServerDatabase,
  read: (snapshot: ServerDatabase) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

/** Yields the rows of `query` through a cursor, which closes with the transaction `snapshot`. */
export async function* readBatches<Table extends keyof ServerTables, Row>(
  snapshot: ServerDatabase,
  query: SelectQueryBuilder<ServerTables, Table, Row>,
): AsyncGenerator<Row[]> {
  const cursorName = randomUUID();
  await sql`declare ${sql.id(cursorName)} no scroll cursor for ${query}`.execute(snapshot);
  yield* fetchBatches<Row>(snapshot, cursorName, BATCH_ROW_COUNT);
}

/** Yields the rows of a cursor that `snapshot` has declared. */
export async function* fetchBatches<Row>(
  snapshot: ServerDatabase,
  cursorName: string,
  batchRowCount: number,
): AsyncGenerator<Row[]> {
  const fetchStatement = sql<Row>`fetch ${sql.lit(batchRowCount)} from ${sql.id(cursorName)}`;
  while (true) {
    // Moved out of pg's result, which would keep them alive until a full garbage collection.
    const rows = (await fetchStatement.execute(snapshot)).rows.splice(0);
    if (rows.length > 0) yield rows;
    if (rows.length < batchRowCount) return;
  }
}
