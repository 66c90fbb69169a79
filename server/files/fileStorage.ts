import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, type Stats } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AppError } from '../../src/domain/errors/appError';
import { buildFileKey, getFileHash, type FileExtension } from '../../src/domain/files/fileKey';
import type { FileReference } from '../../src/domain/sync/protocol';
import { checkFileSize } from '../../src/domain/sync/recordLimits';
import type { ServerDatabase } from '../database/database';
import { hasRecordFile } from './recordFiles';

const TEMPORARY_FILE_SUFFIX = '.part';
const STORAGE_DIRECTORY_PATTERN = /^[0-9a-f]{2}$/;

export interface FileContext {
  db: ServerDatabase;
  filesDirectory: string;
}

export type FileStorage = Pick<FileContext, 'filesDirectory'>;

export interface StoredFile {
  path: string;
  byteCount: number;
}

/** Stores `bytes` and returns their key. `writer.confirmFiles` then ties them to a record. */
export async function saveFile(
  storage: FileStorage,
  bytes: Uint8Array,
  extension: FileExtension,
): Promise<string> {
  const fileKey = buildFileKey(createHash('sha256').update(bytes).digest('hex'), extension);
  await saveFileStream(storage, fileKey, [bytes]);
  return fileKey;
}

/** Stores the chunks durably if their SHA-256 matches `fileKey`, and nothing otherwise. */
export async function saveFileStream(
  storage: FileStorage,
  fileKey: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): Promise<void> {
  const path = buildStoragePath(storage, fileKey);
  const temporaryPath = buildTemporaryPath(storage, fileKey, randomUUID());
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await pipeline(
      verifyChunks(fileKey, chunks),
      createWriteStream(temporaryPath, { mode: 0o600, flush: true }),
    );
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
  // The rename must survive a power failure, because the device may now delete its copy.
  await syncDirectory(dirname(path));
}

export async function syncDirectory(path: string): Promise<void> {
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

/** Null until the bytes were delivered for this record. It checks no user's rights. */
export async function findRecordFile(
  storage: FileContext,
  file: FileReference,
): Promise<StoredFile | null> {
  return (await hasRecordFile(storage.db, file)) ? findStoredFile(storage, file.fileKey) : null;
}

export async function findStoredFile(
  storage: FileStorage,
  fileKey: string,
): Promise<StoredFile | null> {
  const path = buildStoragePath(storage, fileKey);
  const stats = await findFileStats(path);
  return stats && { path, byteCount: stats.size };
}

export async function findFileStats(path: string): Promise<Stats | null> {
  try {
    return await stat(path);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

function buildStoragePath({ filesDirectory }: FileStorage, fileKey: string): string {
  return join(filesDirectory, fileKey.slice(0, 2), fileKey);
}

export function buildTemporaryPath(
  storage: FileStorage,
  fileKey: string,
  writerId: string,
): string {
  return `${buildStoragePath(storage, fileKey)}.${writerId}${TEMPORARY_FILE_SUFFIX}`;
}

/** The paths of the uploads that are unfinished. */
export async function listTemporaryFiles({ filesDirectory }: FileStorage): Promise<string[]> {
  const paths: string[] = [];
  for (const directoryName of await readdir(filesDirectory)) {
    if (!STORAGE_DIRECTORY_PATTERN.test(directoryName)) continue;
    const directory = join(filesDirectory, directoryName);
    for (const fileName of await readdir(directory)) {
      if (fileName.endsWith(TEMPORARY_FILE_SUFFIX)) paths.push(join(directory, fileName));
    }
  }
  return paths;
}

async function* verifyChunks(
  fileKey: string,
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  const hash = createHash('sha256');
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    checkFileSize(byteCount);
    hash.update(chunk);
    yield chunk;
  }
  if (hash.digest('hex') !== getFileHash(fileKey)) {
    throw new AppError('fileCorrupt', `The SHA-256 of the body does not match ${fileKey}`);
  }
}
