import { parseHeading } from './headings';
import type { Cell, TableRow } from './table';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MIN_RECOGNIZED_HEADING_COUNT = 2;

interface TableStart {
  /** The first row below any titles. */
  rowIndex: number;
  /** False if that row already holds data. */
  isHeader: boolean;
}

export function findTableStart(table: Pick<TableRow, 'cells'>[]): TableStart {
  const rows = table.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  const headingCounts = rows.map(countRecognizedHeadings);
  const highestCount = Math.max(...headingCounts);
  if (highestCount >= MIN_RECOGNIZED_HEADING_COUNT) {
    return { rowIndex: headingCounts.indexOf(highestCount), isHeader: true };
  }
  // The user maps unknown headings. Unlike an address, they contain no number.
  const rowIndex = Math.max(0, rows.findIndex(hasSeveralValues));
  return { rowIndex, isHeader: !rows[rowIndex]?.some((cell) => /\b\d/.test(String(cell))) };
}

function countRecognizedHeadings(cells: Cell[]): number {
  return [...new Set(cells)].filter((cell) => parseHeading(String(cell))).length;
}

function hasSeveralValues(cells: Cell[]): boolean {
  return cells.filter((cell) => cell !== '').length > 1;
}
