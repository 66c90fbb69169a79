import type { PullResponse, ReceivedPage } from './protocol';

// A page is plain JSON whose white space marks its columns and their values. A JSON string can hold
// neither mark, so the values pass from PostgreSQL to SQLite without being parsed.

const COLUMN_DELIMITER = '\r';
/** As PostgreSQL's `array_to_json` writes it. */
export const VALUE_SEPARATOR = ',\n ';

type PageOutline = PullResponse<{ fields: string[]; columns: (number | unknown[])[] }>;

/** The JSON text of a column, with its values marked. */
export function formatColumn(values: readonly unknown[]): string {
  return `[${values.map((value) => JSON.stringify(value)).join(VALUE_SEPARATOR)}]`;
}

/** Marks a column for a page. Many have the same value in every record, which is sent once. */
export function formatPageColumn(column: string): string {
  const valuesText = column.slice(1, -1);
  const [firstValue = ''] = valuesText.split(VALUE_SEPARATOR, 1);
  const repetition = VALUE_SEPARATOR + firstValue;
  const repetitionCount = Math.floor(valuesText.length / repetition.length);
  const isShared = valuesText === firstValue + repetition.repeat(repetitionCount);
  return COLUMN_DELIMITER + (isShared ? `[${firstValue}]` : column) + COLUMN_DELIMITER;
}

/** Reads a page of the format `columns`. Null for any other text. */
export function parsePage(text: string): ReceivedPage | null {
  const parts = text.split(COLUMN_DELIMITER);
  // The index of each column takes its place.
  const outline = parts.map((part, index) => (isArrayText(part) ? index : part)).join('');
  // A proxy that reformats the page removes the marks.
  const getColumn = (column: number | unknown[]): string | undefined =>
    typeof column === 'number' ? parts[column] : formatColumn(column);
  try {
    const page: PageOutline = JSON.parse(outline);
    const changes = Object.entries(page.changes).map(([entity, { fields, columns }]) => [
      entity,
      { fields, columns: columns.map(getColumn) },
    ]);
    return { ...page, changes: Object.fromEntries(changes) };
  } catch {
    return null;
  }
}

function isArrayText(part: string): boolean {
  return part.startsWith('[') && part.endsWith(']');
}
