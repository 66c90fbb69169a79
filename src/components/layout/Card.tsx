import type { PropsWithChildren, ReactElement } from 'react';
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

interface CardSegmentProps extends PropsWithChildren {
  isFirst?: boolean;
  isLast?: boolean;
}

/** A slice of a card that spans several rows of a list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      isPadded={false}
      style={[styles.segment, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}
    >
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  segment: { paddingHorizontal: 14 },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
