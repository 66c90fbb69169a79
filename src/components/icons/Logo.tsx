import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightPalette } from '../../theme';

const BRISTLES =
  'M30 47H19M31.5 39.3l-10.1-4.2M35.9 32.9l-7.8-7.8M42.3 28.5l-4.2-10.1M50 27V16M57.7 28.5l4.2-10.1M64.1 32.9l7.8-7.8M68.5 39.3l10.1-4.2M70 47h11';
const SUN = 'M37 49.5V47a13 13 0 0 1 26 0v2.5Z';
const CHIMNEY =
  'M33 54h34a3 3 0 0 1 3 3v5a3 3 0 0 1-3 3h-3v17.5a2 2 0 0 1-2.7 1.9l-24-8.9a2 2 0 0 1-1.3-1.9V65h-3a3 3 0 0 1-3-3v-5a3 3 0 0 1 3-3Z';

/** A sweep's brush rises from a chimney like the sun. */
export function Logo({ size = 56 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={lightPalette.heading} />
        <Path d={BRISTLES} stroke={lightPalette.glow} strokeWidth={4.5} strokeLinecap="round" />
        <Path d={SUN} fill={lightPalette.accent} />
        <Path d={CHIMNEY} fill={lightPalette.onPrimary} />
      </Svg>
    </View>
  );
}
