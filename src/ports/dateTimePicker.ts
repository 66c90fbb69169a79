import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** A BCP 47 tag such as `de-DE`. */
  locale: string;
  accessibilityLabel: string;
  onChange(value: Date): void;
  /** Called when a `dialog` picker closes without a value. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens when it is mounted and reports one value (Android). An `inline`
   * picker is shown in a sheet and reports every change (iOS).
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
