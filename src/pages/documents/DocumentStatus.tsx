import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Row, Stack, StatusPill } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { getDeliveryStatus } from '../../domain/mail/delivery';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import type { DocumentRow } from '../../services/documents/documentList';
import { CertificateSignaturePrompt } from './CertificateSignaturePrompt';
import { useDocumentSummary } from './useDocumentSummary';

const DELIVERY_TONES = {
  queued: 'warning',
  sent: 'good',
  handedOver: 'neutral',
  failed: 'bad',
  withdrawing: 'warning',
  withdrawn: 'neutral',
} as const;

/** The payment, signature and delivery state above a document's pages. */
export function DocumentStatus({
  row,
  onOpenVersion,
}: {
  row: DocumentRow;
  onOpenVersion(documentId: string): void;
}): ReactElement {
  const { getValueLabel } = useRecordLabels();
  const { status } = useDocumentSummary(row);
  const isSignedInvoice = row.entity === 'invoice' && row.record.signatureId !== null;
  return (
    <>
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
      {row.entity === 'document' && !row.latestEmail && (
        <CertificateSignaturePrompt report={row.record} onRenewed={onOpenVersion} />
      )}
    </>
  );
}

function DeliveryBanner({ email }: { email: EntityRecord<'email'> }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const status = getDeliveryStatus(email);
  const lines = [
    t('delivery.detail', {
      address: email.toAddress,
      time: formatDateTime(email.sentAt ?? email.createdAt),
    }),
    email.failureReason && getValueLabel('emailFailureReason', email.failureReason),
    status === 'queued' && !isOnline && t('delivery.offline'),
  ];
  return (
    <Banner
      icon={Sms}
      tone={DELIVERY_TONES[status]}
      title={t(`delivery.${status}`)}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
