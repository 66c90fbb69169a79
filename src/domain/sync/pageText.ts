import type { PullResponse, RecordChanges } from './protocol';

// A page is plain JSON in which each entity's columns stand on a line of their own, with a tab
// between values and a carriage return between columns. A JSON string can hold none of the three,
// so the values pass from PostgreSQL to SQLite without being parsed.

export const VALUE_SEPARATOR = ',\t';
export const COLUMN_SEPARATOR = '],\r[';

interface PageOutline extends Omit<PullResponse, 'changes'> {
  changes: Record<string, { fields: string[]; columns: number | unknown[][] }>;
}

/** Reads a page of the format `columns`, and returns its rows as JSON. Null for any other text. */
export function parsePage(text: string): PullResponse<string> | null {
  const lines = text.split('\n');
  // The index of each line of columns takes its place.
  const outline = lines.map((line, index) => (isColumnsLine(line) ? index : line)).join('\n');
  try {
    const page: PageOutline = JSON.parse(outline);
    const changes = Object.entries(page.changes).map(([entity, { fields, columns }]) => {
      const jsonColumns =
        typeof columns === 'number'
          ? splitColumnsLine(lines[columns] ?? '')
          : columns.map((column) => column.map((value) => JSON.stringify(value)));
      return [entity, { fields, rows: joinIntoRows(jsonColumns) }];
    });
    return { ...page, changes: Object.fromEntries(changes) };
  } catch {
    return null;
  }
}

export function serializeRows({ changes, removed }: RecordChanges): RecordChanges<string> {
  const entries = Object.entries(changes).map(([entity, { fields, rows }]) => [
    entity,
    { fields, rows: JSON.stringify(rows) },
  ]);
  return { changes: Object.fromEntries(entries), removed };
}

function isColumnsLine(line: string): boolean {
  return line.startsWith('[[') && line.endsWith(']]');
}

function splitColumnsLine(line: string): string[][] {
  return line
    .slice('[['.length, -']]'.length)
    .split(COLUMN_SEPARATOR)
    .map((column) => column.split(VALUE_SEPARATOR));
}

function joinIntoRows(jsonColumns: string[][]): string {
  const [ids = []] = jsonColumns;
  const rows = ids.map((_, index) => `[${jsonColumns.map((column) => column[index]).join()}]`);
  return `[${rows.join()}]`;
}
