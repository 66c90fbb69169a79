import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { AppError } from '../../../src/domain/errors/appError';
import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { findTableStart, HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { checkDimensions, createUnreadableFileError, normalizeCellText, type Table } from './table';

// In order of preference. chardet's own ranking is made for prose and misreads lists of names.
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'windows-1252', 'ISO-8859-1'] as const;
const SAMPLE_BYTE_COUNT = 64 * 1024;
const LAST_ASCII_BYTE = 0x7f;
const DELIMITER_PATTERN = /[;,\t|]/;

export function readCsv(bytes: Buffer): Table {
  const possibleEncodings = analyse(takeEncodingSample(bytes)).map(({ name }) => name);
  const encoding = ENCODINGS.find((name) => possibleEncodings.includes(name));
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

/** chardet would block the process for seconds on a whole file, whose first umlaut can come late. */
function takeEncodingSample(bytes: Buffer): Buffer {
  const firstIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte > LAST_ASCII_BYTE),
  );
  return Buffer.concat([
    bytes.subarray(0, Math.min(firstIndex, SAMPLE_BYTE_COUNT)),
    bytes.subarray(firstIndex, firstIndex + SAMPLE_BYTE_COUNT),
  ]);
}

function findHeaderLine(text: string): string {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const rows = lines.map((line) => line.split(DELIMITER_PATTERN, IMPORT_LIMITS.columnCount));
  return lines[findTableStart(rows).rowIndex] ?? '';
}
