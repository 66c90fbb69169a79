import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii, TONE_COLORS, useTheme } from '../../theme';
import { clampProgress, getProgressAccessibility, type ProgressProps } from './progress';

export function ProgressBar({ progress, label, tone = 'accent' }: ProgressProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].graphic];
  return (
    <View {...getProgressAccessibility(progress, label)} style={styles.track}>
      <View
        style={[styles.fill, { width: `${clampProgress(progress) * 100}%`, backgroundColor }]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: radii.pill },
}));
