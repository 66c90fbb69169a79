import { getEntity, type EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { AppError } from '../errors/appError';
import { listChangedFields } from './recordValues';

export function isFinalRecord(entity: EntityName, values: UntypedValues): boolean {
  return getEntity(entity).finality?.isFinal(values) ?? false;
}

/** Throws if `changes` break the entity's `appendOnly`, `writeOnceFields` or `finality` rule. */
export function checkFinality(
  entity: EntityName,
  values: UntypedValues,
  changes: UntypedValues,
): void {
  const { appendOnly, finality, writeOnceFields = [] } = getEntity(entity);
  const changedFields = listChangedFields(values, changes);
  if (appendOnly && changedFields.length > 0) {
    throw new AppError('recordFinal', `${entity} is append-only and cannot be changed`);
  }
  const rewrittenField = changedFields.find(
    (name) => writeOnceFields.includes(name) && values[name] !== null,
  );
  if (rewrittenField) {
    throw new AppError('recordFinal', `${entity}.${rewrittenField} can be written only once`);
  }
  if (!finality?.isFinal(values)) return;
  const staysFinal = finality.isFinal({ ...values, ...changes });
  for (const name of changedFields) {
    const isFirstValue = writeOnceFields.includes(name);
    const isStateChange =
      finality.mutableFields?.includes(name) &&
      !isEarlierChoice(entity, name, changes[name], values[name]);
    if (!staysFinal || !(isFirstValue || isStateChange)) {
      throw new AppError('recordFinal', `${entity}.${name} is read-only once signed or issued`);
    }
  }
}

/** A state moves only forward through the options of its field. */
function isEarlierChoice(
  entity: EntityName,
  name: string,
  value: unknown,
  currentValue: unknown,
): boolean {
  const options = getEntity(entity).fields[name]?.schema.describe().oneOf ?? [];
  return options.indexOf(value) < options.indexOf(currentValue);
}

/** Throws unless the deletion of a `rootEntity` record may take this `entity` record. */
export function checkDeletable(
  rootEntity: EntityName,
  entity: EntityName,
  values: UntypedValues,
): void {
  if (entity === rootEntity && getEntity(entity).appendOnly) {
    throw new AppError('recordFinal', `${entity} is append-only and cannot be deleted`);
  }
  if (!isFinalRecord(entity, values)) return;
  throw rootEntity === 'property'
    ? new AppError(
        'propertyHasSignedDocuments',
        'A property with signed documents cannot be deleted',
      )
    : new AppError('recordFinal', `A signed or issued ${entity} cannot be deleted`);
}
