import { sql } from 'kysely';
import { uuidSchema } from '../../../src/domain/entities/schemas';
import type { Viewer } from '../access';
import type { Operation } from '../push/pushContext';
import type { LostDeletion } from '../tables';
import type { UnitOfWork } from '../write/unitOfWork';

export function describeDeletion(
  { districtId, userId, role }: Viewer,
  { entity, recordId, deletedIds = [] }: Operation,
  version: number,
): LostDeletion {
  const validIds = deletedIds.filter((id) => uuidSchema.isValidSync(id, { strict: true }));
  const uniqueIds = [...new Set([recordId, ...validIds])];
  return { districtId, userId, role, entity, recordId, version, deletedIds: uniqueIds };
}

/** Keeps a deletion for the copies that devices which missed it may still send. */
export async function saveLostDeletion(unit: UnitOfWork, deletion: LostDeletion): Promise<void> {
  await unit.db.insertInto('lostDeletion').values(deletion).execute();
}

/** The deletions of the record, and those that cascaded to it. */
export function listLostDeletions(unit: UnitOfWork, recordId: string): Promise<LostDeletion[]> {
  return unit.db
    .selectFrom('lostDeletion')
    .selectAll()
    .where('districtId', '=', unit.districtId)
    .where('deletedIds', '@>', sql<string[]>`array[${recordId}]`)
    .execute();
}
