import type { PullResponse, RecordChanges } from './protocol';

// A page is plain JSON in which each entity's rows stand on a line of their own. A JSON string
// cannot hold a line break, so the rows pass from PostgreSQL to SQLite without being parsed.

/** Null if `text` is not a page. Rows that are not on a line of their own are serialised again. */
export function parsePage(text: string): PullResponse<string> | null {
  const lines = text.split('\n');
  // The index of each line of rows takes its place.
  const outline = lines.map((line, index) => (isRowsLine(line) ? index : line)).join('\n');

  function getRowsText(rowsOrLineIndex: unknown): string {
    const rowsLine = typeof rowsOrLineIndex === 'number' ? lines[rowsOrLineIndex] : undefined;
    if (rowsLine) return rowsLine;
    return JSON.stringify(rowsOrLineIndex);
  }

  try {
    const page: PullResponse<unknown> = JSON.parse(outline);
    return { ...page, changes: mapRows(page, getRowsText) };
  } catch {
    return null;
  }
}

export function serializeRows(records: RecordChanges): RecordChanges<string> {
  return { removed: records.removed, changes: mapRows(records, (rows) => JSON.stringify(rows)) };
}

function isRowsLine(line: string): boolean {
  return line.startsWith('[[') && line.endsWith(']]');
}

function mapRows(
  { changes }: RecordChanges<unknown>,
  getText: (rows: unknown) => string,
): RecordChanges<string>['changes'] {
  return Object.fromEntries(
    Object.entries(changes).map(([entity, { fields, rows }]) => [
      entity,
      { fields, rows: getText(rows) },
    ]),
  );
}
