import { useNavigation } from '@react-navigation/native';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { useState, type ReactElement } from 'react';
import { Banner, Button, ButtonRow, useAction, useBusyAction, useToast } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { DocumentReference } from '../../domain/entities/email';
import type { EntityRecord } from '../../domain/entities/registry';
import { isDelivered } from '../../domain/mail/delivery';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { storeRedelivery } from '../../services/letterRuns/letterRun';
import { dismissFailedEmail, renewAttachments } from '../../services/mail/failedEmails';
import { EmailSheet } from '../documents/EmailSheet';
import { ChangeCard } from './ChangeCard';

export function FailedEmailCard({ email }: { email: EntityRecord<'email'> }): ReactElement {
  const { t } = useTranslation(['sync', 'common', 'documents']);
  const navigation = useNavigation();
  const session = useSession();
  const { showToast } = useToast();
  const { getValueLabel } = useRecordLabels();
  const [documentsToSend, setDocumentsToSend] = useState<DocumentReference[] | null>(null);
  const {
    propertyId,
    toAddress,
    subject,
    attachments,
    failureReason,
    withdrawalReason,
    createdAt,
  } = email;
  const property = useRecord('property', propertyId);
  const notice = useRecord('notice', email.noticeId);

  const dismissEmail = useAction(() => dismissFailedEmail(session.store.db, email.id));
  const [startResending, isRenewing] = useBusyAction(async () => {
    if (!propertyId) {
      await storeRedelivery(session, email);
      await dismissEmail();
      return navigation.navigate('LetterRun', { kind: 'invoices' });
    }
    const references = await renewAttachments(session, email);
    if (references.length > 0) return setDocumentsToSend(references);
    showToast(t('documents:delivery.nothingToResend'), 'warning');
    await dismissEmail();
  });

  function openSubject(): void {
    if (notice) navigation.navigate('Notices', { appointmentIds: [notice.appointmentId] });
    else if (propertyId) navigation.navigate('Property', { propertyId });
  }

  function describeProblem(): string {
    if (failureReason) return getValueLabel('emailFailureReason', failureReason);
    if (!withdrawalReason || isDelivered(email)) return t('documents:delivery.correctionUnsent');
    return getValueLabel('emailWithdrawalReason', withdrawalReason);
  }

  return (
    <>
      <ChangeCard
        subject={{
          entity: 'email',
          address: property ? formatStreetLine(property) : null,
          createdAt,
        }}
        message={`${subject}\n${toAddress}`}
        icon={Sms}
        tone="bad"
      >
        <Banner tone="bad" message={describeProblem()} />
        <ButtonRow>
          {attachments.length > 0 ? (
            <Button isCompact label={t('sendAgain')} isBusy={isRenewing} onPress={startResending} />
          ) : (
            <Button isCompact label={t('common:open')} onPress={openSubject} />
          )}
          <Button isCompact variant="secondary" label={t('dismiss')} onPress={dismissEmail} />
        </ButtonRow>
      </ChangeCard>
      {documentsToSend && propertyId && (
        <EmailSheet
          isVisible
          propertyId={propertyId}
          documents={documentsToSend}
          onClose={() => setDocumentsToSend(null)}
        />
      )}
    </>
  );
}
