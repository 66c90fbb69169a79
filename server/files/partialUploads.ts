import { constants, createReadStream } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { AppError } from '../../src/domain/errors/appError';
import { buildTemporaryPath, findFileStats, saveFileStream, type FileStorage } from './fileStorage';

/** The bytes that one device has sent of a file. No other device can continue or complete them. */
export interface PartialUpload {
  fileKey: string;
  deviceId: string;
}

interface Chunk {
  offset: number;
  /** The size of the whole file. */
  size: number;
  body: AsyncIterable<Uint8Array>;
}

export async function countReceivedBytes(
  storage: FileStorage,
  { fileKey, deviceId }: PartialUpload,
): Promise<number> {
  return (await findFileStats(buildTemporaryPath(storage, fileKey, deviceId)))?.size ?? 0;
}

/**
 * Keeps what arrives, also if the connection drops. It writes by position, so a request that is
 * repeated or delayed changes nothing.
 */
export async function saveChunk(
  storage: FileStorage,
  { fileKey, deviceId }: PartialUpload,
  { offset, size, body }: Chunk,
): Promise<void> {
  const path = buildTemporaryPath(storage, fileKey, deviceId);
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const file = await open(path, constants.O_WRONLY | constants.O_CREAT, 0o600);
  try {
    let position = offset;
    for await (const bytes of body) {
      if (position + bytes.length > size) {
        throw new AppError('invalidRequest', `The body at offset ${offset} exceeds size ${size}`);
      }
      await file.write(bytes, 0, bytes.length, position);
      position += bytes.length;
    }
  } finally {
    await file.close();
  }
}

/** Stores a verified copy, because a stalled request may still be able to write to the original. */
export async function completeUpload(
  storage: FileStorage,
  { fileKey, deviceId }: PartialUpload,
): Promise<void> {
  const path = buildTemporaryPath(storage, fileKey, deviceId);
  try {
    await saveFileStream(storage, fileKey, readChunks(path));
  } finally {
    await rm(path, { force: true });
  }
}

/** Opens the file on the first read, so that a failure to open it reaches the reader. */
async function* readChunks(path: string): AsyncGenerator<Uint8Array> {
  yield* createReadStream(path);
}
