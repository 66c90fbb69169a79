import { memo, type ReactElement, type ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { DETAIL_SEPARATOR } from '../../domain/text/joinDetails';
import {
  createStyles,
  mapToStyles,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Replaces the scaled size and keeps the line's height. Only `FittedText` sets it. */
  fittedFontSize?: number;
  /** A size given here would escape the theme's scale. */
  style?: StyleProp<TextStyle & { fontSize?: never; lineHeight?: never }>;
}

/** Inter's tabular figures also widen the hyphen, which would pull compound words apart. */
function hasHyphenatedWord(children: ReactNode): boolean {
  if (Array.isArray(children)) return children.some(hasHyphenatedWord);
  return typeof children === 'string' && /\S-/.test(children);
}

/** The no-break space keeps the dot between two details from starting a line. */
function attachSeparators(children: ReactNode): ReactNode {
  return typeof children === 'string'
    ? children.replaceAll(DETAIL_SEPARATOR, '\u00a0· ')
    : children;
}

/** Applies the theme's scale, which includes the system's. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  fittedFontSize,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      {...props}
      allowFontScaling={false}
      style={[
        variantStyles[variant],
        colorStyles[color],
        hasHyphenatedWord(children) ? styles.proportional : styles.tabular,
        align && { textAlign: align },
        fittedFontSize !== undefined && { fontSize: fittedFontSize },
        style,
      ]}
    >
      {attachSeparators(children)}
    </NativeText>
  );
});

const useVariantStyles = createStyles(({ scale }) =>
  mapToStyles(textVariants, (variant) => ({
    ...variant,
    fontSize: variant.fontSize * scale,
    lineHeight: variant.lineHeight * scale,
  })),
);

const useColorStyles = createStyles(({ colors }) => mapToStyles(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  proportional: { fontVariant: ['proportional-nums'] },
  tabular: { fontVariant: ['tabular-nums'] },
});
