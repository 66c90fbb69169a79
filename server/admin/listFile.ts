import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { AppError } from '../../src/domain/errors/appError';
import { listIgnoredHeadings, type CustomerList } from '../../src/domain/import/customerList';
import { MAX_IMPORT_FILE_BYTES } from '../../src/domain/import/importLimits';
import { checkForProblems, describeFinding } from '../import/describeProblem';
import { readCustomerList } from '../import/list/readCustomerList';
import { printJson, readArgumentFile } from './commandFiles';

/** Names the columns that it leaves out, and the cells to review, on standard error. */
export async function readListFile(filePath: string): Promise<CustomerList> {
  const list = await readCustomerList(await readArgumentFile(filePath, MAX_IMPORT_FILE_BYTES), {
    today: toLocalDate(new Date()),
  });
  const ignoredHeadings = listIgnoredHeadings(list.columns);
  if (ignoredHeadings.length > 0) console.error(`Ignored columns: ${ignoredHeadings.join(', ')}`);
  for (const remark of list.remarks)
    console.error(`${describeFinding(remark)} It is kept in the notes.`);
  return list;
}

/** Always prints the JSON, also for a file that is refused as a whole. */
export async function printDryRun(filePath: string): Promise<void> {
  const list = await readListFile(filePath).catch((error: unknown) => {
    if (error instanceof AppError) {
      const { code, params, message } = error;
      printJson({
        properties: [],
        problems: [{ row: null, column: null, code, params, message }],
        remarks: [],
      });
    }
    throw error;
  });
  printJson({
    properties: list.properties,
    problems: list.problems.map((problem) => ({ ...problem, message: describeFinding(problem) })),
    remarks: list.remarks.map((remark) => ({ ...remark, message: describeFinding(remark) })),
  });
  checkForProblems(list.problems);
}
