import { getEntity, type EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { AppError } from '../errors/appError';
import { listChangedFields } from './recordValues';

export function isFinalRecord(entity: EntityName, values: UntypedValues): boolean {
  return getEntity(entity).finality?.isFinal(values) ?? false;
}

/** Throws if `changes` alter an append-only record, or more than the state of a final one. */
export function checkFinality(
  entity: EntityName,
  values: UntypedValues,
  changes: UntypedValues,
): void {
  const { appendOnly, finality } = getEntity(entity);
  if (appendOnly && listChangedFields(values, changes).length > 0) {
    throw new AppError('recordFinal', `${entity} is append-only and cannot be changed`);
  }
  if (!finality?.isFinal(values)) return;
  const staysFinal = finality.isFinal({ ...values, ...changes });
  for (const name of listChangedFields(values, changes)) {
    const isFirstValue = finality.writeOnceFields?.includes(name) && values[name] === null;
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
