import { getEntity, type EntityName } from '../entities/registry';
import type { UntypedValues } from '../entities/validation';
import { AppError } from '../errors/appError';
import { listChangedFields } from './recordValues';

export function isFinalRecord(entity: EntityName, values: UntypedValues): boolean {
  return getEntity(entity).finality?.isFinal(values) ?? false;
}

/** Throws if `values` are signed or issued and `changes` alter more than their state. */
export function checkFinality(
  entity: EntityName,
  values: UntypedValues,
  changes: UntypedValues,
): void {
  const { finality } = getEntity(entity);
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

/** Throws if a record that the deletion of a `rootEntity` record reaches is signed or issued. */
export function checkDeletable(
  rootEntity: EntityName,
  entity: EntityName,
  values: UntypedValues,
): void {
  if (!isFinalRecord(entity, values)) return;
  throw rootEntity === 'property'
    ? new AppError(
        'propertyHasSignedDocuments',
        'A property with signed documents cannot be deleted',
      )
    : new AppError('recordFinal', `A signed or issued ${entity} cannot be deleted`);
}
