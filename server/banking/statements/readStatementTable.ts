import type { StatementLine } from '../../../src/domain/banking/statements';
import { addToDate } from '../../../src/domain/dates/calendarDate';
import { AppError } from '../../../src/domain/errors/appError';
import { truncateText } from '../../../src/domain/text/truncateText';
import { HEADER_SEARCH_ROW_COUNT } from '../../import/table/findHeader';
import type { Cell, Table, TableRow } from '../../import/table/table';
import { createKeywordLookup } from '../../import/values/keywords';
import { inferDateOrder, parseDate, type DateOrder } from '../../import/values/parseDate';
import { getParsedValue } from '../../import/values/parsedValue';
import { inferDecimalSeparator, type DecimalSeparator } from '../../import/values/parseNumbers';
import { extractDigits, parseAmount } from './parseAmount';
import { checkLineCount, type Statement, type StatementProblem } from './statement';
import { buildStatementLine } from './statementLine';

/** The headings of Sparkasse, and of Volksbank and Raiffeisenbank. */
const HEADINGS = {
  date: 'Buchungstag, Buchungsdatum',
  amount: 'Betrag, Betrag (EUR), Betrag in EUR',
  text: 'Verwendungszweck',
  name: 'Begünstigter/Zahlungspflichtiger, Name Zahlungsbeteiligter',
  iban: 'Kontonummer/IBAN, Kontonummer, IBAN Zahlungsbeteiligter',
  currency: 'Währung',
  kind: 'Buchungstext',
  status: 'Info',
  endToEndId: 'Kundenreferenz (End-to-End)',
  mandateReference: 'Mandatsreferenz',
  batchReference: 'Sammlerreferenz',
  originalAmount: 'Lastschrift Ursprungsbetrag',
};

type Column = keyof typeof HEADINGS;

interface Row extends TableRow {
  hasExtraCells: boolean;
  getCell(column: Column): Cell;
  getText(column: Column): string;
}

interface CellFormats {
  order: DateOrder | undefined;
  separator: DecimalSeparator | undefined;
  today: string;
}

const REQUIRED_COLUMNS = ['date', 'amount', 'text'] as const;
const PENDING_PATTERN = /vorgemerkt/i;
const EURO_PATTERN = /^(euro?|€|)$/i;
const QUOTED_LENGTH = 40;
/** So that a two-digit year just after today's is not read as one of the last century. */
const YEARS_AHEAD = 10;

const ROW_CAUSES = {
  statementRowDate: 'is no unambiguous date. Write DD.MM.YYYY.',
  statementRowAmount: 'is no unambiguous amount. Write it like 1234,50.',
  statementRowCurrency: 'is not EUR.',
  statementRowCells: 'has no heading. Quote each value that contains the separator.',
};

const findColumn = createKeywordLookup(HEADINGS);

/** The row with the most known headings. */
export function findStatementHeader(rows: Pick<TableRow, 'cells'>[]): number {
  const counts = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(({ cells }) => cells.filter((cell) => findColumn(String(cell))).length);
  return counts.indexOf(Math.max(...counts));
}

export function readStatementTable(table: Table, today: string): Statement {
  const allRows = listDataRows(table);
  const rows = allRows.filter((row) => !PENDING_PATTERN.test(row.getText('status')));
  checkLineCount(rows.length);
  const formats = {
    order: findOnlyValue(rows.map((row) => inferDateOrder(row.getText('date')))),
    separator: findOnlyValue(
      rows.map((row) => inferDecimalSeparator(extractDigits(row.getText('amount')))),
    ),
    today: addToDate(today, YEARS_AHEAD, 'years'),
  };
  const results = rows.filter(isTransaction).map((row) => readRow(row, formats));
  return {
    lines: results.filter((result) => 'amount' in result),
    pendingCount: allRows.length - rows.length,
    problems: results.filter((result) => 'code' in result),
  };
}

function listDataRows(table: Table): Row[] {
  const headerIndex = findStatementHeader(table);
  const columns = (table[headerIndex]?.cells ?? []).map((cell) => findColumn(String(cell)));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    const headings = missingColumns.map((column) => HEADINGS[column].split(',')[0]).join(', ');
    throw new AppError(
      'statementColumnsMissing',
      `The file is no bank statement: it lacks the columns ${headings}.`,
      { headings },
    );
  }
  return table.slice(headerIndex + 1).map((row) => {
    const getCell = (column: Column): Cell => row.cells[columns.indexOf(column)] ?? '';
    return {
      ...row,
      hasExtraCells: row.cells.slice(columns.length).some((cell) => cell !== ''),
      getCell,
      getText: (column) => String(getCell(column)),
    };
  });
}

/** False for a repeated header, a sum and a note. */
function isTransaction({ cells, getText }: Row): boolean {
  if (findColumn(getText('date')) === 'date') return false;
  if (cells.filter((cell) => cell !== '').length === 1) return /^\d/.test(getText('date'));
  return /\d/.test(getText('date')) || getText('iban') !== '' || getText('name') !== '';
}

function readRow(row: Row, formats: CellFormats): StatementLine | StatementProblem {
  const { getCell, getText } = row;
  if (row.hasExtraCells) {
    return buildProblem('statementRowCells', row, String(row.cells.findLast(Boolean)));
  }
  const date = getParsedValue(parseDate(getText('date'), formats));
  if (!date) return buildProblem('statementRowDate', row, getText('date'));
  const amount = parseAmount(getCell('amount'), formats.separator);
  if (!amount) return buildProblem('statementRowAmount', row, getText('amount'));
  if (!EURO_PATTERN.test(getText('currency'))) {
    return buildProblem('statementRowCurrency', row, getText('currency'));
  }
  const originalAmount = parseAmount(getCell('originalAmount'), formats.separator);
  const line = {
    date,
    amount,
    name: getText('name'),
    iban: getText('iban'),
    text: getText('text'),
    endToEndId: getText('endToEndId'),
    mandateReference: getText('mandateReference'),
    batchReference: getText('batchReference'),
    isReturn: originalAmount !== null && originalAmount !== '0.00',
    originalAmount,
  };
  return buildStatementLine(line, getText('kind'));
}

function buildProblem(
  code: keyof typeof ROW_CAUSES,
  { rowNumber }: Row,
  text: string,
): StatementProblem {
  const value = truncateText(text, QUOTED_LENGTH);
  return {
    code,
    params: { row: rowNumber, value },
    message: `Row ${rowNumber}: "${value}" ${ROW_CAUSES[code]}`,
  };
}

/** What some rows prove and no row contradicts. */
function findOnlyValue<Value>(values: (Value | undefined)[]): Value | undefined {
  const [value, otherValue] = new Set(values.filter((item) => item !== undefined));
  return otherValue === undefined ? value : undefined;
}
