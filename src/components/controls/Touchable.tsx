import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../theme';
import { HAS_NATIVE_DRIVER } from '../motion/nativeDriver';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
// In a browser, `onPressIn` would otherwise come 50 ms later than on a phone.
const PRESS_TIMING = Platform.select({ web: { delayPressIn: 0 } });

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): unknown;
  onPressIn?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Without the native driver it jumps, because each frame would delay the work of the tap. */
function animateScale(scale: Animated.Value, toValue: number): void {
  if (HAS_NATIVE_DRIVER) {
    Animated.spring(scale, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  } else {
    scale.setValue(toValue);
  }
}

/** Creates its animation at the first press, because most touchables of a list never get one. */
export function Touchable({ onPress, onPressIn, style, ...props }: TouchableProps): ReactElement {
  const { haptics } = usePlatform();
  const { isMotionReduced } = useTheme();
  const [scale, setScale] = useState<Animated.Value>();
  const [isDimmed, setIsDimmed] = useState(false);

  function showPressed(isPressed: boolean): void {
    if (isMotionReduced) {
      setIsDimmed(isPressed);
      return;
    }
    const animatedScale = scale ?? new Animated.Value(1);
    setScale(animatedScale);
    animateScale(animatedScale, isPressed ? PRESSED_SCALE : 1);
  }

  return (
    <AnimatedPressable
      role="button"
      {...PRESS_TIMING}
      {...props}
      onPress={() => {
        haptics.playTap();
        onPress();
      }}
      onPressIn={() => {
        showPressed(true);
        onPressIn?.();
      }}
      onPressOut={() => showPressed(false)}
      style={[style, isDimmed && styles.dimmed, scale && { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 } });
