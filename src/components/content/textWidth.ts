/** The bold face's glyph widths in em. Any other glyph has the average width. */
const GLYPH_GROUPS: [glyphs: string, width: number][] = [
  ['ijlI .,:·\u00a0', 0.26],
  ['frt/()', 0.38],
  ['-', 0.46],
  ['0123456789', 0.65],
  ['ABCDGHKNOPQRSTUVXYZÄÖÜ', 0.68],
  ['mwMW@', 0.89],
];
const AVERAGE_GLYPH_WIDTH = 0.59;
const MIN_FONT_SIZE = 12;
/** Covers the error of the estimate. */
const USABLE_WIDTH_RATIO = 0.97;

const GLYPH_WIDTHS = new Map(
  GLYPH_GROUPS.flatMap(([glyphs, width]) => [...glyphs].map((glyph) => [glyph, width] as const)),
);

/** Lets a layout choose its arrangement in the first render, before any text is measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const glyph of text) width += GLYPH_WIDTHS.get(glyph) ?? AVERAGE_GLYPH_WIDTH;
  return width * fontSize;
}

/** The largest font size at which no word of `text` is wider than `width`, but a legible one. */
export function getFittingFontSize(text: string, width: number): number {
  const wordWidths = text.split(/[ \n-]/).map((word) => estimateTextWidth(word, 1));
  return Math.max(MIN_FONT_SIZE, (width * USABLE_WIDTH_RATIO) / Math.max(...wordWidths));
}
