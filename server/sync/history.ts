import { sql } from 'kysely';
import type { UntypedValues } from '../../src/domain/entities/validation';
import type { RecordReference } from '../../src/domain/sync/protocol';
import { expandMergeGroups, omitFields } from '../../src/domain/sync/recordValues';
import type { ServerDatabase } from '../database/database';
import { buildRecordKey, type RecordState } from './write/recordState';
import type { HistoryEntry } from './write/saveTransitions';

/** Entries by record key, oldest first. */
export type HistoryByRecord = Map<string, HistoryEntry[]>;

/** Reads each record's entries above `baseVersion` in one query. */
export async function loadHistory(
  db: ServerDatabase,
  ranges: (RecordReference & { baseVersion: number })[],
): Promise<HistoryByRecord> {
  const history: HistoryByRecord = new Map();
  if (ranges.length === 0) return history;
  const rangesJson = JSON.stringify(ranges, ['entity', 'recordId', 'baseVersion']);
  const { rows } = await sql<HistoryEntry>`
    select history.*
    from (
      select entity, "recordId", min("baseVersion") as "baseVersion"
      from json_to_recordset(${rangesJson}) as (entity text, "recordId" text, "baseVersion" integer)
      group by entity, "recordId"
    ) as requested
    join history using (entity, "recordId")
    where history.version > requested."baseVersion"
    order by history.version`.execute(db);
  for (const row of rows) {
    const entries = history.get(buildRecordKey(row)) ?? [];
    entries.push(row);
    history.set(buildRecordKey(row), entries);
  }
  return history;
}

/** For each field that another writer changed last, the value that the device had seen. */
export function findBaseValues(
  state: RecordState,
  entries: HistoryEntry[],
  deviceId: string,
): UntypedValues {
  let baseValues: UntypedValues = {};
  for (const [index, entry] of entries.entries()) {
    if (entry.action === 'delete') continue;
    // The first creation sets every field. A later one brings back the values of a tombstone.
    const isFirstCreation = entry.action === 'create' && index === 0;
    const earlierValues = isFirstCreation ? state.values : entry.earlierValues;
    baseValues = isOwnEntry(entry, deviceId)
      ? omitFields(baseValues, expandMergeGroups(state.entity, Object.keys(earlierValues)))
      : { ...earlierValues, ...baseValues };
  }
  return baseValues;
}

/** A recovered copy also carries the changes that the device had pulled from others. */
export function isOwnEntry(entry: HistoryEntry, deviceId: string): boolean {
  return entry.deviceId === deviceId && entry.recovery === null;
}
