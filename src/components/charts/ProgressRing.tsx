import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TONE_COLORS, useTheme } from '../../theme';
import { clampProgress, getProgressAccessibility, type ProgressProps } from './progress';

interface ProgressRingProps extends ProgressProps {
  size?: number;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  tone = 'accent',
  size = 56,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.max(5, size / 10);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      {...getProgressAccessibility(progress, label)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size} fill="none">
          <Circle {...circle} stroke={colors.track} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[TONE_COLORS[tone].graphic]}
              strokeLinecap="round"
              strokeDasharray={[circumference * clampProgress(progress), circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
