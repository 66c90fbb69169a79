import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

/** Fades out the content that scrolls behind the tab bar. */
export function BottomFade(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.fade]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="bottomFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={0.75} stopColor={colors.page} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ fade: { pointerEvents: 'none' } });
