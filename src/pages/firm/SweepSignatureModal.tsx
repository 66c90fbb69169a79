import type { ReactElement } from 'react';
import { useToast } from '../../components';
import { saveSweepSignature } from '../../database/queries/sweepSignature';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import type { SignatureInput } from '../../services/documents/documentTransaction';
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
  const { t } = useTranslation(['firm', 'common']);
  const session = useSession();
  const { showToast } = useToast();

  async function acceptSignature({ svgPath }: SignatureInput): Promise<void> {
    await saveSweepSignature(session, svgPath);
    await onSaved?.();
    onClose();
    showToast(t('common:saved'));
  }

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
