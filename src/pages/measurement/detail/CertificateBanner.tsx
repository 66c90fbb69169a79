import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import type { Database } from '../../../database/schema';
import type { EntityRecord } from '../../../domain/entities/registry';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  findSourceReport,
  findVersionDetails,
  type VersionDetails,
} from '../../../services/documents/versionState';
import { useCreateReport } from '../../documents/useCreateReport';

async function findCertificateDetails(
  db: Database,
  propertyId: string,
  measurementId: string,
): Promise<VersionDetails | null> {
  const certificate = await findSourceReport(db, propertyId, measurementId);
  return certificate && findVersionDetails(db, certificate.id);
}

/** Says after a correction that the certificate, or the customer's copy, does not show it. */
export function CertificateBanner({
  measurement: { id: measurementId, propertyId },
}: {
  measurement: EntityRecord<'measurement'>;
}): ReactElement | null {
  const { t } = useTranslation('documents', { keyPrefix: 'versions' });
  const [createReport] = useCreateReport();
  const details = useLocalQuery(findCertificateDetails, propertyId, measurementId);
  const openCertificate = (): unknown =>
    createReport({ type: 'measurementCertificate', measurementId });

  if (details?.state === 'outdated') {
    return <Banner tone="warning" message={t('outdatedCertificate')} onPress={openCertificate} />;
  }
  if (!details?.uninformedAddress) return null;
  return (
    <Banner
      tone="warning"
      title={t('unsent')}
      message={t('unsentMessage', { address: details.uninformedAddress })}
      onPress={openCertificate}
    />
  );
}
