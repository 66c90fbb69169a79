import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import { useState, type ReactElement } from 'react';
import { Banner, Button, Sheet, Stack, Text, useAction, type Action } from '../../components';
import { findSweepSignature } from '../../database/queries/sweepSignature';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecord } from '../../hooks/useRecord';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { renewReport } from '../../services/documents/storeReport';
import { SweepSignatureModal } from '../firm/SweepSignatureModal';

type StoredDocument = EntityRecord<'document'>;

interface SignatureRequest {
  message: string;
  /** Undefined if only a colleague can sign. */
  signAction: Action | undefined;
  isPadOpen: boolean;
  pad: ReactElement;
}

/** Stores signed versions of the user's `unsignedDocuments`. The pad opens only the first time. */
function useSignatureRequest(
  unsignedDocuments: StoredDocument[],
  onSigned?: (documentId: string) => void,
): SignatureRequest {
  const { t } = useTranslation(['firm', 'documents']);
  const session = useSession();
  const colleague = useRecord('user', unsignedDocuments[0]?.awaitedSignerId);
  const [isPadOpen, setIsPadOpen] = useState(false);
  const ownDocuments = unsignedDocuments.filter(
    ({ awaitedSignerId }) => awaitedSignerId === session.user.id,
  );

  async function storeSignedVersions(): Promise<void> {
    for (const { id } of ownDocuments) {
      const signedVersion = await renewReport(session, id);
      onSigned?.(signedVersion.id);
    }
  }

  const signDocuments = useAction(async () => {
    if (await findSweepSignature(session.store.db)) await storeSignedVersions();
    else setIsPadOpen(true);
  });

  const canSign = ownDocuments.length > 0;
  return {
    message: canSign
      ? t('sweepSignature.missing')
      : t('sweepSignature.ofColleague', { name: colleague?.name ?? '' }),
    signAction: canSign
      ? { label: t('documents:actions.sign'), onPress: signDocuments }
      : undefined,
    isPadOpen,
    pad: (
      <SweepSignatureModal
        isVisible={isPadOpen}
        onSaved={storeSignedVersions}
        onClose={() => setIsPadOpen(false)}
      />
    ),
  };
}

export function SweepSignatureBanner({
  document,
  onSigned,
}: {
  document: StoredDocument;
  onSigned(documentId: string): void;
}): ReactElement {
  const { message, signAction, pad } = useSignatureRequest([document], onSigned);
  return (
    <>
      <Banner tone="accent" icon={Edit2} message={message} action={signAction} />
      {pad}
    </>
  );
}

interface SweepSignatureSheetProps {
  documents: StoredDocument[];
  /** Goes on to send the other documents, if there are any. */
  onSkip: (() => void) | undefined;
  onClose(): void;
}

/** Precedes the e-mail sheet while a certificate is unsigned. */
export function SweepSignatureSheet({
  documents,
  onSkip,
  onClose,
}: SweepSignatureSheetProps): ReactElement {
  const { t } = useTranslation('firm');
  const { message, signAction, isPadOpen, pad } = useSignatureRequest(documents);
  return (
    <>
      <Sheet isVisible={!isPadOpen} title={t('sweepSignature.requestTitle')} onClose={onClose}>
        <Text>{message}</Text>
        <Stack gap="xs">
          {signAction && <Button {...signAction} icon={Edit2} />}
          {onSkip && (
            <Button isCompact variant="plain" label={t('sweepSignature.skip')} onPress={onSkip} />
          )}
        </Stack>
      </Sheet>
      {pad}
    </>
  );
}
