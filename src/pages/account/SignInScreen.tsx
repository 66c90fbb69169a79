import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import { useRef, type ReactElement } from 'react';
import { Banner, Form, SubmitButton } from '../../components';
import { loginSchema } from '../../domain/account/accountSchemas';
import { usePlatform } from '../../hooks/usePlatform';
import { useSessionManager } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  buildNextKeyProps,
  EmailField,
  PasswordField,
  ServerAddressField,
  type FieldHandle,
} from './accountFields';
import { AccountPage } from './AccountPage';
import { SubmitError } from './SubmitError';
import { useAccountForm, type SignedOutScreenProps } from './useAccountForm';
import { usePrivacyPolicyLink } from './usePrivacyPolicyLink';

export function SignInScreen({ address, onNavigate }: SignedOutScreenProps): ReactElement {
  const { t } = useTranslation('account');
  const sessionManager = useSessionManager();
  const { clock } = usePlatform();
  const privacyPolicyLink = usePrivacyPolicyLink();
  const passwordField = useRef<FieldHandle>(null);
  const { form, errorMessage } = useAccountForm({
    initialValues: { ...address, password: '' },
    schema: loginSchema,
    onSubmit: sessionManager.signIn,
  });
  const state = sessionManager.getState();
  const sessionEndCode = state.status === 'signedOut' ? state.errorCode : null;

  return (
    <Form form={form}>
      <AccountPage
        title={t(`greeting.${getTimeOfDay(clock.getNow())}`)}
        intro={t('signInIntro')}
        links={[
          { label: t('forgotPassword'), onPress: () => onNavigate('forgotPassword', form.values) },
          { label: t('redeemInvitation'), onPress: () => onNavigate('invitation', form.values) },
          ...(privacyPolicyLink ? [privacyPolicyLink] : []),
        ]}
      >
        {sessionEndCode && <Banner tone="warning" message={t(`errors.${sessionEndCode}`)} />}
        <EmailField {...buildNextKeyProps(passwordField)} />
        <PasswordField ref={passwordField} onSubmitEditing={form.submitForm} />
        <ServerAddressField onSubmitEditing={form.submitForm} />
        {errorMessage && <SubmitError message={errorMessage} />}
        <SubmitButton label={t('signIn')} icon={ArrowRight} />
      </AccountPage>
    </Form>
  );
}

function getTimeOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  if (now.getHours() < 12) return 'morning';
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}
