import { splitIntoChunks } from '../../src/domain/collections/splitIntoChunks';
import type { ListedProperty } from '../../src/domain/import/customerList';
import type { ImportCounts } from '../../src/domain/import/importProtocol';
import type { ServerDatabase } from '../database/database';
import { mapInSlices } from '../scheduling/timeSlices';
import { loadChildren, loadProperties } from './loadStoredProperties';
import { matchProperties } from './plan/matchProperties';
import { planProperty, type PlannedRecord } from './plan/planProperty';

const PROPERTIES_PER_CHUNK = 500;

export interface ImportTarget {
  districtId: string;
  /** New properties are assigned to this user. */
  masterId: string;
}

/** Counts what an import changes. It hands the plan to `onChunk` piece by piece and keeps none. */
export async function planImport(
  db: ServerDatabase,
  { districtId, masterId }: ImportTarget,
  properties: ListedProperty[],
  onChunk?: (records: PlannedRecord[], plannedPropertyCount: number) => Promise<void>,
): Promise<ImportCounts> {
  const counts: ImportCounts = {
    property: { created: 0, updated: 0, unchanged: 0 },
    contact: { created: 0, updated: 0, unchanged: 0 },
    installation: { created: 0, updated: 0, unchanged: 0 },
  };
  const matches = await matchProperties(properties, await loadProperties(db, districtId));
  let plannedPropertyCount = 0;
  for (const chunk of splitIntoChunks(properties, PROPERTIES_PER_CHUNK)) {
    const matchedProperties = chunk.flatMap((listed) => matches.get(listed) ?? []);
    const storedById = await loadChildren(db, matchedProperties);
    const recordGroups = await mapInSlices(chunk, (listed) => {
      const match = matches.get(listed);
      return planProperty(listed, match && storedById.get(match.current.id), masterId);
    });
    const records = recordGroups.flat();
    for (const { entity, outcome } of records) {
      if (entity !== 'unit') counts[entity][outcome]++;
    }
    plannedPropertyCount += chunk.length;
    await onChunk?.(records, plannedPropertyCount);
  }
  return counts;
}
