import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { TextMeasurer } from '../content/TextMeasurer';
import { Icon, type IconComponent } from '../icons/Icon';
import { useContentWidth } from '../layout/useLayout';
import { Touchable } from './Touchable';

const TAB_PADDING = spacing.xs;
/** How far the row reaches into each gutter. */
const OVERHANG = spacing.sm;

interface TabOption<Value extends string> {
  value: Value;
  label: string;
  shortLabel: string;
  icon: IconComponent;
}

interface TabsProps<Value extends string> {
  label: string;
  options: readonly TabOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/**
 * Shows every tab at any width: with its label, else with its short label, and else as an icon
 * that has a label only while it is selected.
 */
export function Tabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  const [labelsWidth, setLabelsWidth] = useState(0);
  const [shortLabelsWidth, setShortLabelsWidth] = useState(0);
  const availableWidth = useContentWidth() + 2 * OVERHANG - 2 * TAB_PADDING * options.length;
  const labelKey = labelsWidth <= availableWidth ? 'label' : 'shortLabel';

  return (
    <View style={styles.bar}>
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const hasLabel = isSelected || shortLabelsWidth <= availableWidth;
          const color = isSelected ? 'accentText' : 'secondaryText';
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <Icon
                icon={option.icon}
                size={hasLabel ? 22 : 28}
                color={color}
                isBold={isSelected}
              />
              {hasLabel && (
                <Text variant="small" color={color} numberOfLines={1}>
                  {option[labelKey]}
                </Text>
              )}
              {isSelected && <View style={styles.marker} />}
            </Touchable>
          );
        })}
      </View>
      <TextMeasurer
        variant="small"
        text={options.map((option) => option.label).join('')}
        onWidth={setLabelsWidth}
      />
      <TextMeasurer
        variant="small"
        text={options.map((option) => option.shortLabel).join('')}
        onWidth={setShortLabelsWidth}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { marginHorizontal: -OVERHANG, marginBottom: -spacing.sm },
  row: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: TAB_PADDING,
    paddingBottom: spacing.sm,
  },
  marker: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: 0,
    height: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
