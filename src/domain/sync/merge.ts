import { getEntity, type EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { expandMergeGroups, listChangedFields, omitFields, pickFields } from './recordValues';

interface MergeResult {
  changes: UntypedValues;
  /** Their values of the fields that both sides changed, with the rest of each merge group. */
  overwritten: UntypedValues;
}

/** Returns `mine`, in which each field that has a merger is combined with its value in `theirs`. */
export function applyFieldMergers(
  entity: EntityName,
  theirs: UntypedValues,
  mine: UntypedValues,
): UntypedValues {
  const merged = { ...mine };
  for (const [name, mergeField] of Object.entries(getEntity(entity).fieldMergers ?? {})) {
    if (mergeField && name in mine && name in theirs) {
      merged[name] = mergeField(theirs[name], mine[name]);
    }
  }
  return merged;
}

/**
 * Merges `payload` into the `current` values field by field; the payload wins.
 * `baseValues` has a key for each field that another writer changed in the meantime, with the
 * value that the payload's author saw.
 */
export function mergeEdit(
  entity: EntityName,
  current: UntypedValues,
  baseValues: UntypedValues,
  payload: UntypedValues,
): MergeResult {
  const { fieldMergers = {}, writeOnceFields = [] } = getEntity(entity);
  const mine = omitFields(
    { ...pickFields(baseValues, expandMergeGroups(entity, Object.keys(payload))), ...payload },
    // Two devices may each render the PDF of one document. The first to arrive stands.
    writeOnceFields.filter((name) => name in baseValues && current[name] !== null),
  );
  const changes = applyFieldMergers(entity, current, mine);
  const theirGroupFields = expandMergeGroups(entity, Object.keys(baseValues));
  const conflictingFields = listChangedFields(current, changes).filter(
    (name) => theirGroupFields.includes(name) && !(name in fieldMergers),
  );
  return {
    changes,
    overwritten: pickFields(current, expandMergeGroups(entity, conflictingFields)),
  };
}
