import type { ReactElement } from 'react';
import { FormGrid, Section } from '../../components';
import { listPhotos } from '../../database/queries/photos';
import { INSTALLATION_KINDS } from '../../domain/entities/installation';
import type { EntityRecord } from '../../domain/entities/registry';
import { listAreaPhotos } from '../../domain/photos/areaPhotos';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePropertyRecords } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useTranslation } from '../../hooks/useTranslation';
import { INSTALLATION_ICONS } from '../installations/installationIcons';
import { PhotoGroup } from './PhotoGroup';

export function InstallationPhotos({
  installation: { id: installationId, propertyId },
}: {
  installation: EntityRecord<'installation'>;
}): ReactElement | null {
  const { t } = useTranslation('photos');
  const { getValueLabel } = useRecordLabels();
  const photos = useLocalQuery(listPhotos, propertyId);
  const installations = usePropertyRecords('installation', propertyId);
  if (!photos || !installations) return null;
  return (
    <Section title={t('title')}>
      <FormGrid>
        {INSTALLATION_KINDS.map((area) => (
          <PhotoGroup
            key={area}
            title={getValueLabel('installationKind', area)}
            icon={INSTALLATION_ICONS[area]}
            target={{ propertyId, installationId, area, defectId: null }}
            photos={listAreaPhotos(photos, { installationId, area }, installations)}
          />
        ))}
      </FormGrid>
    </Section>
  );
}
