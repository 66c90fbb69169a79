import { splitIntoChunks } from '../../src/domain/collections/splitIntoChunks';
import type { ListedProperty } from '../../src/domain/import/customerList';
import {
  PREVIEW_LIMITS,
  type ImportChange,
  type ImportCounts,
  type PlanSummary,
} from '../../src/domain/import/importProtocol';
import type { ServerDatabase } from '../database/database';
import { iterateInSlices, mapInSlices } from '../scheduling/timeSlices';
import { loadChildren, loadProperties } from './loadStoredProperties';
import { describeChanges, type PropertyPlan } from './plan/describeChanges';
import { matchProperties } from './plan/matchProperties';
import { planProperty } from './plan/planProperty';

const PROPERTIES_PER_CHUNK = 500;
const ZERO_COUNTS = { created: 0, updated: 0, unchanged: 0, skipped: 0 };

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
  onChunk: (plans: PropertyPlan[], plannedPropertyCount: number) => Promise<void>,
): Promise<ImportCounts> {
  const counts: ImportCounts = {
    property: { ...ZERO_COUNTS },
    contact: { ...ZERO_COUNTS },
    installation: { ...ZERO_COUNTS },
  };
  const matches = await matchProperties(properties, await loadProperties(db, districtId));
  let plannedPropertyCount = 0;
  for (const chunk of splitIntoChunks(matches, PROPERTIES_PER_CHUNK)) {
    const storedById = await loadChildren(
      db,
      chunk.flatMap(({ match }) => match ?? []),
    );
    const plans = await mapInSlices(chunk, ({ listed, match, sibling }) => {
      const stored = match && storedById.get(match.current.id);
      return { listed, stored, sibling, records: planProperty(listed, stored, masterId) };
    });
    for (const { entity, outcome, isAuxiliary } of plans.flatMap(({ records }) => records)) {
      if (entity === 'unit' || isAuxiliary) continue;
      counts[entity] ??= { ...ZERO_COUNTS };
      counts[entity][outcome]++;
    }
    plannedPropertyCount += chunk.length;
    await onChunk(plans, plannedPropertyCount);
  }
  return counts;
}

export async function summarizePlan(
  db: ServerDatabase,
  target: ImportTarget,
  properties: ListedProperty[],
): Promise<PlanSummary> {
  const changes: ImportChange[] = [];
  let changeCount = 0;
  const counts = await planImport(db, target, properties, async (plans) => {
    for await (const plan of iterateInSlices(plans)) {
      const planChanges = describeChanges(plan);
      changeCount += planChanges.length;
      changes.push(...planChanges.slice(0, PREVIEW_LIMITS.changes - changes.length));
    }
  });
  return { counts, changes, changeCount };
}
