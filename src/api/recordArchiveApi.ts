import type { ArchivePage } from '../domain/recordArchive/recordArchive';
import type { RecordReference } from '../domain/sync/protocol';
import type { ApiClient } from './apiClient';

export function fetchArchivePage(api: ApiClient, search: string): Promise<ArchivePage> {
  return api.sendRequest({ url: '/record-archive', params: { search } });
}

export function requestRestoration(
  api: ApiClient,
  { entity, recordId }: RecordReference,
): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: '/record-archive/restorations',
    data: { entity, recordId },
  });
}
