import { sql } from 'kysely';
import type { ListedDetector } from '../../domain/detectors/inspection';
import { findInspectionStart } from '../../domain/detectors/inspection';
import { sortLogs } from '../../domain/detectors/logSummary';
import type { EntityRecord } from '../../domain/entities/registry';
import { sortNaturally } from '../../domain/text/naturalOrder';
import type { Database } from '../schema';

/** A property's detectors, ordered by room. */
export async function listDetectors(
  db: Database,
  propertyId: string,
  today: string,
): Promise<ListedDetector[]> {
  const [detectors, logs] = await Promise.all([
    db
      .selectFrom('detector')
      .selectAll()
      .where('propertyId', '=', propertyId)
      .orderBy('id')
      .execute(),
    listDetectorTests(db, propertyId),
  ]);
  const inspectionStart = findInspectionStart(detectors, logs, today);
  const lastDates = new Map(logs.map(({ detectorId, date }) => [detectorId, date]));
  return sortNaturally(detectors, ({ room }) => room).map((detector) => {
    const lastLoggedOn = lastDates.get(detector.id) ?? null;
    return {
      ...detector,
      lastLoggedOn,
      isChecked: lastLoggedOn !== null && lastLoggedOn >= inspectionStart,
    };
  });
}

/** Which of a property's detectors was logged when, oldest first. */
export function listDetectorTests(
  db: Database,
  propertyId: string,
): Promise<Pick<EntityRecord<'detectorLog'>, 'detectorId' | 'date'>[]> {
  return db
    .selectFrom('detectorLog')
    .select(['detectorId', 'date'])
    .where('propertyId', '=', propertyId)
    .orderBy('date')
    .execute();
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
