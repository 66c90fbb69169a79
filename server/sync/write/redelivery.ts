import { sql, type RawBuilder } from 'kysely';
import { getEntity, type EntityName } from '../../../src/domain/entities/registry';
import { PROPERTY_CHILD_ENTITIES } from '../../../src/domain/sync/references';
import { isSameAudience } from './assignment';
import type { Transition } from './recordState';
import type { UnitOfWork } from './unitOfWork';

const FOLLOWING_ENTITIES = PROPERTY_CHILD_ENTITIES.filter(
  (entity) => getEntity(entity).scope === 'property',
);

export function listPropertiesWithNewAudience(transitions: Transition[]): string[] {
  return transitions
    .filter(({ after }) => after.entity === 'property')
    .filter(({ before, after }) => before && !isSameAudience(before.audience, after.audience))
    .map(({ after }) => after.recordId);
}

/**
 * Gives the stored records under the properties their present audience, and evicts them from those
 * who have lost them. They can be a hundred thousand, so none leaves PostgreSQL. The unit must have
 * no unsaved transitions.
 */
export async function redeliverPropertyRecords(
  unit: UnitOfWork,
  propertyIds: string[],
): Promise<void> {
  if (propertyIds.length === 0) return;
  const firstStamp = sql`${unit.reserveStamp()}::bigint`;
  const updates = FOLLOWING_ENTITIES.map(
    (entity) => sql`${sql.id(`${entity}Update`)} as (
      update ${sql.table(entity)} as record
      set audience = restamped.audience, stamp = restamped.stamp
      from restamped where restamped.entity = ${sql.lit(entity)} and restamped.id = record.id)`,
  );
  // A property's records keep their order, so that a rollup still arrives after its children.
  const { rows } = await sql<{ stampCount: string }>`
    with parent as (
      select id, audience from property where id = any(${propertyIds})
    ), moved as (
      select * from (${sql.join(FOLLOWING_ENTITIES.map(selectAudiences), sql` union all `)}) as child
      where not (audience @> "formerAudience" and audience <@ "formerAudience")
    ), evicted as (
      insert into eviction (entity, "recordId", "districtId", "userId", stamp)
      select entity, id, ${unit.districtId}, "userId", ${firstStamp} + row_number() over ()
      from moved, unnest("formerAudience") as "userId" where "userId" <> all(audience)
      returning stamp
    ), restamped as (
      select entity, id, audience, ${firstStamp} + (select count(*) from evicted)
        + row_number() over (order by "propertyId", stamp) as stamp
      from moved
    ), ${sql.join(updates)}
    select (select count(*) from evicted) + (select count(*) from moved) as "stampCount"`.execute(
    unit.db,
  );
  unit.lock.stamp += Number(rows[0]?.stampCount);
  unit.cache.clear();
}

/** The counterpart of `getAudience` for the stored records under `parent`. */
function selectAudiences(entity: EntityName): RawBuilder<unknown> {
  const audience = getEntity(entity).staysWithUser
    ? sql`case when "userId" <> all(parent.audience) then parent.audience || "userId"
        else parent.audience end`
    : sql`parent.audience`;
  return sql`
    select ${sql.lit(entity)} as entity, record.id, "propertyId", stamp,
      record.audience as "formerAudience", ${audience} as audience
    from ${sql.table(entity)} as record join parent on parent.id = record."propertyId"`;
}
