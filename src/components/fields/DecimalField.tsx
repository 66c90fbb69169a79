import { useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { parseDecimal } from '../../domain/text/parseDecimal';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { TextField, type TextFieldProps } from './TextField';

export interface DecimalFieldProps extends Omit<TextFieldProps, 'onChange' | 'kind'> {
  /** Receives a number with a point, null if empty, or other text if the input is unreadable. */
  onChange(value: string | null): void;
  isSigned?: boolean;
}

// The decimal pad of iOS has no minus key.
const SIGNED_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function toValue(text: string): string | null {
  if (text.trim() === '') return null;
  const parsed = parseDecimal(text);
  // With its point, the ambiguous `1.234` would pass validation as a decimal.
  return 'value' in parsed ? parsed.value : text.replaceAll('.', ',');
}

function isSameValue(left: string | null, right: string | null): boolean {
  return left && right ? left === right || Number(left) === Number(right) : !left && !right;
}

export function DecimalField({
  value,
  onChange,
  isSigned,
  error,
  ...field
}: DecimalFieldProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormat();
  const [typedText, setTypedText] = useState('');
  const isTypedValue = isSameValue(toValue(typedText), value);
  const parsed = isTypedValue && value ? parseDecimal(typedText) : null;

  return (
    <TextField
      keyboardType={isSigned ? SIGNED_KEYBOARD : 'decimal-pad'}
      {...field}
      value={isTypedValue ? typedText : (value?.replace('.', decimalSeparator) ?? null)}
      error={error && parsed && 'problem' in parsed ? t(`validation.${parsed.problem}`) : error}
      onChange={(text) => {
        setTypedText(text);
        onChange(toValue(text));
      }}
    />
  );
}
