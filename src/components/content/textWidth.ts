const AVERAGE_GLYPH_WIDTH_EM = 0.57;

/** Lets a layout choose its arrangement in the first render, before any text is measured. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * AVERAGE_GLYPH_WIDTH_EM;
}

/** The width below which `text` would break inside a word. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  return Math.max(...text.split(/[ -]/).map((word) => estimateTextWidth(word, fontSize)));
}
