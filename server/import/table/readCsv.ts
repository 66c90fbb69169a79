import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { AppError } from '../../../src/domain/errors/appError';
import { IMPORT_LIMITS, MAX_IMPORT_FILE_BYTES } from '../../../src/domain/import/importLimits';
import { findTableStart, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { appendRow, createUnreadableFileError, normalizeCellText, type Table } from './table';

const ENCODINGS = ['utf-8', 'utf-16', 'cp1252'];
const DELIMITER_PATTERN = /[;,\t|]/;
const VALUE_PATTERN = /[\p{L}\d]/u;

export function readCsv(bytes: Buffer): Table {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_IMPORT_FILE_BYTES,
  });
  if (!encoding) throw createUnreadableFileError();
  const text = iconv.decode(bytes, encoding).replace(/\r\n?/g, '\n');

  const table: Table = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    // Title rows and decimal commas would mislead a guess from the whole text.
    delimiter: Papa.parse(findHeaderLine(text)).meta.delimiter,
    step: ({ data, errors }) => {
      row += 1;
      if (errors.length > 0) {
        throw new AppError('importUnbalancedQuote', `Row ${row} has an unbalanced quote.`, { row });
      }
      appendRow(table, row, data.map(normalizeCellText));
    },
  });
  return table;
}

function findHeaderLine(text: string): string {
  const lines: string[] = [];
  for (const [line] of text.matchAll(/.+/g)) {
    if (VALUE_PATTERN.test(line)) lines.push(line);
    if (lines.length === HEADER_SEARCH_ROW_COUNT) break;
  }
  const rows = lines.map((line) => ({
    cells: line.split(DELIMITER_PATTERN, IMPORT_LIMITS.columnCount),
  }));
  return lines[findTableStart(rows).rowIndex] ?? '';
}
