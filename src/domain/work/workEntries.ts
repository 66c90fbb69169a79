import { groupItems } from '../collections/groupItems';
import type { EntityInput, EntityRecord, EntityValues } from '../entities/registry';
import { deriveVoidId } from '../entities/voids';

export type WorkEntry = EntityRecord<'workEntry'>;

/** What was done, or is to be done, and where. */
export type Work = Pick<WorkEntry, 'task' | 'unitId' | 'installationId' | 'quantity'>;
export type DatedWork = Work & Pick<WorkEntry, 'date'>;

/** No record backs such an entry, so a corrected date replaces it. */
export const DATE_ONLY_SOURCES: WorkEntry['source'][] = ['typed', 'import'];

export interface TaskQuantity {
  task: string;
  quantity: number;
}

export function buildVoid(
  entry: EntityValues<'workEntry'> & { id: string },
  userId: string,
  createdAt: string,
): EntityInput<'workEntry'> & { id: string } {
  const { id, propertyId, installationId, unitId, task, date, quantity } = entry;
  const work = { propertyId, installationId, unitId, task, date, quantity };
  const origin = {
    source: entry.source,
    visitId: entry.visitId,
    measurementId: entry.measurementId,
  };
  return { ...work, ...origin, id: deriveVoidId(id), voidsId: id, userId, createdAt };
}

/** A visit's work is what it recorded itself, and the readings and tests saved during it. */
export function isEntryOfVisit(
  entry: Pick<WorkEntry, 'id' | 'visitId'>,
  visit: Pick<EntityRecord<'visit'>, 'id' | 'evidenceIds'>,
): boolean {
  return entry.visitId === visit.id || visit.evidenceIds.includes(entry.id);
}

/** In the order in which the tasks first occur. A repeated reading of an appliance counts once. */
export function sumQuantitiesByTask(work: readonly Work[]): TaskQuantity[] {
  return [...groupItems(work, ({ task }) => task)].map(([task, items]) => {
    const installationIds = new Set(items.flatMap(({ installationId }) => installationId ?? []));
    const quantity = items
      .filter(({ installationId }) => installationId === null)
      .reduce((sum, item) => sum + item.quantity, installationIds.size);
    return { task, quantity };
  });
}
