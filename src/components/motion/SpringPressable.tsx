import { useState, type ReactElement } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export const PRESSED_SCALE = 0.97;

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  onPressIn?(): void;
  style?: StyleProp<ViewStyle>;
}

/** Creates its animation at the first press, because most rows of a list never get one. */
export function SpringPressable({
  onPressIn,
  style,
  ...props
}: SpringPressableProps): ReactElement {
  const [scale, setScale] = useState<Animated.Value>();

  function animateScale(toValue: number): void {
    const value = scale ?? new Animated.Value(1);
    setScale(value);
    Animated.spring(value, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => {
        animateScale(PRESSED_SCALE);
        onPressIn?.();
      }}
      onPressOut={() => animateScale(1)}
      style={[style, scale && { transform: [{ scale }] }]}
    />
  );
}
