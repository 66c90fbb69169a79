import { useReducer, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Text } from '../content/Text';
import { TextMeasurer } from '../content/TextMeasurer';
import { Icon, type IconComponent } from '../icons/Icon';
import { useContentWidth } from '../layout/useLayout';
import type { Action } from '../types';
import { memoizeControl } from './memoizeControl';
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
  const [labelsWidth, labelsMeasurer] = useLabelWidth(options.map(({ label }) => label).join(''));
  const [shortLabelsWidth, shortLabelsMeasurer] = useLabelWidth(
    options.map(({ shortLabel }) => shortLabel).join(''),
  );
  const availableWidth = useContentWidth() + 2 * OVERHANG - 2 * TAB_PADDING * options.length;
  const labelKey = labelsWidth <= availableWidth ? 'label' : 'shortLabel';

  return (
    <View style={styles.bar}>
      <View role="tablist" aria-label={label} style={styles.row}>
        {options.map((option) => (
          <TabButton
            key={option.value}
            icon={option.icon}
            label={option.label}
            shownLabel={
              option.value === value || shortLabelsWidth <= availableWidth ? option[labelKey] : null
            }
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {labelsMeasurer}
      {shortLabelsMeasurer}
    </View>
  );
}

// Every property has the same tabs, so only the first one measures them and renders them twice.
const widthsByScaledText = new Map<string, number>();

/** The width of `text` as a tab's label, or else 0 and the element that measures it. */
function useLabelWidth(text: string): [width: number, measurer: ReactElement | null] {
  const key = `${useTheme().scale} ${text}`;
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const knownWidth = widthsByScaledText.get(key);
  if (knownWidth) return [knownWidth, null];

  function storeWidth(width: number): void {
    widthsByScaledText.set(key, width);
    renderAgain();
  }
  return [0, <TextMeasurer variant="small" text={text} onWidth={storeWidth} />];
}

interface TabButtonProps extends Required<Action> {
  shownLabel: string | null;
  isSelected: boolean;
}

const TabButton = memoizeControl(function TabButton({
  icon,
  label,
  shownLabel,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon icon={icon} size={shownLabel ? 22 : 28} color={color} isBold={isSelected} />
      {shownLabel && (
        <Text variant="small" color={color} numberOfLines={1}>
          {shownLabel}
        </Text>
      )}
      {isSelected && <View style={styles.marker} />}
    </Touchable>
  );
});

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
