import Papa from 'papaparse';

/** Without it, Excel reads a CSV file as Windows-1252. */
export const BYTE_ORDER_MARK = '\ufeff';

const LINE_END = '\r\n';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
// A spreadsheet reads 0071 as 71, 1-2 as a date and 1E5 as 100000.
const NUMBER_LIKE_PATTERN = /^\s*\d[\d\s.,:/%eE+-]*$/;
// Up to this length it shows an integer as it was written.
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate or convert. */
export function formatTextCell(value: string | null | undefined): string {
  if (!value) return '';
  // A spreadsheet shows a soft hyphen.
  const text = value.replaceAll('\u00ad', '');
  const isConverted = NUMBER_LIKE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
  return isConverted ? `'${text}` : escapeFormula(text);
}

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function formatDecimalCell(decimal: string): string {
  return decimal.replace('.', ',');
}

/** `YYYY-MM-DD` as `DD.MM.YYYY`. */
export function formatDateCell(date: string | null): string {
  return date?.split('-').reverse().join('.') ?? '';
}

export function formatCsvLines(rows: string[][]): string {
  // Quoting every cell keeps a program that splits at commas from starting a cell inside one.
  return Papa.unparse(rows, { delimiter: ';', newline: LINE_END, quotes: true }) + LINE_END;
}
