import type { EntityRecord } from '../../domain/entities/registry';
import type { Database } from '../schema';

/** The latest log entry of each detector of a property, by detector id. */
export async function mapLatestDetectorLogs(
  db: Database,
  propertyId: string,
): Promise<Map<string, EntityRecord<'detectorLog'>>> {
  const logs = await db
    .selectFrom('detectorLog')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  return new Map(logs.map((log) => [log.detectorId, log]));
}

/** The stored documents of a property, or those of the district if `propertyId` is null. */
export function listDocuments(
  db: Database,
  propertyId: string | null,
): Promise<EntityRecord<'document'>[]> {
  return db.selectFrom('document').selectAll().where('propertyId', 'is', propertyId).execute();
}
