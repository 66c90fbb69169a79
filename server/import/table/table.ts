import { AppError } from '../../../src/domain/errors/appError';
import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';

/** A number comes from a workbook's numeric cell, so its decimal separator is not in doubt. */
export type Cell = string | number;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: Cell[];
}

/** The rows that hold a value. */
export type Table = TableRow[];

/** Replaces control characters and runs of white space by one space, and composes accents. */
export function normalizeCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .trim();
}

/** Adds the row unless it is empty. Neither empty rows nor trailing empty cells count as size. */
export function appendRow(table: Table, rowNumber: number, cells: Cell[]): void {
  const columnCount = cells.findLastIndex((cell) => cell !== '') + 1;
  if (columnCount === 0) return;
  checkColumnCount(columnCount);
  checkRowCount(table.length + 1, IMPORT_LIMITS.rowCount);
  table.push({ rowNumber, cells: cells.slice(0, IMPORT_LIMITS.columnCount) });
}

export function checkRowCount(rowCount: number, limit: number): void {
  if (rowCount <= limit) return;
  throw new AppError('importTooManyRows', `The list has over ${limit} rows.`, { limit });
}

export function checkColumnCount(columnCount: number): void {
  const limit = IMPORT_LIMITS.columnCount;
  if (columnCount <= limit) return;
  throw new AppError('importTooManyColumns', `The list has over ${limit} columns.`, { limit });
}

export function createUnreadableFileError(): AppError {
  return new AppError(
    'importUnreadableFile',
    'The file is neither CSV text nor an intact xlsx workbook without a password.',
  );
}
