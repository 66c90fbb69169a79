import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { mapToStyles, spacing, type SpacingName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = 'md', align, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gapStyles[gap], align && { alignItems: align }, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  justify?: ViewStyle['justifyContent'];
}

export function Row({
  gap = 'sm',
  align,
  isWrapping,
  justify,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        isWrapping && styles.wrapping,
        align && { alignItems: align },
        justify && { justifyContent: justify },
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create(mapToStyles(spacing, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
