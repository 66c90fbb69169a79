import { strToU8, unzipSync, zipSync } from 'fflate';
import { AppError } from '../../../src/domain/errors/appError';
import { BYTES_PER_MEGABYTE, IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { parseColumnLetter } from './columnLetter';
import { applyColumnStyles } from './columnStyles';
import { readZipDirectory } from './fileBytes';
import { convertPaddedNumbers } from './paddedNumbers';
import { checkColumnCount, checkRowCount } from './table';

const ROW_PATTERN = /<((?:\w+:)?row)\b[^<>]*?(?:\/>|>[^]*?<\/\1>)/g;
const CELL_PATTERN = /<((?:\w+:)?c)\b[^<>]*?(?:\/>|>[^]*?<\/\1>)/g;
// A cell's value or inline text, unless it is empty.
const CONTENT_PATTERN = /<(?:\w+:)?[vt](?:\s[^<>]*)?>[^<]/;
const ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)["']/g;
const MAX_CELL_COUNT = IMPORT_LIMITS.rowCount * IMPORT_LIMITS.columnCount;

/** Rewrites the sheets of an xlsx workbook, so that its reader is quick and keeps leading zeros. */
export function prepareWorkbook(bytes: Buffer): Buffer {
  checkUnpackedSize(bytes);
  const decoder = new TextDecoder();
  const entries = unzipSync(bytes, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
  const styles = Object.entries(entries).find(([name]) => name.endsWith('styles.xml'))?.[1];
  const stylesXml = decoder.decode(styles);
  for (const [name, entry] of Object.entries(entries)) {
    const xml = decoder.decode(entry);
    if (!xml.includes('sheetData')) continue;
    const sheetXml = applyColumnStyles(removeEmptyElements(xml));
    checkCellAddresses(sheetXml);
    entries[name] = strToU8(convertPaddedNumbers(sheetXml, stylesXml));
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

function checkUnpackedSize(bytes: Buffer): void {
  const limit = IMPORT_LIMITS.unpackedWorkbookMegabytes;
  if (readZipDirectory(bytes).unpackedBytes > limit * BYTES_PER_MEGABYTE) {
    throw new AppError('importWorkbookTooLarge', `The workbook unpacks to over ${limit} MB.`, {
      limit,
    });
  }
}

/** Formatting whole columns can leave a million rows of cells that have only a style. */
function removeEmptyElements(sheetXml: string): string {
  return sheetXml.replace(ROW_PATTERN, (rowXml) =>
    omitIfEmpty(rowXml).replace(CELL_PATTERN, omitIfEmpty),
  );
}

function omitIfEmpty(elementXml: string): string {
  return CONTENT_PATTERN.test(elementXml) ? elementXml : '';
}

/** The reader pads a sheet to a rectangle, so one distant cell could exhaust the memory. */
function checkCellAddresses(sheetXml: string): void {
  let lastRowNumber = 0;
  let columnCount = 1;
  for (const [, letters = '', digits] of sheetXml.matchAll(ADDRESS_PATTERN)) {
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    columnCount = Math.max(columnCount, parseColumnLetter(letters) + 1);
  }
  checkColumnCount(columnCount);
  checkRowCount(lastRowNumber, IMPORT_LIMITS.lastSheetRow);
  checkRowCount(lastRowNumber, Math.floor(MAX_CELL_COUNT / columnCount));
}
