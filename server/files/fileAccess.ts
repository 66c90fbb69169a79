import { AppError } from '../../src/domain/errors/appError';
import type { FileReference } from '../../src/domain/sync/protocol';
import { listFileKeys } from '../../src/domain/sync/recordValues';
import type { ServerDatabase } from '../database/database';
import {
  canReadRecord,
  createNotAssignedError,
  isFormerAssignee,
  type Viewer,
} from '../sync/access';
import { loadHistory } from '../sync/history';
import { RecordCache } from '../sync/write/recordCache';
import { getStatePropertyId, isDeleted, type RecordState } from '../sync/write/recordState';

export async function checkDownloadAccess(
  db: ServerDatabase,
  viewer: Viewer,
  file: FileReference,
): Promise<void> {
  const state = await new RecordCache(db).findState(file.entity, file.recordId);
  if (!state || isDeleted(state) || !canReadRecord(viewer, state)) throw createNotAssignedError();
}

/**
 * A file follows its record, so by now the record may be reassigned or deleted, or refer to a
 * newer file. The upload is accepted in each case.
 */
export async function checkUploadAccess(
  db: ServerDatabase,
  viewer: Viewer,
  file: FileReference,
): Promise<void> {
  const state = await new RecordCache(db).findState(file.entity, file.recordId);
  if (!state || !(await isOrWasReadable(db, viewer, state))) throw createNotAssignedError();
  const isExpected =
    (await isOrWasReferenced(db, state, file.fileKey)) ||
    (await isInForwardedEdit(db, state, file.fileKey));
  if (!isExpected) {
    throw new AppError(
      'fileNotReferenced',
      `${file.entity} ${file.recordId} does not refer to ${file.fileKey}`,
    );
  }
}

async function isOrWasReadable(
  db: ServerDatabase,
  viewer: Viewer,
  state: RecordState,
): Promise<boolean> {
  if (canReadRecord(viewer, state)) return true;
  const propertyId = getStatePropertyId(state);
  return propertyId !== null && isFormerAssignee(db, viewer.userId, propertyId);
}

async function isOrWasReferenced(
  db: ServerDatabase,
  { entity, recordId, values }: RecordState,
  fileKey: string,
): Promise<boolean> {
  if (listFileKeys(entity, values).includes(fileKey)) return true;
  const history = await loadHistory(db, [{ entity, recordId, baseVersion: 0 }]);
  return [...history.values()]
    .flat()
    .some(({ earlierValues }) => listFileKeys(entity, earlierValues).includes(fileKey));
}

/** The master can still apply a refused edit, and then needs its files. */
async function isInForwardedEdit(
  db: ServerDatabase,
  state: RecordState,
  fileKey: string,
): Promise<boolean> {
  const flags = await db
    .selectFrom('reviewFlag')
    .select('enteredValues')
    .where('propertyId', '=', getStatePropertyId(state))
    .where('recordId', '=', state.recordId)
    .execute();
  return flags.some(({ enteredValues }) =>
    listFileKeys(state.entity, enteredValues ?? {}).includes(fileKey),
  );
}
