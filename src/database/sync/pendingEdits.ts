import type { EntityName } from '../../domain/entities/registry';
import { applyEntityRules, type UntypedValues } from '../../domain/entities/validation';
import { AppError } from '../../domain/errors/appError';
import { checkFinality } from '../../domain/sync/finality';
import { applyFieldMergers } from '../../domain/sync/merge';
import { pickFields } from '../../domain/sync/recordValues';
import { encodeRow } from '../columnCodec';
import type { Database } from '../schema';
import { deleteRow, getValues, saveRow, type UntypedRecord } from './recordRows';
import type { QueuedOperation } from './syncTables';

// A row holds the server's copy of its record with the waiting edits laid over it.

/** Stores `serverCopy` with the record's waiting edits applied. */
export async function saveWithPendingEdits(
  db: Database,
  entity: EntityName,
  serverCopy: UntypedRecord,
): Promise<void> {
  const operations = await listPendingEdits(db, entity, serverCopy.id);
  let values = getValues(serverCopy);
  for (const { sequence, payload } of operations.filter(({ op }) => op === 'upsert')) {
    await db
      .updateTable('syncOp')
      .set(encodeRow({ earlierValues: pickFields(values, Object.keys(payload)) }))
      .where('sequence', '=', sequence)
      .execute();
    values = applyPayload(entity, values, payload);
  }
  if (operations.at(-1)?.op === 'delete') await deleteRow(db, entity, serverCopy.id);
  else await saveRow(db, entity, { ...serverCopy, ...values });
}

/** Returns `row` without the record's waiting edits. */
export async function getServerCopy(
  db: Database,
  entity: EntityName,
  row: UntypedRecord,
): Promise<UntypedRecord> {
  const operations = await listPendingEdits(db, entity, row.id);
  return operations.reduceRight((copy, { earlierValues }) => ({ ...copy, ...earlierValues }), row);
}

export function listPendingEdits(
  db: Database,
  entity: EntityName,
  id: string,
): Promise<QueuedOperation[]> {
  return db
    .selectFrom('syncOp')
    .selectAll()
    .where('entity', '=', entity)
    .where('recordId', '=', id)
    .where('state', '=', 'waiting')
    .where('op', '!=', 'recover')
    .orderBy('sequence')
    .execute();
}

/** Leaves out an edit that is invalid on `values`. It stays queued for the server to decide. */
function applyPayload(
  entity: EntityName,
  values: UntypedValues,
  payload: UntypedValues,
): UntypedValues {
  try {
    checkFinality(entity, values, payload);
    return applyEntityRules(entity, { ...values, ...applyFieldMergers(entity, values, payload) });
  } catch (error) {
    if (error instanceof AppError) return values;
    throw error;
  }
}
