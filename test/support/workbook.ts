import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { formatColumnLetter } from '../../server/import/table/columnLetter';

type WorkbookCell = string | number | Date | { formattedNumber: number };

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;
const DAY_MS = 86_400_000;

/**
 * Builds an xlsx file from the rows of each sheet. A hole in an array is a missing row or cell.
 * Each `formattedNumber` has the format `formatCode`.
 */
export function buildWorkbook(sheets: Record<string, WorkbookCell[][]>, formatCode = '0'): Buffer {
  const names = Object.keys(sheets);
  const sheetTags = names.map(
    (name, id) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`,
  );
  const relationshipTags = names.map(
    (_name, id) =>
      `<Relationship Id="s${id}" Type="${RELATIONSHIPS}/worksheet" Target="${id}.xml"/>`,
  );
  const entries = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipTags.join('')}<Relationship Id="styles" Type="${RELATIONSHIPS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${formatCode.replaceAll('"', '&quot;')}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(names.map((name, id) => [`xl/${id}.xml`, buildSheet(sheets[name]!)])),
  };
  const files = Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

/** A sheet of `rows`, formatted down to `lastRowNumber` as a spreadsheet saves a styled column. */
export function buildStyledWorkbook(rows: WorkbookCell[][], lastRowNumber: number): Buffer {
  const entries = unzipSync(buildWorkbook({ Kunden: rows }));
  const rowTags = Array.from({ length: lastRowNumber - rows.length }, (_, index) => {
    const rowNumber = rows.length + index + 1;
    return `<row r="${rowNumber}"><c r="A${rowNumber}" s="1"/></row>`;
  });
  const sheetXml = strFromU8(entries['xl/0.xml']!);
  entries['xl/0.xml'] = strToU8(sheetXml.replace('</sheetData>', `${rowTags.join('')}$&`));
  return Buffer.from(zipSync(entries, { level: 1 }));
}

function buildSheet(rows: WorkbookCell[][]): string {
  const rowTags = rows.map((cells, rowIndex) => {
    const cellTags = cells.map((cell, columnIndex) =>
      buildCell(cell, `${formatColumnLetter(columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellTags.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowTags.join('')}</sheetData></worksheet>`;
}

function buildCell(cell: WorkbookCell, address: string): string {
  if (typeof cell === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if ('formattedNumber' in cell)
    return `<c r="${address}" s="2"><v>${cell.formattedNumber}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.getTime() / DAY_MS + UNIX_EPOCH_SERIAL}</v></c>`;
}
