import type { EntityRecord } from '../entities/registry';

export type WorkEntry = EntityRecord<'workEntry'>;

export interface TaskQuantity {
  task: string;
  quantity: number;
}

/** The entries that count: neither voids nor voided. */
export function listEffectiveEntries<Entry extends Pick<WorkEntry, 'id' | 'voidsId'>>(
  entries: readonly Entry[],
): Entry[] {
  const voidedIds = new Set(entries.map(({ voidsId }) => voidsId));
  return entries.filter(({ id, voidsId }) => voidsId === null && !voidedIds.has(id));
}

/** A visit's work is what it recorded itself, and the readings and tests saved during it. */
export function isEntryOfVisit(
  entry: Pick<WorkEntry, 'id' | 'visitId'>,
  visit: Pick<EntityRecord<'visit'>, 'id' | 'evidenceIds'>,
): boolean {
  return entry.visitId === visit.id || visit.evidenceIds.includes(entry.id);
}

/** In the order in which the tasks first occur. */
export function sumQuantitiesByTask(entries: readonly TaskQuantity[]): TaskQuantity[] {
  const quantities = new Map<string, number>();
  for (const { task, quantity } of entries) {
    quantities.set(task, (quantities.get(task) ?? 0) + quantity);
  }
  return [...quantities].map(([task, quantity]) => ({ task, quantity }));
}
