import * as yup from 'yup';
import { dateSchema, textSchema } from '../entities/schemas';
import { AppError } from '../errors/appError';
import { BYTES_PER_MEGABYTE } from '../import/importLimits';
import { STATEMENT_LIMITS } from './bankingLimits';

export const MAX_STATEMENT_BYTES = STATEMENT_LIMITS.fileMegabytes * BYTES_PER_MEGABYTE;

export const MAX_ASSIGNMENTS_PER_REQUEST = 200;

const amountSchema = yup
  .string()
  .matches(/^-?\d{1,12}\.\d\d$/)
  .defined();

/** A booked line of a bank statement. A text that the bank does not give is empty. */
export const statementLineSchema = yup.object({
  date: dateSchema,
  /** Negative if money left the account. */
  amount: amountSchema,
  /** The other party. */
  name: textSchema,
  iban: textSchema,
  text: textSchema,
  endToEndId: textSchema,
  mandateReference: textSchema,
  /** Names the file whose direct debits the line credits. */
  batchReference: textSchema,
  /** A direct debit that the debtor's bank has taken back. */
  isReturn: yup.boolean().defined(),
  /** For a return, the debit's amount without the banks' charges. */
  originalAmount: amountSchema.nullable(),
});

export type StatementLine = yup.InferType<typeof statementLineSchema>;

/** Why a match is proposed and not booked. */
export type MatchDoubt =
  | 'amountAndPayer'
  | 'amountAndFamilyName'
  | 'payerOnly'
  | 'unclearNumber'
  | 'otherPayer'
  | 'partPayment'
  | 'overpayment'
  | 'nothingOpen'
  | 'unclearReturn'
  | 'unclearRefund'
  | 'undoneBefore';

export interface ProposedInvoice {
  id: string;
  number: string;
  recipientName: string;
  openAmount: string;
}

/** A line that waits for the master. The server does not keep it. */
export interface OpenLine {
  line: StatementLine;
  /** Tells identical lines of one day apart, so that each is booked once. */
  occurrence: number;
  /** Null without a proposal. */
  doubt: MatchDoubt | null;
  invoices: ProposedInvoice[];
}

export interface LineAssignment extends Pick<OpenLine, 'line' | 'occurrence'> {
  invoiceIds: string[];
}

export interface StatementCounts {
  /** Lines that this import booked, apart from returns. */
  booked: number;
  returned: number;
  /** Lines that an earlier import booked. */
  known: number;
  /** Lines that the bank has not booked yet. */
  pending: number;
  /** The firm's own spending. */
  ignored: number;
}

export interface StatementResult {
  counts: StatementCounts;
  openLines: OpenLine[];
}

export function checkStatementSize(sizeInBytes: number): void {
  if (sizeInBytes <= MAX_STATEMENT_BYTES) return;
  const limit = STATEMENT_LIMITS.fileMegabytes;
  throw new AppError('statementTooLarge', `The file is larger than ${limit} MB.`, { limit });
}
