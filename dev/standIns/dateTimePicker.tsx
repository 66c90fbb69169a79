import moment from 'moment';
import type { ChangeEvent, ReactElement } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '../../src/ports/device';

const INPUT_STYLE = { padding: 12, fontSize: 20, colorScheme: 'light dark' };

function Picker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps): ReactElement {
  const parts = { date: moment(value).format('YYYY-MM-DD'), time: moment(value).format('HH:mm') };

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const changed = { ...parts, [mode]: event.target.value };
    const selected = moment(`${changed.date} ${changed.time}`, 'YYYY-MM-DD HH:mm', true);
    if (selected.isValid()) onChange(selected.toDate());
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      style={INPUT_STYLE}
      defaultValue={parts[mode]}
      onChange={handleChange}
    />
  );
}

export const dateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
