import { unzipSync } from 'fflate';
import { STATEMENT_LIMITS } from '../../../src/domain/banking/bankingLimits';
import { checkStatementSize } from '../../../src/domain/banking/statements';
import { AppError } from '../../../src/domain/errors/appError';
import { BYTES_PER_MEGABYTE } from '../../../src/domain/import/importLimits';
import { decodeText, isZipArchive, readZipDirectory } from '../../import/table/fileBytes';
import { readCsv } from '../../import/table/readCsv';
import { readWorkbook } from '../../import/table/readWorkbook';
import { pairLines } from './lineIdentity';
import { readCamt } from './readCamt';
import { findStatementHeader, readStatementTable } from './readStatementTable';
import { checkLineCount, type Statement } from './statement';

// Banks add PDFs to an archive, and macOS a second entry for each file.
const STATEMENT_NAME_PATTERN = /^(?!__MACOSX\/).*\.(xml|csv|c5[23])$/i;
const WORKBOOK_ENTRY_NAME = '[Content_Types].xml';
const MT940_PATTERN = /^:60[FM]:/m;

/** Reads camt.052, camt.053, a bank's CSV or a ZIP of those, whatever the file's name. */
export async function readStatement(bytes: Buffer, today: string): Promise<Statement> {
  checkStatementSize(bytes.length);
  if (!isZipArchive(bytes)) return readFile(bytes, today);
  const names = listArchiveNames(bytes);
  // A bank's CSV that was saved from a spreadsheet.
  if (names.includes(WORKBOOK_ENTRY_NAME)) {
    return readStatementTable(await readWorkbook(bytes), today);
  }
  return readArchive(bytes, today);
}

function readFile(bytes: Buffer, today: string): Statement {
  const text = decodeText(bytes);
  if (text === null) {
    throw new AppError('statementNotText', 'The file is binary, such as a PDF, not camt or CSV.');
  }
  const trimmedText = text.trim();
  if (trimmedText === '') throw new AppError('statementEmpty', 'The file is empty.');
  if (trimmedText.startsWith('<')) return readCamt(trimmedText, today);
  if (MT940_PATTERN.test(text)) {
    throw new AppError('statementMt940', 'The file is MT940. Export camt or CSV instead.');
  }
  return readStatementTable(readCsv(text, findStatementHeader), today);
}

/** The files of an archive may overlap, so a line that an earlier file has is left out. */
async function readArchive(bytes: Buffer, today: string): Promise<Statement> {
  const files = Object.values(
    catchZipError(() =>
      unzipSync(bytes, { filter: ({ name }) => STATEMENT_NAME_PATTERN.test(name) }),
    ),
  );
  if (files.length === 0) {
    throw new AppError('statementArchiveEmpty', 'The ZIP archive has no XML or CSV file.');
  }
  const statement: Statement = { lines: [], pendingCount: 0, problems: [] };
  for (const file of files) {
    const { lines, pendingCount, problems } = readFile(Buffer.from(file), today);
    const repeatedLines = await pairLines(lines, statement.lines);
    statement.lines.push(...lines.filter((line) => !repeatedLines.has(line)));
    statement.pendingCount += pendingCount;
    statement.problems.push(...problems);
    checkLineCount(statement.lines.length + statement.problems.length);
  }
  return statement;
}

function listArchiveNames(bytes: Buffer): string[] {
  const { names, unpackedBytes } = catchZipError(() => readZipDirectory(bytes));
  const { unpackedMegabytes, archiveFileCount } = STATEMENT_LIMITS;
  if (unpackedBytes > unpackedMegabytes * BYTES_PER_MEGABYTE || names.length > archiveFileCount) {
    throw new AppError(
      'statementArchiveTooLarge',
      `The ZIP archive unpacks to over ${unpackedMegabytes} MB or ${archiveFileCount} files.`,
      { unpackedMegabytes, archiveFileCount },
    );
  }
  return names;
}

function catchZipError<Result>(readArchiveData: () => Result): Result {
  try {
    return readArchiveData();
  } catch (error) {
    throw new AppError(
      'statementDamaged',
      `The ZIP archive is damaged or encrypted: ${(error as Error).message}`,
    );
  }
}
