import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type { ReactElement } from 'react';
import { requestKeyRevocation } from '../../api/officeApi';
import { IconButton, ListCard, Text, useBusyAction, useConfirm, useToast } from '../../components';
import type { OfficeKey } from '../../domain/office/officeKey';
import { useFormat } from '../../hooks/useFormat';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';

interface OfficeKeyCardProps {
  officeKey: OfficeKey;
  isOnline: boolean;
  onRevoked(): Promise<void>;
}

export function OfficeKeyCard({
  officeKey,
  isOnline,
  onRevoked,
}: OfficeKeyCardProps): ReactElement {
  const { t } = useTranslation('office', { keyPrefix: 'keys' });
  const { api } = useSession();
  const { formatDate, formatDateTime } = useFormat();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { id, name, secretSuffix, createdAt, lastUsedAt } = officeKey;

  const [revokeKey, isRevoking] = useBusyAction(async () => {
    const isConfirmed = await confirm({
      title: t('revokeTitle', { name }),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestKeyRevocation(api, id);
    showToast(t('revoked'));
    await onRevoked();
  });

  return (
    <ListCard
      icon={Key}
      title={name}
      detail={lastUsedAt ? t('lastUsed', { time: formatDateTime(lastUsedAt) }) : t('neverUsed')}
      trailing={
        <IconButton
          icon={Trash}
          variant="danger"
          label={t('revokeKey', { name })}
          isBusy={isRevoking}
          isDisabled={!isOnline}
          onPress={revokeKey}
        />
      }
    >
      <Text variant="detail" color="secondaryText">
        {t('origin', { date: formatDate(createdAt), secretSuffix })}
      </Text>
    </ListCard>
  );
}
