import { groupItems } from '../collections/groupItems';
import { isRecurringTask, RECURRING_TASKS } from '../dueWork/dueWorkFields';
import { deriveRecordId } from '../entities/recordId';
import type { EntityRecord, EntityValues } from '../entities/registry';
import { deriveDetectorEntryId, findMeasuredTask } from './evidence';
import { listFlats, MEASURED_TASKS } from './workTargets';

// Version 1.0 had no work entries. The server and each device derive the same ones, under the same
// ids, so that an entry which both make counts once.

export const LEGACY_WORK_ENTITIES = [
  'unit',
  'installation',
  'measurement',
  'detector',
  'detectorLog',
  'visit',
] as const;

/** The records of one property. */
export type LegacyRecords = {
  [Name in (typeof LEGACY_WORK_ENTITIES)[number]]: EntityRecord<Name>[];
};

export type LegacyEntry = EntityValues<'workEntry'> & { id: string };

type EntryInput = Pick<LegacyEntry, 'propertyId' | 'task' | 'date' | 'source'> &
  Partial<LegacyEntry>;
type DatedVisit = EntityRecord<'visit'> & { date: string };

export function createEmptyRecords(): LegacyRecords {
  return { unit: [], installation: [], measurement: [], detector: [], detectorLog: [], visit: [] };
}

/** By property id. `listRecords` reads one entity's records of all `propertyIds`. */
export async function loadLegacyRecords(
  propertyIds: readonly string[],
  listRecords: (entity: keyof LegacyRecords) => Promise<{ propertyId: string }[]>,
): Promise<Map<string, LegacyRecords>> {
  const recordsById = new Map(propertyIds.map((id) => [id, createEmptyRecords()]));
  for (const entity of LEGACY_WORK_ENTITIES) {
    for (const record of await listRecords(entity)) {
      const records: object[] | undefined = recordsById.get(record.propertyId)?.[entity];
      records?.push(record);
    }
  }
  return recordsById;
}

/** The entries that 1.0 records imply. Their rollup equals each installation's stored dates. */
export function deriveLegacyEntries(
  records: LegacyRecords,
  toDate: (timestamp: string) => string,
): LegacyEntry[] {
  const visits = records.visit
    .filter(({ outcome }) => outcome !== 'noAccess')
    .sort((first, second) => Date.parse(first.finishedAt) - Date.parse(second.finishedAt))
    .map((visit) => ({ ...visit, date: toDate(visit.finishedAt) }));
  const evidence = [...listMeasurementInputs(records, toDate), ...listDetectorInputs(records)].map(
    (input) => ({ ...input, visitId: visits.find(({ date }) => date === input.date)?.id ?? null }),
  );
  // Of several inputs for the same work, the first says the most.
  const inputs = [
    ...evidence,
    ...visits.flatMap((visit) => listVisitInputs(records, visit)),
    ...listStoredDateInputs(records),
  ];
  const entriesById = new Map<string, LegacyEntry>();
  for (const input of inputs) {
    const entry = buildEntry(records, input);
    if (entry && !entriesById.has(entry.id)) entriesById.set(entry.id, entry);
  }
  return [...entriesById.values()];
}

/** Null for a deleted installation, and for work after the last date that is stored on it. */
function buildEntry(records: LegacyRecords, input: EntryInput): LegacyEntry | null {
  const { propertyId, installationId = null, task, date } = input;
  const installation = records.installation.find(({ id }) => id === installationId);
  if (installationId && !installation) return null;
  if (installation && isRecurringTask(task) && date > (installation[`${task}DoneOn`] ?? '')) {
    return null;
  }
  const unitId = installation?.unitId ?? input.unitId ?? null;
  return {
    quantity: 1,
    userId: null,
    firmName: null,
    visitId: null,
    measurementId: null,
    voidsId: null,
    createdAt: null,
    ...input,
    id: input.id ?? deriveRecordId(installationId ?? unitId ?? propertyId, `work/${task}/${date}`),
    installationId,
    unitId,
  };
}

function listMeasurementInputs(
  records: LegacyRecords,
  toDate: (timestamp: string) => string,
): EntryInput[] {
  return records.measurement.flatMap((measurement) => {
    const { id: measurementId, propertyId, installationId, userId, takenAt } = measurement;
    const task = findMeasuredTask(measurement);
    if (!task) return [];
    const origin = { source: 'measurement', measurementId, userId, createdAt: takenAt } as const;
    return { ...origin, propertyId, installationId, task, date: toDate(takenAt) };
  });
}

function listDetectorInputs({ detector, detectorLog }: LegacyRecords): EntryInput[] {
  const unitIds = new Map(detector.map(({ id, unitId }) => [id, unitId]));
  const groups = groupItems(detectorLog, (log) => `${unitIds.get(log.detectorId)}/${log.date}`);
  return [...groups.values()].flatMap((logs) => {
    const detectorIds = [...new Set(logs.map(({ detectorId }) => detectorId))];
    return logs.slice(0, 1).map(({ propertyId, detectorId, userId, date, createdAt }) => ({
      id: deriveDetectorEntryId(detectorIds, date, 0),
      propertyId,
      unitId: unitIds.get(detectorId),
      task: 'detectors',
      date,
      quantity: detectorIds.length,
      source: 'detectorLog' as const,
      userId,
      createdAt,
    }));
  });
}

function listVisitInputs(records: LegacyRecords, visit: DatedVisit): EntryInput[] {
  const { id: visitId, propertyId, userId, date, finishedAt, unitIds } = visit;
  const origin = { source: 'visit', visitId, propertyId, userId, date } as const;
  const flatIds = listFlats({ units: records.unit }).map(({ id }) => id);
  // 1.0 moved the dates of every flat for a partial visit that named none.
  const isWholeProperty = visit.outcome === 'done' && unitIds.length === 0;
  const doneFlatIds = flatIds.filter((id) => isWholeProperty || unitIds.includes(id));
  const fireplaces = records.installation.filter(({ kind }) => kind === 'fireplace');
  const doneFireplaceIds = fireplaces
    .filter(({ unitId }) => !unitId || !flatIds.includes(unitId) || doneFlatIds.includes(unitId))
    .map(({ id }) => id);

  function listPlacesWithoutFireplace(task: string): (string | null)[] {
    if (MEASURED_TASKS.includes(task)) return [];
    if (!isRecurringTask(task)) return [null];
    if (fireplaces.length === 0) return flatIds.length > 0 ? doneFlatIds : [null];
    return doneFlatIds.filter(
      (id) => unitIds.includes(id) && !fireplaces.some(({ unitId }) => unitId === id),
    );
  }

  return [
    ...visit.replacedDates
      .filter(({ installationId }) => doneFireplaceIds.includes(installationId))
      .map(({ installationId, task }) => ({ installationId, task })),
    ...visit.tasks.flatMap((task) =>
      listPlacesWithoutFireplace(task).map((unitId) => ({ unitId, task })),
    ),
  ].map((work) => ({ ...origin, ...work, createdAt: finishedAt }));
}

/** The dates on the installations, and those that visits replaced. */
function listStoredDateInputs({ installation, visit }: LegacyRecords): EntryInput[] {
  const currentDates = installation.flatMap((record) =>
    RECURRING_TASKS.map((task) => ({
      propertyId: record.propertyId,
      installationId: record.id,
      task,
      doneOn: record[`${task}DoneOn`],
    })),
  );
  const earlierDates = visit.flatMap(({ propertyId, replacedDates }) =>
    replacedDates.map((replaced) => ({ ...replaced, propertyId })),
  );
  return [...currentDates, ...earlierDates].flatMap(({ doneOn, ...work }) =>
    doneOn ? { ...work, date: doneOn, source: 'typed' as const } : [],
  );
}
