import type { Database } from '../schema';
import { REMOVAL_ORDER, removeRecords } from './serverChanges';

export async function beginVisit(db: Database, propertyId: string, date: string): Promise<void> {
  // Each screen of a visit calls this, and only the first has to wait for a commit.
  const visit = await db
    .selectFrom('begunVisit')
    .select('date')
    .where('propertyId', '=', propertyId)
    .executeTakeFirst();
  if (visit?.date === date) return;
  await db.replaceInto('begunVisit').values({ propertyId, date }).execute();
}

/** Removes the records that were kept for the visit. `db` must be a transaction. */
export async function endVisit(db: Database, propertyId: string): Promise<void> {
  await db.deleteFrom('begunVisit').where('propertyId', '=', propertyId).execute();
  await applyDeferredRemovals(db, propertyId);
}

/** After a complete pull, only a begun visit keeps removed records. `db` must be a transaction. */
export async function applyRemovalsOutsideVisits(db: Database): Promise<void> {
  const rows = await db
    .selectFrom('deferredRemoval')
    .select('propertyId')
    .distinct()
    .where('propertyId', 'not in', db.selectFrom('begunVisit').select('propertyId'))
    .execute();
  for (const { propertyId } of rows) await applyDeferredRemovals(db, propertyId);
}

async function applyDeferredRemovals(db: Database, propertyId: string): Promise<void> {
  const removals = await db
    .deleteFrom('deferredRemoval')
    .where('propertyId', '=', propertyId)
    .returning(['entity', 'recordId'])
    .execute();
  for (const entity of REMOVAL_ORDER) {
    const ids = removals.filter((row) => row.entity === entity).map(({ recordId }) => recordId);
    if (ids.length > 0) await removeRecords(db, entity, ids);
  }
}

/** A visit that is never finished ends with its day. `db` must be a transaction. */
export async function endVisitsOfOtherDays(db: Database, today: string): Promise<void> {
  const visits = await db.selectFrom('begunVisit').selectAll().where('date', '!=', today).execute();
  for (const { propertyId } of visits) await endVisit(db, propertyId);
}
