import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useTheme } from '../../theme';

interface FadeInProps extends ViewProps {
  /** How far below its position the content starts. */
  offset?: number;
}

/** Fades its content up once. The content takes taps from the first frame. */
export function FadeIn({ offset = 10, style, ...props }: FadeInProps): ReactElement {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const [translateY] = useState(() =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] }),
  );

  useEffect(() => {
    if (isMotionReduced) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, progress]);

  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
