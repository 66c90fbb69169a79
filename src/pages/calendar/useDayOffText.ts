import { loadWorkSchedule } from '../../database/queries/workSchedules';
import { findHoliday } from '../../domain/calendar/holidays';
import { findDayOffReason } from '../../domain/calendar/workSchedule';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

/** Names the public holiday on a date, or the leave of `userId`. For everyone, pass null. */
export function useDayOffText(userId: string | null): (date: string) => string | undefined {
  const { t } = useTranslation('calendar');
  const { language } = useFormat();
  const signedInUserId = useSession().user.id;
  const schedule = useLocalQuery(loadWorkSchedule, userId ?? signedInUserId);

  return (date) => {
    if (!schedule) return undefined;
    if (userId && findDayOffReason(schedule, date) === 'leave') return t('leave');
    return findHoliday(date, schedule.federalState)?.translate(language);
  };
}
