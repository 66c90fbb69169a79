import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONE_COLORS, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from './Text';

export interface Status {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export const StatusPill = memo(function StatusPill({
  label,
  tone = 'neutral',
  icon,
}: Status): ReactElement {
  const { colors, scale } = useTheme();
  const { text, wash } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[wash] }]}>
        {icon && <Icon icon={icon} size={13 * scale} color={text} isBold />}
        <Text variant="small" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // Keeps the pill at its content's width in a column without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
