import { useNavigation } from '@react-navigation/native';
import Camera from 'iconsax-react-nativejs/dist/cjs/Camera';
import { useState, type ReactElement } from 'react';
import { Banner, Card, ChoiceField, Section } from '../../components';
import { listPhotos } from '../../database/queries/photos';
import { findPropertyFile } from '../../database/queries/propertyFile';
import { INSTALLATION_KINDS } from '../../domain/entities/installation';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useTranslation } from '../../hooks/useTranslation';
import { useInstallationText } from '../installations/useInstallationText';
import { PhotoGroup } from './PhotoGroup';

export function DefectPhotos({ defectId }: { defectId: string }): ReactElement | null {
  const defect = useRecord('defect', defectId);
  return defect ? <LoadedDefectPhotos defect={defect} /> : null;
}

/** A photo belongs to an installation, so the user chooses one if the defect has none. */
function LoadedDefectPhotos({ defect }: { defect: EntityRecord<'defect'> }): ReactElement | null {
  const { t } = useTranslation(['photos', 'installations']);
  const navigation = useNavigation();
  const { getName, getSummary } = useInstallationText();
  const { id: defectId, propertyId } = defect;
  const file = useLocalQuery(findPropertyFile, propertyId);
  const photos = useLocalQuery(listPhotos, propertyId)?.filter(
    (photo) => photo.defectId === defectId,
  );
  const [chosenId, setChosenId] = useState<string>();
  if (!file || !photos) return null;

  const { installations, units } = file;
  const area = INSTALLATION_KINDS.find((kind) => kind === defect.area);
  const installationId = defect.installationId ?? chosenId ?? photos[0]?.installationId;
  const installation =
    installations.find(({ id }) => id === installationId) ??
    installations.find(({ kind }) => kind === area) ??
    installations[0];

  if (!installation) {
    const addInstallation = (): void =>
      navigation.navigate('InstallationEditor', { propertyId, kind: area ?? 'fireplace' });
    return (
      <Section title={t('title')}>
        <Banner
          message={t('needsInstallation')}
          action={{ label: t('installations:add'), onPress: addInstallation }}
        />
      </Section>
    );
  }
  return (
    <Section title={t('title')} hint={t('defectHint')}>
      {!defect.installationId && installations.length > 1 && (
        <Card>
          <ChoiceField
            label={t('installation')}
            options={installations.map((option) => ({
              value: option.id,
              label: getName(option),
              detail: getSummary(
                option,
                units.find(({ id }) => id === option.unitId),
              ),
            }))}
            value={installation.id}
            onChange={setChosenId}
          />
        </Card>
      )}
      <PhotoGroup
        title={t('ofDefect')}
        icon={Camera}
        target={{
          propertyId,
          defectId,
          installationId: installation.id,
          area: area ?? installation.kind,
        }}
        photos={photos}
      />
    </Section>
  );
}
