import { CompiledQuery, sql } from 'kysely';
import type { UserRole } from '../../../src/domain/entities/user';
import type { PageFormat } from '../../../src/domain/sync/protocol';
import type { Principal } from '../../auth/principal';
import type { ServerDatabase } from '../../database/database';
import { fetchBatches, readFromSnapshot } from '../../database/snapshot';
import type { Viewer } from '../access';
import { serializePage, type PagePosition, type PageRow } from './serializePage';

// A result row holds one record or one column. A batch is compressed while the next is serialised.
const BATCH_ROW_COUNTS: Record<PageFormat, number> = { rows: 250, columns: 10 };

/** One state of a district, as one user may see it. Its statements get $1 and $2 bound. */
export interface PullSnapshot {
  db: ServerDatabase;
  /** At the district's clock, so that the next pull skips the changes of colleagues. */
  endPosition: PagePosition;
  runQuery<Row>(text: string, ...parameters: unknown[]): Promise<Row[]>;
  /** Yields the JSON text of a page, from a statement that selects `PageRow`s. */
  streamPage(
    statement: { text: string; parameters: unknown[] },
    format: PageFormat,
    position: PagePosition,
  ): AsyncIterable<string>;
}

export function readPullSnapshot<Result>(
  pool: ServerDatabase,
  viewer: Viewer,
  read: (snapshot: PullSnapshot) => Promise<Result>,
): Promise<Result> {
  return readFromSnapshot(pool, async (db) => {
    // The role is the snapshot's, because changing it restamps or evicts records in the same commit.
    const { endPosition, role } = await readLatestState(db, viewer);
    const scope = [viewer.districtId, role === 'master' ? null : viewer.userId];

    async function runQuery<Row>(text: string, ...parameters: unknown[]): Promise<Row[]> {
      return (await db.executeQuery<Row>(CompiledQuery.raw(text, [...scope, ...parameters]))).rows;
    }

    return read({
      db,
      endPosition,
      runQuery,
      async *streamPage({ text, parameters }, format, position) {
        await runQuery(`declare page no scroll cursor for ${text}`, ...parameters);
        const batches = fetchBatches<PageRow>(db, 'page', BATCH_ROW_COUNTS[format]);
        yield* serializePage(batches, format, position);
      },
    });
  });
}

export async function readLatestState(
  db: ServerDatabase,
  { districtId, userId }: Viewer,
): Promise<{ endPosition: PagePosition; role: UserRole }> {
  const { stamp, epoch, role } = await db
    .selectFrom(['districtClock', 'syncEpoch', 'user'])
    .select(['districtClock.stamp', 'epoch', 'role'])
    .where('districtClock.districtId', '=', districtId)
    .where('user.id', '=', userId)
    .executeTakeFirstOrThrow();
  return { endPosition: { since: formatStamp(stamp), more: false, epoch }, role };
}

export function formatStamp(stamp: string | null): string {
  return new Date(Number(stamp)).toISOString();
}

/** From now on, the device's edits of the records that its user has lost are no longer applied. */
export async function markEvictionsPulled(
  db: ServerDatabase,
  { districtId, userId, deviceId }: Principal,
  sinceStamp: number,
): Promise<void> {
  await sql`
    update device set "pulledStamp" = latest.stamp
    from (
      select max(stamp) as stamp from eviction
      where "districtId" = ${districtId} and stamp > ${sinceStamp} and "userId" = ${userId}
    ) as latest
    where id = ${deviceId} and "pulledStamp" < latest.stamp`.execute(db);
}
