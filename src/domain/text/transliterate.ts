const ASCII_SPELLINGS: Record<string, string> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  Ä: 'Ae',
  Ö: 'Oe',
  Ü: 'Ue',
  ß: 'ss',
  ẞ: 'SS',
  // Unicode does not decompose these into a base letter and a mark.
  ı: 'i',
  ł: 'l',
  Ł: 'L',
  ø: 'o',
  Ø: 'O',
  đ: 'd',
  Đ: 'D',
};

/** Spells out umlauts and ß, and removes other accents: `Rußmann & Söhne` becomes `Russmann & Soehne`. */
export function transliterateText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^ -~]/g, (letter) => ASCII_SPELLINGS[letter] ?? letter)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
