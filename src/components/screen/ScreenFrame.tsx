import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { createStyles, spacing } from '../../theme';
import { ErrorBoundary } from '../feedback/ErrorBoundary';
import { LoadingState } from '../feedback/LoadingState';
import { ColumnWidthContext, PaneContext, useTwoColumnWidth } from '../layout/useLayout';
import { FadeIn } from '../motion/FadeIn';
import { contentColumn } from './contentColumn';
import { ScreenHeader, type HeaderContent } from './ScreenHeader';
import { useHeaderHeightState } from './useHeaderHeightState';

export interface ScreenFrameProps extends HeaderContent {
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** On a tablet the footer takes only the right column, unless this is set. */
  isFooterFullWidth?: boolean;
  /** Spans the bottom edge, as a keypad does. */
  dock?: ReactNode;
  isLoading?: boolean;
  /** False spares a screen without text inputs the worklets that follow the keyboard. */
  avoidsKeyboard?: boolean;
}

export interface BodyLayout {
  avoidsKeyboard: boolean;
  headerHeight: number;
  footerHeight: number;
  /** Keeps the content clear of the header and the tab bar. */
  padding: { paddingTop: number; paddingBottom: number };
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

type FrameProps = ScreenFrameProps & { renderBody(layout: BodyLayout): ReactNode };

/** Most screens load sooner, and drawing an empty frame first would only delay their queries. */
const EMPTY_FRAME_DELAY_MS = 200;

export function ScreenFrame({ isLoading = false, ...props }: FrameProps): ReactElement | null {
  const isOverdue = useDelayedFlag(isLoading, EMPTY_FRAME_DELAY_MS);
  const [isShown, setIsShown] = useState(!isLoading);
  if (!isShown && (!isLoading || isOverdue)) setIsShown(true);
  useHardwareBack(props.onBack);
  return isShown ? <ShownFrame {...props} isLoading={isLoading} /> : null;
}

function ShownFrame({
  footer,
  isFooterFullWidth,
  dock,
  isLoading,
  avoidsKeyboard = true,
  renderBody,
  ...header
}: FrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pane = useContext(PaneContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [headerHeight, setHeaderHeight] = useHeaderHeightState(header.title !== undefined);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const columnWidth = useTwoColumnWidth();
  const footerWidth = isFooterFullWidth ? null : columnWidth;
  const footerIndent = footerWidth ? footerWidth + spacing.md : 0;
  const bottomInset = tabBarHeight ?? insets.bottom;
  const bodyInset = footer || dock ? 0 : bottomInset;
  const FooterView = avoidsKeyboard ? KeyboardStickyView : View;

  const bodyLayout: BodyLayout = {
    avoidsKeyboard,
    headerHeight,
    footerHeight: footer ? footerHeight : 0,
    padding: {
      paddingTop: headerHeight + spacing.sm,
      paddingBottom: bodyInset + spacing.xl,
    },
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      if (layoutMeasurement.height > 0) setIsScrolled(contentOffset.y > spacing.sm);
    },
  };

  return (
    <View style={[styles.frame, !pane && { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.body}>
        <ScreenHeader {...header} isFrosted={isScrolled} onHeightChange={setHeaderHeight} />
        {isLoading ? (
          <LoadingState />
        ) : (
          <FadeIn kind="screen" style={styles.body}>
            <ErrorBoundary>{renderBody(bodyLayout)}</ErrorBoundary>
          </FadeIn>
        )}
      </View>
      {footer && !isLoading ? (
        <FooterView
          {...(avoidsKeyboard && { offset: { opened: bottomInset } })}
          style={[styles.footer, !dock && { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => avoidsKeyboard && setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footerContent, { paddingLeft: spacing.gutter + footerIndent }]}
          >
            <ColumnWidthContext value={footerWidth}>{footer}</ColumnWidthContext>
          </View>
        </FooterView>
      ) : null}
      {dock ? <View style={[styles.dock, { paddingBottom: bottomInset }]}>{dock}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  footerContent: { ...contentColumn, gap: spacing.sm, paddingVertical: spacing.md },
  dock: { backgroundColor: colors.card },
}));
