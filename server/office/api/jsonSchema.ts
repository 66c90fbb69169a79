import type { SchemaDescription, SchemaFieldDescription, Schema } from 'yup';

export type JsonSchema = Record<string, unknown>;

interface Description extends SchemaDescription {
  fields?: Record<string, SchemaFieldDescription>;
  innerType?: SchemaFieldDescription | SchemaFieldDescription[];
}

declare module 'yup' {
  interface CustomSchemaMetadata {
    description?: string;
    /** The name under which the OpenAPI description lists the schema once. */
    component?: string;
  }
}

const BOUND_KEYWORDS: Partial<Record<string, { min: string; max: string }>> = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

const FORMATS_BY_TEST: Partial<Record<string, string>> = { date: 'date', timestamp: 'date-time' };

/** Converts a yup schema to JSON Schema 2020-12. A nested component becomes a reference. */
export function toJsonSchema(schema: Schema): JsonSchema {
  return convertDescription(schema.describe());
}

/** Like `toJsonSchema`, but a reference if `schema` is itself a component. */
export function toSchemaOrReference(description: SchemaFieldDescription): JsonSchema {
  const { meta, nullable } = description as Description;
  if (!meta?.component) return convertDescription(description as Description);
  const reference = { $ref: `${meta.component}#` };
  return nullable ? { anyOf: [reference, { type: 'null' }] } : reference;
}

function convertDescription(description: Description): JsonSchema {
  const { type, nullable, oneOf, tests, meta } = description;
  if (type === 'mixed') return { description: meta?.description };
  const isInteger = tests.some(({ name }) => name === 'integer');
  const jsonType = isInteger ? 'integer' : type.replace('tuple', 'array');
  return {
    type: nullable ? [jsonType, 'null'] : jsonType,
    ...(meta?.description && { description: meta.description }),
    ...(oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf }),
    ...(type !== 'object' && description.default != null && { default: description.default }),
    ...convertTests(description),
    ...convertChildren(description),
  };
}

function convertTests({ type, tests }: Description): JsonSchema {
  const keywords: JsonSchema = {};
  const bounds = BOUND_KEYWORDS[type];
  for (const { name = '', params = {} } of tests) {
    if (bounds && 'min' in params) keywords[bounds.min] = params.min;
    if (bounds && 'max' in params) keywords[bounds.max] = params.max;
    if (params.regex instanceof RegExp) keywords.pattern = params.regex.source;
    if (name in FORMATS_BY_TEST) keywords.format = FORMATS_BY_TEST[name];
    if (name === 'required') keywords.minLength = 1;
  }
  return keywords;
}

function convertChildren({ fields, innerType }: Description): JsonSchema {
  if (Array.isArray(innerType)) return { prefixItems: innerType.map(toSchemaOrReference) };
  if (innerType) return { items: toSchemaOrReference(innerType) };
  if (!fields) return {};
  const entries = Object.entries(fields);
  return {
    properties: Object.fromEntries(
      entries.map(([name, field]) => [name, toSchemaOrReference(field)]),
    ),
    required: entries.filter(([, field]) => isRequired(field as Description)).map(([name]) => name),
  };
}

function isRequired(description: Description): boolean {
  return (
    !description.optional && (description.type === 'object' || description.default === undefined)
  );
}
