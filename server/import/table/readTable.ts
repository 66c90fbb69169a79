import { checkImportFileSize } from '../../../src/domain/import/importLimits';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { createUnreadableFileError, type Table } from './table';

const ZIP_SIGNATURE = '504b0304';
// An xls or encrypted workbook, and a PDF.
const UNSUPPORTED_SIGNATURES = ['d0cf11e0', '25504446'];

/** Reads a CSV or xlsx file, whatever its name. */
export async function readTable(bytes: Buffer): Promise<Table> {
  checkImportFileSize(bytes.length);
  const signature = bytes.toString('hex', 0, 4);
  if (UNSUPPORTED_SIGNATURES.includes(signature)) throw createUnreadableFileError();
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : readCsv(bytes);
}
