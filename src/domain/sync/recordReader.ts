import type { EntityName, EntityRecord } from '../entities/registry';

/** The listed values, or those from `start` until before `end`. */
export type FieldFilter = string[] | { start: string; end: string };

/** A record matches if each named field does. */
export type RecordFilter<Name extends EntityName> = {
  [Field in keyof EntityRecord<Name>]?: FieldFilter;
};

/** Lets the device and the server derive the same state, each from its own database. */
export type RecordReader = <Name extends EntityName>(
  entity: Name,
  filter: RecordFilter<Name>,
) => Promise<EntityRecord<Name>[]>;

/** The distinct values of a text field, without null. */
export function listFieldValues<Field extends string>(
  records: readonly Record<Field, string | null>[],
  field: Field,
): string[] {
  const values = records.map((record): string | null => record[field]);
  return [...new Set(values)].filter((value) => value !== null);
}
