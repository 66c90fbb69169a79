import Papa from 'papaparse';
import { AppError } from '../../../src/domain/errors/appError';
import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { HEADER_SEARCH_ROW_COUNT } from './findHeader';
import { appendRow, normalizeCellText, type Table } from './table';

type HeaderFinder = (rows: { cells: string[] }[]) => number;

const DELIMITER_PATTERN = /[;,\t|]/;
const VALUE_PATTERN = /[\p{L}\d]/u;

/** The delimiter is that of the row whose index `findHeader` returns. */
export function readCsv(text: string, findHeader: HeaderFinder): Table {
  const table: Table = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    // Title rows and decimal commas would mislead a guess from the whole text.
    delimiter: Papa.parse(findHeaderLine(text, findHeader)).meta.delimiter,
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

function findHeaderLine(text: string, findHeader: HeaderFinder): string {
  const lines: string[] = [];
  for (const [line] of text.matchAll(/.+/g)) {
    if (VALUE_PATTERN.test(line)) lines.push(line);
    if (lines.length === HEADER_SEARCH_ROW_COUNT) break;
  }
  const rows = lines.map((line) => ({
    cells: line.split(DELIMITER_PATTERN, IMPORT_LIMITS.columnCount),
  }));
  return lines[findHeader(rows)] ?? '';
}
