import { AppError, type ErrorParams } from '../../src/domain/errors/appError';
import type { ImportProblem, ProblemCode } from '../../src/domain/import/customerList';

const LISTED_PROBLEM_COUNT = 20;

const CAUSES: Record<ProblemCode, (params: ErrorParams) => string> = {
  missingStreetColumn: () => 'no street column was found. Name its heading "Straße" or "Street".',
  missingStreet: () => 'the street is missing. Add it or delete the row.',
  missingName: ({ value }) => `"${value}" belongs to a contact without a name. Add the name.`,
  extraCells: () => 'more cells than headings. Quote each value that contains the separator.',
  tooManyPropertyRows: ({ limit }) => `one property has over ${limit} rows. Split it.`,
  conflictingValue: ({ value, earlierValue }) =>
    `"${value}" contradicts "${earlierValue}" in an earlier row of this property. Make them equal.`,
  textTooLong: ({ value }) => `"${value}" is too long. Shorten it.`,
  damagedText: ({ value }) => `"${value}" has damaged characters. Export the list again as UTF-8.`,
  convertedBySpreadsheet: ({ value }) =>
    `a spreadsheet converted the value to "${value}". Format the column as text and retype it.`,
  invalidPostcode: ({ value }) => `"${value}" is not a postcode. Write five digits.`,
  invalidEmail: ({ value }) => `"${value}" is not a single e-mail address. Correct or delete it.`,
  unknownRole: ({ value }) => `"${value}" is not a role. Write owner, operator, tenant or manager.`,
  unknownFuel: ({ value }) =>
    `"${value}" is not a known fuel. Write natural gas, LPG, oil, wood, wood chips, pellets, coal or other.`,
  invalidOutput: ({ value }) =>
    `"${value}" is not an output in kW. Write one number, such as 24.5.`,
  ambiguousNumber: ({ value }) =>
    `"${value}" is ambiguous. Write it without a thousands separator and with at most two decimals.`,
  invalidDate: ({ value }) => `"${value}" is not a date. Write DD.MM.YYYY.`,
  ambiguousDate: ({ value }) => `day and month of "${value}" are ambiguous. Write DD.MM.YYYY.`,
  futureDate: ({ value }) => `"${value}" is in the future. Write the date of the last work done.`,
};

/** The message for the command line. The app translates `code` instead. */
export function describeProblem({ row, column, code, params }: ImportProblem): string {
  const position = column === null ? `Row ${row}` : `Row ${row}, column "${column}"`;
  return `${position}: ${CAUSES[code](params)}`;
}

export function checkForProblems(problems: ImportProblem[], totalCount = problems.length): void {
  if (problems.length === 0) return;
  const lines = problems.slice(0, LISTED_PROBLEM_COUNT).map(describeProblem);
  throw new AppError(
    'importHasProblems',
    [`The list cannot be imported. Problems: ${totalCount}`, ...lines].join('\n'),
  );
}
