import { textVariants, type TextVariant } from '../../theme/typography';
import { estimateLongestWordWidth } from './textWidth';

const MIN_FONT_SIZE = textVariants.small.fontSize;
/** Covers the error of the estimate. */
const USABLE_WIDTH_RATIO = 0.97;

/** The style that shrinks a `Text` until its longest word fits `width`, if it has to shrink. */
export function fitLongestWord(
  text: string,
  variant: TextVariant,
  width: number,
  scale: number,
): { fontSize: number } | undefined {
  const fontSize = (width * USABLE_WIDTH_RATIO) / estimateLongestWordWidth(text, scale);
  if (fontSize >= textVariants[variant].fontSize) return undefined;
  return { fontSize: Math.max(fontSize, MIN_FONT_SIZE / scale) };
}
