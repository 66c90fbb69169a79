import { checkImportFileSize } from '../../../src/domain/import/importLimits';
import { decodeText, isZipArchive } from './fileBytes';
import { findTableStart } from './findHeader';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { createUnreadableFileError, type Table } from './table';

/** Reads a CSV or xlsx file, whatever its name. */
export async function readTable(bytes: Buffer): Promise<Table> {
  checkImportFileSize(bytes.length);
  if (isZipArchive(bytes)) return readWorkbook(bytes);
  const text = decodeText(bytes);
  if (text === null) throw createUnreadableFileError();
  return readCsv(text, (rows) => findTableStart(rows).rowIndex);
}
