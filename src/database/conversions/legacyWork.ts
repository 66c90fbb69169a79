import { groupItems } from '../../domain/collections/groupItems';
import { splitIntoChunks } from '../../domain/collections/splitIntoChunks';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { deriveDueDates } from '../../domain/dueWork/dueDates';
import {
  deriveLegacyEntries,
  LEGACY_WORK_ENTITIES,
  loadLegacyRecords,
  type LegacyEntry,
  type LegacyRecords,
} from '../../domain/work/legacyEntries';
import { buildVoid } from '../../domain/work/workEntries';
import { getTargetKey } from '../../domain/work/workTargets';
import { listPropertyRecords } from '../queries/records';
import { saveProvisionalRows } from '../sync/provisionalRows';
import { saveRows, type UntypedRecord } from '../sync/recordRows';
import { createRecordWriter, type WriteContext } from '../sync/recordWriter';
import type { QueuedOperation } from '../sync/syncTables';

const PROPERTIES_PER_CHUNK = 500;

/**
 * Derives the work entries of version 1.0's records. Those that the server's migration makes too are
 * provisional. Those that follow from queued operations are queued behind them.
 */
export async function convertLegacyWork(context: WriteContext, userId: string): Promise<void> {
  const { db, clock } = context;
  const properties = await db.selectFrom('property').select('id').execute();
  const operationsByPropertyId = groupItems(
    await listUnsentOperations(context),
    ({ propertyId }) => propertyId ?? '',
  );

  for (const chunk of splitIntoChunks(properties, PROPERTIES_PER_CHUNK)) {
    const ids = chunk.map(({ id }) => id);
    const recordsById = await loadLegacyRecords(ids, (entity) =>
      listPropertyRecords(db, entity, ...ids),
    );
    const changes = [...recordsById].map(([id, records]) =>
      compareWithServer(records, operationsByPropertyId.get(id) ?? []),
    );
    const installations = [...recordsById.values()].flatMap(({ installation }) => installation);
    await saveRows(
      db,
      'installation',
      installations.map((row) => ({ ...row, ...deriveDueDates(row) })),
    );
    await saveProvisionalRows(
      context,
      'workEntry',
      changes.flatMap(({ kept }) => kept),
    );
    // The server may or may not have applied the operations, so a void brings its entry along.
    const removedEntries = changes.flatMap(({ removed }) => removed);
    await createRecordWriter(db, context).createRecords('workEntry', [
      ...changes.flatMap(({ added }) => added),
      ...removedEntries,
      ...removedEntries.map((entry) => buildVoid(entry, userId, clock.getNow().toISOString())),
    ]);
  }
}

/** Newest first. A refused edit has been taken off its record, and a refused new record stays. */
function listUnsentOperations({ db }: WriteContext): Promise<QueuedOperation[]> {
  return db
    .selectFrom('syncOp')
    .selectAll()
    .where('entity', 'in', LEGACY_WORK_ENTITIES)
    .where('op', '!=', 'recover')
    .where((where) => where.or([where('state', '=', 'waiting'), where('isCreate', '=', true)]))
    .orderBy('sequence', 'desc')
    .execute();
}

/** How `operations` change the entries of one property. */
function compareWithServer(
  records: LegacyRecords,
  operations: readonly QueuedOperation[],
): Record<'kept' | 'added' | 'removed', LegacyEntry[]> {
  const entries = deriveLegacyEntries(records, toLocalDate);
  if (operations.length === 0) return { kept: entries, added: [], removed: [] };

  let earlierRecords = records;
  const entriesBeforeDeletions: LegacyEntry[] = [];
  for (const operation of operations) {
    earlierRecords = revertOperation(earlierRecords, operation);
    if (operation.op !== 'delete') continue;
    entriesBeforeDeletions.push(...deriveLegacyEntries(earlierRecords, toLocalDate));
  }
  const serverEntries = deriveLegacyEntries(earlierRecords, toLocalDate);
  const serverIds = new Set(serverEntries.map(({ id }) => id));
  const earlierEntries = new Map(
    [...entriesBeforeDeletions, ...serverEntries].map((entry) => [entry.id, entry]),
  );
  return {
    kept: entries.filter(({ id }) => serverIds.has(id)),
    added: entries.filter(({ id }) => !serverIds.has(id)),
    removed: [...earlierEntries.values()].filter((entry) => !isStillTrue(entry, entries)),
  };
}

/** A stored date that a later one has overwritten still happened. */
function isStillTrue(earlier: LegacyEntry, entries: readonly LegacyEntry[]): boolean {
  const isSuccessor = (entry: LegacyEntry): boolean =>
    getTargetKey(entry) === getTargetKey(earlier) && entry.date > earlier.date;
  return entries.some(
    (entry) => entry.id === earlier.id || (earlier.source === 'typed' && isSuccessor(entry)),
  );
}

function revertOperation(
  records: LegacyRecords,
  { entity, recordId, op, isCreate, earlierValues }: QueuedOperation,
): LegacyRecords {
  // The deletion of any other record takes its entries along, or leaves them standing.
  if (op === 'delete' && entity !== 'visit' && entity !== 'detectorLog') return records;
  const rows: UntypedRecord[] = records[entity as keyof LegacyRecords];
  const row = op === 'delete' ? { id: recordId } : rows.find(({ id }) => id === recordId);
  const earlierRows = row && !isCreate ? [{ ...row, ...earlierValues }] : [];
  return { ...records, [entity]: [...rows.filter(({ id }) => id !== recordId), ...earlierRows] };
}
