import type { Generated } from 'kysely';
import type { SyncOperation } from '../../domain/sync/protocol';

export interface SyncTables {
  syncOp: SyncOperation & { sequence: Generated<number>; attempts: Generated<number> };
}

export const SYNC_JSON_COLUMNS: readonly string[] = ['payload'];
export const SYNC_BOOLEAN_COLUMNS: readonly string[] = [];
