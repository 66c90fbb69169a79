import { ENTITY_NAMES, type EntityName } from '../../domain/entities/registry';
import type { UntypedValues } from '../../domain/entities/validation';
import type { RecordCounts } from '../../domain/recordArchive/recordArchive';
import { listReferencesFrom } from '../../domain/sync/references';
import type { Database } from '../schema';
import { listPropertyRecords, type PropertyChildName } from './records';

/** How many records of each entity the deletion of a property or one of its records would take. */
export async function countDependents(
  db: Database,
  propertyId: string,
  root: { entity: EntityName; recordId: string },
): Promise<RecordCounts> {
  const deletedIds = new Set<unknown>([root.recordId]);
  const counts: RecordCounts = {};
  // An entity follows those that it refers to, so one pass reaches every level.
  for (const entity of ENTITY_NAMES) {
    const parentFields = listReferencesFrom(entity).filter(
      ({ target, onDelete }) =>
        onDelete === 'cascade' && (target === root.entity || target in counts),
    );
    if (parentFields.length === 0) continue;
    const records: UntypedValues[] = await listPropertyRecords(
      db,
      entity as PropertyChildName,
      propertyId,
    );
    const dependents = records.filter((record) =>
      parentFields.some(({ name }) => deletedIds.has(record[name])),
    );
    for (const { id } of dependents) deletedIds.add(id);
    if (dependents.length > 0) counts[entity] = dependents.length;
  }
  return counts;
}
