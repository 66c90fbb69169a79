import type { ApiClient } from '../../api/apiClient';
import { requestDownload } from '../../api/syncApi';
import type { Store } from '../../database/store';
import {
  addLocalFiles,
  listUnsentFileKeys,
  listUnusedFiles,
  removeLocalFiles,
} from '../../database/sync/fileQueries';
import { AppError } from '../../domain/errors/appError';
import { buildFileKey, getFileHash } from '../../domain/files/fileKey';
import { checkFileSize } from '../../domain/sync/recordLimits';
import type { Platform } from '../../ports/platform';
import type { FileReference, SyncedFileStore } from './fileStore';

interface FileStoreOptions {
  platform: Pick<Platform, 'cryptography' | 'fileSystem'>;
  store: Pick<Store, 'db'>;
  api: ApiClient;
  /** Used by no other server or user. */
  directoryPath: string;
}

export function createFileStore(options: FileStoreOptions): SyncedFileStore {
  const { api, directoryPath } = options;
  const { cryptography, fileSystem } = options.platform;
  const { db } = options.store;
  const runningDownloads = new Map<string, Promise<void>>();
  // A screen may still be about to write one of these keys to a record.
  const keysSavedSinceLaunch = new Set<string>();

  const buildPath = (fileKey: string): string => `${directoryPath}/${fileKey}`;

  async function fetchFile(reference: FileReference, signal?: AbortSignal): Promise<void> {
    const { fileKey } = reference;
    if (!(await fileSystem.hasFile(buildPath(fileKey)))) {
      const bytes = await requestDownload(api, reference, signal);
      if ((await cryptography.computeSha256(bytes)) !== getFileHash(fileKey)) {
        throw new AppError('fileCorrupt', `The SHA-256 of the download does not match ${fileKey}`);
      }
      await fileSystem.writeFile(buildPath(fileKey), bytes);
    }
    await addLocalFiles(db, [fileKey]);
  }

  function downloadFile(reference: FileReference, signal?: AbortSignal): Promise<void> {
    const { fileKey } = reference;
    const download =
      runningDownloads.get(fileKey) ??
      fetchFile(reference, signal).finally(() => runningDownloads.delete(fileKey));
    runningDownloads.set(fileKey, download);
    return download;
  }

  async function getLocalPath(reference: FileReference): Promise<string> {
    const path = buildPath(reference.fileKey);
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

  return {
    async saveFile(bytes, extension) {
      checkFileSize(bytes.length);
      const fileKey = buildFileKey(await cryptography.computeSha256(bytes), extension);
      keysSavedSinceLaunch.add(fileKey);
      const path = buildPath(fileKey);
      if (!(await fileSystem.hasFile(path))) await fileSystem.writeFile(path, bytes);
      return fileKey;
    },
    readFile: async (reference) => fileSystem.readFile(await getLocalPath(reference)),
    resolveUri: async (reference) => fileSystem.resolveUri(await getLocalPath(reference)),
    async readLocalFile(fileKey) {
      const path = buildPath(fileKey);
      if (await fileSystem.hasFile(path)) return fileSystem.readFile(path);
      await removeLocalFiles(db, [fileKey]);
      return null;
    },
    downloadFile,
    async deleteUnusedFiles() {
      const unusedKeys = await listUnusedFiles(db);
      await deleteFiles(unusedKeys.filter((fileKey) => !keysSavedSinceLaunch.has(fileKey)));
    },
    async deleteUploadedFiles() {
      const unsentKeys = new Set(await listUnsentFileKeys(db));
      const fileKeys = await fileSystem.listFiles(directoryPath);
      await deleteFiles(fileKeys.filter((fileKey) => !unsentKeys.has(fileKey)));
      // The camera, the pickers and sharing leave copies there.
      await fileSystem.clearCache();
    },
  };
}
