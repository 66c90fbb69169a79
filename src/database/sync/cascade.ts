import type { EntityName } from '../../domain/entities/registry';
import { checkDeletable, isFinalRecord } from '../../domain/sync/finality';
import { listDependentFields } from '../../domain/sync/references';
import type { Database } from '../schema';
import { buildValueList, saveRow, type UntypedRecord } from './recordRows';

/** Deletes the rows and follows each reference's `onDelete` rule, without queueing anything. */
export async function deleteWithDependants(
  db: Database,
  entity: EntityName,
  records: UntypedRecord[],
  rootEntity = entity,
): Promise<void> {
  if (records.length === 0) return;
  for (const record of records) checkDeletable(rootEntity, entity, record);
  const ids = buildValueList(records.map(({ id }) => id));
  await db.deleteFrom(entity).where('id', 'in', ids).execute();

  for (const field of listDependentFields(entity)) {
    const dependants = await db
      .selectFrom(field.entity)
      .selectAll()
      .where(db.dynamic.ref(field.name), 'in', ids)
      .execute();
    if (field.onDelete === 'cascade') {
      await deleteWithDependants(db, field.entity, dependants, rootEntity);
      continue;
    }
    for (const dependant of dependants.filter((record) => !isFinalRecord(field.entity, record))) {
      await saveRow(db, field.entity, { ...dependant, [field.name]: null });
    }
  }
}
