import { sql, type RawBuilder } from 'kysely';
import { getEntity, type EntityName } from '../../domain/entities/registry';
import { formatColumn, VALUE_SEPARATOR } from '../../domain/sync/pageText';
import type { EntityColumns, ReceivedRecords } from '../../domain/sync/protocol';
import { encodeRow } from '../columnCodec';

export function toColumns(records: ReceivedRecords): EntityColumns {
  if ('columns' in records) return records;
  const { fields, rows } = records;
  return { fields, columns: fields.map((_, index) => formatColumn(rows.map((row) => row[index]))) };
}

/**
 * Selects the fields `names` of the received records. SQLite reads each value from its column, at
 * the path of its record's id, so JavaScript neither parses nor transposes them.
 */
export function selectReceivedRows(
  entity: EntityName,
  { fields, columns }: EntityColumns,
  names: readonly string[],
): RawBuilder<string> {
  const findColumn = (name: string): string | undefined => columns[fields.indexOf(name)];

  function buildValue(name: string): RawBuilder<unknown> {
    if (name === 'id') return sql`id`;
    const column = findColumn(name);
    // An older server does not send the field.
    if (column === undefined) return sql.val(getDefaultValue(entity, name));
    const isShared = !column.includes(VALUE_SEPARATOR);
    return isShared ? sql`${column} ->> 0` : sql`jsonb(${nestValues(column)}) ->> path`;
  }

  // Without the offset, SQLite would flatten the subquery and build the path for each value.
  return sql`
    select ${sql.join(names.map(buildValue))}
    from (
      select atom as id, fullkey as path from json_tree(${nestValues(findColumn('id') ?? '[]')})
      where type = 'text' limit -1 offset 0
    )`;
}

/**
 * SQLite reaches an item of an array by skipping all earlier ones. So the values go into four
 * levels of arrays of ten, where the one with the index 1234 has the path `$[1][2][3][4]`.
 */
function nestValues(column: string): string {
  const parts = ['[[['];
  let partStart = 0;
  let valueCount = 0;
  let valueEnd = column.indexOf(VALUE_SEPARATOR);
  while (valueEnd >= 0) {
    const nextStart = valueEnd + VALUE_SEPARATOR.length;
    if (++valueCount % 10 === 0) {
      parts.push(column.slice(partStart, valueEnd), getArrayBoundary(valueCount));
      partStart = nextStart;
    }
    valueEnd = column.indexOf(VALUE_SEPARATOR, nextStart);
  }
  parts.push(column.slice(partStart), ']]]');
  return parts.join('');
}

function getArrayBoundary(valueCount: number): string {
  if (valueCount % 1000 === 0) return ']]],[[[';
  return valueCount % 100 === 0 ? ']],[[' : '],[';
}

function getDefaultValue(entity: EntityName, name: string): unknown {
  const field = getEntity(entity).fields[name];
  const defaultValue = field && 'defaultValue' in field ? field.defaultValue : null;
  return encodeRow({ [name]: defaultValue })[name];
}
