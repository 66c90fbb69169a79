import { sql, type RawBuilder } from 'kysely';
import { MEBIBYTE } from '../../../src/domain/limits';
import type { ServerDatabase, ServerTables } from '../../database/database';
import { iterateInSlices } from '../../scheduling/timeSlices';
import { buildJsonInsert } from '../recordQueries';

const BATCH_JSON_LENGTH = MEBIBYTE;

/** Inserts rows of any total size without blocking the event loop. Returns how many it wrote. */
export async function insertInBatches(
  db: ServerDatabase,
  table: keyof ServerTables,
  rows: object[],
  conflictClause: RawBuilder<unknown> = sql``,
): Promise<number> {
  let writtenCount = 0;
  for await (const rowsJson of serializeInBatches(rows)) {
    const result = await sql`${buildJsonInsert(table, rowsJson)} ${conflictClause}`.execute(db);
    writtenCount += Number(result.numAffectedRows);
  }
  return writtenCount;
}

async function* serializeInBatches(rows: object[]): AsyncGenerator<string> {
  const batch: string[] = [];
  let batchLength = 0;
  for await (const row of iterateInSlices(rows)) {
    const rowJson = JSON.stringify(row);
    batch.push(rowJson);
    batchLength += rowJson.length;
    if (batchLength < BATCH_JSON_LENGTH) continue;
    yield `[${batch.splice(0).join()}]`;
    batchLength = 0;
  }
  if (batch.length > 0) yield `[${batch.join()}]`;
}
