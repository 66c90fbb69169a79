import type { ReactElement } from 'react';
import { Section, useExpandableList } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { useTranslation } from '../../hooks/useTranslation';
import { DefectCard } from './DefectCard';
import { useDefectNoticeAction } from './useDefectNoticeAction';

/** The defects to follow up at this visit. */
export function OpenDefects({
  file: { property, defects },
}: {
  file: PropertyFile;
}): ReactElement | null {
  const { t } = useTranslation('defects');
  const noticeAction = useDefectNoticeAction(property.id);
  const openDefects = defects.filter(({ closedOn }) => closedOn === null);
  const { visibleItems, showAllButton } = useExpandableList(openDefects, 2);
  if (openDefects.length === 0) return null;

  return (
    <Section title={t('openCount', { count: openDefects.length })} action={noticeAction}>
      {visibleItems.map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
      {showAllButton}
    </Section>
  );
}
