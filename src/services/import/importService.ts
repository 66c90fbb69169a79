import type { ApiClient } from '../../api/apiClient';
import { MINUTE_MS } from '../../domain/dates/durations';
import type { ColumnMapping } from '../../domain/import/importFields';
import type { ImportPreview, ImportRun } from '../../domain/import/importProtocol';
import type { UploadFile } from '../files/fileExchange';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Without `mapping`, the server recognises the columns. */
export function fetchImportPreview(
  api: ApiClient,
  file: UploadFile,
  mapping?: ColumnMapping,
): Promise<ImportPreview> {
  return uploadList(api, '/imports/preview', file, mapping);
}

export function startImportRun(
  api: ApiClient,
  file: UploadFile,
  mapping: ColumnMapping,
): Promise<ImportRun> {
  return uploadList(api, '/imports', file, mapping);
}

export function fetchLatestImportRun(api: ApiClient): Promise<ImportRun> {
  return api.sendRequest({ url: '/imports/latest' });
}

function uploadList<Body>(
  api: ApiClient,
  url: string,
  file: UploadFile,
  mapping: ColumnMapping | undefined,
): Promise<Body> {
  return api.sendRequest({
    method: 'POST',
    url,
    params: { columns: mapping?.join(',') },
    headers: { 'Content-Type': 'application/octet-stream' },
    data: file.content,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
