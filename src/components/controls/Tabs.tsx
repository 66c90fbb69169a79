import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../content/Text';
import { Icon } from '../icons/Icon';
import { HorizontalScroll } from '../layout/HorizontalScroll';
import { useControlColor } from '../layout/surface';
import type { SegmentedControlProps } from './SegmentedControl';
import { Touchable } from './Touchable';

/** How much of the preceding tabs stays visible beside the selected one. */
const LEADING_SPACE = 72;

export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const backgroundColor = useControlColor();
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef<Partial<Record<string, number>>>({});

  const scrollToSelected = useCallback(() => {
    const offset = offsets.current[value ?? ''];
    if (offset === undefined) return;
    const x = Math.max(0, offset - LEADING_SPACE);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, isMotionReduced]);

  useEffect(scrollToSelected, [scrollToSelected]);

  return (
    <HorizontalScroll ref={scrollRef} role="tablist" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.current[option.value] = layout.x;
              if (isSelected) scrollToSelected();
            }}
            style={[styles.tab, { backgroundColor }, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} size={18} color={color} isBold={isSelected} />}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </HorizontalScroll>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
