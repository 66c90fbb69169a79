import { IMPORT_LIMITS } from '../../../src/domain/import/importLimits';
import { parseColumnLetter } from './columnLetter';

const GNUMERIC_NAMESPACE = '"http://www.gnumeric.org/ext/spreadsheetml"';
const COLUMN_PATTERN = /<col min="(\d+)" max="(\d+)" style="(\d{1,5})"/g;
const UNSTYLED_NUMBER_PATTERN = /<c r="([A-Z]{1,3})\d+"(?=>)/g;

/**
 * Gnumeric omits a cell's style where it equals the column's, which would lose date formats and
 * leading zeros. In other programs' files such a cell has no format.
 */
export function applyColumnStyles(sheetXml: string): string {
  if (!sheetXml.includes(GNUMERIC_NAMESPACE)) return sheetXml;
  const stylesByColumn = Array<string>(IMPORT_LIMITS.columnCount);
  for (const [, first, last, style = '0'] of sheetXml.matchAll(COLUMN_PATTERN)) {
    stylesByColumn.fill(style, Number(first) - 1, Number(last));
  }
  return sheetXml.replace(
    UNSTYLED_NUMBER_PATTERN,
    (startTag, letters: string) =>
      `${startTag} s="${stylesByColumn[parseColumnLetter(letters)] ?? 0}"`,
  );
}
