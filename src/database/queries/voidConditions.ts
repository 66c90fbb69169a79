import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { EntityName } from '../../domain/entities/registry';

export function selectVoidedIds(table: EntityName): RawBuilder<string> {
  return sql`select "voidsId" from ${sql.table(table)} where "voidsId" is not null`;
}

/** Whether a row of an append-only `table` is neither a void nor voided. */
export function matchEffective(table: EntityName): RawBuilder<SqlBool> {
  const row = sql.id(table);
  return sql`${row}."voidsId" is null and ${row}."id" not in (${selectVoidedIds(table)})`;
}

/** Like `matchEffective` for the row `alias`, but reads only the voids of that row's property. */
export function matchEffectiveInProperty(
  table: EntityName,
  alias: string = table,
): RawBuilder<SqlBool> {
  const row = sql.id(alias);
  return sql`${row}.voidsId is null and not exists (
    select 1 from ${sql.table(table)} as void
    where void.propertyId = ${row}.propertyId and void.voidsId = ${row}.id)`;
}
