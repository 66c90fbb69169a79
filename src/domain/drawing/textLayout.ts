import { clampNumber } from '../numbers/clampNumber';
import type { Box, Size } from './geometry';
import type { TextMark } from './marks';

export const LINE_HEIGHT_EM = 1.25;
const EDGE_MARGIN = 16;

interface TextLayout {
  lines: string[];
  fontSize: number;
  box: Box;
}

// SVG text cannot be measured before it is drawn. These are upper estimates for Inter Bold.
function estimateGlyphWidthEm(glyph: string): number {
  if (/[ .,:;!'ijlI]/.test(glyph)) return 0.32;
  if (/[frt()/-]/.test(glyph)) return 0.46;
  if (/[mwMW@%]|[^\u0020-\u024f]/u.test(glyph)) return 1.05;
  if (/\p{Lu}/u.test(glyph)) return 0.76;
  return 0.64;
}

function estimateWidthEm(text: string): number {
  return [...text].reduce((width, glyph) => width + estimateGlyphWidthEm(glyph), 0);
}

function wrapText(text: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && estimateWidthEm(extendedLine) <= maxWidthEm) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/** Wraps, shrinks and shifts a text as far as needed to keep all of it on the canvas. */
export function layOutText({ text, size, x, y }: TextMark, canvasSize: Size): TextLayout {
  const margin = Math.min(EDGE_MARGIN, canvasSize.width / 4, canvasSize.height / 4);
  const maxWidth = canvasSize.width - 2 * margin;
  const maxHeight = canvasSize.height - 2 * margin;
  const lines = wrapText(text, maxWidth / size);
  const widthEm = Math.max(...lines.map(estimateWidthEm));
  const heightEm = lines.length * LINE_HEIGHT_EM;
  const fontSize = Math.min(size, maxWidth / widthEm, maxHeight / heightEm);
  const width = widthEm * fontSize;
  const height = heightEm * fontSize;
  return {
    lines,
    fontSize,
    box: {
      x: clampNumber(x - width / 2, margin, margin + maxWidth - width),
      y: clampNumber(y - height / 2, margin, margin + maxHeight - height),
      width,
      height,
    },
  };
}
