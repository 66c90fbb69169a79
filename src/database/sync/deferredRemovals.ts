import { sql, type Expression } from 'kysely';
import { getDaySpan } from '../../domain/calendar/timeSpan';
import type { EntityName } from '../../domain/entities/registry';
import { PROPERTY_CHILD_ENTITIES } from '../../domain/sync/references';
import type { Database } from '../schema';
import { buildValueList } from './recordRows';

// A begun visit keeps that day's appointment on the device, and all records of a property that is lost.

interface BegunVisit {
  propertyId: string;
  date: string;
  /** The property has been reassigned or deleted, or its loan has ended. */
  isPropertyLost: boolean;
}

/** A push response names only some records of a lost property. It stays whole until the pull. */
interface LostProperty {
  propertyId: string;
  isPropertyLost: true;
}

/** `lostPropertyIds` are those of which the present response is the first to say so. */
export async function listBegunVisits(
  db: Database,
  lostPropertyIds: string[],
): Promise<BegunVisit[]> {
  const visits = await db
    .selectFrom('begunVisit')
    .leftJoin('deferredRemoval', (join) =>
      join.on('entity', '=', 'property').onRef('recordId', '=', 'begunVisit.propertyId'),
    )
    .select(['begunVisit.propertyId', 'date', 'recordId'])
    .execute();
  return visits.map(({ propertyId, date, recordId }) => ({
    propertyId,
    date,
    isPropertyLost: recordId !== null || lostPropertyIds.includes(propertyId),
  }));
}

/** Notes which of the removed records are still needed, and returns their ids. */
export async function deferRemovals(
  db: Database,
  visits: (BegunVisit | LostProperty)[],
  entity: EntityName,
  ids: string[],
): Promise<Set<string>> {
  const conditions = visits
    .filter(({ isPropertyLost }) => isPropertyLost || entity === 'appointment')
    .map((visit) => matchKeptRecords(entity, visit));
  const hasProperty = entity === 'property' || PROPERTY_CHILD_ENTITIES.includes(entity);
  if (conditions.length === 0 || !hasProperty) return new Set();

  const rows = await db
    .replaceInto('deferredRemoval')
    .columns(['entity', 'recordId', 'propertyId'])
    .expression(
      sql`
        select ${entity}, id, ${getPropertyColumn(entity)} from ${sql.table(entity)}
        where (${sql.join(conditions, sql` or `)}) and id in ${buildValueList(ids)}`,
    )
    .returning('recordId')
    .execute();
  return new Set(rows.map(({ recordId }) => recordId));
}

function matchKeptRecords(
  entity: EntityName,
  visit: BegunVisit | LostProperty,
): Expression<boolean> {
  const isOnProperty = sql<boolean>`${getPropertyColumn(entity)} = ${visit.propertyId}`;
  if (visit.isPropertyLost) return isOnProperty;
  const day = getDaySpan(visit.date);
  return sql`(${isOnProperty} and start >= ${day.start} and start < ${day.end})`;
}

function getPropertyColumn(entity: EntityName): Expression<string> {
  return sql.ref(entity === 'property' ? 'id' : 'propertyId');
}

/** For records that the server has sent again. */
export async function cancelRemovals(
  db: Database,
  entity: EntityName,
  ids: Expression<string>,
): Promise<void> {
  await db
    .deleteFrom('deferredRemoval')
    .where('entity', '=', entity)
    .where('recordId', 'in', ids)
    .execute();
}

/** Whether the property, or an appointment there, is on the device only for a begun visit. */
export async function hasDeferredRemovals(db: Database, propertyId: string): Promise<boolean> {
  const removal = await db
    .selectFrom('deferredRemoval')
    .select('recordId')
    .where('propertyId', '=', propertyId)
    .limit(1)
    .executeTakeFirst();
  return removal !== undefined;
}
