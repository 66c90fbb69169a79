import { useState, type ReactElement } from 'react';
import { View, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles, floatingShadow, radii } from '../../theme';
import { TabButton, type Tab } from './TabButton';

export const PILL_PADDING = 4;
const SLIDE = { duration: 200 };

interface TabPillProps {
  tabs: Tab[];
  labels: 'all' | 'selected' | 'none';
  style: StyleProp<ViewStyle>;
}

function Marker({ x, width }: Pick<LayoutRectangle, 'x' | 'width'>): ReactElement {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    width: withTiming(width, SLIDE),
    transform: [{ translateX: withTiming(x, SLIDE) }],
  }));
  return <Animated.View style={[styles.marker, slideStyle]} />;
}

export function TabPill({ tabs, labels, style }: TabPillProps): ReactElement {
  const styles = useStyles();
  const [widthsByName, setWidthsByName] = useState<Record<string, number>>({});
  const widths = tabs.map((tab) => widthsByName[tab.name] ?? 0);
  const selectedIndex = tabs.findIndex((tab) => tab.isSelected);
  const markerWidth = widths[selectedIndex];
  const markerOffset = widths.slice(0, selectedIndex).reduce((sum, width) => sum + width, 0);

  return (
    <View style={[styles.pill, style]}>
      {markerWidth ? <Marker x={markerOffset} width={markerWidth} /> : null}
      {tabs.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isLabelShown={labels === 'all' || (labels === 'selected' && tab.isSelected)}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidthsByName((previous) => ({ ...previous, [tab.name]: layout.width }))
          }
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
