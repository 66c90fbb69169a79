import { useNavigation } from '@react-navigation/native';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Banner,
  Button,
  CheckIcon,
  OptionRow,
  Sheet,
  Stack,
  useBusyAction,
  useToast,
} from '../../components';
import { listWorkloads, type UserWorkload } from '../../database/queries/assignment';
import { previewTransfer } from '../../database/queries/transfers';
import { isEmptyWorkload, type TransferScope } from '../../domain/district/transfer';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { transferWork } from '../../services/district/transfer';
import { TransferSummary } from './TransferSummary';
import { useWorkloadText } from './useWorkloadText';

interface TransferSheetProps {
  scope: TransferScope;
  /** The user who hands the work over. Without one, the work is assigned. */
  senderId?: string;
  renderWarning?(recipient: UserWorkload): ReactNode;
  onTransferred?(): void;
  onClose(): void;
}

/** Asks for the recipient, and says what the transfer changes before it is made. */
export function TransferSheet({
  scope,
  senderId,
  renderWarning,
  onTransferred,
  onClose,
}: TransferSheetProps): ReactElement {
  const { t } = useTranslation('district');
  const navigation = useNavigation();
  const session = useSession();
  const { showToast } = useToast();
  const { formatWorkload } = useWorkloadText();
  const [recipientId, setRecipientId] = useState<string | null>(null);
  const candidates = useLocalQuery(listWorkloads)?.filter(
    ({ id, active }) => active && id !== senderId,
  );
  const recipient = candidates?.find(({ id }) => id === recipientId);
  const effects = useLocalQuery(previewTransfer, scope, recipientId);
  const action = senderId ? 'handOver' : 'assign';

  const [submitTransfer, isTransferring] = useBusyAction(async ({ id, name }: UserWorkload) => {
    await transferWork(session, scope, id);
    onClose();
    onTransferred?.();
    showToast(t(`transfer.done.${action}`, { name }));
  });

  function openInvitation(): void {
    onClose();
    navigation.navigate('Invitation');
  }

  return (
    <Sheet
      isVisible
      title={t('transfer.title')}
      onClose={onClose}
      footer={
        <Button
          label={t(`transfer.${action}`)}
          icon={CheckIcon}
          isBusy={isTransferring}
          isDisabled={!effects || isEmptyWorkload(effects)}
          onPress={() => recipient && submitTransfer(recipient)}
        />
      }
    >
      {candidates?.every(({ id }) => id === session.user.id) && (
        <Banner
          message={t('transfer.noRecipient')}
          action={{ label: t('team.invite'), onPress: openInvitation }}
        />
      )}
      <Stack gap="sm" role="radiogroup">
        {candidates?.map((candidate) => (
          <Stack key={candidate.id} gap="sm">
            <OptionRow
              role="radio"
              icon={User}
              label={candidate.name}
              detail={formatWorkload(candidate)}
              isSelected={candidate === recipient}
              onPress={() => setRecipientId(candidate.id)}
            />
            {candidate === recipient && effects && !isTransferring && (
              <>
                <TransferSummary effects={effects} name={candidate.name} />
                {renderWarning?.(candidate)}
              </>
            )}
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
