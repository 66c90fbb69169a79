import { randomUUID } from 'node:crypto';
import { groupItems } from '../../src/domain/collections/groupItems';
import { RECURRING_TASKS } from '../../src/domain/dueWork/dueWorkFields';
import type { RecordBatch } from '../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../src/domain/entities/voids';
import { buildVoid, DATE_ONLY_SOURCES } from '../../src/domain/work/workEntries';
import type { DistrictWriter } from '../sync/districtWriter';
import { matchAny, selectRecords } from '../sync/recordQueries';
import type { PlannedRecord } from './plan/planRecord';

/**
 * Writes an entry for each last date in the planned installations, which must be stored already.
 * The plan has an earlier date than the stored one only where a list corrects what a list said.
 */
export async function writeImportedWork(
  writer: DistrictWriter,
  records: readonly PlannedRecord[],
  { userId, timestamp }: { userId: string; timestamp: string },
): Promise<void> {
  const valuesById = new Map(
    records.filter(({ entity }) => entity === 'installation').map(({ id, values }) => [id, values]),
  );
  const installations = await writer.db
    .selectFrom('installation')
    .select(['id as installationId', 'propertyId', 'unitId'])
    .where('id', '=', matchAny([...valuesById.keys()]))
    .execute();
  const storedEntries = await selectRecords(writer.db, 'workEntry')
    .where('propertyId', '=', matchAny(installations.map(({ propertyId }) => propertyId)))
    .where('source', 'in', DATE_ONLY_SOURCES)
    .execute();
  const entriesByKey = groupItems(
    listEffectiveRecords(storedEntries),
    ({ installationId, task }) => `${installationId}/${task}`,
  );

  const workEntry: RecordBatch['workEntry'] = [];
  for (const place of installations) {
    for (const task of RECURRING_TASKS) {
      const date = valuesById.get(place.installationId)?.[`${task}DoneOn`];
      if (typeof date !== 'string') continue;
      const correctedEntries = (entriesByKey.get(`${place.installationId}/${task}`) ?? []).filter(
        (entry) => entry.date > date,
      );
      workEntry.push(...correctedEntries.map((entry) => buildVoid(entry, userId, timestamp)), {
        ...place,
        id: randomUUID(),
        task,
        date,
        source: 'import',
        createdAt: timestamp,
      });
    }
  }
  await writer.insertRecords({ workEntry });
}
