import { buildSearchText } from '../text/searchText';
import type { Address } from './addressFormat';

/** Sorts as text by street, city and house number, with 2 before 2a before 10. */
export function buildAddressSortKey({ street, city, houseNo }: Address): string {
  const paddedHouseNo = buildSearchText([houseNo]).replace(/\d+/g, (digits) =>
    digits.padStart(4, '0'),
  );
  // A tab sorts before every character of a name.
  return [buildSearchText([street]), buildSearchText([city]), paddedHouseNo].join('\t');
}
