import type { ReactElement } from 'react';
import { SummaryCard, SummaryGrid } from '../../../components';
import { WORK_STATES, type WorkCounts } from '../../../domain/planning/yearOverview';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { WORK_STATE_STYLES } from './workStateStyles';

interface MonthSummaryProps {
  counts: WorkCounts;
  year: number;
  yearCounts: WorkCounts;
}

export function MonthSummary({ counts, year, yearCounts }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatNumber, formatPercent } = useFormat();
  const { due, planned, done } = yearCounts;
  // Rounded down, so that 100 % means that nothing is left.
  const progress = done === 0 ? 0 : Math.floor((100 * done) / (due + planned + done)) / 100;

  return (
    <SummaryGrid>
      {WORK_STATES.map((state) => (
        <SummaryCard
          key={state}
          {...WORK_STATE_STYLES[state]}
          value={formatNumber(counts[state])}
          caption={t(`year.states.${state}`)}
        />
      ))}
      <SummaryCard
        tone="good"
        progress={progress}
        value={formatPercent(progress)}
        caption={t('year.progress', { year })}
      />
    </SummaryGrid>
  );
}
