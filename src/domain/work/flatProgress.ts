import { groupItems } from '../collections/groupItems';
import type { EntityRecord } from '../entities/registry';
import type { RoundItem } from './rounds';

export type WorkState = { status: 'done'; doneOn: string } | { status: 'open' | 'notDue' };

export interface FlatProgress {
  unit: EntityRecord<'unit'>;
  items: RoundItem[];
  state: WorkState;
}

/** Done, on the last of their dates, once none of `items` is open and any has been worked on. */
function getWorkState(items: readonly RoundItem[]): WorkState {
  if (items.some(({ isOpen }) => isOpen)) return { status: 'open' };
  const doneOn = items
    .flatMap((item) => item.doneOn ?? [])
    .sort()
    .at(-1);
  return doneOn ? { status: 'done', doneOn } : { status: 'notDue' };
}

export function listFlatProgress(
  flats: readonly EntityRecord<'unit'>[],
  items: readonly RoundItem[],
): FlatProgress[] {
  const itemsByFlatId = groupItems(items, ({ flatId }) => flatId ?? '');
  return flats.map((unit) => {
    const flatItems = itemsByFlatId.get(unit.id) ?? [];
    return { unit, items: flatItems, state: getWorkState(flatItems) };
  });
}

/** A flat in which nothing is due does not count. */
export function countDoneFlats(flats: readonly FlatProgress[]): { done: number; total: number } {
  return {
    done: flats.filter(({ state }) => state.status === 'done').length,
    total: flats.filter(({ state }) => state.status !== 'notDue').length,
  };
}
