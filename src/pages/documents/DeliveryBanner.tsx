import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ReactElement } from 'react';
import { Banner, useAction } from '../../components';
import type { EntityRecord } from '../../domain/entities/registry';
import { getDeliveryStatus } from '../../domain/mail/delivery';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormat } from '../../hooks/useFormat';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { withdrawEmail } from '../../services/mail/emailWithdrawal';

const DELIVERY_TONES = {
  queued: 'warning',
  sent: 'good',
  handedOver: 'neutral',
  failed: 'bad',
  withdrawing: 'warning',
  withdrawn: 'neutral',
} as const;

export function DeliveryBanner({ email }: { email: EntityRecord<'email'> }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormat();
  const { getValueLabel } = useRecordLabels();
  const session = useSession();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const requestWithdrawal = useAction(() => withdrawEmail(session, email.id));
  const { toAddress, sentAt, createdAt, failureReason, withdrawalReason } = email;
  const status = getDeliveryStatus(email);
  const lines = [
    t('delivery.detail', { address: toAddress, time: formatDateTime(sentAt ?? createdAt) }),
    failureReason && getValueLabel('emailFailureReason', failureReason),
    status === 'queued' && !isOnline && t('delivery.offline'),
    status === 'withdrawing' && t('delivery.withdrawalPending'),
    status === 'withdrawn' &&
      withdrawalReason &&
      getValueLabel('emailWithdrawalReason', withdrawalReason),
    status === 'sent' && withdrawalReason && t('delivery.withdrawnTooLate'),
  ];

  return (
    <Banner
      icon={Sms}
      tone={DELIVERY_TONES[status]}
      title={t(`delivery.${status}`)}
      message={lines.filter(Boolean).join('\n')}
      action={
        status === 'queued'
          ? { label: t('delivery.withdraw'), onPress: requestWithdrawal }
          : undefined
      }
    />
  );
}
