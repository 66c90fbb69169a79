import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { listMissingApplianceFields } from '../../../domain/certificates/applianceData';
import type { EntityRecord } from '../../../domain/entities/registry';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useTranslation } from '../../../hooks/useTranslation';

/** Names the appliance data that the certificate would lack, because saving freezes them. */
export function CertificateHint({
  installation,
}: {
  installation: EntityRecord<'installation'>;
}): ReactElement | null {
  const { t } = useTranslation('measurement');
  const { getFieldLabel } = useRecordLabels();
  const navigation = useNavigation();
  const { id: installationId, propertyId } = installation;
  const labels = listMissingApplianceFields(installation).map((name) =>
    getFieldLabel('installation', name),
  );
  if (labels.length === 0) return null;
  return (
    <Banner
      message={t('form.missingData', { names: labels.join(', ') })}
      action={{
        label: t('form.completeData'),
        onPress: () => navigation.navigate('InstallationEditor', { propertyId, installationId }),
      }}
    />
  );
}
