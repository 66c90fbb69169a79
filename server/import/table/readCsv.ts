import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { AppError } from '../../../src/domain/errors/appError';
import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES } from '../../../src/domain/import/importLimits';
import { findTableStart, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { checkDimensions, createUnreadableFileError, normalizeCellText, type Table } from './table';

const ENCODINGS = ['utf-8', 'utf-16', 'cp1252'];
const DELIMITER_PATTERN = /[;,\t|]/;

export function readCsv(bytes: Buffer): Table {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_FILE_BYTES,
  });
  if (!encoding) throw createUnreadableFileError();
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');

  const { data, errors } = Papa.parse<string[]>(text, {
    // Title rows and decimal commas would mislead a guess from the whole text.
    delimiter: Papa.parse(findHeaderLine(text)).meta.delimiter,
    preview: IMPORT_LIMITS.rowCount + 1,
  });
  for (const cells of data) checkDimensions(data.length, cells.length);
  const [quoteError] = errors;
  if (quoteError) {
    const row = (quoteError.row ?? 0) + 1;
    throw new AppError('importUnbalancedQuote', `Row ${row} has an unbalanced quote.`, { row });
  }
  return data.map((cells) => cells.map(normalizeCellText));
}

function findHeaderLine(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const rows = lines.map((line) => line.split(DELIMITER_PATTERN, IMPORT_LIMITS.columnCount));
  return lines[findTableStart(rows).rowIndex] ?? '';
}
