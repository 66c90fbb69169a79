import { resolve } from 'node:path';
import { AppError } from '../src/domain/errors/appError';
import { describeError } from '../src/hooks/describeError';
import { readAnalyzerFile } from './analyzerFile';

async function printReadings(filePaths: string[]): Promise<void> {
  const [filePath] = filePaths;
  if (!filePath || filePaths.length > 1) {
    console.error('Usage: npm run analyzer -- FILE');
    process.exitCode = 1;
    return;
  }
  try {
    // npm runs scripts in the project's root and passes the caller's directory as INIT_CWD.
    const readings = await readAnalyzerFile(resolve(process.env.INIT_CWD ?? '.', filePath));
    const output = readings.map(({ name, values }) => ({ name, values }));
    console.log(JSON.stringify(output, null, 2));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

void printReadings(process.argv.slice(2));
