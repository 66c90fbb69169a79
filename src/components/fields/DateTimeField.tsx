import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import { useState, type ReactElement } from 'react';
import { toLocalDate, toLocalTime, toTimestamp } from '../../domain/dates/calendarDate';
import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { DateTimePrompt } from './DateTimePrompt';
import { PickerField, type ClearableFieldProps } from './PickerField';

/** No time zone changes its offset on this date, so every time of day exists on it. */
const TIME_REFERENCE_DATE = '2001-01-10';

export interface DateTimeFieldProps extends ClearableFieldProps {
  value: string | null;
  onChange(value: string): void;
}

/** `value` is `YYYY-MM-DD`. */
export function DateField({ value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const { clock } = usePlatform();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon={Calendar}
        {...field}
        valueLabel={value && formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePrompt
          mode="date"
          label={field.label}
          initialValue={new Date(toTimestamp(value || toLocalDate(clock.getNow()), '12:00'))}
          onPick={(date) => onChange(toLocalDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** `value` is `HH:mm`. */
export function TimeField({ value, onChange, ...field }: DateTimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField icon={Clock} {...field} valueLabel={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePrompt
          mode="time"
          label={field.label}
          initialValue={new Date(toTimestamp(TIME_REFERENCE_DATE, value || '08:00'))}
          onPick={(date) => onChange(toLocalTime(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
