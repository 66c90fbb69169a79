import { MAX_STATEMENT_BYTES } from '../../src/domain/banking/statements';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { AppError } from '../../src/domain/errors/appError';
import { readStatement } from '../banking/statements/readStatement';
import { checkStatementProblems, type Statement } from '../banking/statements/statement';
import { printJson, readArgumentFile } from './commandFiles';

/** Always prints the JSON, also for a file that is refused as a whole. */
export async function printStatement(filePath: string): Promise<void> {
  const statement = await readStatementFile(filePath);
  const { lines, problems, pendingCount } = statement;
  printJson({
    bookings: lines.map(({ date, amount, name, iban, text }) => ({
      date,
      amount,
      name,
      iban,
      text,
    })),
    problems,
  });
  if (pendingCount > 0) console.error(`Pending lines, which are left out: ${pendingCount}`);
  checkStatementProblems(statement);
}

async function readStatementFile(filePath: string): Promise<Statement> {
  try {
    const bytes = await readArgumentFile(filePath, MAX_STATEMENT_BYTES);
    return await readStatement(bytes, toLocalDate(new Date()));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    const { code, params, message } = error;
    return { lines: [], pendingCount: 0, problems: [{ code, params, message }] };
  }
}
