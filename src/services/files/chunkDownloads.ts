import type { ApiClient } from '../../api/apiClient';
import { requestChunkDownload } from '../../api/fileApi';
import { AppError } from '../../domain/errors/appError';
import { getFileHash } from '../../domain/files/fileKey';
import type { Platform } from '../../ports/platform';
import type { ChunkResult, FileReference } from './fileStore';

interface ChunkRequest {
  reference: FileReference;
  /** Where the file is stored once it is complete and verified. */
  path: string;
  partialPath: string;
  maxBytes: number;
  signal?: AbortSignal;
}

/** Continues a download from its partial file, which outlives a dropped connection and the app. */
export async function downloadNextChunk(
  { cryptography, fileSystem }: Pick<Platform, 'cryptography' | 'fileSystem'>,
  api: ApiClient,
  { reference, path, partialPath, maxBytes, signal }: ChunkRequest,
): Promise<ChunkResult> {
  if (await fileSystem.hasFile(path)) return { byteCount: 0, isComplete: true };
  const range = { offset: (await fileSystem.getFileSize(partialPath)) ?? 0, maxBytes };
  const { offset, bytes, fileSize } = await requestChunkDownload(api, reference, range, signal);
  if (offset === 0) await fileSystem.writeFile(partialPath, bytes);
  else await fileSystem.appendToFile(partialPath, bytes);
  if (offset + bytes.length < fileSize) return { byteCount: bytes.length, isComplete: false };

  const { fileKey } = reference;
  const hash = await cryptography.computeSha256(await fileSystem.readFile(partialPath));
  if (hash !== getFileHash(fileKey)) {
    await fileSystem.deleteFile(partialPath);
    throw new AppError('fileCorrupt', `The SHA-256 of the download does not match ${fileKey}`);
  }
  await fileSystem.moveFile(partialPath, path);
  return { byteCount: bytes.length, isComplete: true };
}
