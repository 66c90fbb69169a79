import type { ReactElement } from 'react';
import { ChipGroup } from '../controls/Chip';
import { SegmentedControl } from '../controls/SegmentedControl';
import { ChoiceField, type OptionFieldProps } from '../fields/ChoiceField';
import { DateField, TimeField, type DateTimeFieldProps } from '../fields/DateTimeField';
import { FieldFrame } from '../fields/FieldFrame';
import { SwitchField, type ToggleProps } from '../fields/ToggleFields';
import { useFormField, type BoundProps, type FormField } from './useFormField';

type ClearableProps<Props> = BoundProps<Props> & { isClearable?: boolean };
type InlineOptionProps = BoundProps<Pick<OptionFieldProps<string>, 'label' | 'hint' | 'options'>>;

function useClearableField(
  name: string,
  isClearable = false,
): FormField<string | null> & { onClear?(): void } {
  const field = useFormField<string | null>(name);
  return { ...field, onClear: isClearable ? () => field.onChange(null) : undefined };
}

export function FormChoiceField({
  name,
  isClearable,
  ...props
}: ClearableProps<OptionFieldProps<string>>): ReactElement {
  return <ChoiceField<string> {...useClearableField(name, isClearable)} {...props} />;
}

export function FormDateField({
  name,
  isClearable,
  ...props
}: ClearableProps<DateTimeFieldProps>): ReactElement {
  return <DateField {...useClearableField(name, isClearable)} {...props} />;
}

export function FormTimeField({
  name,
  isClearable,
  ...props
}: ClearableProps<DateTimeFieldProps>): ReactElement {
  return <TimeField {...useClearableField(name, isClearable)} {...props} />;
}

export function FormSwitchField({ name, ...props }: BoundProps<ToggleProps>): ReactElement {
  const { value, onChange, ...frame } = useFormField<boolean>(name);
  return (
    <FieldFrame {...frame}>
      <SwitchField {...props} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormChipGroup({ name, label, hint, options }: InlineOptionProps): ReactElement {
  const { value, onChange, ...frame } = useFormField<string[]>(name);
  return (
    <FieldFrame {...frame} label={label} hint={hint}>
      <ChipGroup label={label} options={options} values={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormSegmentedControl({
  name,
  label,
  hint,
  options,
}: InlineOptionProps): ReactElement {
  const { value, onChange, ...frame } = useFormField<string | null>(name);
  return (
    <FieldFrame {...frame} label={label} hint={hint}>
      <SegmentedControl<string> label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
