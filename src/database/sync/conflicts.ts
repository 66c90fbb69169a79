import { getEntity, type EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import { expandMergeGroups, listChangedFields, pickFields } from '../../domain/sync/recordValues';
import { encodeRow } from '../columnCodec';
import { findRecord } from '../queries/records';
import type { Database } from '../schema';
import { listPendingEdits } from './pendingEdits';
import type { QueuedOperation, SyncConflict } from './syncTables';

/** A conflict with each side's newest values. */
export interface CurrentConflict extends SyncConflict {
  /** What this device overwrote, if another writer has changed the fields again since. */
  supersededValues: UntypedValues | null;
}

/** One conflict per field or merge group, so that the user decides each on its own. */
export async function saveConflicts(
  db: Database,
  { entity, recordId, propertyId, address, createdAt, payload }: QueuedOperation,
  overwritten: UntypedValues,
): Promise<void> {
  const remainingFields = new Set(Object.keys(overwritten).filter((name) => name in payload));
  for (const name of remainingFields) {
    const group = expandMergeGroups(entity, [name]);
    group.forEach((member) => remainingFields.delete(member));
    const values = {
      myValues: pickFields(payload, group),
      theirValues: pickFields(overwritten, group),
    };
    await db
      .insertInto('syncConflict')
      .values({ entity, recordId, propertyId, address, createdAt, ...encodeRow(values) })
      .execute();
  }
}

export async function listConflictedIds(db: Database): Promise<string[]> {
  const rows = await db.selectFrom('syncConflict').select('recordId').execute();
  return rows.map(({ recordId }) => recordId);
}

/** Applies an acknowledged edit to its record's conflicts. Entering their values resolves one. */
export async function updateMyValues(
  db: Database,
  { entity, recordId, op, payload }: QueuedOperation,
): Promise<void> {
  if (op !== 'upsert') return;
  const conflicts = await db
    .selectFrom('syncConflict')
    .selectAll()
    .where('entity', '=', entity)
    .where('recordId', '=', recordId)
    .execute();
  for (const conflict of conflicts) {
    const myValues = overlayValues(conflict.myValues, payload);
    if (hasDifference(entity, myValues, conflict.theirValues)) {
      await db
        .updateTable('syncConflict')
        .set(encodeRow({ myValues }))
        .where('id', '=', conflict.id)
        .execute();
    } else {
      await db.deleteFrom('syncConflict').where('id', '=', conflict.id).execute();
    }
  }
}

export async function getCurrentConflict(
  db: Database,
  conflict: SyncConflict,
): Promise<CurrentConflict> {
  const { entity, recordId, theirValues } = conflict;
  let { myValues } = conflict;
  for (const { payload } of await listPendingEdits(db, entity, recordId)) {
    myValues = overlayValues(myValues, payload);
  }
  const storedValues = overlayValues(myValues, (await findRecord(db, entity, recordId)) ?? {});
  return hasDifference(entity, myValues, storedValues)
    ? { ...conflict, myValues, theirValues: storedValues, supersededValues: theirValues }
    : { ...conflict, myValues, supersededValues: null };
}

/** Replaces those of `values` that `newerValues` has, and adds none. */
function overlayValues(values: UntypedValues, newerValues: UntypedValues): UntypedValues {
  return { ...values, ...pickFields(newerValues, Object.keys(values)) };
}

/** Ignores a field with a merger, which holds the values of both sides. */
function hasDifference(entity: EntityName, left: UntypedValues, right: UntypedValues): boolean {
  const { fieldMergers = {} } = getEntity(entity);
  return listChangedFields(left, right).some((name) => !(name in fieldMergers));
}
