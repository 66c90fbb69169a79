import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../theme';
import { HAS_NATIVE_DRIVER } from '../motion/nativeDriver';
import {
  PRESSED_SCALE,
  SpringPressable,
  type SpringPressableProps,
} from '../motion/SpringPressable';

// In a browser, `onPressIn` would otherwise come 50 ms later than on a phone.
const PRESS_TIMING = Platform.select({ web: { delayPressIn: 0 } });

export interface TouchableProps extends Omit<SpringPressableProps, 'children' | 'onPress'> {
  onPress(): unknown;
  children?: ReactNode;
}

export function Touchable({
  onPress,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  const { haptics } = usePlatform();
  const { isMotionReduced } = useTheme();

  function handlePress(): void {
    haptics.playTap();
    onPress();
  }

  // Without the native driver, each frame of the spring would delay the work of the tap.
  if (HAS_NATIVE_DRIVER && !isMotionReduced) {
    return <SpringPressable {...props} role={role} onPress={handlePress} style={style} />;
  }
  const pressedStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      {...PRESS_TIMING}
      {...props}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: PRESSED_SCALE }] },
});
