import { sql, type RawBuilder } from 'kysely';
import type { EntityName, RecordMetadata } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';

export type UntypedRecord = RecordMetadata & UntypedValues;

/** The operand of `in` for any number of values, bound as one parameter. */
export function buildValueList<Value extends string | number>(values: Value[]): RawBuilder<Value> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

export function getValues({ id, version, updatedAt, ...values }: UntypedRecord): UntypedValues {
  return values;
}

export async function saveRow(
  db: Database,
  entity: EntityName,
  record: UntypedRecord,
): Promise<void> {
  await db.replaceInto(entity).values(encodeRow<RecordMetadata>(record)).execute();
}

export async function deleteRow(db: Database, entity: EntityName, id: string): Promise<void> {
  await db.deleteFrom(entity).where('id', '=', id).execute();
}
