import type { ReactElement } from 'react';
import { DecimalField, type DecimalFieldProps } from '../fields/DecimalField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import { useFieldForm, useFormField, type BoundProps, type FormField } from './useFormField';

const NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;

function useFormInput<Value>(name: string): FormField<Value> & { onBlur(): void } {
  const { setFieldTouched } = useFieldForm();
  return { ...useFormField<Value>(name), onBlur: () => void setFieldTouched(name, true, false) };
}

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>): ReactElement {
  return <TextField {...useFormInput<string | null>(name)} {...props} />;
}

/** Binds text with a decimal point, such as `10.50`. */
export function FormDecimalField({ name, ...props }: BoundProps<DecimalFieldProps>): ReactElement {
  return <DecimalField {...useFormInput<string | null>(name)} {...props} />;
}

/** Binds a number. Unreadable input stays text, which `validateForm` rejects. */
export function FormNumberField({ name, ...props }: BoundProps<DecimalFieldProps>): ReactElement {
  const { value, onChange, ...field } = useFormInput<number | string | null>(name);
  return (
    <DecimalField
      {...field}
      {...props}
      value={value == null ? null : String(value)}
      onChange={(text) =>
        onChange(text !== null && NUMBER_PATTERN.test(text) ? Number(text) : text)
      }
    />
  );
}
