import { useNavigation } from '@react-navigation/native';
import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import UserTag from 'iconsax-react-nativejs/dist/cjs/UserTag';
import type { ReactElement } from 'react';
import { requestMembers } from '../../../api/teamApi';
import {
  Banner,
  DraftForm,
  DraftNotice,
  FormChoiceField,
  FormSection,
  FormTextField,
  Screen,
  SubmitButton,
  useToast,
} from '../../../components';
import { newUserSchema, type NewUser } from '../../../domain/account/accountSchemas';
import { useLanguage } from '../../../hooks/useLanguage';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useRecordLabels } from '../../../hooks/useRecordLabels';
import { useServerQuery } from '../../../hooks/useServerQuery';
import { useSession } from '../../../hooks/useSession';
import { useTranslation } from '../../../hooks/useTranslation';
import { inviteMember } from '../../../services/district/team';
import { canServerSendMail } from '../../../services/mail/mailServerStatus';

const BASE_VALUES: NewUser = { name: '', email: '', role: 'employee' };

export function InvitationScreen(): ReactElement {
  const { t } = useTranslation(['district', 'account', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const language = useLanguage();
  const { showToast } = useToast();
  const { getOptions } = useRecordLabels();
  const { refetch, isOnline } = useServerQuery(requestMembers);
  const canSendMail = useLocalQuery(canServerSendMail) ?? true;
  const roleOptions = getOptions('userRole').map((option) => ({
    ...option,
    detail: t(`invitation.roles.${option.value}`),
  }));

  async function sendInvitation(newUser: NewUser): Promise<void> {
    // The member is added even if the e-mail fails.
    await inviteMember(session, newUser, language).finally(refetch);
    showToast(t('invitation.sent', { email: newUser.email }));
    navigation.goBack();
  }

  return (
    <DraftForm
      draftKey="invitation"
      baseValues={BASE_VALUES}
      schema={newUserSchema}
      onSave={sendInvitation}
    >
      <Screen
        title={t('invitation.title')}
        footer={<SubmitButton label={t('invitation.send')} icon={Send2} isDisabled={!isOnline} />}
      >
        <DraftNotice />
        {!isOnline && <Banner tone="warning" message={t('common:needsConnection')} />}
        {!canSendMail && <Banner tone="warning" message={t('account:errors.mailNotConfigured')} />}
        <FormSection hint={t('invitation.hint')}>
          <FormTextField name="name" kind="name" label={t('invitation.name')} icon={User} />
          <FormTextField name="email" kind="email" label={t('invitation.email')} icon={Sms} />
          <FormChoiceField
            name="role"
            label={t('invitation.role')}
            icon={UserTag}
            options={roleOptions}
          />
        </FormSection>
      </Screen>
    </DraftForm>
  );
}
