import type { PullResponse, ReceivedPage, ReceivedRecords } from './protocol';

// A page is plain JSON in which each entity's columns stand on a line of their own, with a tab
// between values and a carriage return between columns. A JSON string can hold none of the three,
// so the values pass from PostgreSQL to SQLite without being parsed.

export const VALUE_SEPARATOR = ',\t';
export const COLUMN_SEPARATOR = '],\r[';

type PageOutline = PullResponse<{ fields: string[]; columns: number | unknown[][] }>;

/** An entity's records as JSON texts. */
export interface JsonRows {
  /** Those that `rows` holds, with `id` among them. */
  fields: string[];
  rows: string;
  /** The other fields, each with the value that it has in every record. */
  sharedValues: Map<string, string>;
}

/** Reads a page of the format `columns`. Null for any other text. */
export function parsePage(text: string): ReceivedPage | null {
  const lines = text.split('\n');
  // The index of each line of columns takes its place.
  const outline = lines.map((line, index) => (isColumnsLine(line) ? index : line)).join('\n');
  try {
    const page: PageOutline = JSON.parse(outline);
    const changes = Object.entries(page.changes).map(([entity, { fields, columns }]) => {
      if (typeof columns === 'number') return [entity, { fields, columns: lines[columns] }];
      // A proxy has reformatted the page.
      return [entity, { fields, rows: transposeColumns(columns) }];
    });
    return { ...page, changes: Object.fromEntries(changes) };
  } catch {
    return null;
  }
}

export function toJsonRows(records: ReceivedRecords): JsonRows {
  const sharedValues = new Map<string, string>();
  if ('rows' in records) {
    return { fields: records.fields, rows: JSON.stringify(records.rows), sharedValues };
  }
  const columnTexts = records.columns.slice('[['.length, -']]'.length).split(COLUMN_SEPARATOR);
  const columnsByField = new Map<string, string[]>();
  for (const [index, name] of records.fields.entries()) {
    const columnText = columnTexts[index] ?? 'null';
    const sharedValue = name === 'id' ? null : findSharedValue(columnText);
    if (sharedValue === null) columnsByField.set(name, columnText.split(VALUE_SEPARATOR));
    else sharedValues.set(name, sharedValue);
  }
  const rows = transposeColumns([...columnsByField.values()]).map((row) => row.join());
  return { fields: [...columnsByField.keys()], rows: `[[${rows.join('],[')}]]`, sharedValues };
}

/** Null if the column's values differ. Many columns have one value, and need not be split. */
function findSharedValue(columnText: string): string | null {
  const [firstValue = ''] = columnText.split(VALUE_SEPARATOR, 1);
  const repetition = VALUE_SEPARATOR + firstValue;
  const repetitionCount = Math.floor(columnText.length / repetition.length);
  return columnText === firstValue + repetition.repeat(repetitionCount) ? firstValue : null;
}

function isColumnsLine(line: string): boolean {
  return line.startsWith('[[') && line.endsWith(']]');
}

function transposeColumns<Value>(columns: Value[][]): (Value | undefined)[][] {
  const [firstColumn = []] = columns;
  return firstColumn.map((_, index) => columns.map((column) => column[index]));
}
