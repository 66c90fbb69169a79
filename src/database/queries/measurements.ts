import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';
import { listPropertyRecords } from './records';

/** Newest first. */
export async function listMeasurements(
  db: Database,
  propertyId: string,
): Promise<EntityRecord<'measurement'>[]> {
  const measurements = await listPropertyRecords(db, 'measurement', propertyId);
  return measurements.sort(
    (first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt),
  );
}
