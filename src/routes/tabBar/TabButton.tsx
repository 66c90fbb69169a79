import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, memoizeControl, Text, Touchable, type IconComponent } from '../../components';
import { createStyles, radii, sizes, spacing } from '../../theme';

const MAX_BADGE_COUNT = 99;

export interface Tab {
  name: string;
  label: string;
  icon: IconComponent;
  badge: number | string | undefined;
  isSelected: boolean;
  onPress(): void;
}

interface TabButtonProps extends Tab {
  isLabelShown: boolean;
  onMeasure(name: string, width: number): void;
}

export const TabButton = memoizeControl(function TabButton({
  name,
  label,
  icon,
  badge,
  isSelected,
  isLabelShown,
  onPress,
  onMeasure,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onPrimaryMuted';
  return (
    <Touchable
      role="tab"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onMeasure(name, nativeEvent.layout.width)}
      style={styles.tab}
    >
      <View>
        <Icon icon={icon} size={isLabelShown ? 22 : 24} color={color} isBold={isSelected} />
        {badge ? (
          <View style={styles.badgeAnchor}>
            <View style={styles.badge}>
              <Text variant="small" color="onAccent" align="center">
                {Number(badge) > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
              </Text>
            </View>
          </View>
        ) : null}
      </View>
      {isLabelShown && (
        <Text variant="small" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, scale }) => ({
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.pill,
  },
  label: { letterSpacing: -0.3 },
  // Wider than any badge, which would otherwise wrap at the icon's width.
  badgeAnchor: {
    position: 'absolute',
    right: -12 * scale,
    bottom: 15,
    width: 64,
    alignItems: 'flex-end',
  },
  badge: {
    minWidth: 16 * scale,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
