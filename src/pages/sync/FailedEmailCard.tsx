import { useNavigation } from '@react-navigation/native';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow, useAction } from '../../components';
import { formatStreetLine } from '../../domain/addresses/addressFormat';
import type { EntityRecord } from '../../domain/entities/registry';
import { useRecord } from '../../hooks/useRecord';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { dismissFailedEmail } from '../../services/mail/failedEmails';
import { EmailSheet } from '../documents/EmailSheet';
import { ChangeCard } from './ChangeCard';

export function FailedEmailCard({ email }: { email: EntityRecord<'email'> }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const navigation = useNavigation();
  const { store } = useSession();
  const { getValueLabel } = useRecordLabels();
  const [isResending, setIsResending] = useState(false);
  const { propertyId, toAddress, subject, attachments, failureReason, createdAt } = email;
  const property = useRecord('property', propertyId);

  const dismissEmail = useAction(() => dismissFailedEmail(store.db, email.id));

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
        {failureReason && (
          <Banner tone="bad" message={getValueLabel('emailFailureReason', failureReason)} />
        )}
        <ButtonRow>
          {attachments.length > 0 ? (
            <Button isCompact label={t('sendAgain')} onPress={() => setIsResending(true)} />
          ) : (
            <Button
              isCompact
              label={t('common:open')}
              onPress={() => navigation.navigate('Property', { propertyId })}
            />
          )}
          <Button isCompact variant="secondary" label={t('dismiss')} onPress={dismissEmail} />
        </ButtonRow>
      </ChangeCard>
      <EmailSheet
        isVisible={isResending}
        propertyId={propertyId}
        documents={attachments}
        onClose={() => setIsResending(false)}
      />
    </>
  );
}
