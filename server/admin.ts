import { AppError } from '../src/domain/errors/appError';
import { buildProgram } from './admin/program';

buildProgram()
  .parseAsync()
  .catch((error: unknown) => {
    console.error(`error: ${error instanceof AppError ? error.message : String(error)}`);
    process.exitCode = 1;
  });
