import { useNavigation } from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import type { ReactElement } from 'react';
import { requestMembers } from '../../../api/teamApi';
import { Button, EmptyState, Screen, ServerData, SplitView, Stack } from '../../../components';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useTranslation } from '../../../hooks/useTranslation';
import { MemberCard } from './MemberCard';
import { MemberDetail } from './MemberDetail';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(['district', 'settings']);
  const navigation = useNavigation();
  const membersQuery = useServerQuery(requestMembers);
  const isLoading = membersQuery.isOnline && !membersQuery.data && !membersQuery.error;

  const renderList = (
    selection: string | null,
    openItem: (userId: string) => void,
  ): ReactElement => (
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
                isSelected={member.id === selection}
                onPress={() => openItem(member.id)}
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
      defaultItem={isLoading ? undefined : (membersQuery.data?.[0]?.id ?? null)}
      openScreen={(userId: string) => navigation.navigate('TeamMember', { userId })}
      renderList={renderList}
      renderDetail={(selection, closeDetail) => (
        <MemberDetail key={selection} userId={selection} onRemoved={closeDetail} />
      )}
    />
  );
}
