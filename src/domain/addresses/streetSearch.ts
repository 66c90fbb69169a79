import { parseSearchQuery } from '../text/searchText';

/** The streets whose name or city contains every word of `searchText`, in any spelling. */
export function filterStreets<Item extends { key: string }>(
  streets: readonly Item[],
  searchText: string,
): Item[] {
  const { terms } = parseSearchQuery(searchText);
  return streets.filter(({ key }) => terms.every(({ text }) => key.includes(text)));
}
