import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { AppError } from '../../src/domain/errors/appError';
import { listIgnoredHeadings, type CustomerList } from '../../src/domain/import/customerList';
import { MAX_IMPORT_FILE_BYTES } from '../../src/domain/import/importLimits';
import { checkForProblems, describeFinding } from '../import/describeProblem';
import { readCustomerList } from '../import/list/readCustomerList';

/** Names the columns that it leaves out, and the cells to review, on standard error. */
export async function readListFile(filePath: string): Promise<CustomerList> {
  const list = await readCustomerList(await readBytes(filePath), {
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

/** Reads at most one byte past the limit. */
async function readBytes(filePath: string): Promise<Buffer> {
  // npm runs a script in the project's root and keeps the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', filePath);
  try {
    return await buffer(createReadStream(absolutePath, { end: MAX_IMPORT_FILE_BYTES }));
  } catch (error) {
    throw new AppError('fileNotReadable', `Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}
