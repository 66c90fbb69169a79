import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

/** Newest first. */
export function listMeasurements(
  db: Database,
  propertyId: string,
): Promise<EntityRecord<'measurement'>[]> {
  return db
    .selectFrom('measurement')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .orderBy('takenAt', 'desc')
    .execute();
}
