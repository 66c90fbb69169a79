// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ø: 'o', đ: 'd' };

/**
 * Joins `parts` into lower-case words, in which the spellings that people type for one name are
 * equal: Müller, Mueller and Muller; Lindenstr. and Lindenstraße; 12 b and 12b.
 */
export function buildSearchText(parts: readonly (string | null)[]): string {
  return parts
    .join(' ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßıłøđ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/([aou])e/g, '$1')
    .replace(/[’‘`´]/g, "'")
    .replace(/str\b/g, 'strasse')
    .replace(/[\s.,;/-]+/g, ' ')
    .replace(/(\d) ([a-z])\b(?!')/g, '$1$2')
    .trim();
}
