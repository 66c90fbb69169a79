import { useNavigation } from '@react-navigation/native';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { Button, EmptyState, FlameIcon, useActionSheet } from '../../components';
import type { PropertyFile } from '../../database/queries/propertyFile';
import { INSTALLATION_KINDS } from '../../domain/entities/installation';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { DefectList } from '../defects/DefectList';
import { RoofSketchCard } from '../sketch/RoofSketchCard';
import { INSTALLATION_ICONS } from './installationIcons';
import { InstallationSection } from './InstallationSection';

export function InstallationsTab({ file }: { file: PropertyFile }): ReactElement {
  const { t } = useTranslation('installations');
  const navigation = useNavigation();
  const chooseAction = useActionSheet();
  const { getValueLabel } = useRecordLabels();
  const propertyId = file.property.id;

  const addAction = {
    icon: Add,
    label: t('add'),
    onPress: () =>
      chooseAction({
        title: t('add'),
        actions: INSTALLATION_KINDS.map((kind) => ({
          icon: INSTALLATION_ICONS[kind],
          label: getValueLabel('installationKind', kind),
          onPress: () => navigation.navigate('InstallationEditor', { propertyId, kind }),
        })),
      }),
  };

  return (
    <>
      {INSTALLATION_KINDS.map((kind) => (
        <InstallationSection
          key={kind}
          title={t(`sections.${kind}`)}
          file={file}
          installations={file.installations.filter((installation) => installation.kind === kind)}
        />
      ))}
      {file.installations.length > 0 ? (
        <Button {...addAction} isCompact variant="secondary" />
      ) : (
        <EmptyState
          icon={FlameIcon}
          title={t('empty.title')}
          message={t('empty.message')}
          action={addAction}
        />
      )}
      <DefectList propertyId={propertyId} />
      <RoofSketchCard propertyId={propertyId} />
    </>
  );
}
