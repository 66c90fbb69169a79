import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { createCSSAnimatedComponent, css, cubicBezier } from 'react-native-reanimated';
import { usePlatform } from '../../hooks/usePlatform';
import { useTheme } from '../../theme';

interface StyledPressableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  /** Passed around Reanimated, which copies and inspects `style` at every render. */
  staticStyle: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

function StyledPressable({ staticStyle, style, ...props }: StyledPressableProps): ReactElement {
  return <Pressable {...props} style={[staticStyle, style]} />;
}

const AnimatedPressable = createCSSAnimatedComponent(StyledPressable);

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
  // Undefined until the first press, so that the rows of a list carry no transition.
  const [pressState, setPressState] = useState<'pressed' | 'released'>();
  const pressStyles = isMotionReduced ? dimmingStyles : springStyles;

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPressIn={() => setPressState('pressed')}
      onPressOut={() => setPressState('released')}
      onPress={() => {
        haptics.playTap();
        onPress();
      }}
      staticStyle={style}
      style={pressState && pressStyles[pressState]}
    />
  );
}

const SPRING = {
  transitionProperty: 'transform',
  transitionDuration: 150,
  transitionTimingFunction: cubicBezier(0.3, 1.4, 0.6, 1),
} as const;

const springStyles = css.create({
  pressed: { ...SPRING, transform: [{ scale: 0.97 }] },
  released: { ...SPRING, transform: [{ scale: 1 }] },
});

const dimmingStyles = css.create({ pressed: { opacity: 0.7 }, released: {} });
