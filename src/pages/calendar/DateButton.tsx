import Calendar1 from 'iconsax-react-nativejs/dist/cjs/Calendar1';
import { useState, type ReactElement } from 'react';
import { DateTimePrompt, IconButton } from '../../components';
import { toLocalDate, toTimestamp } from '../../domain/dates/calendarDate';
import { useTranslation } from '../../hooks/useTranslation';

interface DateButtonProps {
  date: string;
  today: string;
  onChangeDate(date: string): void;
}

/** Returns to today or, from today, asks for a date. */
export function DateButton({ date, today, onChangeDate }: DateButtonProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const isToday = date === today;
  return (
    <>
      <IconButton
        icon={Calendar1}
        label={isToday ? t('goToDate') : t('common:today')}
        variant={isToday ? 'neutral' : 'accent'}
        onPress={() => (isToday ? setIsPromptOpen(true) : onChangeDate(today))}
      />
      {isPromptOpen && (
        <DateTimePrompt
          mode="date"
          label={t('goToDate')}
          initialValue={new Date(toTimestamp(today, '12:00'))}
          onPick={(pickedDate) => onChangeDate(toLocalDate(pickedDate))}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </>
  );
}
