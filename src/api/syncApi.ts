import type { AxiosRequestConfig } from 'axios';
import { AppError } from '../domain/errors/appError';
import { parsePage } from '../domain/sync/pageText';
import {
  buildFilePath,
  type ComparisonRequest,
  type ComparisonResponse,
  type FileReference,
  type FileStatusResponse,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '../domain/sync/protocol';
import type { ApiClient } from './apiClient';

const BASE_TIMEOUT_MS = 20_000;
const PULL_TIMEOUT_MS = 120_000;
const DOWNLOAD_TIMEOUT_MS = 600_000;
// 160 kbit/s, about what EDGE delivers.
const SLOWEST_BYTES_PER_MS = 20;

export function requestPush(api: ApiClient, request: PushRequest): Promise<PushResponse> {
  const timeout = getUploadTimeout(JSON.stringify(request).length);
  return requestJson(api, 'results', { method: 'POST', url: '/sync/push', data: request, timeout });
}

export function requestPull(api: ApiClient, since: string | null): Promise<PullResponse<string>> {
  return requestJson(api, 'since', {
    url: '/sync/pull',
    params: since === null ? {} : { since },
    timeout: PULL_TIMEOUT_MS,
    transformResponse: (text, _headers, status) => (status === 200 ? parsePage(text) : text),
  });
}

export function requestComparison(
  api: ApiClient,
  data: ComparisonRequest,
): Promise<ComparisonResponse> {
  const timeout = PULL_TIMEOUT_MS;
  return requestJson(api, 'resend', { method: 'POST', url: '/sync/compare', data, timeout });
}

export function requestFileStatus(
  api: ApiClient,
  file: FileReference,
): Promise<FileStatusResponse> {
  return requestJson(api, 'isStored', { url: `${buildFilePath(file)}/status` });
}

export function requestUpload(
  api: ApiClient,
  file: FileReference,
  bytes: Uint8Array,
): Promise<FileStatusResponse> {
  return requestJson(api, 'isStored', {
    method: 'PUT',
    url: buildFilePath(file),
    headers: { 'Content-Type': 'application/octet-stream' },
    // A copy, because axios sends the whole buffer behind a view.
    data: new Uint8Array(bytes).buffer,
    timeout: getUploadTimeout(bytes.length),
  });
}

export async function requestDownload(
  api: ApiClient,
  file: FileReference,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const body = await api.sendRequest<ArrayBuffer>({
    url: buildFilePath(file),
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  return new Uint8Array(body);
}

function getUploadTimeout(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / SLOWEST_BYTES_PER_MS);
}

/** A hotel's sign-in page answers with 200 too, and must not count as an acknowledgement. */
async function requestJson<Body extends object>(
  api: ApiClient,
  expectedKey: keyof Body & string,
  config: AxiosRequestConfig,
): Promise<Body> {
  const body = await api.sendRequest<Body | null>(config);
  if (body?.[expectedKey] === undefined) {
    throw new AppError('unexpectedResponse', `The response of ${config.url} has no ${expectedKey}`);
  }
  return body;
}
