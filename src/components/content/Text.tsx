import type { ReactElement, ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { textVariants, useTheme, type ColorName, type TextVariant } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Inter's tabular figures also widen the hyphen, which would pull compound words apart. */
function hasHyphenatedWord(children: ReactNode): boolean {
  return [children].flat().some((child) => typeof child === 'string' && /\S-/.test(child));
}

/** Applies the theme's scale, which includes the system's, also to sizes given in `style`. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, scale } = useTheme();
  const unscaledStyle = { ...textVariants[variant], ...StyleSheet.flatten(style) };
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...props}
      allowFontScaling={false}
      style={{
        color: colors[color],
        textAlign: align,
        fontVariant: [hasHyphenatedWord(props.children) ? 'proportional-nums' : 'tabular-nums'],
        ...unscaledStyle,
        fontSize: unscaledStyle.fontSize * scale,
        lineHeight: unscaledStyle.lineHeight * scale,
      }}
    />
  );
}
