import type { ApiClient } from '../../api/apiClient';
import { createKeyedQueue } from '../../concurrency/keyedQueue';
import type { Store } from '../../database/store';
import {
  addLocalFiles,
  listUnmeasuredFiles,
  listUnsentFileKeys,
  listUnusedFiles,
  removeLocalFiles,
  updateLocalFiles,
} from '../../database/sync/fileQueries';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { DAY_MS } from '../../domain/dates/durations';
import { AppError } from '../../domain/errors/appError';
import { buildFileKey } from '../../domain/files/fileKey';
import { CACHE_FILE_DAYS } from '../../domain/files/storagePolicy';
import { checkFileSize } from '../../domain/sync/recordLimits';
import type { Platform } from '../../ports/platform';
import { transferInParts } from '../transfer/requestSizing';
import { downloadNextChunk } from './chunkDownloads';
import type { ChunkResult, FileReference, SyncedFileStore } from './fileStore';

interface FileStoreOptions {
  platform: Pick<Platform, 'clock' | 'cryptography' | 'fileSystem'>;
  store: Pick<Store, 'db'>;
  api: ApiClient;
  /** Used by no other server or user. */
  directoryPath: string;
}

export function createFileStore(options: FileStoreOptions): SyncedFileStore {
  const { api, directoryPath, platform } = options;
  const { clock, cryptography, fileSystem } = platform;
  const { db } = options.store;
  const partialDirectoryPath = `${directoryPath}/partial`;
  const runPerFile = createKeyedQueue();
  // Reading must not write to the database, because it also happens inside transactions.
  const openedKeys = new Set<string>();
  // A screen may still be about to write one of these keys to a record.
  const keysSavedSinceLaunch = new Set<string>();

  const buildPath = (fileKey: string): string => `${directoryPath}/${fileKey}`;

  async function storeNextChunk(
    reference: FileReference,
    maxBytes: number,
    signal?: AbortSignal,
  ): Promise<ChunkResult> {
    const { fileKey } = reference;
    const path = buildPath(fileKey);
    const partialPath = `${partialDirectoryPath}/${fileKey}`;
    const request = { reference, path, partialPath, maxBytes, signal };
    const result = await downloadNextChunk(platform, api, request);
    if (result.isComplete) {
      const byteCount = await fileSystem.getFileSize(path);
      await addLocalFiles(db, [{ fileKey, byteCount, usedOn: null }]);
    }
    return result;
  }

  // Callers that want the same file take turns, and each continues where the other stopped.
  const downloadChunk: SyncedFileStore['downloadChunk'] = (reference, maxBytes, signal) =>
    runPerFile(reference.fileKey, () => storeNextChunk(reference, maxBytes, signal));

  function downloadFile(reference: FileReference): Promise<void> {
    return transferInParts(clock, async (maxBytes) => {
      const { byteCount, isComplete } = await downloadChunk(reference, maxBytes);
      return isComplete ? null : byteCount;
    });
  }

  async function getLocalPath(reference: FileReference): Promise<string> {
    const path = buildPath(reference.fileKey);
    openedKeys.add(reference.fileKey);
    try {
      if (!(await fileSystem.hasFile(path))) await downloadFile(reference);
      return path;
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new AppError(
        'fileUnavailable',
        `${reference.fileKey} is not on the device: ${error.code}`,
      );
    }
  }

  async function deleteFiles(fileKeys: string[]): Promise<void> {
    for (const fileKey of fileKeys) await fileSystem.deleteFile(buildPath(fileKey));
    await removeLocalFiles(db, fileKeys);
  }

  async function deletePartialFiles(keptKeys: string[]): Promise<void> {
    for (const fileKey of await fileSystem.listFiles(partialDirectoryPath)) {
      if (keptKeys.includes(fileKey)) continue;
      await runPerFile(fileKey, () => fileSystem.deleteFile(`${partialDirectoryPath}/${fileKey}`));
    }
  }

  return {
    async saveFile(bytes, extension) {
      checkFileSize(bytes.length);
      const fileKey = buildFileKey(await cryptography.computeSha256(bytes), extension);
      keysSavedSinceLaunch.add(fileKey);
      openedKeys.add(fileKey);
      const path = buildPath(fileKey);
      if (!(await fileSystem.hasFile(path))) await fileSystem.writeFile(path, bytes);
      return fileKey;
    },
    readFile: async (reference) => fileSystem.readFile(await getLocalPath(reference)),
    resolveUri: async (reference) => fileSystem.resolveUri(await getLocalPath(reference)),
    async readChunk(fileKey, offset, maxBytes) {
      const path = buildPath(fileKey);
      const fileSize = await fileSystem.getFileSize(path);
      if (fileSize !== null) {
        return { offset, bytes: await fileSystem.readRange(path, offset, maxBytes), fileSize };
      }
      await removeLocalFiles(db, [fileKey]);
      return null;
    },
    downloadChunk,
    async saveUsage() {
      const fileKeys = [...openedKeys];
      openedKeys.clear();
      await updateLocalFiles(db, fileKeys, { usedOn: toLocalDate(clock.getNow()) });
      for (const fileKey of await listUnmeasuredFiles(db)) {
        const byteCount = (await fileSystem.getFileSize(buildPath(fileKey))) ?? 0;
        await updateLocalFiles(db, [fileKey], { byteCount });
      }
    },
    evictFiles: (fileKeys) => deleteFiles(fileKeys.filter((fileKey) => !openedKeys.has(fileKey))),
    async deleteTemporaryFiles(neededKeys) {
      await deletePartialFiles(neededKeys);
      await fileSystem.clearCache(new Date(clock.getNow().getTime() - CACHE_FILE_DAYS * DAY_MS));
    },
    async deleteUnusedFiles() {
      const unusedKeys = await listUnusedFiles(db);
      await deleteFiles(unusedKeys.filter((fileKey) => !keysSavedSinceLaunch.has(fileKey)));
    },
    async deleteUploadedFiles() {
      const unsentKeys = new Set(await listUnsentFileKeys(db));
      const fileKeys = await fileSystem.listFiles(directoryPath);
      await deleteFiles(fileKeys.filter((fileKey) => !unsentKeys.has(fileKey)));
      await deletePartialFiles([]);
      // The camera, the pickers and sharing leave copies there.
      await fileSystem.clearCache();
    },
  };
}
