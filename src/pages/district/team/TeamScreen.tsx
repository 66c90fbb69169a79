import { useNavigation } from '@react-navigation/native';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestMembers } from '../../../api/teamApi';
import {
  Button,
  EmptyState,
  Screen,
  ServerData,
  SplitView,
  Stack,
  useSplitSelection,
} from '../../../components';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { MemberCard } from './MemberCard';
import { MemberDetail } from './MemberDetail';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation(['district', 'settings']);
  const navigation = useNavigation();
  const membersQuery = useServerQuery(requestMembers);
  const { selection, visibleSelection, openItem } = useSplitSelection((userId: string) =>
    navigation.navigate('TeamMember', { userId }),
  );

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
                isSelected={member.id === visibleSelection}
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
      list={list}
      detail={selection && <MemberDetail key={selection} userId={selection} />}
    />
  );
}
