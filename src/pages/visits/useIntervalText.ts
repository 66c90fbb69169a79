import { MONTHS_PER_YEAR } from '../../domain/dates/durations';
import { useTranslation } from '../../hooks/useTranslation';

export function useIntervalText(): (months: number | null) => string {
  const { t } = useTranslation('visits');
  return (months) => {
    if (months === null) return t('dueWork.notRequired');
    if (months % MONTHS_PER_YEAR === 0)
      return t('dueWork.years', { count: months / MONTHS_PER_YEAR });
    if (MONTHS_PER_YEAR % months === 0)
      return t('dueWork.timesPerYear', { times: MONTHS_PER_YEAR / months });
    return t('dueWork.months', { months });
  };
}
