import { sql } from 'kysely';
import { DAY_MS } from '../../src/domain/dates/durations';
import type { ServerDatabase } from '../database/database';

// A request that the network delays can still repeat an operation whose result has arrived.
export const RESULT_RETENTION_MS = 30 * DAY_MS;

/** Deletes the results of operations that their device has reported to be out of its queue. */
export async function pruneOperationResults(db: ServerDatabase, now: Date): Promise<void> {
  await sql`
    delete from "operationResult" as stored
    using (
      select "deviceId", max("oldestSequence") as "oldestSequence"
      from "operationResult" group by "deviceId"
    ) as queue
    where stored."deviceId" = queue."deviceId"
      and stored."newestSequence" < queue."oldestSequence"
      and stored."createdAt" < ${new Date(now.getTime() - RESULT_RETENTION_MS)}`.execute(db);
}
