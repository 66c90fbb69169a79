import type { UntypedValues } from '../entities/validation';

export const MAX_HISTORY_ENTRIES = 200;

export interface RecordHistoryEntry {
  version: number;
  action: 'create' | 'update' | 'delete';
  authorKind: 'device' | 'server' | 'import' | 'office' | 'customer';
  userName: string | null;
  /** When the server received the change. */
  changedAt: string;
  /** The changed fields of an update, otherwise empty. */
  before: UntypedValues;
  /** The changed fields of an update, all fields of a creation, and none of a deletion. */
  after: UntypedValues;
}

export interface RecordHistory {
  /** Newest first. Empty if the district has no such record on the server. */
  entries: RecordHistoryEntry[];
  hasOlderEntries: boolean;
}
