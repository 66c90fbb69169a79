import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, useExpandableList } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { useCreateReport } from '../documents/useCreateReport';
import { DefectCard } from './DefectCard';

/** The defects to follow up at this visit, for the property's header. */
export function OpenDefects({
  file: { property, defects },
}: {
  file: PropertyFile;
}): ReactElement | null {
  const { t } = useTranslation('defects');
  const [createReport] = useCreateReport();
  const openDefects = defects.filter(({ closedOn }) => closedOn === null);
  const { visibleItems, showAllButton } = useExpandableList(openDefects, 2);
  if (openDefects.length === 0) return null;

  return (
    <Section
      title={t('openCount', { count: openDefects.length })}
      action={{
        icon: DocumentText,
        label: t('notice'),
        onPress: () => createReport({ type: 'defectNotice', propertyId: property.id }),
      }}
    >
      {visibleItems.map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
      {showAllButton}
    </Section>
  );
}
