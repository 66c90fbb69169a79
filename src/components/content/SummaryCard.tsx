import type { ReactElement } from 'react';
import { createStyles, radii, spacing, type Tone } from '../../theme';
import { ProgressRing } from '../charts/ProgressRing';
import { memoizeControl } from '../controls/memoizeControl';
import { OptionalTouchable } from '../controls/OptionalTouchable';
import type { IconComponent } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { useControlColor } from '../layout/surface';
import { useIsNarrow } from '../layout/useLayout';
import { FittedFigure } from './FittedText';
import { IconWell } from './IconWell';
import { Text } from './Text';

interface SummaryCardProps {
  value: string | number;
  caption: string;
  /** Only beside a count: an amount needs the card's width. */
  icon?: IconComponent;
  tone?: Tone;
  /** From 0 to 1. Shows a ring instead of the icon. */
  progress?: number;
  onPress?(): unknown;
  isSelected?: boolean;
}

export const SummaryCard = memoizeControl(function SummaryCard({
  value,
  caption,
  icon,
  tone,
  progress,
  onPress,
  isSelected,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const isNarrow = useIsNarrow();
  return (
    <OptionalTouchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.card, { backgroundColor }, isSelected && styles.selected]}
    >
      <Row>
        {progress === undefined ? (
          icon && <IconWell icon={icon} tone={tone} />
        ) : (
          <ProgressRing progress={progress} label={caption} tone={tone} size={38} />
        )}
        <FittedFigure variant={isNarrow ? 'heading' : 'value'} color="heading" style={styles.value}>
          {String(value)}
        </FittedFigure>
      </Row>
      <Text variant={isNarrow ? 'small' : 'detail'} color="secondaryText">
        {caption}
      </Text>
    </OptionalTouchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.summary,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  value: { flex: 1, minWidth: 0 },
}));
