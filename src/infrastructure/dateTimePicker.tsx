import NativePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from '../ports/device';

const MONDAY = 1;

function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactElement {
  // The library resets its open dialog to `value` whenever a callback's identity changes.
  const callbacks = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacks.current = { onChange, onDismiss };
  });
  const handleChange = useCallback(
    (_: unknown, date: Date) => callbacks.current.onChange(date),
    [],
  );
  const handleDismiss = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <NativePicker
      mode={mode}
      value={value}
      is24Hour
      firstDayOfWeek={MONDAY}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={props.mode}
      value={props.value}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={props.locale}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_, date) => props.onChange(date)}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
