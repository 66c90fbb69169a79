import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const GLOWS = [
  { cx: 92, cy: 0, r: 72, opacity: 0.36 },
  { cx: 8, cy: 92, r: 66, opacity: 0.22 },
];

export const Backdrop = memo(function Backdrop(): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.page, { backgroundColor: colors.page }]}
    >
      <View style={styles.glows}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            {GLOWS.map(({ opacity, ...circle }, index) => (
              <RadialGradient
                key={index}
                id={`${id}${index}`}
                gradientUnits="userSpaceOnUse"
                {...circle}
              >
                <Stop offset={0} stopColor={colors.glow} stopOpacity={opacity} />
                <Stop offset={0.45} stopColor={colors.glow} stopOpacity={opacity * 0.4} />
                <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
              </RadialGradient>
            ))}
          </Defs>
          {GLOWS.map((_glow, index) => (
            <Rect key={index} width={100} height={100} fill={`url(#${id}${index})`} />
          ))}
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A phone rasterises an SVG on its main thread, for each screen that opens, and keeps the bitmap.
  glows: { width: '13%', height: '13%', transform: [{ scale: 8 }] },
});
