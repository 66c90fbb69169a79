import { DETAIL_SEPARATOR } from '../../domain/text/joinDetails';
import { estimateTextWidth } from './textWidth';

/** Splits after the last comma, or before the `@` of an e-mail address. */
const PHRASE_PATTERN = /^(.+,) (.+)$|^(\S+)(@\S+)$/;

/**
 * Breaks a text that is wider than `width` between the parts of `joinDetails`, so that no line ends
 * in a separator or starts with a house number. Other breaks are left to the platform.
 */
export function breakLines(text: string, width: number, fontSize: number): string {
  const fitsWidth = (line: string): boolean => estimateTextWidth(line, fontSize) <= width;
  if (fitsWidth(text)) return text;

  function breakPhrase(phrase: string): string {
    if (fitsWidth(phrase)) return phrase;
    const halves = PHRASE_PATTERN.exec(phrase)?.slice(1).filter(Boolean);
    return halves?.every(fitsWidth) ? halves.join('\n') : phrase;
  }

  function packParts(paragraph: string): string[] {
    const [firstPart = '', ...otherParts] = paragraph.split(DETAIL_SEPARATOR);
    const lines = [firstPart];
    for (const part of otherParts) {
      const extendedLine = lines[lines.length - 1] + DETAIL_SEPARATOR + part;
      if (fitsWidth(extendedLine)) lines[lines.length - 1] = extendedLine;
      else lines.push(part);
    }
    return lines;
  }

  return text.split('\n').flatMap(packParts).map(breakPhrase).join('\n');
}
