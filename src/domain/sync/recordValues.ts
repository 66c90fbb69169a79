import isDeepEqual from 'fast-deep-equal';
import { getEntity, type EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';

/** The columns of an entity's rows on the wire and on the device. */
export function listColumnNames(entity: EntityName): string[] {
  return ['id', 'version', 'updatedAt', ...listFieldNames(entity)];
}

export function listFieldNames(entity: EntityName): string[] {
  return Object.keys(getEntity(entity).fields);
}

export function listFileFields(entity: EntityName): string[] {
  const { fields } = getEntity(entity);
  return Object.keys(fields).filter((name) => fields[name]?.kind === 'file');
}

export function listFileKeys(entity: EntityName, values: UntypedValues): string[] {
  const fileKeys = listFileFields(entity).map((name) => values[name]);
  return [...new Set(fileKeys)].filter((fileKey) => typeof fileKey === 'string');
}

/** Returns a device's `values` as the server stores them. */
export function unpackValues(entity: EntityName, values: UntypedValues): UntypedValues {
  const unpackedValues = { ...values };
  for (const [name, { codec }] of Object.entries(getEntity(entity).fields)) {
    const value = values[name];
    if (codec && typeof value === 'string') unpackedValues[name] = codec.unpackText(value);
  }
  return unpackedValues;
}

export function pickFields(values: UntypedValues, names: readonly string[]): UntypedValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));
}

export function omitFields(values: UntypedValues, names: readonly string[]): UntypedValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => !names.includes(name)));
}

/** The fields of `changes` whose values differ from those in `values`. */
export function listChangedFields(values: UntypedValues, changes: UntypedValues): string[] {
  return Object.keys(changes).filter((name) => !isDeepEqual(values[name], changes[name]));
}

/** Adds the other fields of each merge group that `names` touches. */
export function expandMergeGroups(entity: EntityName, names: readonly string[]): string[] {
  const groups = getEntity(entity).mergeGroups ?? [];
  const touchedGroups = groups.filter((group) => group.some((name) => names.includes(name)));
  return [...new Set([...names, ...touchedGroups.flat()])];
}

/** The property that a record belongs to. A property belongs to itself. */
export function getPropertyId(
  entity: EntityName,
  recordId: string,
  values: UntypedValues,
): string | null {
  if (entity === 'property') return recordId;
  return typeof values.propertyId === 'string' ? values.propertyId : null;
}
