import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { clampNumber } from '../../domain/numbers/clampNumber';
import { spacing, useTheme } from '../../theme';
import type { BodyLayout } from './ScreenFrame';
import { HeaderHeightContext, ScrollIntoViewContext } from './useScrollIntoView';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  layout: BodyLayout;
  children: ReactNode;
}

export function ScrollBody({ ref, layout, children }: ScrollBodyProps): ReactElement {
  const { avoidsKeyboard, headerHeight, footerHeight, onScroll } = layout;
  const { isMotionReduced } = useTheme();
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollOffset = useRef(0);
  const isScrollPending = useRef(false);
  // In a ref, because a new `scrollIntoView` would render every field of the screen again.
  const headerHeightRef = useRef(headerHeight);
  useEffect(() => {
    headerHeightRef.current = headerHeight;
  }, [headerHeight]);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView);

  const scrollIntoView = useCallback(
    (view: View | null) => {
      if (!view || isScrollPending.current) return;
      isScrollPending.current = true;
      requestAnimationFrame(() => {
        isScrollPending.current = false;
        viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
          view.measureInWindow((_viewX, top, _viewWidth, height) => {
            const spaceAbove = top - viewportTop - headerHeightRef.current - spacing.lg;
            const overflowBelow = top + height + spacing.lg - viewportTop - viewportHeight;
            const distance = clampNumber(overflowBelow, 0, spaceAbove);
            const y = Math.max(0, scrollOffset.current + distance);
            if (distance !== 0) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
          });
        });
      });
    },
    [isMotionReduced],
  );

  const BodyScrollView = avoidsKeyboard ? KeyboardAwareScrollView : ScrollView;
  return (
    <View ref={viewportRef} collapsable={false} style={styles.viewport}>
      <BodyScrollView
        ref={scrollRef}
        {...(avoidsKeyboard && { bottomOffset: footerHeight + spacing.xxl })}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        scrollIndicatorInsets={{ top: headerHeight }}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
          onScroll(event);
        }}
        contentContainerStyle={styles.content}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          <HeaderHeightContext value={headerHeight}>{children}</HeaderHeightContext>
        </ScrollIntoViewContext>
      </BodyScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 }, content: { flexGrow: 1 } });
