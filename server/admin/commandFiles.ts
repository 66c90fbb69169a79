import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { AppError } from '../../src/domain/errors/appError';

/** Reads at most one byte past `maxBytes`. */
export async function readArgumentFile(filePath: string, maxBytes: number): Promise<Buffer> {
  // npm runs a script in the project's root and keeps the caller's directory in INIT_CWD.
  const absolutePath = resolve(process.env.INIT_CWD ?? '', filePath);
  try {
    return await buffer(createReadStream(absolutePath, { end: maxBytes }));
  } catch (error) {
    throw new AppError('fileNotReadable', `Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value, null, 2));
}
