import * as yup from 'yup';
import { FILE_KEY_PATTERN } from '../files/fileKey';
import { LIMITS } from '../limits';
import {
  dateSchema,
  decimalSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
  uuidSchema,
} from './schemas';

export type FieldKind =
  'uuid' | 'text' | 'integer' | 'real' | 'boolean' | 'date' | 'timestamp' | 'file' | 'json';

export interface Reference {
  entity: string;
  /** `cascade` deletes the referring record, `clear` nulls the field, `keep` leaves the id. */
  onDelete: 'cascade' | 'clear' | 'keep';
}

export interface Field<Value = unknown> {
  kind: FieldKind;
  schema: yup.Schema<Value>;
  reference?: Reference;
  maxItemCount?: number;
  /** A shorter form of a text, in which devices pull and store it. Unpack it where it is shown. */
  codec?: { packText(text: string): string; unpackText(text: string): string };
}

/** A field that may be omitted when a record is created. */
export interface DefaultedField<Value = unknown> extends Field<Value> {
  defaultValue: Value;
}

export function withDefault<Value>(
  field: Field<Value>,
  defaultValue: NoInfer<Value>,
): DefaultedField<Value> {
  return { ...field, defaultValue };
}

export function optional<Value>(field: Field<Value>): DefaultedField<Value | null> {
  return { ...field, schema: field.schema.nullable(), defaultValue: null };
}

/** Field builders, named after their type in the style of yup's. */
export const field = {
  text: (maxLength: number = LIMITS.shortTextLength): Field<string> => ({
    kind: 'text',
    schema: textSchema.max(maxLength),
  }),
  requiredText: (maxLength: number = LIMITS.shortTextLength): Field<string> => ({
    kind: 'text',
    schema: requiredTextSchema.max(maxLength),
  }),
  longText: (): Field<string> => field.text(LIMITS.longTextLength),
  choice: <const Option extends string>(options: readonly Option[]): Field<Option> => ({
    kind: 'text',
    schema: yup.string<Option>().oneOf(options).defined() as yup.Schema<Option>,
  }),
  integer: (min: number, max: number): Field<number> => ({
    kind: 'integer',
    schema: yup.number().integer().min(min).max(max).defined(),
  }),
  real: (min: number, max: number): Field<number> => ({
    kind: 'real',
    schema: yup.number().min(min).max(max).defined(),
  }),
  /** A decimal number as text with a point, such as `10.50`. */
  decimal: (): Field<string> => ({ kind: 'text', schema: decimalSchema }),
  flag: (defaultValue = false): DefaultedField<boolean> => ({
    kind: 'boolean',
    schema: yup.boolean().defined(),
    defaultValue,
  }),
  date: (): Field<string> => ({ kind: 'date', schema: dateSchema }),
  timestamp: (): Field<string> => ({ kind: 'timestamp', schema: timestampSchema }),
  uuid: (): Field<string> => ({ kind: 'uuid', schema: uuidSchema }),
  file: (): Field<string> => ({
    kind: 'file',
    schema: yup.string().matches(FILE_KEY_PATTERN).defined(),
  }),
  json: <Value>(schema: yup.Schema<Value>): Field<Value> => ({ kind: 'json', schema }),
  list: <Item>(itemSchema: yup.Schema<Item>, maxLength: number): DefaultedField<Item[]> => ({
    kind: 'json',
    schema: yup.array(itemSchema).max(maxLength).defined() as yup.Schema<Item[]>,
    defaultValue: [],
    maxItemCount: maxLength,
  }),
  reference: (entity: string, onDelete: Reference['onDelete']): Field<string> => ({
    ...field.uuid(),
    reference: { entity, onDelete },
  }),
  propertyId: (): Field<string> => field.reference('property', 'cascade'),
  userId: (): Field<string> => ({
    kind: 'text',
    schema: yup
      .string()
      .matches(/^U\d{1,12}$/)
      .defined(),
    reference: { entity: 'user', onDelete: 'keep' },
  }),
};
