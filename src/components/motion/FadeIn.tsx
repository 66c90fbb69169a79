import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import {
  createCSSAnimatedComponent,
  css,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { useTheme } from '../../theme';

const AnimatedView = createCSSAnimatedComponent(View);

/** `offset` is how far below its position the content starts. */
function buildFade(offset: number): CSSAnimationProperties<ViewStyle> {
  return {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY: offset }] } }),
    animationDuration: 180,
    animationTimingFunction: 'ease-out',
  };
}

const FADES = {
  scrim: buildFade(0),
  screen: buildFade(10),
  sheet: buildFade(48),
  toast: buildFade(-24),
};

interface FadeInProps extends ViewProps {
  kind: keyof typeof FADES;
}

/** Fades its content up once. The content takes taps from the first frame. */
export function FadeIn({ kind, style, ...props }: FadeInProps): ReactElement {
  const { isMotionReduced } = useTheme();
  return <AnimatedView {...props} style={[style, !isMotionReduced && FADES[kind]]} />;
}
