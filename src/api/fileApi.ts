import { AppError } from '../domain/errors/appError';
import {
  buildFilePath,
  type FileReference,
  type FileStatusResponse,
} from '../domain/sync/protocol';
import type { ApiClient } from './apiClient';
import { getTransferTimeout, requestJson } from './syncApi';

export interface FileChunk {
  offset: number;
  bytes: Uint8Array;
  fileSize: number;
}

const PARTIAL_CONTENT_STATUS = 206;
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-\d+\/(\d+)$/;

export function requestFileStatus(
  api: ApiClient,
  file: FileReference,
): Promise<FileStatusResponse> {
  return requestJson(api, 'isStored', { url: `${buildFilePath(file)}/status` });
}

export function requestChunkUpload(
  api: ApiClient,
  file: FileReference,
  { offset, bytes, fileSize }: FileChunk,
): Promise<FileStatusResponse> {
  return requestJson(api, 'isStored', {
    method: 'PATCH',
    url: buildFilePath(file),
    params: { offset, size: fileSize },
    headers: { 'Content-Type': 'application/octet-stream' },
    // A copy, because axios sends the whole buffer behind a view.
    data: new Uint8Array(bytes).buffer,
    timeout: getTransferTimeout(bytes.length),
  });
}

/** Returns the whole file if the server or a proxy ignores the range. */
export async function requestChunkDownload(
  api: ApiClient,
  file: FileReference,
  { offset, maxBytes }: { offset: number; maxBytes: number },
  signal?: AbortSignal,
): Promise<FileChunk> {
  let contentRange: string | undefined;
  const body = await api.sendRequest<ArrayBuffer>({
    url: buildFilePath(file),
    headers: { Range: `bytes=${offset}-${offset + maxBytes - 1}` },
    responseType: 'arraybuffer',
    timeout: getTransferTimeout(maxBytes),
    signal,
    transformResponse(data: ArrayBuffer, headers, status) {
      if (status === PARTIAL_CONTENT_STATUS) contentRange = String(headers['content-range']);
      return data;
    },
  });
  const bytes = new Uint8Array(body);
  if (contentRange === undefined) return { offset: 0, bytes, fileSize: bytes.length };

  const match = CONTENT_RANGE_PATTERN.exec(contentRange);
  if (!match || Number(match[1]) !== offset) {
    throw new AppError('unexpectedResponse', `Content-Range ${contentRange} is not from ${offset}`);
  }
  // On Android, a body that a dropped connection cuts off arrives shorter and without an error.
  if (bytes.length === 0) throw new AppError('serverUnreachable', `${contentRange} has no body`);
  return { offset, bytes, fileSize: Number(match[2]) };
}
