import { sql, type RawBuilder } from 'kysely';
import type { EntityName, RecordMetadata } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';

const MAX_PARAMETER_COUNT = 32_766;

export type UntypedRecord = RecordMetadata & UntypedValues;

/** The operand of `in` for any number of values, bound as one parameter. */
export function buildValueList<Value extends string | number>(values: Value[]): RawBuilder<Value> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** Splits rows of equal shape so that no statement binds more parameters than SQLite allows. */
export function splitIntoStatements<Row extends object>(rows: Row[]): Row[][] {
  const columnCount = Math.max(1, Object.keys(rows[0] ?? {}).length);
  return splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / columnCount));
}

export function getValues({ id, version, updatedAt, ...values }: UntypedRecord): UntypedValues {
  return values;
}

export async function saveRows(
  db: Database,
  entity: EntityName,
  records: UntypedRecord[],
): Promise<void> {
  for (const chunk of splitIntoStatements(records)) {
    await db
      .replaceInto(entity)
      .values(chunk.map(encodeRow<RecordMetadata>))
      .execute();
  }
}

export function saveRow(db: Database, entity: EntityName, record: UntypedRecord): Promise<void> {
  return saveRows(db, entity, [record]);
}

export async function deleteRow(db: Database, entity: EntityName, id: string): Promise<void> {
  await db.deleteFrom(entity).where('id', '=', id).execute();
}
