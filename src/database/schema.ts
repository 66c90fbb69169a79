import type { Kysely, RawBuilder } from 'kysely';
import type { EntityTables } from '../domain/entities/registry';
import type { RunItemRow } from '../domain/letterRuns/runItem';
import type { SyncTables } from './sync/syncTables';

export interface DeviceSchema extends EntityTables, SyncTables {
  /** Values that stay on this device, such as form drafts, remembered filters and counters. */
  localValue: { key: string; json: string };
  runItem: RunItemRow;
}

export type TableName = keyof DeviceSchema;

/** Decodes boolean and JSON columns by name, so a query must not give them another alias. */
export type Database = Kysely<DeviceSchema>;

/** A fragment of raw SQL. */
export type Sql = RawBuilder<unknown>;
