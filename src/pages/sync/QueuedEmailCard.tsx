import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { Button, ListCard, useAction, useToast } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { withdrawEmail } from '../../services/mail/emailWithdrawal';

export function QueuedEmailCard({ email }: { email: EntityRecord<'email'> }): ReactElement {
  const { t } = useTranslation('documents', { keyPrefix: 'delivery' });
  const { formatDateTime } = useFormat();
  const { showToast } = useToast();
  const session = useSession();
  const requestWithdrawal = useAction(async () => {
    await withdrawEmail(session, email.id);
    showToast(t('withdrawing'));
  });

  return (
    <ListCard
      icon={Sms}
      caption={formatDateTime(email.createdAt)}
      title={email.subject}
      detail={email.toAddress}
      footer={
        <Button isCompact variant="secondary" label={t('withdraw')} onPress={requestWithdrawal} />
      }
    />
  );
}
