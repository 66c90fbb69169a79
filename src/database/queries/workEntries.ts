import { sortByText } from '../../domain/collections/sortByText';
import { summarizeDecrees } from '../../domain/decrees/decreeHistory';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { isEntryOfVisit, type WorkEntry } from '../../domain/work/workEntries';
import type { Inventory } from '../../domain/work/workTargets';
import type { Database } from '../schema';
import { listPropertyRecords } from './records';
import { listUnits } from './units';

/** The properties' entries that are neither voids nor voided, oldest first. */
export async function listWorkEntries(
  db: Database,
  ...propertyIds: string[]
): Promise<WorkEntry[]> {
  const entries = await listPropertyRecords(db, 'workEntry', ...propertyIds);
  return sortByText(
    listEffectiveRecords(entries),
    ({ date, createdAt }) => date + (createdAt ?? ''),
  );
}

/** The work of the appointment's visits, oldest first. */
export async function listAppointmentEntries(
  db: Database,
  propertyId: string,
  appointmentId: string,
): Promise<WorkEntry[]> {
  const visits = (await listPropertyRecords(db, 'visit', propertyId)).filter(
    (visit) => visit.appointmentId === appointmentId,
  );
  const entries = await listWorkEntries(db, propertyId);
  return entries.filter((entry) => visits.some((visit) => isEntryOfVisit(entry, visit)));
}

export async function loadInventory(db: Database, propertyId: string): Promise<Inventory> {
  const logDates = db
    .selectFrom('detectorLog')
    .select(({ fn }) => ['detectorId', fn<string>('group_concat', ['date']).as('logDates')])
    .where('propertyId', '=', propertyId)
    .groupBy('detectorId')
    .as('logs');
  const [units, installations, detectors] = await Promise.all([
    listUnits(db, propertyId),
    listPropertyRecords(db, 'installation', propertyId),
    db
      .selectFrom('detector')
      .leftJoin(logDates, 'detectorId', 'id')
      .select(['unitId', 'installedOn', 'logDates'])
      .where('propertyId', '=', propertyId)
      .execute(),
  ]);
  return { units, installations, detectors };
}

/** With the periods that applied at `timestamp`, so that a later decree changes no past round. */
export async function loadPastInventory(
  db: Database,
  propertyId: string,
  timestamp: string,
): Promise<Inventory> {
  const [inventory, decrees] = await Promise.all([
    loadInventory(db, propertyId),
    listPropertyRecords(db, 'decree', propertyId),
  ]);
  const knownDecrees = decrees.filter(({ createdAt }) => createdAt <= timestamp);
  const installations = inventory.installations.map((installation) => ({
    ...installation,
    ...summarizeDecrees(knownDecrees, installation.id),
  }));
  return { ...inventory, installations };
}
