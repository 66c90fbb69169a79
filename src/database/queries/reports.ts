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

/** The certificates whose measurements have got a stricter verdict since `firstDate`. */
export async function listOutdatedCertificates(
  db: Database,
  firstDate: string,
): Promise<{ id: string; propertyId: string }[]> {
  // The cross join makes SQLite start at the index `measurement_notPassed`.
  const rows = await db
    .selectFrom('measurement')
    .crossJoin('document')
    .select(['document.id', 'document.verdict as shownVerdict'])
    .select(['measurement.propertyId', 'measurement.verdict'])
    .where('measurement.verdict', '!=', sql.lit<Verdict>('pass'))
    .whereRef('document.propertyId', '=', 'measurement.propertyId')
    .whereRef('document.sourceId', '=', 'measurement.id')
    .whereRef('document.verdict', '!=', 'measurement.verdict')
    .where('measurement.updatedAt', '>=', firstDate)
    .execute();
  return rows.filter(
    ({ verdict, shownVerdict }) => shownVerdict && isStricterVerdict(verdict, shownVerdict),
  );
}
