import { toLocalDate } from '../../domain/dates/calendarDate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

export function useLastSyncText(): string | null {
  const { t } = useTranslation('sync');
  const { formatTime, formatDateTime } = useFormat();
  const today = useToday();
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  if (!lastSyncedAt) return null;

  const formatInstant = toLocalDate(lastSyncedAt) === today ? formatTime : formatDateTime;
  return t('lastSync', { time: formatInstant(lastSyncedAt) });
}
