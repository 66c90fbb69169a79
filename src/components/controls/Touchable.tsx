import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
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

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): unknown;
  onPressIn?(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Uses `Animated`, which unlike a worklet costs a list row nothing until it is pressed. */
export function Touchable({ onPress, onPressIn, style, ...props }: TouchableProps): ReactElement {
  const { haptics } = usePlatform();
  const { isMotionReduced } = useTheme();
  const [scale] = useState(() => new Animated.Value(1));
  const [isDimmed, setIsDimmed] = useState(false);

  function showPressed(isPressed: boolean): void {
    if (isMotionReduced) {
      setIsDimmed(isPressed);
      return;
    }
    Animated.spring(scale, {
      toValue: isPressed ? PRESSED_SCALE : 1,
      speed: 40,
      bounciness: 4,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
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
      style={[style, isDimmed && styles.dimmed, { transform: [{ scale }] }]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 } });
