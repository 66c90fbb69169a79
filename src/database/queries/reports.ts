import { sql } from 'kysely';
import type { EntityRecord } from '../../domain/entities/registry';
import { isStricterVerdict, type Verdict } from '../../domain/measurement/assess';
import type { Database } from '../schema';

/** The latest log entry of each detector of a property up to `lastDate`, by detector id. */
export async function mapLatestDetectorLogs(
  db: Database,
  propertyId: string,
  lastDate: string,
): Promise<Map<string, EntityRecord<'detectorLog'>>> {
  const logs = await db
    .selectFrom('detectorLog')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('date', '<=', lastDate)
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

/** The certificates with too lenient a verdict that `userId` made, or whose property they hold. */
export async function listOutdatedCertificates(
  db: Database,
  userId: string,
): Promise<{ id: string; measurementId: string }[]> {
  // The cross join makes SQLite start at the index `measurement_notPassed`.
  const rows = await db
    .selectFrom('measurement')
    .crossJoin('document')
    .innerJoin('property', 'property.id', 'document.propertyId')
    .select(['document.id', 'document.verdict as shownVerdict'])
    .select(['measurement.id as measurementId', 'measurement.verdict'])
    .where('measurement.verdict', '!=', sql.lit<Verdict>('pass'))
    .whereRef('document.propertyId', '=', 'measurement.propertyId')
    .whereRef('document.sourceId', '=', 'measurement.id')
    .whereRef('document.verdict', '!=', 'measurement.verdict')
    .where((builder) =>
      builder('document.userId', '=', userId).or('property.assignedUserId', '=', userId),
    )
    .execute();
  return rows.filter(
    ({ verdict, shownVerdict }) => shownVerdict && isStricterVerdict(verdict, shownVerdict),
  );
}
