import TaskSquare from 'iconsax-react-nativejs/dist/cjs/TaskSquare';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import type { ReactElement } from 'react';
import { Chip, ChipRow, SummaryCard, SummaryGrid, toggleValue } from '../../components';
import { sumCounts, WORK_KINDS, type WorkCount } from '../../domain/openWork/openWork';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import type { WorkFilterProps } from './useWorkFilter';

/** Each count is the number of entries that tapping it lists. */
export function WorkSummary({
  filter,
  counts,
  onChange,
}: WorkFilterProps & { counts: readonly WorkCount[] }): ReactElement {
  const { t } = useTranslation(['openWork', 'common']);
  const { formatNumber } = useFormat();
  const { kinds, isOverdueOnly, status } = filter;
  const overdueCount = sumCounts(counts, { kinds, isOverdueOnly: true });

  return (
    <>
      <SummaryGrid>
        <SummaryCard
          icon={TaskSquare}
          value={formatNumber(sumCounts(counts, { kinds, isOverdueOnly: false }))}
          caption={t(`statuses.${status}`)}
          onPress={() => onChange({ isOverdueOnly: false })}
        />
        <SummaryCard
          icon={Timer1}
          tone={overdueCount > 0 ? 'bad' : 'good'}
          value={formatNumber(overdueCount)}
          caption={t('common:overdue')}
          isSelected={isOverdueOnly}
          onPress={() => onChange({ isOverdueOnly: !isOverdueOnly })}
        />
      </SummaryGrid>
      <ChipRow isScrollable>
        {WORK_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`kinds.${kind}`)}
            count={sumCounts(counts, { kinds: [kind], isOverdueOnly })}
            isSelected={kinds.includes(kind)}
            onPress={() => onChange({ kinds: toggleValue(kinds, kind) })}
          />
        ))}
      </ChipRow>
    </>
  );
}
