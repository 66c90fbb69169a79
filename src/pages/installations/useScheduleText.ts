import { MONTHS_PER_YEAR } from '../../domain/dates/durations';
import {
  findScheduleRowNumber,
  SCHEDULE_ROWS,
  type ScheduleFacts,
} from '../../domain/dueWork/scheduleRows';
import { useTranslation } from '../../hooks/useTranslation';

/** The row of KÜO Anlage 1 with the work that follows from it; undefined if no row fits. */
export function useScheduleText(facts: ScheduleFacts): string | undefined {
  const { t } = useTranslation('installations');
  const number = findScheduleRowNumber(facts);
  if (!number) return undefined;
  const { task, months } = SCHEDULE_ROWS[number];
  const count = task === 'sweep' ? MONTHS_PER_YEAR / months : months / MONTHS_PER_YEAR;
  return t('schedule.row', { number, work: t(`schedule.${task}`, { count }) });
}
