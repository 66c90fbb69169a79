import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { FieldKind } from '../../src/domain/entities/fields';
import { getEntity, type EntityName, type EntityRecord } from '../../src/domain/entities/registry';
import { listColumnNames } from '../../src/domain/sync/recordValues';
import type { ServerDatabase, ServerTables } from '../database/database';
import type { Audience } from './tables';

export type StoredRecord<Name extends EntityName> = EntityRecord<Name> & {
  districtId: string;
  audience: Audience;
};

/** Undefined for `id` and `version`. */
export function getColumnKind(entity: EntityName, name: string): FieldKind | undefined {
  return name === 'updatedAt' ? 'timestamp' : getEntity(entity).fields[name]?.kind;
}

/** The SQL expression that yields a column in the format of its field. */
export function buildColumnSql(entity: EntityName, name: string): string {
  const kind = getColumnKind(entity, name);
  if (kind === 'timestamp') {
    return `to_char("${name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return kind === 'date' ? `to_char("${name}", 'YYYY-MM-DD')` : `"${name}"`;
}

/** The column that holds a field as devices store it: its own, unless the field has a codec. */
export function getPackedColumnName(entity: EntityName, name: string): string {
  return getEntity(entity).fields[name]?.codec ? `${name}Packed` : name;
}

/** Selects the records of all districts, with dates and times as text. Add the conditions. */
export function selectRecords<Name extends EntityName>(
  db: ServerDatabase,
  entity: Name,
): SelectQueryBuilder<ServerTables, Name, StoredRecord<Name>> {
  const names = new Set([...listColumnNames(entity), 'districtId', 'audience']);
  const query = db
    .selectFrom<EntityName>(entity)
    .select([...names].map((name) => sql.raw(buildColumnSql(entity, name)).as(name)));
  return query as unknown as SelectQueryBuilder<ServerTables, Name, StoredRecord<Name>>;
}

/** The operand of `=` that matches each of `values`, bound as one parameter. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql`any(${values})`;
}

/** An insert of any number of rows, bound as one JSON parameter. */
export function buildBulkInsert(table: keyof ServerTables, rows: object[]): RawBuilder<unknown> {
  return buildJsonInsert(table, JSON.stringify(rows));
}

export function buildJsonInsert(table: keyof ServerTables, rowsJson: string): RawBuilder<unknown> {
  return sql`
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${rowsJson})`;
}
