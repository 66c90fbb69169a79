import { buildSearchText } from '../../../src/domain/text/searchText';

// Words that do not tell one customer from another.
const GENERIC_WORDS = new Set(
  splitWords(
    'Herr Herrn Frau Familie Eheleute Prof und oder der von GmbH mbH GbR OHG WEG ' +
      'Hausverwaltung Verwaltung Immobilien',
  ),
);

/** The words of a name, equal in the spellings that banks use: Müller and MUELLER. */
export function listNameWords(name: string): string[] {
  return [...new Set(splitWords(name))].filter((word) => !GENERIC_WORDS.has(word));
}

/** The family name in `Anna Albers` and `Albers, Anna`, or the last word of a firm's name. */
export function getKeyWord(name: string): string {
  return listNameWords(name.split(',', 1)[0] ?? '').at(-1) ?? '';
}

function splitWords(text: string): string[] {
  return buildSearchText([text]).match(/\p{L}{3,}/gu) ?? [];
}
