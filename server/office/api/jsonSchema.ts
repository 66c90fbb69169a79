import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { Schema } from 'yup';

type JsonSchema = ReturnType<typeof convertSchema>;

// For a lazy schema the library writes `type: []`, which no value matches.
// Its type demands every converter, although it merges them with its own.
const OPTIONS = { converters: { lazy: () => ({}) } as never };

/** Converts a yup schema for OpenAPI 3.1. A nested schema with an `$id` becomes a reference. */
export function toJsonSchema(schema: Schema): object {
  return adaptSchema(convertSchema(schema, OPTIONS));
}

/** Like `toJsonSchema`, but a reference if `schema` itself has an `$id`. */
export function toSchemaOrReference(schema: Schema): object {
  return adaptChild(convertSchema(schema, OPTIONS));
}

function adaptChild(schema: JsonSchema): object {
  return schema.$id ? { $ref: `${schema.$id}#` } : adaptSchema(schema);
}

/** The library leaves null out of a nullable `enum`, and requires a property that has a default. */
function adaptSchema(schema: JsonSchema): object {
  const { type, items, required } = schema;
  if (schema.enum && type?.includes('null')) return { ...schema, enum: [...schema.enum, null] };
  if (items) return { ...schema, items: adaptChild(items as JsonSchema) };
  if (!schema.properties) return schema;

  const properties = Object.entries(schema.properties).map(([name, child]) => [
    name,
    adaptChild(child as JsonSchema),
  ]);
  const adapted: Record<string, JsonSchema> = Object.fromEntries(properties);
  return {
    ...schema,
    default: undefined,
    properties: adapted,
    required: required?.filter((name) => adapted[name]?.default === undefined),
  };
}
