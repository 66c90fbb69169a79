import { getIn, setIn, type FormikErrors } from 'formik';
import type { AnySchema, InferType } from 'yup';
import * as yup from 'yup';
import type { Fields, ValuesOf } from '../../domain/entities/description';
import { getEntity, type EntityName, type EntityValues } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import type { Clock } from '../../ports/device';
import { describeValidationError } from './describeValidationError';

/** What a test of a form's schema finds in `options.context`. */
export interface FormContext extends Clock {
  /** The form's values without any edit, if it edits a stored record. */
  storedValues?: UntypedValues;
}

/** A form's schema from the schemas of an entity's own `fields`. */
export function pickSchema<F extends Fields, const Name extends keyof F & string>(
  fields: F,
  names: readonly Name[],
): yup.ObjectSchema<Pick<ValuesOf<F>, Name>> {
  const shape = Object.fromEntries(
    names.map((name) => [name, (fields[name] as F[Name] & {}).schema]),
  );
  return yup.object(shape) as unknown as yup.ObjectSchema<Pick<ValuesOf<F>, Name>>;
}

/** Trims text, except passwords, and replaces empty text with null where `schema` allows it. */
function normalizeInput(schema: unknown, value: unknown, name = ''): unknown {
  if (schema instanceof yup.ArraySchema && Array.isArray(value)) {
    return value.map((item) => normalizeInput(schema.innerType, item));
  }
  if (schema instanceof yup.ObjectSchema && typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [
        key,
        normalizeInput(schema.fields[key], item, key),
      ]),
    );
  }
  if (schema instanceof yup.Schema && typeof value === 'string' && !/password/i.test(name)) {
    const text = value.trim();
    if (text === '') return schema.spec.nullable ? null : text;
    // A number field binds text only if it is unreadable, and yup would read `1 2` as 12.
    return schema instanceof yup.NumberSchema ? NaN : text;
  }
  return value;
}

/** The values to submit. Throws a `ValidationError` if they are invalid. */
export function castForm<Output>(
  schema: yup.Schema<Output>,
  values: unknown,
  context: FormContext,
): Output {
  return schema.validateSync(normalizeInput(schema, values), {
    abortEarly: false,
    context,
    disableStackTrace: true,
  });
}

/** The first error of each field, in the user's language. */
export function validateForm<Values>(
  schema: yup.Schema,
  values: Values,
  context: FormContext,
): FormikErrors<Values> {
  try {
    castForm(schema, values, context);
    return {};
  } catch (error) {
    if (!yup.ValidationError.isError(error)) throw error;
    let errors: FormikErrors<Values> = {};
    for (const fieldError of error.inner) {
      const path = fieldError.path || 'form';
      if (!getIn(errors, path)) errors = setIn(errors, path, describeValidationError(fieldError));
    }
    return errors;
  }
}

/** A value for each field of `schema`: that of `source`, or else the default of `entity`. */
export function buildFormValues<
  Name extends EntityName,
  Schema extends AnySchema & { fields: object },
>(entity: Name, schema: Schema, source: Partial<EntityValues<Name>> = {}): InferType<Schema> {
  const { fields } = getEntity(entity);
  const entries = Object.keys(schema.fields).map((name) => {
    const field = fields[name];
    const defaultValue = field && 'defaultValue' in field ? field.defaultValue : '';
    return [name, (source as UntypedValues)[name] ?? defaultValue];
  });
  return Object.fromEntries(entries);
}
