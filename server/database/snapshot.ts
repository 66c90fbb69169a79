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
  const cursor = sql.id(randomUUID());
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(snapshot);
  const fetchStatement = sql<Row>`fetch ${sql.lit(BATCH_ROW_COUNT)} from ${cursor}`;
  while (true) {
    const { rows } = await fetchStatement.execute(snapshot);
    if (rows.length === 0) return;
    yield rows;
  }
}
