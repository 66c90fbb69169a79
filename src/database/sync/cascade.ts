import type { EntityName } from '../../domain/entities/registry';
import { checkDeletable, isFinalRecord } from '../../domain/sync/finality';
import { listDependentFields } from '../../domain/sync/references';
import type { Database } from '../schema';
import { buildValueList, saveRow, type UntypedRecord } from './recordRows';

/** Deletes the rows and follows each reference's `onDelete` rule. Returns every deleted id. */
export async function deleteWithDependents(
  db: Database,
  entity: EntityName,
  records: UntypedRecord[],
  rootEntity = entity,
): Promise<string[]> {
  if (records.length === 0) return [];
  for (const record of records) checkDeletable(rootEntity, entity, record);
  let deletedIds = records.map(({ id }) => id);
  const ids = buildValueList(deletedIds);
  await db.deleteFrom(entity).where('id', 'in', ids).execute();

  for (const field of listDependentFields(entity)) {
    const dependents = await db
      .selectFrom(field.entity)
      .selectAll()
      .where(db.dynamic.ref(field.name), 'in', ids)
      .execute();
    if (field.onDelete === 'cascade') {
      const dependentIds = await deleteWithDependents(db, field.entity, dependents, rootEntity);
      deletedIds = deletedIds.concat(dependentIds);
      continue;
    }
    for (const dependent of dependents.filter((record) => !isFinalRecord(field.entity, record))) {
      await saveRow(db, field.entity, { ...dependent, [field.name]: null });
    }
  }
  return deletedIds;
}
