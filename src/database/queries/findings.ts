import { sql } from 'kysely';
import type { ListedDetector } from '../../domain/detectors/inspection';
import { sortLogs } from '../../domain/detectors/logSummary';
import type { EntityRecord } from '../../domain/entities/registry';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';

/** A property's detectors, ordered by room. */
export async function listDetectors(db: Database, propertyId: string): Promise<ListedDetector[]> {
  const latestLogs = db
    .selectFrom('detectorLog')
    .select(({ fn }) => ['detectorId', fn.max('date').as('lastLoggedOn')])
    .where('propertyId', '=', propertyId)
    .groupBy('detectorId');
  const detectors = await db
    .selectFrom('detector')
    .leftJoin(latestLogs.as('latestLog'), 'latestLog.detectorId', 'detector.id')
    .selectAll('detector')
    .select('latestLog.lastLoggedOn')
    .where('detector.propertyId', '=', propertyId)
    .orderBy('detector.id')
    .execute();
  return sortNaturally(detectors, ({ room }) => room);
}

/** Newest first. */
export async function listDetectorLogs(
  db: Database,
  propertyId: string,
  detectorId: string,
): Promise<EntityRecord<'detectorLog'>[]> {
  const logs = await db
    .selectFrom('detectorLog')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('detectorId', '=', detectorId)
    .execute();
  return sortLogs(logs).reverse();
}

/** Open defects first, dangers before the rest and then by deadline; closed ones newest first. */
export function listDefects(db: Database, propertyId: string): Promise<EntityRecord<'defect'>[]> {
  return db
    .selectFrom('defect')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .orderBy('closedOn', (order) => order.desc().nullsFirst())
    .orderBy(sql`severity = 'danger'`, 'desc')
    .orderBy('deadline')
    .orderBy('id')
    .execute();
}
