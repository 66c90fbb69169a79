import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { AppError } from '../../../src/domain/errors/appError';
import { BYTES_PER_MEGABYTE, IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { parseColumnLetter } from './columnLetter';
import { findTableStart } from './findHeader';
import { convertPaddedNumbers } from './paddedNumbers';
import { recognizeColumns } from './recognizeColumns';
import {
  checkDimensions,
  createUnreadableFileError,
  normalizeCellText,
  type Cell,
  type Table,
} from './table';

// The start tag of a row, or of a cell with content.
const ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)["'][^<>]{0,200}?(\/?)>/g;
const WORKSHEET_ROW_COUNT = 1_048_576;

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
    checkUnpackedSize(bytes);
    const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
    checkCellAddresses(entries);
    const sheets = await readXlsxFile(convertPaddedNumbers(entries) ?? bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      table: data.map((values) => values.map(convertCell)),
    }));
  } catch (error) {
    throw error instanceof AppError ? error : createUnreadableFileError();
  }
}

/** Reads only the archive's directory. No entry is later inflated past the size stated there. */
function checkUnpackedSize(bytes: Buffer): void {
  const limit = IMPORT_LIMITS.unpackedWorkbookMegabytes;
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      unpackedBytes += entry.originalSize;
      return false;
    },
  });
  if (unpackedBytes > limit * BYTES_PER_MEGABYTE) {
    throw new AppError('importWorkbookTooLarge', `The workbook unpacks to over ${limit} MB.`, {
      limit,
    });
  }
}

/** The reader pads a sheet to a rectangle, so one distant cell could exhaust the memory. */
function checkCellAddresses(entries: Unzipped): void {
  for (const entry of Object.values(entries)) {
    const xml = strFromU8(entry);
    if (!xml.includes('sheetData')) continue;
    for (const [, letters = '', digits, selfClosingSlash] of xml.matchAll(ADDRESS_PATTERN)) {
      const rowNumber = Number(digits);
      const hasContent = letters !== '' && !selfClosingSlash;
      if (hasContent || rowNumber > WORKSHEET_ROW_COUNT) {
        checkDimensions(rowNumber, parseColumnLetter(letters) + 1);
      }
    }
  }
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return normalizeCellText(String(value ?? ''));
}

function isCustomerList(table: Table): boolean {
  const { rowIndex } = findTableStart(table);
  const mapping = recognizeColumns((table[rowIndex] ?? []).map(String));
  return mapping.includes('property.street') && table.length > rowIndex + 1;
}
