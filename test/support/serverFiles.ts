import { readFile } from 'node:fs/promises';
import type { ServerContext } from '../../server/context';
import { findRecordFile } from '../../server/files/fileStorage';
import type { FileReference } from '../../src/domain/sync/protocol';

/** The bytes that the server holds for `file`, or null if they were not delivered. */
export async function readRecordFile(
  context: ServerContext,
  file: FileReference,
): Promise<Buffer | null> {
  const storedFile = await findRecordFile(context, file);
  return storedFile && readFile(storedFile.path);
}
