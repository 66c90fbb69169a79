import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { textVariants, useTheme, type TextVariant } from '../../theme';
import { Text } from './Text';
import { getFittingFontSize } from './textWidth';

interface FittedTextProps extends ComponentProps<typeof Text> {
  variant: TextVariant;
  availableWidth: number;
  children: string;
}

/** Shrinks rather than break a long German compound across two lines. */
export function FittedText({ availableWidth, children, ...props }: FittedTextProps): ReactElement {
  const { scale } = useTheme();
  const fontSize = getFittingFontSize(children, availableWidth);
  const mustShrink = fontSize < textVariants[props.variant].fontSize * scale;
  return (
    <Text {...props}>
      {mustShrink ? (
        <NativeText allowFontScaling={false} style={{ fontSize }}>
          {children}
        </NativeText>
      ) : (
        children
      )}
    </Text>
  );
}
