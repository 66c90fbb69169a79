import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { FittedText } from '../content/FittedText';
import { IconButton } from '../controls/IconButton';
import { CloseIcon } from '../icons/customIcons';
import { SurfaceContext } from '../layout/surface';
import { ColumnWidthContext, useSafeWidth } from '../layout/useLayout';
import { FadeIn } from '../motion/FadeIn';
import { SheetScrollView } from './SheetScrollView';

const CLOSE_DRAG_DISTANCE = 90;

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** False gives the sheet its full height, for content that scrolls by itself. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentWidth = Math.min(useSafeWidth(), sizes.maxSheetWidth) - 2 * spacing.lg;
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const heightStyle = isScrollable ? styles.fitting : styles.filling;

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  return (
    <SurfaceContext value="card">
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}
      >
        <FadeIn kind="scrim" style={StyleSheet.absoluteFill}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
        </FadeIn>
        <FadeIn kind="sheet" style={[styles.column, heightStyle]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, heightStyle, { paddingBottom: insets.bottom }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <FittedText
                    role="heading"
                    aria-level={2}
                    variant="heading"
                    color="heading"
                    style={styles.filling}
                  >
                    {title}
                  </FittedText>
                  <IconButton
                    icon={CloseIcon}
                    variant="neutral"
                    label={t('close')}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ColumnWidthContext value={contentWidth}>
              {isScrollable ? (
                <SheetScrollView contentContainerStyle={styles.content}>{children}</SheetScrollView>
              ) : (
                <View style={[styles.content, styles.filling]}>{children}</View>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </ColumnWidthContext>
          </Animated.View>
        </FadeIn>
      </KeyboardAvoidingView>
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  column: { width: '100%', maxWidth: sizes.maxSheetWidth, alignSelf: 'center' },
  fitting: { flexShrink: 1 },
  filling: { flex: 1 },
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
}));
