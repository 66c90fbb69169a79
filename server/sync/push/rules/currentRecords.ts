import { sql } from 'kysely';
import type { EntityName, EntityRecord } from '../../../../src/domain/entities/registry';
import { selectRecords } from '../../recordQueries';
import { isDeleted, toRecord } from '../../write/recordState';
import type { UnitOfWork } from '../../write/unitOfWork';

/** A property's records of one entity, with the unit's unsaved changes. It reads only that table. */
export async function listCurrentRecords<Name extends EntityName>(
  unit: UnitOfWork,
  entity: Name,
  propertyId: string,
): Promise<EntityRecord<Name>[]> {
  const rows = await selectRecords<EntityName>(unit.db, entity)
    .where(sql<boolean>`"propertyId" = ${propertyId}`)
    .execute();
  const recordsById = new Map<string, unknown>(rows.map((row) => [row.id, row]));
  for (const { after } of unit.transitions) {
    if (after.entity !== entity || after.values.propertyId !== propertyId) continue;
    if (isDeleted(after)) recordsById.delete(after.recordId);
    else recordsById.set(after.recordId, toRecord(after));
  }
  return [...recordsById.values()] as EntityRecord<Name>[];
}
