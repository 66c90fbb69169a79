import Printer from 'iconsax-react-nativejs/dist/cjs/Printer';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { useState, type ReactElement } from 'react';
import { Button, useActionSheet, useBusyAction, useToast } from '../../components';
import { findSweepSignature } from '../../database/queries/sweepSignature';
import type { DocumentReference } from '../../domain/entities/email';
import type { CheckFile } from '../../domain/statutoryChecks/checkFile';
import {
  getOwnerKey,
  hasDocumentsToIssue,
  planDocuments,
  type DocumentChoices,
} from '../../domain/statutoryChecks/documentPlan';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { writeDocuments } from '../../services/documents/documentTransaction';
import { printDocuments } from '../../services/documents/printJob';
import { queueForAddressees } from '../../services/mail/queueEmail';
import {
  issueCheckDocuments,
  listOwnerDocuments,
} from '../../services/statutoryChecks/issueCheckDocuments';
import { EmailSheet } from '../documents/EmailSheet';
import { SweepSignatureModal } from '../firm/SweepSignatureModal';

type Channel = 'email' | 'print';

interface DeliveryActionsProps {
  checkFile: CheckFile;
  choices: DocumentChoices;
  onIssued(): void;
  /** Called once newly issued documents have been queued or printed. */
  onDelivered?(): unknown;
}

/** Issues what the check lacks, and hands its documents over in one e-mail or print job. */
export function DeliveryActions({
  checkFile,
  choices,
  onIssued,
  onDelivered,
}: DeliveryActionsProps): ReactElement {
  const { t } = useTranslation(['statutoryChecks', 'documents']);
  const session = useSession();
  const chooseAction = useActionSheet();
  const { showToast } = useToast();
  const [channelAfterSigning, setChannelAfterSigning] = useState<Channel | null>(null);
  const [documentsToAddress, setDocumentsToAddress] = useState<DocumentReference[] | null>(null);
  const { owners, lastPart } = checkFile;
  const { propertyId } = lastPart;
  const jobTitle = useRecordLabels().getValueLabel('statutoryCheckKind', lastPart.kind);
  const plans = owners.map((owner) =>
    planDocuments(checkFile, owner, session.user.role, choices[getOwnerKey(owner)]),
  );
  const isIssuing = plans.some(hasDocumentsToIssue);

  async function printAndLeave(documents: DocumentReference[]): Promise<void> {
    await printDocuments(session, jobTitle, documents);
    await onDelivered?.();
  }

  async function issueAndDeliver(channel: Channel): Promise<void> {
    const undelivered = await writeDocuments(session, async (transaction) => {
      const documents = await issueCheckDocuments(transaction, lastPart.id, choices);
      return channel === 'email'
        ? queueForAddressees(transaction, propertyId, documents)
        : documents;
    });
    onIssued();
    if (channel === 'print') return printAndLeave(undelivered);
    if (undelivered.length > 0) {
      return chooseAction({
        title: t('documents.notSent'),
        actions: [
          {
            icon: Sms,
            label: t('documents.enterAddress'),
            onPress: () => setDocumentsToAddress(undelivered),
          },
          { icon: Printer, label: t('documents.print'), onPress: () => printAndLeave(undelivered) },
        ],
      });
    }
    await onDelivered?.();
    showToast(t('documents:delivery.queued'));
  }

  const [deliverDocuments, isBusy] = useBusyAction(async (channel: Channel) => {
    const needsSignature = plans.some(({ issuesCertificate }) => issuesCertificate);
    if (needsSignature && !(await findSweepSignature(session.store.db))) {
      return setChannelAfterSigning(channel);
    }
    if (isIssuing) return issueAndDeliver(channel);
    const documents = owners.flatMap(listOwnerDocuments);
    return channel === 'email'
      ? setDocumentsToAddress(documents)
      : printDocuments(session, jobTitle, documents);
  });

  return (
    <>
      <Button
        icon={Send2}
        label={t(isIssuing ? 'documents.issueAndEmail' : 'documents.email')}
        isBusy={isBusy}
        onPress={() => deliverDocuments('email')}
      />
      <Button
        isCompact
        variant="plain"
        icon={Printer}
        label={t(isIssuing ? 'documents.issueAndPrint' : 'documents.print')}
        isDisabled={isBusy}
        onPress={() => deliverDocuments('print')}
      />
      {channelAfterSigning && (
        <SweepSignatureModal
          isVisible
          onSaved={async () => void deliverDocuments(channelAfterSigning)}
          onClose={() => setChannelAfterSigning(null)}
        />
      )}
      {documentsToAddress && (
        <EmailSheet
          isVisible
          propertyId={propertyId}
          documents={documentsToAddress}
          onClose={() => setDocumentsToAddress(null)}
        />
      )}
    </>
  );
}
