import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import UserRemove from 'iconsax-react-nativejs/dist/cjs/UserRemove';
import UserTick from 'iconsax-react-nativejs/dist/cjs/UserTick';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection, useAction, useConfirm, useToast } from '../../../components';
import { hasWorkload } from '../../../database/queries/assignment';
import type { TeamMember } from '../../../domain/district/team';
import { useFormat } from '../../../hooks/useFormat';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  deactivateMember,
  inviteMember,
  reactivateMember,
  withdrawInvitation,
} from '../../../services/district/team';
import { DeputySwitch } from './DeputySwitch';

interface AccessSectionProps {
  member: TeamMember;
  onChanged(): Promise<unknown>;
  /** Called after the deactivation of a member who still has work. */
  onHandOver(): void;
  onRemoved(): void;
}

export function AccessSection({
  member,
  onChanged,
  onHandOver,
  onRemoved,
}: AccessSectionProps): ReactElement {
  const { t } = useTranslation('district');
  const session = useSession();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatDateTime, language } = useFormat();
  const { id, name, email, status, invitationExpiresAt } = member;
  const isPending = status === 'invited' || status === 'invitationRequired';

  const resendInvitation = useAction(async () => {
    await inviteMember(session, member, language);
    await onChanged();
    showToast(t('invitation.sent', { email }));
  });

  const requestWithdrawal = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('invitation.withdrawTitle', { name }),
      message: t('invitation.withdrawMessage'),
      confirmLabel: t('invitation.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawInvitation(session, id);
    await onChanged();
    showToast(t('invitation.withdrawn'));
    onRemoved();
  });

  const requestDeactivation = useAction(async () => {
    const message = t('member.deactivateMessage');
    const isConfirmed = await confirm({
      title: t('member.deactivateTitle', { name }),
      message: member.role === 'master' ? `${message} ${t('member.officeKeysEnd')}` : message,
      confirmLabel: t('member.deactivate'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deactivateMember(session, id);
    await onChanged();
    showToast(t('member.deactivated', { name }));
    if (await hasWorkload(session.store.db, id)) onHandOver();
  });

  const requestReactivation = useAction(async () => {
    await reactivateMember(session, id);
    await onChanged();
    showToast(t('member.reactivated', { name }));
  });

  const invitationDetail = invitationExpiresAt
    ? t('invitation.validUntil', { time: formatDateTime(invitationExpiresAt) })
    : t('invitation.required');

  return (
    <MenuSection title={t('member.access')}>
      <MenuRow icon={Sms} label={t('invitation.email')} detail={email} />
      {isPending && (
        <MenuRow
          icon={Send2}
          label={t('invitation.sendAgain')}
          detail={invitationDetail}
          onPress={resendInvitation}
        />
      )}
      {status !== 'deactivated' && member.role === 'employee' && <DeputySwitch userId={id} />}
      {status === 'deactivated' && (
        <MenuRow icon={UserTick} label={t('member.reactivate')} onPress={requestReactivation} />
      )}
      {isPending && (
        <MenuRow
          icon={Trash}
          tone="bad"
          label={t('invitation.withdraw')}
          onPress={requestWithdrawal}
        />
      )}
      {status !== 'deactivated' && id !== session.user.id && (
        <MenuRow
          icon={UserRemove}
          tone="bad"
          label={t('member.deactivate')}
          onPress={requestDeactivation}
        />
      )}
    </MenuSection>
  );
}
