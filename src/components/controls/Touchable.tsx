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

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Shrinks while it is pressed, or dims if the system asks for reduced motion. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = usePlatform();
  const { isMotionReduced } = useTheme();
  const [isDimmed, setIsDimmed] = useState(false);
  // Created at the first press, because most rows of a list never get one.
  const [scale, setScale] = useState<Animated.Value>();

  function showPressState(isPressed: boolean): void {
    if (isMotionReduced) return setIsDimmed(isPressed);
    const value = scale ?? new Animated.Value(1);
    const toValue = isPressed ? PRESSED_SCALE : 1;
    setScale(value);
    Animated.spring(value, { toValue, speed: 40, bounciness: 4, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => showPressState(true)}
      onPressOut={() => showPressState(false)}
      onPress={() => {
        haptics.playTap();
        onPress();
      }}
      style={[style, scale && { transform: [{ scale }] }, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 } });
