import { indexById } from '../collections/indexById';

interface MergeableItem {
  id: string;
  /** A removed item stays in its list as a tombstone, so that a merge cannot restore it. */
  deleted?: boolean;
}

/** The union of two lists. For an id in both, a tombstone wins, and otherwise `mine`. */
export function mergeById<Item extends MergeableItem>(theirs: Item[], mine: Item[]): Item[] {
  const itemsById = indexById(theirs);
  for (const item of mine) {
    if (!itemsById.get(item.id)?.deleted) {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}
