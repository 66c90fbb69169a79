import moment from 'moment';
import { requestFileStatus, requestUpload } from '../../api/syncApi';
import {
  deleteUpload,
  listFilesToDownload,
  listReadyUploads,
  updateUpload,
} from '../../database/sync/fileQueries';
import type { QueuedUpload } from '../../database/sync/syncTables';
import { AppError, hasErrorCode } from '../../domain/errors/appError';
import { getErrorCode, getHttpStatus, isFailedAttempt, type SyncContext } from './syncContext';

// Reaches from Friday to the end of Monday.
const DOWNLOAD_AHEAD_DAYS = 4;
// These concern the one file. Any other failure would affect the next file too.
const REFUSAL_STATUSES: readonly unknown[] = [400, 403, 404, 413];

/** Uploads, one file a request, the files whose records the server has acknowledged. */
export async function uploadFiles(context: SyncContext): Promise<void> {
  const { db } = context.store;
  for (const upload of await listReadyUploads(db)) {
    try {
      await uploadFile(context, upload);
      await deleteUpload(db, upload.id);
    } catch (error) {
      await handleUploadError(context, upload, error);
    }
  }
}

async function uploadFile({ api, files }: SyncContext, upload: QueuedUpload): Promise<void> {
  const bytes = await files.readLocalFile(upload.fileKey);
  // Asking first saves the transfer if the response to an earlier one was lost, or it is refused.
  if ((await requestFileStatus(api, upload)).isStored) return;
  if (!bytes) throw new AppError('fileMissing', `${upload.fileKey} is not on the device`);
  await requestUpload(api, upload, bytes);
}

async function handleUploadError(
  context: SyncContext,
  { id, attempts }: QueuedUpload,
  error: unknown,
): Promise<void> {
  const { db } = context.store;
  const errorCode = getErrorCode(error);
  // The server kept another device's file for this field.
  if (errorCode === 'fileNotReferenced') return deleteUpload(db, id);
  if (error instanceof AppError && REFUSAL_STATUSES.includes(getHttpStatus(error))) {
    return updateUpload(db, id, { state: 'refused', errorCode, errorMessage: error.message });
  }
  if (await isFailedAttempt(context, error)) {
    await updateUpload(db, id, { attempts: attempts + 1, errorCode });
  }
  // A missing file may still reach the server from the device that made it.
  if (errorCode !== 'fileMissing') throw error;
}

/** Fetches the files that the user is likely to open where there is no signal. */
export async function downloadFilesAhead(context: SyncContext): Promise<void> {
  const today = moment(context.platform.clock.getNow()).startOf('day');
  const end = today.clone().add(DOWNLOAD_AHEAD_DAYS, 'days');
  const files = await listFilesToDownload(context.store.db, today.toISOString(), end.toISOString());
  for (const file of files) {
    try {
      await context.files.downloadFile(file, context.signal);
    } catch (error) {
      const isRefusal = REFUSAL_STATUSES.includes(getHttpStatus(error));
      if (!isRefusal && !hasErrorCode(error, 'fileCorrupt')) throw error;
    }
  }
}
