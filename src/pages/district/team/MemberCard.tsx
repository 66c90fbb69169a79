import Crown1 from 'iconsax-react-nativejs/dist/cjs/Crown1';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import type { ReactElement } from 'react';
import { ListCard, Text } from '../../../components';
import { findLastSyncTime, type TeamMember } from '../../../domain/district/team';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { usePlatform } from '../../../hooks/usePlatform';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useTranslation } from '../../../hooks/useTranslation';
import { useWorkloadText } from '../useWorkloadText';
import { useWorkload } from './useWorkload';

const STATUS_TONES = {
  active: 'accent',
  invited: 'accent',
  invitationRequired: 'warning',
  deactivated: 'neutral',
} as const;

interface MemberCardProps {
  member: TeamMember;
  isSelected: boolean;
  onPress(): void;
}

export function MemberCard({ member, isSelected, onPress }: MemberCardProps): ReactElement {
  const { t } = useTranslation('district', { keyPrefix: 'team' });
  const { formatRelativeTime } = useFormat();
  const { clock } = usePlatform();
  const { getValueLabel } = useRecordLabels();
  const { formatPropertyCount } = useWorkloadText();
  const workload = useWorkload(member.id);
  const lastSyncTime = findLastSyncTime(member);
  const { status } = member;
  const tone = STATUS_TONES[status];

  return (
    <ListCard
      icon={member.role === 'master' ? Crown1 : User}
      tone={tone}
      title={member.name}
      detail={joinDetails([
        getValueLabel('userRole', member.role),
        workload && formatPropertyCount(workload.propertyCount),
      ])}
      status={status === 'active' ? null : { label: t(`statuses.${status}`), tone }}
      isSelected={isSelected}
      onPress={onPress}
    >
      {status === 'active' && (
        <Text variant="detail" color="secondaryText">
          {lastSyncTime
            ? t('lastSync', { time: formatRelativeTime(lastSyncTime, clock.getNow()) })
            : t('neverSynced')}
        </Text>
      )}
      {status === 'deactivated' && workload && (
        <Text variant="caption" color="warning">
          {t('workRemains')}
        </Text>
      )}
    </ListCard>
  );
}
