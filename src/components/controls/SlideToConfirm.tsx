import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../domain/numbers/clampNumber';
import { usePlatform } from '../../hooks/usePlatform';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { Text } from '../content/Text';
import { Icon } from '../icons/Icon';
import { useIsSpinnerShown } from './useIsSpinnerShown';

const THUMB_SIZE = 48;
const TRACK_PADDING = 5;
const CONFIRM_RATIO = 0.65;
const MAX_CONFIRM_DISTANCE = 240;

interface SlideToConfirmProps {
  label: string;
  /** Must not reject. */
  onConfirm(): unknown;
  isBusy?: boolean;
  /** What screen readers announce. They activate the control like a plain button. */
  accessibilityLabel?: string;
}

export function SlideToConfirm({
  label,
  onConfirm,
  isBusy = false,
  accessibilityLabel = label,
}: SlideToConfirmProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const maxOffset = useSharedValue(THUMB_SIZE);
  const offset = useSharedValue(0);
  const isSpinnerShown = useIsSpinnerShown(isBusy);

  // The thumb stays at the end of its track until the action has ended.
  async function confirmAction(): Promise<void> {
    if (isBusy) return;
    haptics.playSuccess();
    await onConfirm();
    offset.set(withTiming(0));
  }

  const panGesture = Gesture.Pan()
    .enabled(!isBusy)
    .activeOffsetX(6)
    .onUpdate(({ translationX }) => {
      offset.set(clampNumber(translationX, 0, maxOffset.get()));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const confirmDistance = Math.min(MAX_CONFIRM_DISTANCE, maxOffset.get() * CONFIRM_RATIO);
      const isConfirmed = isCompleted && translationX >= confirmDistance;
      offset.set(isConfirmed ? maxOffset.get() : withTiming(0));
      if (isConfirmed) scheduleOnRN(confirmAction);
    });

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / maxOffset.get() }));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        aria-busy={isBusy}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={confirmAction}
        onAccessibilityTap={confirmAction}
        onLayout={({ nativeEvent: { layout } }) =>
          maxOffset.set(Math.max(THUMB_SIZE, layout.width - THUMB_SIZE - 2 * TRACK_PADDING))
        }
        style={styles.track}
      >
        <Animated.View style={labelStyle}>
          <Text variant="bodyStrong" color="onPrimary" align="center">
            {label}
          </Text>
        </Animated.View>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          {isSpinnerShown ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={ArrowRight} size={24} color="onAccent" />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    minHeight: THUMB_SIZE + 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingVertical: TRACK_PADDING,
    paddingLeft: THUMB_SIZE + spacing.md,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    left: TRACK_PADDING,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
