import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Icon } from '../icons/Icon';
import { useControlColor } from '../layout/surface';
import type { Option } from '../types';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const [isWrapped, setIsWrapped] = useState(false);
  // Without a selected segment, only the dividers show that the labels are separate buttons.
  const hasDividers = value === null && !isWrapped;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) =>
        setIsWrapped(nativeEvent.layout.height >= 2 * sizes.touchTarget)
      }
      style={[styles.track, { backgroundColor }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Fragment key={option.value}>
            {hasDividers && index > 0 && <View style={styles.divider} />}
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              {option.icon && (
                <Icon icon={option.icon} size={18} color={color} isBold={isSelected} />
              )}
              <Text variant="label" color={color} align="center" style={styles.label}>
                {option.label}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radii.card - TRACK_PADDING,
  },
  divider: { width: 1, marginLeft: -1, marginVertical: spacing.md, backgroundColor: colors.track },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
