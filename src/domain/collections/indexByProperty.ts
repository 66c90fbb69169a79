import { groupItems } from './groupItems';

/** Returns a function that lists the items of a property, or with null those that have none. */
export function indexByProperty<Item extends { propertyId: string | null }>(
  items: readonly Item[],
): (propertyId: string | null) => Item[] {
  const groups = groupItems(items, ({ propertyId }) => propertyId ?? '');
  return (propertyId) => groups.get(propertyId ?? '') ?? [];
}
