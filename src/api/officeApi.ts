import type { Period } from '../domain/dates/period';
import type { DocumentLanguage } from '../domain/entities/district';
import type { ArchiveLink, ArchiveRequest } from '../domain/office/archiveLink';
import type { CalendarFeedStatus, CreatedCalendarFeed } from '../domain/office/calendarFeed';
import type { CreatedOfficeKey, OfficeKey } from '../domain/office/officeKey';
import type { RecordHistory } from '../domain/office/recordHistory';
import type { RecordReference } from '../domain/sync/protocol';
import type { ApiClient } from './apiClient';

export type JournalEntity = 'invoice' | 'payment';

const KEYS_PATH = '/office-keys';
const FEED_PATH = '/calendar-feed';
const JOURNAL_TIMEOUT_MS = 120_000;

export function fetchOfficeKeys(api: ApiClient): Promise<OfficeKey[]> {
  return api.sendRequest({ url: KEYS_PATH });
}

export function requestOfficeKey(api: ApiClient, name: string): Promise<CreatedOfficeKey> {
  return api.sendRequest({ method: 'POST', url: KEYS_PATH, data: { name } });
}

export function requestKeyRevocation(api: ApiClient, keyId: string): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: `${KEYS_PATH}/${keyId}` });
}

export function fetchFeedStatus(api: ApiClient): Promise<CalendarFeedStatus> {
  return api.sendRequest({ url: FEED_PATH });
}

export function requestCalendarFeed(
  api: ApiClient,
  language: DocumentLanguage,
): Promise<CreatedCalendarFeed> {
  return api.sendRequest({ method: 'POST', url: FEED_PATH, data: { language } });
}

export function requestFeedDeletion(api: ApiClient): Promise<void> {
  return api.sendRequest({ method: 'DELETE', url: FEED_PATH });
}

/** As bytes, because decoding the text would drop its byte order mark. */
export async function fetchJournal(
  api: ApiClient,
  entity: JournalEntity,
  period: Period,
): Promise<Uint8Array> {
  const body = await api.sendRequest<ArrayBuffer>({
    url: `/exports/${entity}-journal`,
    params: period,
    responseType: 'arraybuffer',
    timeout: JOURNAL_TIMEOUT_MS,
  });
  return new Uint8Array(body);
}

export function requestArchiveLink(
  api: ApiClient,
  data: ArchiveRequest = { kind: 'district' },
): Promise<ArchiveLink> {
  return api.sendRequest({ method: 'POST', url: '/exports/archive-links', data });
}

export function fetchRecordHistory(
  api: ApiClient,
  { entity, recordId }: RecordReference,
): Promise<RecordHistory> {
  return api.sendRequest({ url: `/history/${entity}/${recordId}` });
}
