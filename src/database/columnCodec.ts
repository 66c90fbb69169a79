import type { KyselyPlugin, UnknownRow } from 'kysely';
import type { FieldKind } from '../domain/entities/fields';
import { ENTITY_NAMES, getEntity } from '../domain/entities/registry';
import type { UntypedValues } from '../domain/entities/validation';
import { SYNC_BOOLEAN_COLUMNS, SYNC_JSON_COLUMNS } from './sync/syncTables';

function listColumns(kind: FieldKind): string[] {
  return ENTITY_NAMES.flatMap((entity) => Object.entries(getEntity(entity).fields))
    .filter(([, field]) => field.kind === kind)
    .map(([name]) => name);
}

const JSON_COLUMNS = new Set([...listColumns('json'), ...SYNC_JSON_COLUMNS]);
const BOOLEAN_COLUMNS = new Set([...listColumns('boolean'), ...SYNC_BOOLEAN_COLUMNS]);

/** Serialises the JSON columns of `values`. The type is kept, because Kysely checks against it. */
export function encodeRow<Values extends UntypedValues>(values: Values): Values {
  const entries = Object.entries(values).map(([column, value]) => [
    column,
    JSON_COLUMNS.has(column) && value !== null ? JSON.stringify(value) : value,
  ]);
  return Object.fromEntries(entries) as Values;
}

function decodeRowsInPlace(rows: UnknownRow[]): void {
  const columns = Object.keys(rows[0] ?? {});
  const jsonColumns = columns.filter((column) => JSON_COLUMNS.has(column));
  const booleanColumns = columns.filter((column) => BOOLEAN_COLUMNS.has(column));
  for (const row of rows) {
    for (const column of jsonColumns) {
      const value = row[column];
      if (typeof value === 'string') row[column] = JSON.parse(value);
    }
    for (const column of booleanColumns) {
      if (row[column] !== null) row[column] = Boolean(row[column]);
    }
  }
}

/** SQLite has no boolean or JSON type. A column name has the same kind in every table. */
export const columnDecoderPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult({ result }) {
    decodeRowsInPlace(result.rows);
    return Promise.resolve(result);
  },
};
