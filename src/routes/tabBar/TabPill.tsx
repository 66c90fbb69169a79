import { memo, useCallback, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';
import { createStyles, floatingShadow, radii, useTheme } from '../../theme';
import { TabButton, type Tab } from './TabButton';

const PILL_PADDING = 4;
const ROUNDING_TOLERANCE = 2;
const SLIDE: CSSTransitionProperties = {
  transitionProperty: ['width', 'transform'],
  transitionDuration: 200,
};

interface TabPillProps {
  tabs: Tab[];
  /** Where the labels do not all fit, only the selected one shows. */
  hasLabels?: boolean;
  size: { width: number; height: number };
}

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

const Marker = memo(function Marker({
  x,
  width,
}: Pick<LayoutRectangle, 'x' | 'width'>): ReactElement {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const position = { width, transform: [{ translateX: x }] };
  return <Animated.View style={[styles.marker, position, !isMotionReduced && SLIDE]} />;
});

export function TabPill({ tabs, hasLabels = false, size }: TabPillProps): ReactElement {
  const styles = useStyles();
  const [widthsByName, setWidthsByName] = useState<Record<string, number>>({});
  const storeWidth = useCallback(
    (name: string, width: number) =>
      setWidthsByName((previous) => ({ ...previous, [name]: width })),
    [],
  );
  const widths = tabs.map((tab) => widthsByName[tab.name] ?? 0);
  const selectedIndex = tabs.findIndex((tab) => tab.isSelected);
  const markerWidth = widths[selectedIndex];
  const markerOffset = sumWidths(widths.slice(0, selectedIndex));

  const [hasOverflowed, setHasOverflowed] = useState(false);
  const isOverflowing = sumWidths(widths) > size.width - 2 * PILL_PADDING + ROUNDING_TOLERANCE;
  if (isOverflowing && !hasOverflowed) setHasOverflowed(true);

  return (
    <View style={[styles.pill, size]}>
      {markerWidth ? <Marker x={markerOffset} width={markerWidth} /> : null}
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          isLabelShown={hasLabels && (!hasOverflowed || tab.isSelected)}
          onMeasure={storeWidth}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    padding: PILL_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: floatingShadow,
  },
  marker: {
    position: 'absolute',
    top: PILL_PADDING,
    bottom: PILL_PADDING,
    left: PILL_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryWell,
  },
}));
