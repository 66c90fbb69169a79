import type { UntypedValues } from '../../src/domain/entities/validation';
import {
  buildFilePath,
  type FileReference,
  type RecordReference,
} from '../../src/domain/sync/protocol';
import { listFileKeys } from '../../src/domain/sync/recordValues';
import type { ServerDatabase } from '../database/database';
import { matchAny } from '../sync/recordQueries';

/**
 * Whether the bytes were delivered for this very record. The same key in another record proves
 * nothing, because anyone who knows a hash can write it into a record of their own.
 */
export async function hasRecordFile(db: ServerDatabase, file: FileReference): Promise<boolean> {
  const row = await db
    .selectFrom('recordFile')
    .select('fileKey')
    .where('entity', '=', file.entity)
    .where('recordId', '=', file.recordId)
    .where('fileKey', '=', file.fileKey)
    .executeTakeFirst();
  return row !== undefined;
}

/** The files that the records refer to and that were not delivered for them. */
export async function listMissingFiles(
  db: ServerDatabase,
  records: (RecordReference & { values: UntypedValues })[],
): Promise<FileReference[]> {
  const files = records.flatMap(({ entity, recordId, values }) =>
    listFileKeys(entity, values).map((fileKey) => ({ entity, recordId, fileKey })),
  );
  if (files.length === 0) return [];
  const storedFiles = await db
    .selectFrom('recordFile')
    .selectAll()
    .where('recordId', '=', matchAny(files.map(({ recordId }) => recordId)))
    .execute();
  const storedPaths = new Set(storedFiles.map(buildFilePath));
  return files.filter((file) => !storedPaths.has(buildFilePath(file)));
}

/** Returns the files that were not listed before. */
export function insertRecordFiles(
  db: ServerDatabase,
  files: FileReference[],
): Promise<FileReference[]> {
  return db
    .insertInto('recordFile')
    .values(files.map(({ entity, recordId, fileKey }) => ({ entity, recordId, fileKey })))
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
}
