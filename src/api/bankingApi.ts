import type { LineAssignment, OpenLine, StatementResult } from '../domain/banking/statements';
import { MINUTE_MS } from '../domain/dates/durations';
import type { Period } from '../domain/dates/period';
import type { ApiClient } from './apiClient';

const BATCHES_PATH = '/banking/debit-batches';
const BOOKINGS_PATH = '/banking/bookings';
const TIMEOUT_MS = 3 * MINUTE_MS;

export function requestDebitBatch(api: ApiClient, invoiceIds: string[]): Promise<{ id: string }> {
  return postJson(api, BATCHES_PATH, { invoiceIds });
}

export function fetchDebitFile(api: ApiClient, batchId: string): Promise<Uint8Array> {
  return fetchBytes(api, `${BATCHES_PATH}/${batchId}/file`);
}

export function requestBatchWithdrawal(api: ApiClient, batchId: string): Promise<void> {
  return postJson(api, `${BATCHES_PATH}/${batchId}/withdrawal`, {});
}

export function uploadStatement(api: ApiClient, content: ArrayBuffer): Promise<StatementResult> {
  return api.sendRequest({
    method: 'POST',
    url: '/banking/statements',
    headers: { 'Content-Type': 'application/octet-stream' },
    data: content,
    timeout: TIMEOUT_MS,
  });
}

export function requestBookings(api: ApiClient, assignments: LineAssignment[]): Promise<void> {
  return postJson(api, BOOKINGS_PATH, { assignments });
}

export function requestBookingVoid(api: ApiClient, bookingId: string): Promise<OpenLine> {
  return postJson(api, `${BOOKINGS_PATH}/${bookingId}/void`, {});
}

export function fetchDatevArchive(api: ApiClient, period: Period): Promise<Uint8Array> {
  return fetchBytes(api, '/exports/datev', period);
}

function postJson<Body>(api: ApiClient, url: string, data: object): Promise<Body> {
  return api.sendRequest({ method: 'POST', url, data, timeout: TIMEOUT_MS });
}

async function fetchBytes(api: ApiClient, url: string, params?: object): Promise<Uint8Array> {
  const config = { url, params, responseType: 'arraybuffer', timeout: TIMEOUT_MS } as const;
  return new Uint8Array(await api.sendRequest<ArrayBuffer>(config));
}
