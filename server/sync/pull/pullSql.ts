import { ENTITY_NAMES, type EntityName } from '../../../src/domain/entities/registry';
import { COLUMN_SEPARATOR, VALUE_SEPARATOR } from '../../../src/domain/sync/pageText';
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
  ) as "removalsByEntity"`;

/** Concatenates, because `json_build_array` looks up each value's type and pads it with a space. */
function buildRowsSql(entity: EntityName, condition: string): string {
  const values = listColumnNames(entity).map((name) => buildJsonSql(entity, name));
  return `
    select '${entity}' as source, '[' || concat_ws(',', ${values.join(', ')}) || ']' as json
    from "${entity}" where ${condition}`;
}

/** One text for all records. The values of a column are alike, so they compress better than rows. */
export function buildColumnsSql(entity: EntityName, condition: string): string {
  const columns = listColumnNames(entity)
    .map((name) => buildJsonSql(entity, getPackedColumnName(entity, name)))
    .map((value) => `string_agg(${value}, '${VALUE_SEPARATOR}')`);
  return `
    select '${entity}' as source,
      '[' || concat_ws('${COLUMN_SEPARATOR}', ${columns.join(', ')}) || ']' as json
    from "${entity}" where ${condition} having count(*) > 0`;
}

function buildJsonSql(entity: EntityName, name: string): string {
  return `coalesce(${buildNonNullJsonSql(entity, name)}, 'null')`;
}

function buildNonNullJsonSql(entity: EntityName, name: string): string {
  switch (getColumnKind(entity, name)) {
    case 'integer':
    case 'boolean':
    case 'json':
      return `"${name}"::text`;
    case 'uuid':
    case 'timestamp':
      return `'"' || ${buildColumnSql(entity, name)} || '"'`;
    default:
      return `to_json("${name}")::text`;
  }
}
