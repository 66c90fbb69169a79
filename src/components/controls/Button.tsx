import type { PropsWithChildren, ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Text } from '../content/Text';
import { Icon } from '../icons/Icon';
import { flattenChildren } from '../layout/flattenChildren';
import { useControlColor } from '../layout/surface';
import { useIsNarrow } from '../layout/useLayout';
import type { Action } from '../types';
import { memoizeControl } from './memoizeControl';
import { Touchable } from './Touchable';
import { useIsSpinnerShown } from './useIsSpinnerShown';

type ButtonVariant = 'main' | 'secondary' | 'danger' | 'plain';

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons have the same one. */
  accessibilityLabel?: string;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  main: 'onPrimary',
  secondary: 'text',
  danger: 'bad',
  plain: 'accentText',
};

export const Button = memoizeControl(function Button({
  label,
  onPress,
  icon,
  variant = 'main',
  isCompact,
  isBusy = false,
  isDisabled,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = {
    main: colors.primary,
    secondary: useControlColor(),
    danger: colors.badWash,
    plain: 'transparent',
  }[variant];
  const color = LABEL_COLORS[variant];
  const textVariant = isCompact ? 'label' : 'button';
  const shownIcon = useIsNarrow() ? undefined : icon;
  const hasWell = variant === 'main' && !isCompact && shownIcon !== undefined;
  const isSpinnerShown = useIsSpinnerShown(isBusy);
  const glyph = isSpinnerShown ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    shownIcon && <Icon icon={shownIcon} color={color} />
  );

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor },
        isCompact && styles.compact,
        hasWell && styles.withWell,
        isDisabled && styles.disabled,
      ]}
    >
      {!hasWell && glyph}
      <Text
        variant={textVariant}
        color={color}
        align={hasWell ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
      {hasWell && (
        <View style={[styles.well, { backgroundColor: colors.primaryWell }]}>{glyph}</View>
      )}
    </Touchable>
  );
});

/** Buttons share a line while their labels fit, and wrap otherwise. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {flattenChildren(children).map(({ key, child }) => (
        <View key={key} style={styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: 14 },
  withWell: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingLeft: spacing.xl,
    paddingRight: 11,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  well: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.well,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
