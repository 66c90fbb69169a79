import type { EntityName } from '../../domain/entities/registry';
import { checkDeletable, isFinalRecord } from '../../domain/sync/finality';
import { listDependentFields } from '../../domain/sync/references';
import type { Database } from '../schema';
import { buildValueList, saveRow, type UntypedRecord } from './recordRows';

/** Deletes the rows and follows each reference's `onDelete` rule. Returns every deleted record. */
export async function deleteWithDependents(
  db: Database,
  entity: EntityName,
  records: UntypedRecord[],
  rootEntity = entity,
): Promise<UntypedRecord[]> {
  if (records.length === 0) return [];
  for (const record of records) checkDeletable(rootEntity, entity, record);
  let deletedRecords = records;
  const ids = buildValueList(records.map(({ id }) => id));
  await db.deleteFrom(entity).where('id', 'in', ids).execute();

  for (const field of listDependentFields(entity)) {
    const dependents = await db
      .selectFrom(field.entity)
      .selectAll()
      .where(db.dynamic.ref(field.name), 'in', ids)
      .execute();
    if (field.onDelete === 'cascade') {
      const cascaded = await deleteWithDependents(db, field.entity, dependents, rootEntity);
      deletedRecords = deletedRecords.concat(cascaded);
      continue;
    }
    for (const dependent of dependents.filter((record) => !isFinalRecord(field.entity, record))) {
      await saveRow(db, field.entity, { ...dependent, [field.name]: null });
    }
  }
  return deletedRecords;
}
