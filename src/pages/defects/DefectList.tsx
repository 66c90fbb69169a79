import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { Button, Section, useExpandableList } from '../../components';
import { listDefects } from '../../database/queries/findings';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTranslation } from '../../hooks/useTranslation';
import { DefectCard } from './DefectCard';
import { useDefectNoticeAction } from './useDefectNoticeAction';

interface DefectListProps {
  propertyId: string;
  /** Limits the list to this installation. */
  installationId?: string;
}

export function DefectList({ propertyId, installationId }: DefectListProps): ReactElement {
  const { t } = useTranslation('defects');
  const navigation = useNavigation();
  const defects = useLocalQuery(listDefects, propertyId)?.filter(
    (defect) => !installationId || defect.installationId === installationId,
  );
  const { visibleItems, showAllButton } = useExpandableList(defects ?? []);
  const noticeAction = useDefectNoticeAction(propertyId);
  const hasOpenDefect = defects?.some(({ closedOn }) => closedOn === null);
  return (
    <Section
      title={t('title')}
      hint={defects?.length === 0 ? t('empty') : undefined}
      action={{
        icon: Add,
        label: t('add'),
        onPress: () => navigation.navigate('DefectEditor', { propertyId, installationId }),
      }}
    >
      {visibleItems.map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
      {showAllButton}
      {hasOpenDefect && <Button {...noticeAction} isCompact variant="secondary" />}
    </Section>
  );
}
