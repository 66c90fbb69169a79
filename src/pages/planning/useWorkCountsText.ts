import { useMemo } from 'react';
import { WORK_STATES, type WorkCounts } from '../../domain/planning/yearOverview';
import { joinDetails } from '../../domain/text/joinDetails';
import { useTranslation } from '../../hooks/useTranslation';

/** `12 due · 3 planned`. The words are translated once, because a district has many streets. */
export function useWorkCountsText(): (counts: WorkCounts) => string {
  const { t } = useTranslation('planning');
  return useMemo(() => {
    const words = { due: t('counted.due'), planned: t('counted.planned'), done: t('counted.done') };
    const noWorkText = t('skipReasons.nothingDue');
    return (counts) =>
      joinDetails(
        WORK_STATES.map((state) => counts[state] > 0 && `${counts[state]}\u00a0${words[state]}`),
      ) || noWorkText;
  }, [t]);
}
