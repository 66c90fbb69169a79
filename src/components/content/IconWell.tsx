import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../icons/Icon';

interface IconWellProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export const IconWell = memo(function IconWell({
  icon,
  tone = 'accent',
  size = 38,
}: IconWellProps): ReactElement {
  const { colors } = useTheme();
  const { graphic, wash } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: Math.round(size * 0.32),
        backgroundColor: colors[wash],
      }}
    >
      <Icon icon={icon} size={Math.round(size * 0.53)} color={graphic} />
    </View>
  );
});
