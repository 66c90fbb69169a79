import { useNavigation } from '@react-navigation/native';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal';
import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Profile2User from 'iconsax-react-nativejs/dist/cjs/Profile2User';
import type { ReactElement } from 'react';
import { Banner, MenuRow, MenuSection } from '../../../components';
import type { TeamMember } from '../../../domain/district/team';
import { useTranslation } from '../../../hooks/useTranslation';
import { useWorkloadText } from '../useWorkloadText';
import { useWorkload } from './useWorkload';

interface WorkSectionProps {
  member: TeamMember;
  onHandOver(): void;
}

export function WorkSection({ member, onHandOver }: WorkSectionProps): ReactElement | null {
  const { t } = useTranslation(['district', 'settings', 'planning']);
  const { navigate } = useNavigation();
  const { formatWorkload } = useWorkloadText();
  const workload = useWorkload(member.id);
  const handOverAction = { label: t('member.handOverAll'), onPress: onHandOver };

  if (member.status === 'deactivated') {
    return (
      workload && (
        <Banner
          tone="warning"
          title={t('team.workRemains')}
          message={t('team.workRemainsMessage', { workload: formatWorkload(workload) })}
          action={handOverAction}
        />
      )
    );
  }
  return (
    <MenuSection title={t('member.work')}>
      <MenuRow
        icon={Buildings}
        label={t('settings:assignment')}
        onPress={() => navigate('Assignment')}
      />
      <MenuRow
        icon={Clock}
        label={t('planning:workingTime.title')}
        onPress={() => navigate('WorkingTime', { userId: member.id })}
      />
      {workload && (
        <>
          <MenuRow
            icon={ArrowSwapHorizontal}
            label={t('settings:handOver')}
            onPress={() => navigate('HandOver', { userId: member.id })}
          />
          <MenuRow icon={Profile2User} detail={formatWorkload(workload)} {...handOverAction} />
        </>
      )}
    </MenuSection>
  );
}
