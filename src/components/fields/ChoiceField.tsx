import { useState, type ReactElement } from 'react';
import { toggleValue } from '../controls/toggleValue';
import type { Option } from '../types';
import { ChoiceSheet, type ChoiceListProps } from './ChoiceSheet';
import { PickerField, type ClearableFieldProps } from './PickerField';

export interface OptionFieldProps<Value extends string> extends ClearableFieldProps {
  options: readonly Option<Value>[];
}

function OptionPicker<Value extends string>({
  options,
  selectedValues,
  isMultiple,
  onSelect,
  ...field
}: OptionFieldProps<Value> & ChoiceListProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label)
    .join(', ');

  return (
    <>
      <PickerField {...field} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      <ChoiceSheet
        isVisible={isOpen}
        title={field.label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface ChoiceFieldProps<Value extends string> extends OptionFieldProps<Value> {
  value: Value | null;
  onChange(value: Value): void;
}

export function ChoiceField<Value extends string>({
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return <OptionPicker {...field} selectedValues={[value]} onSelect={onChange} />;
}

interface MultiChoiceFieldProps<Value extends string> extends OptionFieldProps<Value> {
  value: readonly Value[];
  onChange(values: Value[]): void;
}

export function MultiChoiceField<Value extends string>({
  value,
  onChange,
  ...field
}: MultiChoiceFieldProps<Value>): ReactElement {
  return (
    <OptionPicker
      {...field}
      isMultiple
      selectedValues={value}
      onSelect={(selected) => onChange(toggleValue(value, selected))}
    />
  );
}
