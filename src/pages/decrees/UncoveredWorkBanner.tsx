import type { ReactElement } from 'react';
import { Banner } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { groupItems } from '../../domain/collections/groupItems';
import { describeFireplace, type RequiredWork } from '../../domain/decrees/requiredWork';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { useDecreeText } from './useDecreeText';

interface UncoveredWorkBannerProps {
  file: PropertyFile;
  uncoveredWork: readonly RequiredWork[];
}

/** Names the work that the fireplaces call for and no row sets. */
export function UncoveredWorkBanner({
  file,
  uncoveredWork,
}: UncoveredWorkBannerProps): ReactElement | null {
  const { t } = useTranslation('decrees');
  const { getTaskLabel } = useRecordLabels();
  const text = useDecreeText();
  if (uncoveredWork.length === 0) return null;
  const lines = [...groupItems(uncoveredWork, ({ task }) => task)].map(([task, taskWork]) => {
    const fireplaces = taskWork
      .flatMap((work) => work.fireplaces)
      .map((fireplace) => describeFireplace(fireplace, file));
    return `${getTaskLabel(task)}: ${text.summarizeFireplaces(fireplaces)}`;
  });
  return (
    <Banner
      tone="warning"
      title={t('uncovered.title')}
      message={t('uncovered.message', { work: lines.join('; ') })}
    />
  );
}
