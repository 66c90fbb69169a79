import { AppError, type ErrorParams } from '../../src/domain/errors/appError';
import type {
  Finding,
  ImportProblem,
  ProblemCode,
  RemarkCode,
} from '../../src/domain/import/customerList';

const LISTED_PROBLEM_COUNT = 20;

const CAUSES: Record<ProblemCode | RemarkCode, (params: ErrorParams) => string> = {
  missingStreetColumn: () => 'no street column was found. Name its heading "Straße" or "Street".',
  missingStreet: () => 'the street is missing. Add it or delete the row.',
  extraCells: () => 'more cells than headings. Quote each value that contains the separator.',
  tooManyPropertyRows: ({ limit }) => `one property has over ${limit} rows. Split it.`,
  conflictingValue: ({ value, earlierValue }) =>
    `"${value}" contradicts "${earlierValue}" in an earlier row of this property. Make them equal.`,
  textTooLong: ({ value }) => `"${value}" is too long. Shorten it.`,
  damagedText: ({ value }) => `"${value}" has damaged characters. Export the list again as UTF-8.`,
  convertedBySpreadsheet: ({ value }) =>
    `a spreadsheet converted the value to "${value}". Format the column as text and retype it.`,
  unknownRole: ({ value }) => `"${value}" is not a role. Write owner, operator, tenant or manager.`,
  ambiguousNumber: ({ value }) =>
    `"${value}" is ambiguous. Write it without a thousands separator and with at most two decimals.`,
  ambiguousDate: ({ value }) => `day and month of "${value}" are ambiguous. Write DD.MM.YYYY.`,

  unclearAddress: ({ value, result }) => `"${value}" was read as the address "${result}".`,
  businessAddress: ({ value }) => `the row has no private address, so "${value}" was taken.`,
  invalidPostcode: ({ value }) => `"${value}" is not a postcode.`,
  missingName: ({ value }) => `"${value}" belongs to a contact without a name.`,
  secondValue: ({ value, result }) =>
    `"${value}" differs from "${result}" in an earlier row, which was taken.`,
  roundedNumber: ({ value }) => `a spreadsheet rounded the number to "${value}".`,
  severalEmails: ({ value, result }) => `of "${value}", ${result} was taken.`,
  invalidEmail: ({ value }) => `"${value}" is not an e-mail address.`,
  severalFuels: ({ value }) => `of "${value}", the first fuel was taken.`,
  unknownFuel: ({ value }) => `"${value}" is not one known fuel.`,
  approximateValue: ({ value, result }) => `"${value}" was read as ${result}.`,
  invalidOutput: ({ value }) => `"${value}" is not an output in kW.`,
  invalidLength: ({ value }) => `"${value}" is not a length in metres.`,
  invalidSweepCount: ({ value }) => `"${value}" is not 1, 2, 3, 4, 6 or 12 sweeps a year.`,
  approximateDate: ({ value, result }) => `"${value}" was read as ${result}.`,
  invalidDate: ({ value }) => `"${value}" is not a date.`,
  futureDate: ({ value }) => `"${value}" is in the future.`,
  invalidPeriods: ({ value }) => `"${value}" does not give periods such as 01.03.-30.04.`,
  periodsInWeeks: ({ value }) => `the weeks "${value}" were read as fixed days.`,
  incompleteDecree: ({ value }) => `"${value}" was not taken: a decree needs a date and periods.`,
};

/** The message for the command line. The app translates `code` instead. */
export function describeFinding({
  row,
  column,
  code,
  params,
}: Finding<ProblemCode | RemarkCode>): string {
  const position = column === null ? `Row ${row}` : `Row ${row}, column "${column}"`;
  return `${position}: ${CAUSES[code](params)}`;
}

export function checkForProblems(problems: ImportProblem[], totalCount = problems.length): void {
  if (problems.length === 0) return;
  const lines = problems.slice(0, LISTED_PROBLEM_COUNT).map(describeFinding);
  throw new AppError(
    'importHasProblems',
    [`The list cannot be imported. Problems: ${totalCount}`, ...lines].join('\n'),
  );
}
