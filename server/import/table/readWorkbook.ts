import readXlsxFile from 'read-excel-file/universal';
import { AppError } from '../../../src/domain/errors/appError';
import { findTableStart } from './findHeader';
import { prepareWorkbook } from './prepareWorkbook';
import { recognizeColumns } from './recognizeColumns';
import {
  appendRow,
  createUnreadableFileError,
  normalizeCellText,
  type Cell,
  type Table,
} from './table';

/** Reads the one sheet of an xlsx workbook that holds a customer list. */
export async function readWorkbook(bytes: Buffer): Promise<Table> {
  const sheets = (await readSheets(bytes)).filter(({ table }) => table.length > 0);
  const listSheets = sheets.filter(({ table }) => isCustomerList(table));
  if (listSheets.length > 1) {
    const sheetNames = listSheets.map(({ name }) => name).join(', ');
    throw new AppError(
      'importSeveralSheets',
      `Several sheets hold a list (${sheetNames}). Save each as its own file.`,
      { sheetNames },
    );
  }
  return (listSheets[0] ?? sheets[0])?.table ?? [];
}

async function readSheets(bytes: Buffer): Promise<{ name: string; table: Table }[]> {
  try {
    const sheets = await readXlsxFile(prepareWorkbook(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, table: buildTable(data) }));
  } catch (error) {
    throw error instanceof AppError ? error : createUnreadableFileError();
  }
}

function buildTable(rows: unknown[][]): Table {
  const table: Table = [];
  rows.forEach((values, index) => appendRow(table, index + 1, values.map(convertCell)));
  return table;
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return normalizeCellText(String(value ?? ''));
}

function isCustomerList(table: Table): boolean {
  const { rowIndex } = findTableStart(table);
  const mapping = recognizeColumns((table[rowIndex]?.cells ?? []).map(String));
  return mapping.includes('property.street') && table.length > rowIndex + 1;
}
