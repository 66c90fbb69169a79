import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '../../theme';

interface StackProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap = 'md', align, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[{ gap: spacing[gap], alignItems: align }, style]} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  justify?: ViewStyle['justifyContent'];
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  justify,
  style,
  ...props
}: RowProps): ReactElement {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    justifyContent: justify,
  };
  return <Stack {...props} gap={gap} align={align} style={[rowStyle, style]} />;
}
