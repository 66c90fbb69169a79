import { requestChunkUpload, requestFileStatus } from '../../api/fileApi';
import { deleteUpload, findNextUpload, updateUpload } from '../../database/sync/fileQueries';
import type { QueuedUpload } from '../../database/sync/syncTables';
import { AppError } from '../../domain/errors/appError';
import type { FileStatusResponse } from '../../domain/sync/protocol';
import { transferInParts } from '../transfer/requestSizing';
import {
  getErrorCode,
  getHttpStatus,
  isFailedAttempt,
  isFileRefusal,
  type SyncContext,
} from './syncContext';

/**
 * Uploads the files whose records the server has acknowledged. Each chunk waits for the records,
 * and then goes to the most urgent file, so a PDF overtakes a photo that is half sent.
 */
export async function uploadFiles(context: SyncContext): Promise<void> {
  const statusesById = new Map<number, FileStatusResponse>();
  const errorsById = new Map<number, unknown>();

  await transferInParts(context.platform.clock, async (maxBytes) => {
    await context.waitForRecords();
    const upload = await findNextUpload(context.store.db, [...errorsById.keys()]);
    if (!upload) return null;
    try {
      // The server may hold a part of the file, or all of it if a response was lost.
      const status = statusesById.get(upload.id) ?? (await requestFileStatus(context.api, upload));
      const result = await continueUpload(context, upload, status, maxBytes);
      statusesById.set(upload.id, result.status);
      await saveProgress(context, upload, result.status);
      return result.byteCount;
    } catch (error) {
      statusesById.delete(upload.id);
      const isStillWaiting = await saveFailure(context, upload, error);
      if (isFailureOfAllFiles(error)) throw error;
      if (isStillWaiting) errorsById.set(upload.id, error);
      return 0;
    }
  });

  // A missing file may still reach the server from the device that made it.
  const failure = [...errorsById.values()].find((error) => getErrorCode(error) !== 'fileMissing');
  if (failure) throw failure;
}

async function continueUpload(
  { api, files }: SyncContext,
  upload: QueuedUpload,
  status: FileStatusResponse,
  maxBytes: number,
): Promise<{ status: FileStatusResponse; byteCount: number }> {
  if (status.isStored) return { status, byteCount: 0 };
  const chunk = await files.readChunk(upload.fileKey, status.receivedBytes, maxBytes);
  if (!chunk) throw new AppError('fileMissing', `${upload.fileKey} is not on the device`);
  const newStatus = await requestChunkUpload(api, upload, chunk);
  if (!newStatus.isStored && newStatus.receivedBytes <= chunk.offset) {
    throw new AppError('unexpectedResponse', `The server kept no byte from offset ${chunk.offset}`);
  }
  return { status: newStatus, byteCount: chunk.bytes.length };
}

async function saveProgress(
  { store }: SyncContext,
  { id, attempts }: QueuedUpload,
  { isStored }: FileStatusResponse,
): Promise<void> {
  if (isStored) await deleteUpload(store.db, id);
  else if (attempts > 0) await updateUpload(store.db, id, { attempts: 0, errorCode: null });
}

/** Returns whether the upload is still waiting. */
async function saveFailure(
  context: SyncContext,
  { id, attempts }: QueuedUpload,
  error: unknown,
): Promise<boolean> {
  const { db } = context.store;
  const errorCode = getErrorCode(error);
  // The server kept another device's file for this field.
  if (errorCode === 'fileNotReferenced') {
    await deleteUpload(db, id);
    return false;
  }
  if (isFileRefusal(error)) {
    await updateUpload(db, id, { state: 'refused', errorCode, errorMessage: error.message });
    return false;
  }
  if (await isFailedAttempt(context, error)) {
    await updateUpload(db, id, { attempts: attempts + 1, errorCode });
  }
  return true;
}

function isFailureOfAllFiles(error: unknown): boolean {
  return getErrorCode(error) === 'serverUnreachable' || getHttpStatus(error) === 401;
}
