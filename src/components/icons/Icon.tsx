import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export interface GlyphProps extends Pick<ViewProps, 'aria-hidden' | 'style'> {
  size?: number;
  color?: string;
  variant?: 'Linear' | 'Bold';
}

export type IconComponent = ComponentType<GlyphProps>;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isBold?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isBold,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      variant={isBold ? 'Bold' : 'Linear'}
      style={styles.glyph}
    />
  );
});

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
