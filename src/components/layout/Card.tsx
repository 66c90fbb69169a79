import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { SurfaceContext } from './surface';

export function Card({
  isPadded = true,
  style,
  ...props
}: ViewProps & { isPadded?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceContext value="card">
      <View {...props} style={[styles.card, isPadded ? styles.padded : styles.clipped, style]} />
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
