import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useToast } from '../../components';
import { useSession } from '../../hooks/useSession';
import type { SignatureInput } from '../../services/documents/documentTransaction';
import { saveSweepSignature } from '../../services/reports/sweepSignature';
import { SignatureModal } from '../signature/SignatureModal';

interface SweepSignatureModalProps {
  isVisible: boolean;
  onSaved?(): Promise<unknown>;
  onClose(): void;
}

/** Captures the signature that the user's certificates carry. */
export function SweepSignatureModal({
  isVisible,
  onSaved,
  onClose,
}: SweepSignatureModalProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const session = useSession();
  const { showToast } = useToast();
  const [acceptSignature] = useAction(async ({ svgPath }: SignatureInput) => {
    await saveSweepSignature(session, svgPath);
    await onSaved?.();
    onClose();
    showToast(t('common:saved'));
  });
  return (
    <SignatureModal
      visible={isVisible}
      subject={[t('sweepSignature.title'), t('sweepSignature.detail')]}
      signerName={session.user.name}
      onAccept={acceptSignature}
      onClose={onClose}
    />
  );
}
