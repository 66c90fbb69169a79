import { AppError } from '../../../src/domain/errors/appError';
import type {
  CustomerList,
  ListColumn,
  ListFindings,
} from '../../../src/domain/import/customerList';
import type { ColumnMapping, ImportField } from '../../../src/domain/import/importFields';
import { formatColumnLetter } from '../table/columnLetter';
import { findTableStart } from '../table/findHeader';
import { readTable } from '../table/readTable';
import { recognizeColumns } from '../table/recognizeColumns';
import type { Cell, TableRow } from '../table/table';
import { inferDateOrder } from '../values/parseDate';
import { inferDecimalSeparator } from '../values/parseNumbers';
import { findBusinessColumns, substituteBusinessColumns } from './businessAddress';
import { joinRows } from './joinRows';
import { buildExcerpt, RowReader, type MappedColumn } from './rowReader';

const SAMPLE_VALUE_COUNT = 3;
const FOOTER_PATTERN =
  /^((Gesamt|Zwischen)?summe|Gesamt|Anzahl|(Sub|Grand )?total|(Seite|Page) \d+)([: ]|$)/i;

export interface ReadOptions {
  /** Replaces the recognised columns. */
  mapping?: ColumnMapping;
  today: string;
}

/** Reads a CSV or xlsx file. Throws an `AppError` if the file as a whole is unusable. */
export async function readCustomerList(
  bytes: Buffer,
  { mapping, today }: ReadOptions,
): Promise<CustomerList> {
  const table = await readTable(bytes);
  const start = findTableStart(table);
  const startRow = table[start.rowIndex];
  const headings = start.isHeader ? (startRow?.cells ?? []).map(String) : [];
  const rows = table.slice(start.rowIndex).filter(({ cells }) => hasData(cells, headings));
  if (!startRow || rows.length === 0)
    throw new AppError('importEmptyList', 'The file has no data rows.');

  const columnCount = Math.max(headings.length, findMedianCellCount(rows));
  const samples = Array.from({ length: columnCount }, (_, index) =>
    collectSampleValues(rows, index),
  );
  const fields = mapping ?? recognizeColumns(headings, (index) => samples[index]?.length === 0);
  const columns = samples.map((sampleValues, index) => ({
    heading: buildExcerpt(headings[index] || formatColumnLetter(index)),
    field: fields[index] ?? null,
    sampleValues,
  }));
  const mappedColumns = buildMappedColumns(columns, rows);
  const streetColumn = mappedColumns.get('property.street');
  const findings: ListFindings = { problems: [], remarks: [] };
  if (!streetColumn) {
    const row = startRow.rowNumber;
    findings.problems.push({ row, column: null, code: 'missingStreetColumn', params: {} });
    return { columns, properties: [], ...findings };
  }

  const businessColumns = findBusinessColumns(headings, mappedColumns);
  const readers: RowReader[] = [];
  for (const row of rows) {
    const substitutedColumns = substituteBusinessColumns(row.cells, mappedColumns, businessColumns);
    const reader = new RowReader(row, substitutedColumns ?? mappedColumns, findings);
    if (substitutedColumns) reader.keepCell('property.street', 'businessAddress');
    if (reader.isBlank() || isFooter(row.cells, streetColumn.index)) continue;
    if (hasExtraCells(row.cells, headings, columnCount)) reader.reportProblem(null, 'extraCells');
    else readers.push(reader);
  }
  const properties = joinRows(readers, today);
  findings.problems.sort((first, second) => first.row - second.row);
  return { columns, properties, ...findings };
}

/** False for an empty row and for the header, which paged exports repeat. */
function hasData(cells: Cell[], headings: string[]): boolean {
  return cells.some((cell, index) => cell !== '' && cell !== headings[index]);
}

/** An unquoted separator in a value shifts the cells after it. */
function hasExtraCells(cells: Cell[], headings: string[], columnCount: number): boolean {
  const cellsPastHeader = headings.length > 0 ? cells.slice(headings.length) : [];
  return cells.length > columnCount || cellsPastHeader.some((cell) => cell !== '');
}

function isFooter(cells: Cell[], streetIndex: number): boolean {
  const firstIndex = cells.findIndex((cell) => cell !== '');
  const hasStreet = firstIndex !== streetIndex && Boolean(cells[streetIndex]);
  return !hasStreet && FOOTER_PATTERN.test(String(cells[firstIndex]));
}

function findMedianCellCount(rows: TableRow[]): number {
  const cellCounts = rows.map(({ cells }) => cells.length).sort((first, second) => first - second);
  return cellCounts[Math.floor((cellCounts.length - 1) / 2)] ?? 0;
}

function collectSampleValues(rows: TableRow[], columnIndex: number): string[] {
  const values = new Set<string>();
  for (const { cells } of rows) {
    const text = String(cells[columnIndex] ?? '');
    if (text) values.add(buildExcerpt(text));
    if (values.size === SAMPLE_VALUE_COUNT) break;
  }
  return [...values];
}

function buildMappedColumns(
  columns: ListColumn[],
  rows: TableRow[],
): Map<ImportField, MappedColumn> {
  const mappedColumns = new Map<ImportField, MappedColumn>();
  columns.forEach(({ field, heading }, index) => {
    if (!field) return;
    const cells = field.startsWith('appliance.') ? rows.map((row) => row.cells[index]) : [];
    const texts = cells.filter((cell) => typeof cell === 'string');
    mappedColumns.set(field, {
      index,
      heading,
      dateOrder: findCommonValue(texts.map(inferDateOrder)),
      decimalSeparator: findCommonValue(texts.map(inferDecimalSeparator)),
    });
  });
  return mappedColumns;
}

function findCommonValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const distinctValues = [...new Set(values)].filter((value) => value !== undefined);
  return distinctValues.length === 1 ? distinctValues[0] : undefined;
}
