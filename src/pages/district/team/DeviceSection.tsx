import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import type { ReactElement } from 'react';
import {
  MenuRow,
  MenuSection,
  Section,
  useAction,
  useConfirm,
  useToast,
} from '../../../components';
import type { DeviceSummary } from '../../../domain/account/account';
import type { TeamMember } from '../../../domain/district/team';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import { revokeMemberDevice } from '../../../services/district/team';

interface DeviceSectionProps {
  member: TeamMember;
  onChanged(): Promise<unknown>;
}

export function DeviceSection({ member, onChanged }: DeviceSectionProps): ReactElement {
  const { t } = useTranslation('district');
  const session = useSession();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatDate, formatDateTime } = useFormat();

  function getLabel({ name, number }: DeviceSummary): string {
    return joinDetails([t('devices.number', { number }), name]);
  }

  function getDetail({ id, revokedAt, lastSyncedAt }: DeviceSummary): string {
    return joinDetails([
      id === session.device.id ? t('devices.current') : null,
      revokedAt && t('devices.revokedOn', { date: formatDate(revokedAt) }),
      lastSyncedAt
        ? t('team.lastSync', { time: formatDateTime(lastSyncedAt) })
        : t('team.neverSynced'),
    ]);
  }

  function isRevocable({ id, revokedAt }: DeviceSummary): boolean {
    return revokedAt === null && id !== session.device.id;
  }

  const revokeDevice = useAction(async (device: DeviceSummary) => {
    const isConfirmed = await confirm({
      title: t('devices.revokeTitle', { device: getLabel(device) }),
      message: t('devices.revokeMessage', { name: member.name }),
      confirmLabel: t('devices.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeMemberDevice(session, device.id);
    await onChanged();
    showToast(t('devices.revoked'));
  });

  if (member.devices.length === 0) {
    return <Section title={t('devices.title')} hint={t('devices.none')} />;
  }
  return (
    <MenuSection
      title={t('devices.title')}
      hint={member.devices.some(isRevocable) ? t('devices.hint') : undefined}
    >
      {member.devices.map((device) => (
        <MenuRow
          key={device.id}
          icon={Mobile}
          tone={device.revokedAt ? 'neutral' : 'accent'}
          label={getLabel(device)}
          detail={getDetail(device)}
          onPress={isRevocable(device) ? () => revokeDevice(device) : undefined}
        />
      ))}
    </MenuSection>
  );
}
