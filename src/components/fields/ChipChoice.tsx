import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  return (
    <FieldFrame label={label} hint={hint}>
      <View role="radiogroup" aria-label={label}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </FieldFrame>
  );
}
