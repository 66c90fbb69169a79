import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { getUserNames } from '../../database/queries/users';
import { sumFindingCounts } from '../../domain/audit/audit';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import type { QuarterlyChecks } from './useQuarterlyChecks';

export function QuarterlyCheckSection({ records, isDue, dueText }: QuarterlyChecks): ReactElement {
  const { t } = useTranslation('audit');
  const { formatDate, formatNumber } = useFormat();
  const { getEntityLabel } = useRecordLabels();
  const userNames = useLocalQuery(getUserNames);

  return (
    <MenuSection title={getEntityLabel('quarterlyCheck')} hint={t('quarterly.hint')}>
      <MenuRow label={dueText} tone={isDue ? 'bad' : undefined} />
      {records.map(({ id, date, userId, findingCounts }) => {
        const count = sumFindingCounts(findingCounts);
        const value = t('findingCount', { count, amount: formatNumber(count) });
        return (
          <MenuRow key={id} label={formatDate(date)} value={value} detail={userNames?.[userId]} />
        );
      })}
    </MenuSection>
  );
}
