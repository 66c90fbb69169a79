import { SECRET_FIELDS } from '../../src/domain/entities/notice';
import type { UntypedValues } from '../../src/domain/entities/validation';
import {
  MAX_HISTORY_ENTRIES,
  type RecordHistory,
  type RecordHistoryEntry,
} from '../../src/domain/office/recordHistory';
import type { RecordReference } from '../../src/domain/sync/protocol';
import { omitFields, pickFields } from '../../src/domain/sync/recordValues';
import type { ServerDatabase } from '../database/database';
import type { WriteAction } from '../sync/tables';
import { RecordCache } from '../sync/write/recordCache';

/** The table holds earlier values only, so the later ones are found by undoing each change. */
export async function readRecordHistory(
  db: ServerDatabase,
  districtId: string,
  { entity, recordId }: RecordReference,
): Promise<RecordHistory> {
  const state = await new RecordCache(db).findState(entity, recordId);
  if (state?.districtId !== districtId) return { entries: [], hasOlderEntries: false };

  const rows = await db
    .selectFrom('history')
    .leftJoin('user', 'user.id', 'history.userId')
    .select(['history.version', 'action', 'authorKind', 'user.name as userName'])
    .select(['changedAt', 'earlierValues'])
    .where('entity', '=', entity)
    .where('recordId', '=', recordId)
    .where('history.version', '<=', state.version)
    .orderBy('history.version', 'desc')
    .limit(MAX_HISTORY_ENTRIES + 1)
    .execute();

  const entries: RecordHistoryEntry[] = [];
  let laterValues = state.values;
  for (const { earlierValues, changedAt, ...row } of rows.slice(0, MAX_HISTORY_ENTRIES)) {
    const change = describeChange(row.action, earlierValues, laterValues);
    entries.push({ ...row, changedAt: changedAt.toISOString(), ...change });
    laterValues = { ...laterValues, ...earlierValues };
  }
  return { entries, hasOlderEntries: rows.length > entries.length };
}

function describeChange(
  action: WriteAction,
  earlierValues: UntypedValues,
  laterValues: UntypedValues,
): Pick<RecordHistoryEntry, 'before' | 'after'> {
  if (action === 'create') return { before: {}, after: omitFields(laterValues, SECRET_FIELDS) };
  if (action === 'delete') return { before: {}, after: {} };
  return { before: earlierValues, after: pickFields(laterValues, Object.keys(earlierValues)) };
}
