import { ENTITY_NAMES, type EntityName } from '../../../src/domain/entities/registry';
import type { PageFormat } from '../../../src/domain/sync/protocol';
import { listColumnNames } from '../../../src/domain/sync/recordValues';
import { EVERYONE } from '../access';
import { buildColumnSql, getColumnKind, getPackedColumnName } from '../recordQueries';

// Every statement binds $1 to the district and $2 to the employee (null for a master). Those of a
// page bind $3 to the cursor's stamp. Only names from the entity descriptions are interpolated.
export const IS_READABLE = `"districtId" = $1
  and ($2::text is null or audience && array[$2, '${EVERYONE}'])`;
const IS_VISIBLE = `${IS_READABLE} and stamp > $3`;
const IS_EVICTED = '"districtId" = $1 and stamp > $3 and "userId" = $2';

export const REMOVALS = 'removed';
export type PageSource = EntityName | typeof REMOVALS;

const STAMP_QUERIES = [
  ...ENTITY_NAMES.map(
    (entity) =>
      `select stamp, "jsonLength", '${entity}' as source from "${entity}" where ${IS_VISIBLE}`,
  ),
  `select stamp, 0, '${REMOVALS}' from tombstone where ${IS_VISIBLE}`,
  `select stamp, 0, '${REMOVALS}' from eviction where ${IS_EVICTED}`,
].map((query) => `(${query} order by stamp limit $4)`);

/** Finds, from the indexes alone, where a page of at most $4 rows and about $5 characters ends. */
export const PAGE_BOUNDS_SQL = `
  select
    max(stamp) filter (where "offset" < $5) as "lastStamp",
    array_agg(distinct source collate "C") as sources,
    count(*) = $4 or max("offset") >= $5 as "isFull"
  from (
    select stamp, source,
      sum("jsonLength") over (order by stamp rows unbounded preceding) - "jsonLength" as "offset"
    from (${STAMP_QUERIES.join(' union all ')} order by stamp limit $4) as candidate
  ) as positioned`;

export const RECORD_COUNT_SQL = `select ${ENTITY_NAMES.map(
  (entity) => `(select count(*) from "${entity}" where ${IS_VISIBLE})`,
).join(' + ')} as total`;

/** Serialises the records and the removals up to the stamp $4. */
export function buildPageSql(sources: PageSource[], format: PageFormat): string {
  const buildRecordsSql = format === 'rows' ? buildRowsSql : buildColumnsSql;
  const condition = `${IS_VISIBLE} and stamp <= $4`;
  return sources
    .map((source) => (source === REMOVALS ? REMOVALS_SQL : buildRecordsSql(source, condition)))
    .join(' union all ');
}

const REMOVALS_SQL = `
  select '${REMOVALS}' as source, json_object_agg(entity, ids)::text as json
  from (
    select entity, json_agg("recordId") as ids
    from (
      select entity, "recordId" from tombstone where ${IS_VISIBLE} and stamp <= $4
      union select entity, "recordId" from eviction where ${IS_EVICTED} and stamp <= $4
    ) as removal
    group by entity
  ) as "removalsByEntity"
  having count(*) > 0`;

/** Avoids `json_build_array`, which pads each value with a space. */
function buildRowsSql(entity: EntityName, condition: string): string {
  const values = listColumnNames(entity).map((name) => `to_json(${buildValueSql(entity, name)})`);
  return `
    select '${entity}' as source, array_to_json(array[${values.join(', ')}])::text as json
    from "${entity}" where ${condition}`;
}

/**
 * One result row for each field, with its values in all records. These are alike, so they compress
 * better than rows. PostgreSQL serialises a column only when it is fetched.
 */
export function buildColumnsSql(entity: EntityName, condition: string): string {
  const names = listColumnNames(entity).map((name) => getPackedColumnName(entity, name));
  const arrays = names.map((name) => `array_agg(${buildValueSql(entity, name)}) as "${name}"`);
  const columns = names.map((name) => `(array_to_json("${name}", true)::text)`);
  return `
    select '${entity}' as source, json
    from (
      select ${arrays.join(', ')} from "${entity}" where ${condition} having count(*) > 0
    ) as arrays, lateral (values ${columns.join(', ')}) as "column" (json)`;
}

/** In JSON, PostgreSQL spells every other kind of field as the app does. */
function buildValueSql(entity: EntityName, name: string): string {
  return getColumnKind(entity, name) === 'timestamp' ? buildColumnSql(entity, name) : `"${name}"`;
}
