import { checkImportFileSize } from '../../../src/domain/import/importLimits';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { createUnreadableFileError, type Table } from './table';

const ZIP_SIGNATURE = '504b0304';
// An xls or encrypted workbook, PDF, PNG and JPEG.
const UNSUPPORTED_SIGNATURE_PATTERN = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

/** Reads a CSV or xlsx file, whatever its name. */
export async function readTable(bytes: Buffer): Promise<Table> {
  checkImportFileSize(bytes.length);
  const signature = bytes.toString('hex', 0, 4);
  if (UNSUPPORTED_SIGNATURE_PATTERN.test(signature)) throw createUnreadableFileError();
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : readCsv(bytes);
}
