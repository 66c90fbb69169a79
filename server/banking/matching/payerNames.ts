import { buildSearchText } from '../../../src/domain/text/searchText';

// Words that do not tell one customer from another.
const GENERIC_WORDS = new Set(
  splitWords(
    'Herr Herrn Frau Familie Eheleute Prof und oder der von GmbH mbH GbR OHG WEG ' +
      'Hausverwaltung Verwaltung Immobilien',
  ),
);

/** A given name and a family name. */
const FULL_NAME_WORD_COUNT = 2;

/** The words of a name, equal in the spellings that banks use: Müller and MUELLER. */
export function listNameWords(name: string): string[] {
  return [...new Set(splitWords(name))].filter((word) => !GENERIC_WORDS.has(word));
}

/** The family name in `Anna Albers` and `Albers, Anna`, or the last word of a firm's name. */
export function getFamilyName(name: string): string {
  return listNameWords(name.split(',', 1)[0] ?? '').at(-1) ?? '';
}

/** Whether `payerName` has two words of `name`, or its only one. */
export function containsFullName(payerName: string, name: string): boolean {
  const words = listNameWords(name);
  const sharedCount = countSharedWords(words, listNameWords(payerName));
  return sharedCount >= Math.min(FULL_NAME_WORD_COUNT, words.length);
}

export function countSharedWords(words: string[], otherWords: string[]): number {
  return words.filter((word) => otherWords.includes(word)).length;
}

function splitWords(text: string): string[] {
  return buildSearchText([text]).match(/\p{L}{3,}/gu) ?? [];
}
