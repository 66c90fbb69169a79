import type { ApiClient } from '../../api/apiClient';
import { MINUTE_MS } from '../../domain/dates/durations';
import type { ColumnMapping } from '../../domain/import/importFields';
import { checkImportFileSize } from '../../domain/import/importLimits';
import type { ImportPreview, ImportRun } from '../../domain/import/importProtocol';
import type { Platform } from '../../ports/platform';

// File providers disagree on a CSV file's media type, and the server checks the content anyway.
const ALL_MEDIA_TYPES = ['*/*'];
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

export interface ListFile {
  name: string;
  content: ArrayBuffer;
}

/** Returns null if the user cancels. */
export async function pickListFile({
  documentPicker,
  fileSystem,
}: Pick<Platform, 'documentPicker' | 'fileSystem'>): Promise<ListFile | null> {
  const picked = await documentPicker.pickDocument(ALL_MEDIA_TYPES);
  if (!picked) return null;
  checkImportFileSize(picked.sizeInBytes ?? 0);
  const bytes = await fileSystem.readUri(picked.uri);
  checkImportFileSize(bytes.length);
  return { name: picked.name, content: new Uint8Array(bytes).buffer };
}

/** Without `mapping`, the server recognises the columns. */
export function fetchImportPreview(
  api: ApiClient,
  file: ListFile,
  mapping?: ColumnMapping,
): Promise<ImportPreview> {
  return uploadList(api, '/imports/preview', file, mapping);
}

export function startImportRun(
  api: ApiClient,
  file: ListFile,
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
  file: ListFile,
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
