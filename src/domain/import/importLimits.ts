import { AppError } from '../errors/appError';

export const IMPORT_LIMITS = {
  fileMegabytes: 10,
  unpackedWorkbookMegabytes: 200,
  /** Empty rows do not count. */
  rowCount: 50_000,
  /** The last row of a workbook's sheet that may hold a value. */
  lastSheetRow: 200_000,
  columnCount: 500,
  rowsPerProperty: 500,
} as const;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_IMPORT_FILE_BYTES = IMPORT_LIMITS.fileMegabytes * BYTES_PER_MEGABYTE;

export function checkImportFileSize(sizeInBytes: number): void {
  if (sizeInBytes <= MAX_IMPORT_FILE_BYTES) return;
  const limit = IMPORT_LIMITS.fileMegabytes;
  throw new AppError('importFileTooLarge', `The file is larger than ${limit} MB.`, { limit });
}
