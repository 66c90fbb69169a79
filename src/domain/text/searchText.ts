// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd' };

const SHORT_NUMBER_PATTERN = /^\d{1,3}[a-z]?$/;
// In normalized spelling: `Nr. 10006`, `Kd.-Nr.: K-0815` or `#10006`.
const NUMBER_LABEL_PATTERN =
  /(\b((kunden|kd|haus|rechnungs|customer) ?)?(nr|nummer|no|number)[: ]+|# ?)(?=([a-z]{1,3} )?\d)/g;

export interface SearchTerm {
  text: string;
  /** Matches a whole word or the start of a search text, so never a part of a postcode. */
  isHouseNumber: boolean;
}

export interface SearchQuery {
  /** A record matches if it contains every term. */
  terms: SearchTerm[];
  /** A record ranks higher for each of these that it has as a whole word. */
  numbers: string[];
}

/**
 * Joins `parts` into lower-case words, in which the spellings that people type for one name are
 * equal: Müller, Mueller and Muller; Lindenstr. and Linden Straße; 12 b and 12b.
 */
export function buildSearchText(parts: readonly (string | null)[]): string {
  return parts
    .map((part) =>
      normalizeSpelling(part ?? '')
        .replace(/ ?str(asse)?\b/g, 'strasse')
        .replace(/(\d) ([a-z])(?= |$)/g, '$1$2'),
    )
    .filter(Boolean)
    .join(' ');
}

/** Leaves `str` as typed, because it may be the start of Strauß. */
export function parseSearchQuery(input: string): SearchQuery {
  const text = normalizeSpelling(input).replace(NUMBER_LABEL_PATTERN, '');
  // A number on its own may be the start of a customer number.
  const hasName = /[a-z]{3}/.test(text);
  return {
    terms: splitWords(text).map((word) => ({
      text: word,
      isHouseNumber: hasName && SHORT_NUMBER_PATTERN.test(word),
    })),
    numbers: splitWords(buildSearchText([text])).filter((word) => /^\d/.test(word)),
  };
}

function splitWords(text: string): string[] {
  return [...new Set(text.split(' '))].filter(Boolean);
}

function normalizeSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßıłøđ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/([aou])e+/g, '$1')
    .replace(/[’‘`´]/g, "'")
    .replace(/[„“”]/g, '"')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[\s.,;/–-]+/g, ' ')
    .trim();
}
