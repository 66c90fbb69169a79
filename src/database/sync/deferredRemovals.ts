import { sql, type Expression } from 'kysely';
import type { EntityName } from '../../domain/entities/registry';
import { PROPERTY_CHILD_ENTITIES } from '../../domain/sync/references';
import type { Database } from '../schema';
import { buildValueList } from './recordRows';

// A begun visit keeps its appointment on the device, and all records of a property that is lost.

interface BegunVisit {
  propertyId: string;
  /** The property has been reassigned or deleted, or its loan has ended. */
  isPropertyLost: boolean;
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
    .select(['begunVisit.propertyId', 'recordId'])
    .execute();
  return visits.map(({ propertyId, recordId }) => ({
    propertyId,
    isPropertyLost: recordId !== null || lostPropertyIds.includes(propertyId),
  }));
}

/** Notes which of the removed records a visit still needs, and returns their ids. */
export async function deferRemovals(
  db: Database,
  visits: BegunVisit[],
  entity: EntityName,
  ids: string[],
): Promise<Set<string>> {
  const propertyIds = visits
    .filter(({ isPropertyLost }) => isPropertyLost || entity === 'appointment')
    .map(({ propertyId }) => propertyId);
  const hasProperty = entity === 'property' || PROPERTY_CHILD_ENTITIES.includes(entity);
  if (propertyIds.length === 0 || !hasProperty) return new Set();

  const propertyId = sql.ref(entity === 'property' ? 'id' : 'propertyId');
  const rows = await db
    .replaceInto('deferredRemoval')
    .columns(['entity', 'recordId', 'propertyId'])
    .expression(
      sql`
        select ${entity}, id, ${propertyId} from ${sql.table(entity)}
        where ${propertyId} in ${buildValueList(propertyIds)} and id in ${buildValueList(ids)}`,
    )
    .returning('recordId')
    .execute();
  return new Set(rows.map(({ recordId }) => recordId));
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
