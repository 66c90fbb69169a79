import { ValidationError } from 'yup';
import { AppError } from '../errors/appError';
import type { Field } from './fields';
import { getEntity, type EntityName, type EntityValues } from './registry';

export type UntypedValues = Record<string, unknown>;

/** Validates the input of a new record and adds its default and derived fields. */
export function buildValues<Name extends EntityName>(
  entity: Name,
  input: UntypedValues,
): EntityValues<Name> {
  const values = validateFields(entity, input);
  for (const [name, field] of Object.entries(getEntity(entity).fields)) {
    if (name in values) continue;
    if (!('defaultValue' in field)) throw createFieldError(entity, name, 'is required');
    values[name] = field.defaultValue;
  }
  return applyEntityRules(entity, values);
}

/** Validates and casts each field that `input` defines. */
export function validateFields(entity: EntityName, input: UntypedValues): UntypedValues {
  const { fields } = getEntity(entity);
  const values: UntypedValues = {};
  for (const [name, value] of Object.entries(input)) {
    if (value === undefined) continue;
    const field = Object.hasOwn(fields, name) ? fields[name] : undefined;
    if (!field) throw createFieldError(entity, name, 'is not a field');
    values[name] = validateField(entity, name, field, value);
  }
  return values;
}

/** Recomputes the derived fields of complete `values` and checks the rules that span fields. */
export function applyEntityRules<Name extends EntityName>(
  entity: Name,
  values: UntypedValues,
): EntityValues<Name> {
  const description = getEntity(entity);
  const derivedValues = { ...values, ...description.deriveFields?.(values) };
  const violation = description.findViolation?.(derivedValues);
  if (violation) throw createFieldError(entity, violation.field, violation.message);
  return derivedValues as EntityValues<Name>;
}

function validateField(entity: EntityName, name: string, field: Field, value: unknown): unknown {
  // yup would cast every item before it counts them.
  if (Array.isArray(value) && value.length > (field.maxItemCount ?? Infinity)) {
    throw createFieldError(entity, name, `has more than ${field.maxItemCount} items`);
  }
  try {
    return field.schema.validateSync(value, { disableStackTrace: true });
  } catch (error) {
    // yup throws this when it casts an object whose `toString` is not a function.
    if (error instanceof TypeError) throw createFieldError(entity, name, 'has a wrong type');
    if (!ValidationError.isError(error)) throw error;
    throw createFieldError(entity, name, error.message);
  }
}

function createFieldError(entity: EntityName, field: string, reason: string): AppError {
  return new AppError('invalidRecord', `${entity}.${field}: ${reason}`, { entity, field });
}
