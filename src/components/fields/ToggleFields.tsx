import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { RowLabel, type RowLabelProps } from '../content/MenuRow';
import { memoizeControl } from '../controls/memoizeControl';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Stack';
import { SelectionMark } from './SelectionMark';

export interface ToggleProps extends Omit<RowLabelProps, 'value'> {
  value: boolean;
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
}

export function SwitchField({ value, onChange, isDisabled, ...label }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.switchLabel}
      >
        <RowLabel {...label} />
      </Pressable>
      <Switch
        aria-label={label.label}
        value={value}
        onValueChange={(isOn) => void onChange(isOn)}
        disabled={isDisabled}
        trackColor={{ false: colors.outline, true: colors.accent }}
        thumbColor={colors.onPrimary}
        style={styles.switch}
      />
    </Row>
  );
}

export function CheckRow({ onChange, ...props }: ToggleProps): ReactElement {
  return <CheckRowContent {...props} onPress={() => onChange(!props.value)} />;
}

const CheckRowContent = memoizeControl(function CheckRowContent({
  value,
  onPress,
  isDisabled,
  ...label
}: Omit<ToggleProps, 'onChange'> & { onPress(): unknown }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.checkRow}
    >
      <SelectionMark shape="checkbox" isSelected={value} />
      <RowLabel {...label} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  switchLabel: { flex: 1, flexDirection: 'row' },
  switch: { alignSelf: 'center' },
  checkRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
