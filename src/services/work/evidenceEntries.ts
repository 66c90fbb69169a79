import { getRecord, listPropertyRecords } from '../../database/queries/records';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { deriveRecordId } from '../../domain/entities/recordId';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { deriveDetectorEntryId, findMeasuredTask } from '../../domain/work/evidence';
import { isEntryOfVisit } from '../../domain/work/workEntries';
import { voidEntries, type WorkTransaction } from './workEntries';

/** Gives a new or corrected measurement its entry, or voids that if it is no longer complete. */
export async function saveMeasurementEntry(
  transaction: WorkTransaction,
  measurement: EntityRecord<'measurement'>,
): Promise<void> {
  const { writer, timestamp } = transaction;
  const { id: measurementId, propertyId, installationId, userId, takenAt } = measurement;
  const entries = await writer.db
    .selectFrom('workEntry')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('measurementId', '=', measurementId)
    .execute();
  const effectiveEntries = listEffectiveRecords(entries);
  const task = findMeasuredTask(measurement);
  if (!task) return voidEntries(transaction, effectiveEntries);
  if (effectiveEntries.length > 0) return;
  const { unitId } = await getRecord(writer.db, 'installation', installationId);
  await writer.createRecord('workEntry', {
    // Two devices that both complete the measurement write the same entry.
    id: deriveRecordId(measurementId, `workEntry/${entries.length}`),
    propertyId,
    installationId,
    unitId,
    task,
    date: toLocalDate(takenAt),
    userId,
    source: 'measurement',
    measurementId,
    createdAt: timestamp,
  });
}

/** Makes each flat's entries of `date` add up to the number of its detectors logged that day. */
export async function saveDetectorEntries(
  transaction: WorkTransaction,
  propertyId: string,
  date: string,
): Promise<void> {
  const { writer, timestamp } = transaction;
  const logs = await writer.db
    .selectFrom('detectorLog')
    .innerJoin('detector', 'detector.id', 'detectorLog.detectorId')
    .select(['detectorId', 'unitId', 'userId'])
    .where('detectorLog.propertyId', '=', propertyId)
    .where('date', '=', date)
    .orderBy('createdAt')
    .execute();
  const entries = await writer.db
    .selectFrom('workEntry')
    .selectAll()
    .where('propertyId', '=', propertyId)
    .where('date', '=', date)
    .where('source', '=', 'detectorLog')
    .execute();
  const visits = await listPropertyRecords(writer.db, 'visit', propertyId);

  const newEntries: (EntityInput<'workEntry'> & { id: string })[] = [];
  for (const unitId of new Set([...logs, ...entries].map((record) => record.unitId))) {
    const flatLogs = logs.filter((log) => log.unitId === unitId);
    const detectorIds = [...new Set(flatLogs.map(({ detectorId }) => detectorId))];
    const flatEntries = entries.filter((entry) => entry.unitId === unitId);
    const effectiveEntries = listEffectiveRecords(flatEntries);
    const recordedCount = effectiveEntries.reduce((sum, entry) => sum + entry.quantity, 0);
    // An entry cannot shrink, so after a deletion the rest is entered again, for the same visit.
    const isOvercounted = recordedCount > detectorIds.length;
    const outdatedEntries = isOvercounted ? effectiveEntries : [];
    await voidEntries(transaction, outdatedEntries);
    const quantity = detectorIds.length - (isOvercounted ? 0 : recordedCount);
    if (quantity === 0) continue;
    const visit = visits.find((candidate) =>
      outdatedEntries.some((entry) => isEntryOfVisit(entry, candidate)),
    );
    newEntries.push({
      id: deriveDetectorEntryId(detectorIds, date, flatEntries.length),
      propertyId,
      unitId,
      task: 'detectors',
      date,
      quantity,
      userId: flatLogs.at(-1)?.userId,
      source: 'detectorLog',
      visitId: visit?.id,
      createdAt: timestamp,
    });
  }
  await writer.createRecords('workEntry', newEntries);
}
