import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { CheckIcon } from '../icons/customIcons';
import { Icon } from '../icons/Icon';
import { HorizontalScroll } from '../layout/HorizontalScroll';
import { useControlColor } from '../layout/surface';
import { useTwoColumnWidth } from '../layout/useLayout';
import type { Action, Option } from '../types';
import { memoizeControl } from './memoizeControl';
import { toggleValue } from './toggleValue';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Makes the chip a toggle, by default with the role `checkbox`. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
  count?: number;
}

export const Chip = memoizeControl(function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = 'checkbox',
  count,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const color = isSelected ? 'accentText' : 'text';
  const shownIcon = icon ?? (isSelected ? CheckIcon : undefined);
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor }, isSelected && styles.selected]}
    >
      {shownIcon && <Icon icon={shownIcon} size={17} color={color} isBold={isSelected} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="label" color={isSelected ? color : 'secondaryText'}>
          {count}
        </Text>
      )}
    </Touchable>
  );
});

export function ChipRow({
  isScrollable,
  children,
}: PropsWithChildren<{ isScrollable?: boolean }>): ReactElement {
  const styles = useStyles();
  // A tablet has room to wrap, and its content may end before the edge that a row scrolls to.
  const hasRoomToWrap = useTwoColumnWidth() !== null;
  return isScrollable && !hasRoomToWrap ? (
    <HorizontalScroll>{children}</HorizontalScroll>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

interface ChipGroupProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange(values: Value[]): void;
}

export function ChipGroup<Value extends string>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleValue(values, option.value))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.summary,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
