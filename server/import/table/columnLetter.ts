const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 0 is `A`, 26 is `AA`. */
export function formatColumnLetter(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const prefix = formatColumnLetter(Math.floor(columnIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(columnIndex % ALPHABET.length);
}

export function parseColumnLetter(letters: string): number {
  return [...letters].reduce(
    (columnIndex, letter) => (columnIndex + 1) * ALPHABET.length + ALPHABET.indexOf(letter),
    -1,
  );
}
