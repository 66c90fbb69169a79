import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { requestMembers } from '../../../api/teamApi';
import { Screen, ServerData } from '../../../components';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useRouteParams } from '../../../hooks/useRouteParams';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useTranslation } from '../../../hooks/useTranslation';
import { TransferSheet } from '../TransferSheet';
import { AccessSection } from './AccessSection';
import { DeviceSection } from './DeviceSection';
import { WorkSection } from './WorkSection';

export function TeamMemberScreen(): ReactElement {
  const { goBack } = useNavigation();
  return <MemberDetail userId={useRouteParams<'TeamMember'>().userId} onRemoved={goBack} />;
}

interface MemberDetailProps {
  userId: string;
  onRemoved(): void;
}

export function MemberDetail({ userId, onRemoved }: MemberDetailProps): ReactElement {
  const { t } = useTranslation('settings');
  const { getValueLabel } = useRecordLabels();
  const membersQuery = useServerQuery(requestMembers);
  const [isHandingOver, setIsHandingOver] = useState(false);
  const member = membersQuery.data?.find(({ id }) => id === userId);
  const startHandOver = (): void => setIsHandingOver(true);

  return (
    <Screen
      title={member?.name ?? t('team')}
      subtitle={member && getValueLabel('userRole', member.role)}
    >
      <ServerData query={membersQuery}>
        {() =>
          member && (
            <>
              <WorkSection member={member} onHandOver={startHandOver} />
              <DeviceSection member={member} onChanged={membersQuery.refetch} />
              <AccessSection
                member={member}
                onChanged={membersQuery.refetch}
                onHandOver={startHandOver}
                onRemoved={onRemoved}
              />
            </>
          )
        }
      </ServerData>
      {isHandingOver && (
        <TransferSheet
          scope={{ kind: 'workload', userId }}
          senderId={userId}
          onClose={() => setIsHandingOver(false)}
        />
      )}
    </Screen>
  );
}
