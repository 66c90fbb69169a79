import type { Address } from '../../../src/domain/addresses/addressFormat';
import { buildSearchText } from '../../../src/domain/text/searchText';

type Locality = Address & { cityDistrict?: string | null };

export function formatValue(value: unknown): string {
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Equal for the spellings of one value. Empty if there is no value. */
export function buildValueKey(value: unknown): string {
  return value == null ? '' : buildSearchText([formatValue(value).normalize('NFKC')]);
}

/** True if both values are given and differ in more than spelling. */
export function areConflicting(first: unknown, second: unknown): boolean {
  if (first === second || first == null || second == null) return false;
  return first !== '' && second !== '' && buildValueKey(first) !== buildValueKey(second);
}

/** True if both values are given and differ at most in spelling. */
export function areEquivalent(first: unknown, second: unknown): boolean {
  return Boolean(first) && Boolean(second) && !areConflicting(first, second);
}

export function buildStreetLineKey({ street, houseNo }: Address): string {
  return `${buildValueKey(street).replaceAll(' ', '')}|${buildValueKey(houseNo)}`;
}

/** Compares the cities only without two postcodes, since a city has more spellings. */
export function isSameLocality(first: Locality, second: Locality): boolean {
  if (areConflicting(first.cityDistrict, second.cityDistrict)) return false;
  return first.postcode && second.postcode
    ? first.postcode === second.postcode
    : !areConflicting(first.city, second.city);
}

/** Ignores the order of given and family name. */
export function buildNameKey(name: string): string {
  return buildValueKey(name).split(' ').sort().join(' ');
}

/** True if one letter was added, dropped or replaced, or two neighbours were swapped. */
export function differByTypo(first: string, second: string): boolean {
  let start = 0;
  while (start < first.length && first[start] === second[start]) start++;
  const [left, right] = [first.slice(start), second.slice(start)];
  if (/^\d/.test(left) || /^\d/.test(right)) return false;
  const swappedLeft = left.charAt(1) + left.charAt(0) + left.slice(2);
  return (
    [left, left.slice(1)].includes(right.slice(1)) || [left.slice(1), swappedLeft].includes(right)
  );
}
