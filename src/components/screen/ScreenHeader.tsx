import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import {
  memo,
  useContext,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, sizes, spacing, useTheme } from '../../theme';
import { FittedText } from '../content/FittedText';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Stack';
import { PaneContext, useIsNarrow } from '../layout/useLayout';
import { contentColumn } from './contentColumn';
import { useSingleLineStep } from './useSingleLineStep';

/** A title that wraps in both takes up to three lines of `heading`. */
const TITLE_VARIANTS = ['title', 'value'] as const;

const CONTENT_PADDING = { paddingTop: spacing.md, paddingBottom: 10 };

/** The height below the status bar of a header with only a title and buttons. */
export const PLAIN_HEADER_HEIGHT =
  CONTENT_PADDING.paddingTop + sizes.touchTarget + CONTENT_PADDING.paddingBottom;

export interface HeaderContent {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Defaults to going back in the navigator, where that is possible. */
  onBack?(): unknown;
  /** Pinned below the title. */
  toolbar?: ReactNode;
}

interface ScreenHeaderProps extends HeaderContent {
  isFrosted: boolean;
  onHeightChange(height: number): void;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  actions,
  onBack,
  toolbar,
  isFrosted,
  onHeightChange,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const backAction = onBack ?? goBack;
  const headerRef = useRef<View>(null);
  const [titleStep, titleRef] = useSingleLineStep(title, TITLE_VARIANTS);
  const [subtitleStep, subtitleRef] = useSingleLineStep(subtitle, ['detail']);
  // Below the buttons it has the whole width.
  const isSubtitleBelow = useIsNarrow() || subtitleStep > 0;
  const subtitleText = subtitle ? (
    <Text variant="detail" color="secondaryText" numberOfLines={2}>
      {subtitle}
    </Text>
  ) : null;

  // `onLayout` comes a frame late, and the content would then jump under the finger.
  useLayoutEffect(() => {
    const height = headerRef.current?.offsetHeight;
    if (height) onHeightChange(height);
  }, [titleStep, isSubtitleBelow, onHeightChange]);

  return (
    <View
      ref={headerRef}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onHeightChange(layout.height)}
      style={[styles.header, { paddingTop: insets.top }]}
    >
      {isFrosted && (
        <BlurView intensity={60} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill}>
          <View style={styles.tint} />
        </BlurView>
      )}
      {title !== undefined && (
        <View style={styles.content}>
          <View style={styles.titleRow}>
            {backAction && (
              <IconButton
                icon={ArrowLeft2}
                variant="neutral"
                label={t('back')}
                onPress={backAction}
              />
            )}
            <View style={styles.titles}>
              <View ref={titleRef} collapsable={false}>
                <FittedText
                  role="heading"
                  variant={TITLE_VARIANTS[titleStep] ?? 'heading'}
                  color="heading"
                  numberOfLines={3}
                >
                  {title}
                </FittedText>
              </View>
              {!isSubtitleBelow && (
                <View ref={subtitleRef} collapsable={false}>
                  {subtitleText}
                </View>
              )}
            </View>
            {actions ? <Row>{actions}</Row> : null}
          </View>
          {isSubtitleBelow && subtitleText && (
            <View style={styles.subtitleBelow}>{subtitleText}</View>
          )}
          {toolbar}
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  tint: {
    flex: 1,
    // Without a blur target, Android's BlurView is only translucent.
    opacity: Platform.OS === 'android' ? 0.96 : 0.7,
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
  },
  content: { ...contentColumn, ...CONTENT_PADDING, gap: 10 },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: { flex: 1 },
  subtitleBelow: { marginTop: -spacing.sm },
}));

/** Leaves the current screen. Undefined in a tab, in a detail pane and on the first screen. */
function useGoBack(): (() => void) | undefined {
  const pane = useContext(PaneContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  // `navigation.canGoBack()` is also true for a first screen while another one covers it.
  const isFirstRoute = navigation?.getState().routes[0]?.key === route?.key;
  const canGoBack = !isInTab && pane?.kind !== 'detail' && !isFirstRoute;
  return canGoBack ? () => navigation?.goBack() : undefined;
}
