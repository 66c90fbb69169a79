import { buildNaturalSortKey } from '../text/naturalOrder';
import { buildSearchText } from '../text/searchText';
import type { Address } from './addressFormat';

/** Sorts as text by street, city and house number. */
export function buildAddressSortKey({ street, city, houseNo }: Address): string {
  // A tab sorts before every character of a name.
  return [buildSearchText([street]), buildSearchText([city]), buildNaturalSortKey(houseNo)].join(
    '\t',
  );
}
