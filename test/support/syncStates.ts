import type { Database } from '../../src/database/schema';
import { filterLocalFiles } from '../../src/database/sync/fileQueries';
import { listRecordSyncStates, pickSyncState } from '../../src/database/sync/statusQueries';
import type { EntityName } from '../../src/domain/entities/registry';

interface FileState {
  isOnDevice: boolean;
  /** False while this device has yet to upload the file. */
  isUploaded: boolean;
}

export async function getRecordSyncState(db: Database, entity: EntityName, recordId: string) {
  return pickSyncState(await listRecordSyncStates(db), { entity, recordId });
}

export async function getFileState(db: Database, fileKey: string): Promise<FileState> {
  const upload = await db
    .selectFrom('fileUpload')
    .select('id')
    .where('fileKey', '=', fileKey)
    .executeTakeFirst();
  const localKeys = await filterLocalFiles(db, [fileKey]);
  return { isOnDevice: localKeys.length > 0, isUploaded: upload === undefined };
}
