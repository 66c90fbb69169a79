import { STATEMENT_LIMITS } from '../../../src/domain/banking/bankingLimits';
import type { StatementLine } from '../../../src/domain/banking/statements';
import { AppError } from '../../../src/domain/errors/appError';

export type StatementProblem = Pick<AppError, 'code' | 'params' | 'message'>;

export interface Statement {
  /** In the file's order. */
  lines: StatementLine[];
  /** The lines that the bank has not booked yet. A later statement brings them. */
  pendingCount: number;
  /** One for each line that cannot be read. */
  problems: StatementProblem[];
}

/** Throws the first problem, because a statement is imported whole or not at all. */
export function checkStatementProblems({ problems: [problem] }: Statement): void {
  if (problem) throw new AppError(problem.code, problem.message, problem.params);
}

export function checkLineCount(lineCount: number): void {
  const limit = STATEMENT_LIMITS.lineCount;
  if (lineCount <= limit) return;
  throw new AppError('statementTooManyLines', `The statement has over ${limit} lines.`, { limit });
}
