import { memo, type ReactElement } from 'react';
import { MenuRow } from '../../components';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';

interface WeekdayHeadingProps {
  date: string;
  isToday: boolean;
  entryCount: number;
  onOpenDay(date: string): void;
}

export const WeekdayHeading = memo(function WeekdayHeading({
  date,
  isToday,
  entryCount,
  onOpenDay,
}: WeekdayHeadingProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatShortDate } = useFormat();
  return (
    <MenuRow
      label={joinDetails([formatShortDate(date), isToday ? t('common:today') : null])}
      value={entryCount > 0 ? t('appointmentCount', { count: entryCount }) : t('nothingPlanned')}
      onPress={() => onOpenDay(date)}
    />
  );
});
