import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { findSweepSignature } from '../../database/queries/sweepSignature';
import type { EntityRecord } from '../../domain/entities/registry';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { renewReport } from '../../services/documents/storeReport';
import { SweepSignatureModal } from '../firm/SweepSignatureModal';

/** Offers to sign the user's own certificate while the device has no signature of theirs. */
export function CertificateSignaturePrompt({
  report,
  onRenewed,
}: {
  report: EntityRecord<'document'>;
  onRenewed(documentId: string): void;
}): ReactElement | null {
  const { t } = useTranslation(['documents', 'firm']);
  const session = useSession();
  const measurement = useRecord('measurement', report.sourceId);
  const signaturePath = useLocalQuery(findSweepSignature);
  const [isSigning, setIsSigning] = useState(false);
  if (measurement?.userId !== session.user.id || (signaturePath !== null && !isSigning))
    return null;

  return (
    <>
      <Banner
        tone="accent"
        icon={Edit2}
        message={t('firm:sweepSignature.missing')}
        action={{ label: t('actions.sign'), onPress: () => setIsSigning(true) }}
      />
      <SweepSignatureModal
        isVisible={isSigning}
        onSaved={async () => onRenewed((await renewReport(session, report.id)).id)}
        onClose={() => setIsSigning(false)}
      />
    </>
  );
}
