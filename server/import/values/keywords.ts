import { buildSearchText } from '../../../src/domain/text/searchText';

/** Ignores letter case, umlaut spellings, spaces and punctuation: `Kd.-Nr.` is `kdnr`. */
function buildKeyword(text: string): string {
  return buildSearchText([text.normalize('NFKC')]).replace(/[^\p{L}\d]/gu, '');
}

/** Builds a function that finds the key of `spellingsByKey` under which a text is listed. */
export function createKeywordLookup<Key extends string>(
  spellingsByKey: Record<Key, string>,
): (text: string) => Key | undefined {
  const keysByKeyword = new Map<string, Key>();
  for (const key of Object.keys(spellingsByKey) as Key[]) {
    for (const spelling of [key, ...spellingsByKey[key].split(',')]) {
      keysByKeyword.set(buildKeyword(spelling), key);
    }
  }
  return (text) => keysByKeyword.get(buildKeyword(text));
}
