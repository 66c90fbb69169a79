import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Chip, ChipRow } from '../controls/Chip';
import { FieldFrame } from './FieldFrame';

interface ChipChoiceProps<Value> {
  label: string;
  hint?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): unknown;
}

/** One of a few options, chosen with a single tap. */
export function ChipChoice<Value extends string | number>({
  label,
  hint,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>): ReactElement {
  const selectValue = useLatestCallback((newValue: string | number) => onChange(newValue as Value));
  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow>
          {options.map((option) => (
            <ChoiceChip
              key={option.value}
              value={option.value}
              label={option.label}
              isSelected={option.value === value}
              onSelect={selectValue}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}

interface ChoiceChipProps {
  value: string | number;
  label: string;
  isSelected: boolean;
  onSelect(value: string | number): unknown;
}

const ChoiceChip = memo(function ChoiceChip({
  value,
  onSelect,
  ...chip
}: ChoiceChipProps): ReactElement {
  return <Chip {...chip} role="radio" onPress={() => onSelect(value)} />;
});
