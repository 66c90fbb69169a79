import { useNavigation } from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestMembers } from '../../../api/teamApi';
import {
  Button,
  EmptyState,
  Screen,
  ServerData,
  SplitView,
  Stack,
  useLayout,
} from '../../../components';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { MemberCard } from './MemberCard';
import { MemberDetail } from './MemberDetail';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(['district', 'settings']);
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const membersQuery = useServerQuery(requestMembers);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function openMember(userId: string): void {
    if (isWide) setSelectedId(userId);
    else navigation.navigate('TeamMember', { userId });
  }

  const list = (
    <Screen
      title={t('settings:team')}
      subtitle={t('team.subtitle')}
      footer={
        <Button
          label={t('team.invite')}
          icon={UserAdd}
          isDisabled={!membersQuery.isOnline}
          onPress={() => navigation.navigate('Invitation')}
        />
      }
    >
      <ServerData query={membersQuery}>
        {(members) => (
          <Stack>
            {members.map((member) => (
              <MemberCard
                key={member.id}
                member={member}
                isSelected={isWide && member.id === selectedId}
                onPress={() => openMember(member.id)}
              />
            ))}
            {members.length === 1 && (
              <EmptyState
                icon={People}
                title={t('team.aloneTitle')}
                message={t('team.aloneMessage')}
              />
            )}
          </Stack>
        )}
      </ServerData>
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={selectedId && <MemberDetail key={selectedId} userId={selectedId} />}
    />
  );
}
