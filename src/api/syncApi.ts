import type { AxiosRequestConfig } from 'axios';
import type { TimeSpan } from '../domain/calendar/timeSpan';
import { AppError } from '../domain/errors/appError';
import { parsePage } from '../domain/sync/pageText';
import {
  type ComparisonRequest,
  type ComparisonResponse,
  type DayResponse,
  type PullQuery,
  type ReceivedPage,
  type PushRequest,
  type PushResponse,
} from '../domain/sync/protocol';
import type { ApiClient } from './apiClient';

const BASE_TIMEOUT_MS = 20_000;
const PULL_TIMEOUT_MS = 120_000;
// 32 kbit/s, to which a carrier throttles a used-up data plan.
const SLOWEST_BYTES_PER_MS = 4;

export function requestPush(api: ApiClient, request: PushRequest): Promise<PushResponse> {
  const timeout = getTransferTimeout(JSON.stringify(request).length);
  return requestJson(api, 'results', { method: 'POST', url: '/sync/push', data: request, timeout });
}

export function requestPull(
  api: ApiClient,
  query: Partial<Omit<PullQuery, 'format'>>,
): Promise<ReceivedPage> {
  return requestPage(api, '/sync/pull', { ...query, format: 'columns' });
}

/** `day` selects the user's appointments by their start. */
export function requestDay(api: ApiClient, day: TimeSpan): Promise<DayResponse> {
  return requestPage(api, '/sync/pull/day', day);
}

function requestPage<Page extends ReceivedPage>(
  api: ApiClient,
  url: string,
  params: object,
): Promise<Page> {
  return requestJson<Page>(api, 'since', {
    url,
    params,
    timeout: PULL_TIMEOUT_MS,
    // A response that breaks off has a status, but no text.
    transformResponse: (text, _headers, status) =>
      status === 200 && text ? parsePage(text) : text,
  });
}

export function requestComparison(
  api: ApiClient,
  data: ComparisonRequest,
): Promise<ComparisonResponse> {
  const timeout = PULL_TIMEOUT_MS;
  return requestJson(api, 'resend', { method: 'POST', url: '/sync/compare', data, timeout });
}

export function getTransferTimeout(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / SLOWEST_BYTES_PER_MS);
}

/** A hotel's sign-in page answers with 200 too, and must not count as an acknowledgement. */
export async function requestJson<Body extends object>(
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
