import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, sizes, useTheme, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../icons/Icon';
import { useControlColor } from '../layout/surface';
import type { Action } from '../types';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';

type IconButtonVariant = 'accent' | 'neutral' | 'filled' | 'danger' | 'overlay' | 'plain';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): unknown;
  variant?: IconButtonVariant;
  /** Makes the button a toggle, with the role `checkbox`. */
  isSelected?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  accent: 'accentText',
  neutral: 'text',
  filled: 'onAccent',
  danger: 'bad',
  overlay: 'onPrimary',
  plain: 'secondaryText',
};

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  variant = 'accent',
  isSelected,
  isBusy,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const shownVariant = isSelected ? 'filled' : variant;
  const color = ICON_COLORS[shownVariant];
  const backgroundColor = {
    accent: colors.accentOverlay,
    neutral: useControlColor(),
    filled: colors.accent,
    danger: colors.badWash,
    overlay: colors.scrim,
    plain: 'transparent',
  }[shownVariant];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} size={21} color={color} />
      )}
    </Touchable>
  );
});

/** Stands in a list's header, where it covers no row. */
export function AddButton({ icon = Add, ...action }: Action): ReactElement {
  return <IconButton {...action} icon={icon} variant="filled" />;
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
