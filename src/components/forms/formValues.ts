import type { AnyObjectSchema, InferType } from 'yup';
import { getEntity, type EntityName, type EntityValues } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';

/** A value for each field of `schema`: that of `source`, or else the default of `entity`. */
export function buildFormValues<Name extends EntityName, Schema extends AnyObjectSchema>(
  entity: Name,
  schema: Schema,
  source: Partial<EntityValues<Name>> = {},
): InferType<Schema> {
  const { fields } = getEntity(entity);
  const entries = Object.keys(schema.fields).map((name) => {
    const field = fields[name];
    const defaultValue = field && 'defaultValue' in field ? field.defaultValue : '';
    return [name, (source as UntypedValues)[name] ?? defaultValue];
  });
  return Object.fromEntries(entries);
}
