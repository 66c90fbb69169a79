import type { ReactElement, ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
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
  /** A size given here would escape the theme's scale. */
  style?: StyleProp<TextStyle & { fontSize?: never; lineHeight?: never }>;
}

/** Inter's tabular figures also widen the hyphen, which would pull compound words apart. */
function hasHyphenatedWord(children: ReactNode): boolean {
  if (Array.isArray(children)) return children.some(hasHyphenatedWord);
  return typeof children === 'string' && /\S-/.test(children);
}

/** Applies the theme's scale, which includes the system's. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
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
        hasHyphenatedWord(props.children) ? styles.proportional : styles.tabular,
        align && { textAlign: align },
        style,
      ]}
    />
  );
}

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
