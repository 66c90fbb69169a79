import { v5 as createNameBasedUuid } from 'uuid';

/**
 * The id of a record that exists at most once per parent and `key`. Two devices that both
 * create it offline then write the same record.
 */
export function deriveRecordId(parentId: string, key: string): string {
  return createNameBasedUuid(`kehrtag:${parentId}/${key}`, createNameBasedUuid.URL);
}
