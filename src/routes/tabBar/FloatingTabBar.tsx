import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Profile2User from 'iconsax-react-nativejs/dist/cjs/Profile2User';
import Setting2 from 'iconsax-react-nativejs/dist/cjs/Setting2';
import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLayout, type IconComponent } from '../../components';
import { useLanguage } from '../../hooks/useLanguage';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing, textVariants, useTheme } from '../../theme';
import type { TabParams } from '../params';
import type { Tab } from './TabButton';
import { TabPill } from './TabPill';

/** Fades out the content that scrolls behind the tab bar. */
const BottomFade = memo(function BottomFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="bottomFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.75} stopColor={colors.page} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
});

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Calendar,
  Contacts: Profile2User,
  OpenWork: TaskSquare,
  Documents: DocumentText,
  Settings: Setting2,
};

const BAR_HEIGHT = 62;
const MAX_PILL_WIDTH = 400;
const COMPACT_BELOW_WIDTH = 400;
const REGULAR_METRICS = { margin: 16, gap: 10, circleSize: BAR_HEIGHT };
const COMPACT_METRICS = { margin: 8, gap: 6, circleSize: 54 };

/** The last route gets the circle. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scale } = useTheme();
  const { width } = useLayout();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index): Tab => {
    const name = route.name as keyof TabParams;
    const isSelected = index === state.index;
    return {
      name,
      label: t(`tabs.${name}`),
      icon: TAB_ICONS[name],
      badge: descriptors[route.key]?.options.tabBarBadge,
      isSelected,
      onPress: () => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!isSelected && !event.defaultPrevented) navigation.navigate(name, route.params);
      },
    };
  });

  const pillTabs = tabs.slice(0, -1);
  const { margin, gap, circleSize } =
    width < COMPACT_BELOW_WIDTH ? COMPACT_METRICS : REGULAR_METRICS;
  const availableWidth = width - insets.left - insets.right - 2 * margin - gap - circleSize;
  const pillWidth = Math.min(MAX_PILL_WIDTH * scale, availableWidth);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && reportHeight?.(layout.height)}
      style={[styles.bar, { gap, paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg) }]}
    >
      <BottomFade />
      <TabPill
        tabs={pillTabs}
        // Measures the labels anew when their size or space changes.
        key={[language, scale, pillWidth].join()}
        hasLabels
        size={{
          width: pillWidth,
          height: BAR_HEIGHT + (scale - 1) * textVariants.small.lineHeight,
        }}
      />
      <TabPill tabs={tabs.slice(-1)} size={{ width: circleSize, height: circleSize }} />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
