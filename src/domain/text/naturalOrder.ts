import { sortByText } from '../collections/sortByText';
import { buildSearchText } from './searchText';

/** Sorts as text with 2 before 2a before 10. */
export function buildNaturalSortKey(text: string | null): string {
  return buildSearchText([text]).replace(/\d+/g, (digits) => digits.padStart(4, '0'));
}

export function sortNaturally<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  return sortByText(items, (item) => buildNaturalSortKey(getText(item)));
}
