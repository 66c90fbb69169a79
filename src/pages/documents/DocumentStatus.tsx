import type { ReactElement } from 'react';
import { Row, Stack, StatusPill } from '../../components';
import { isDelivered } from '../../domain/mail/delivery';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import type { DocumentRow } from '../../services/documents/documentList';
import { LetterDeliveryBanner } from '../enforcement/LetterDeliveryBanner';
import { DeliveryBanner } from './DeliveryBanner';
import { SweepSignatureBanner } from './SweepSignatureRequest';
import { useDocumentSummary } from './useDocumentSummary';
import type { Versions } from './useVersions';
import { VersionBanner } from './VersionBanner';

/** The payment, signature and delivery state above a document's pages. */
export function DocumentStatus({
  row,
  versions,
  onOpenVersion,
}: {
  row: DocumentRow;
  versions: Versions;
  onOpenVersion(documentId: string): void;
}): ReactElement {
  const { getValueLabel } = useRecordLabels();
  const { status } = useDocumentSummary(row);
  const isSignedInvoice = row.entity === 'invoice' && row.record.signatureId !== null;
  return (
    <>
      {row.entity === 'document' && <VersionBanner report={row.record} versions={versions} />}
      {row.entity === 'document' && versions.details?.state === 'current' && (
        <LetterDeliveryBanner
          letter={row.record}
          isMailed={row.latestEmail !== null && isDelivered(row.latestEmail)}
        />
      )}
      {(status || row.latestEmail) && (
        <Stack gap="sm">
          {status && (
            <Row isWrapping>
              <StatusPill {...status} />
              {isSignedInvoice && (
                <StatusPill label={getValueLabel('formStatus', 'signed')} tone="good" />
              )}
            </Row>
          )}
          {row.latestEmail && <DeliveryBanner email={row.latestEmail} />}
        </Stack>
      )}
      {row.entity === 'document' &&
        versions.details?.state === 'current' &&
        row.record.awaitedSignerId && (
          <SweepSignatureBanner document={row.record} onSigned={onOpenVersion} />
        )}
    </>
  );
}
