import { useState, type ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import { textVariants, useTheme, type TextVariant } from '../../theme';
import { useContentWidth } from '../layout/useLayout';
import { Text, type TextProps } from './Text';
import { TextMeasurer } from './TextMeasurer';

/** E-mail addresses and long words. A shorter word fits a small phone's line at every display scale. */
const LONG_WORD_PATTERN = /\S+@\S+|\p{L}{15,}/gu;
const LONG_WORD_IN_COLUMN_PATTERN = /\p{L}{8,}/gu;
const MIN_FONT_SIZE = 12;
const ROUNDING_TOLERANCE = 2;

interface FittedTextProps extends TextProps {
  variant: TextVariant;
  children: string;
}

/** Gives up display scale rather than break a long word across two lines. */
export function FittedText({
  isInNarrowColumn,
  ...props
}: FittedTextProps & { isInNarrowColumn?: boolean }): ReactElement {
  const { scale } = useTheme();
  const layoutKey = useLayoutKey(props);
  const pattern = isInNarrowColumn ? LONG_WORD_IN_COLUMN_PATTERN : LONG_WORD_PATTERN;
  const longWords = scale > 1 ? props.children.match(pattern) : null;
  if (!longWords) return <Text {...props} />;
  return <MeasuredText key={layoutKey} {...props} longWords={longWords} />;
}

/** Shrinks a figure that is wider than its line, and keeps the line's height. */
export function FittedFigure(props: FittedTextProps): ReactElement {
  return <MeasuredText key={useLayoutKey(props)} {...props} longWords={[props.children]} />;
}

function useLayoutKey({ children, variant }: FittedTextProps): string {
  return [children, variant, useTheme().scale, useContentWidth()].join();
}

function MeasuredText({
  longWords,
  children,
  ...props
}: FittedTextProps & { longWords: string[] }): ReactElement {
  const { scale } = useTheme();
  const variant = textVariants[props.variant];
  const [lineWidth, setLineWidth] = useState(Infinity);
  const [wordWidth, setWordWidth] = useState(0);
  const mustShrink = wordWidth > lineWidth;
  const fittingSize = Math.floor((variant.fontSize * scale * lineWidth) / wordWidth);
  const fontSize = Math.max(MIN_FONT_SIZE, fittingSize);

  // Only wrapped text fills its line.
  function measureLine({ width, height }: LayoutRectangle): void {
    const lineCount = Math.round(height / (variant.lineHeight * scale));
    if (lineCount > 1 && !mustShrink) setLineWidth(width - ROUNDING_TOLERANCE);
  }

  return (
    <>
      <Text
        {...props}
        fittedFontSize={mustShrink ? fontSize : undefined}
        onLayout={({ nativeEvent }) => measureLine(nativeEvent.layout)}
      >
        {children}
      </Text>
      <TextMeasurer text={longWords.join('\n')} variant={props.variant} onWidth={setWordWidth} />
    </>
  );
}
