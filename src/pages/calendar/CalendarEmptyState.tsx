import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components';
import { hasAppointments } from '../../database/queries/appointments';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { useDayOffText } from './useDayOffText';

interface CalendarEmptyStateProps {
  /** Null if several days are shown. */
  date: string | null;
  userId: string | null;
  onCreate(): void;
}

export function CalendarEmptyState({
  date,
  userId,
  onCreate,
}: CalendarEmptyStateProps): ReactElement | null {
  const { t } = useTranslation('calendar');
  const hasOtherAppointments = useLocalQuery(hasAppointments, userId);
  const getDayOffText = useDayOffText(userId);
  if (hasOtherAppointments === undefined) return null;

  const textKey = hasOtherAppointments ? 'nothingPlanned' : 'noAppointmentsYet';
  const dayOffText = date ? getDayOffText(date) : undefined;
  return (
    <EmptyState
      icon={Calendar}
      title={dayOffText ?? t(textKey)}
      message={t(`${textKey}Message`)}
      action={{ label: t('createAppointment'), icon: Add, onPress: onCreate }}
    />
  );
}
