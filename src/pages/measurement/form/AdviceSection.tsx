import type { ReactElement } from 'react';
import { CheckRow, MenuSection } from '../../../components';
import {
  ADVICE_ITEMS,
  toggleCheckResult,
  type CheckResults,
} from '../../../domain/measurement/checkItems';
import { useTranslation } from '../../../hooks/useTranslation';

interface AdviceSectionProps {
  results: CheckResults;
  onChange(results: CheckResults): void;
}

export function AdviceSection({ results, onChange }: AdviceSectionProps): ReactElement {
  const { t } = useTranslation('measurement');
  return (
    <MenuSection title={t('advice.title')}>
      {ADVICE_ITEMS.map((item) => (
        <CheckRow
          key={item}
          label={t(`checkItems.${item}`)}
          value={results[item] === 'ok'}
          onChange={() => onChange(toggleCheckResult(results, item, 'ok'))}
        />
      ))}
    </MenuSection>
  );
}
