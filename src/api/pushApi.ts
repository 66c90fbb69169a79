import { LONG_POLL_SECONDS, type AppointmentEventBatch } from '../domain/push/appointmentEvent';
import type { ApiClient } from './apiClient';

const EVENTS_PATH = '/push/events';
const LONG_POLL_TIMEOUT_MS = (LONG_POLL_SECONDS + 10) * 1000;

export function fetchEvents(api: ApiClient, after: number): Promise<AppointmentEventBatch> {
  return api.sendRequest({ url: EVENTS_PATH, params: { after } });
}

/** The server answers as soon as there are events, or with none after `LONG_POLL_SECONDS`. */
export function waitForEvents(
  api: ApiClient,
  after: number,
  signal: AbortSignal,
): Promise<AppointmentEventBatch> {
  return api.sendRequest({
    url: EVENTS_PATH,
    params: { after, waitSeconds: LONG_POLL_SECONDS },
    timeout: LONG_POLL_TIMEOUT_MS,
    signal,
  });
}
