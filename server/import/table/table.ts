import { AppError } from '../../../src/domain/errors/appError';
import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';

/** A number comes from a workbook's numeric cell, so its decimal separator is not in doubt. */
export type Cell = string | number;
export type Table = Cell[][];

/** Replaces control characters and runs of white space by one space, and composes accents. */
export function normalizeCellText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‘’]/g, "'")
    .trim();
}

export function checkDimensions(rowCount: number, columnCount: number): void {
  if (rowCount > IMPORT_LIMITS.rowCount) {
    const limit = IMPORT_LIMITS.rowCount;
    throw new AppError('importTooManyRows', `The list has over ${limit} rows.`, { limit });
  }
  if (columnCount > IMPORT_LIMITS.columnCount) {
    const limit = IMPORT_LIMITS.columnCount;
    throw new AppError('importTooManyColumns', `The list has over ${limit} columns.`, { limit });
  }
}

export function createUnreadableFileError(): AppError {
  return new AppError(
    'importUnreadableFile',
    'The file is neither CSV text nor an intact xlsx workbook without a password.',
  );
}
