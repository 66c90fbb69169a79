import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components';
import { createStyles, radii, sizes } from '../../theme';

interface OptionGroupProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  renderSymbol(value: Value, isSelected: boolean): ReactNode;
  onSelect(value: Value): void;
}

/** A row of radio buttons that show a symbol instead of their label. */
export function OptionGroup<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  renderSymbol,
  onSelect,
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { flexGrow: values.length }]}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={getLabel(value)}
          aria-checked={value === selectedValue}
          onPress={() => onSelect(value)}
          style={[styles.option, value === selectedValue && styles.selected]}
        >
          {renderSymbol(value, value === selectedValue)}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', borderRadius: radii.summary, backgroundColor: colors.card },
  option: {
    flexGrow: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.summary,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
}));
