import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import { useRef, type ReactElement } from 'react';
import { Form, FormTextField, SubmitButton } from '../../components';
import { codeRedemptionSchema } from '../../domain/account/accountSchemas';
import { useSessionManager } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  buildNextKeyProps,
  EmailField,
  NewPasswordField,
  ServerAddressField,
  type FieldHandle,
} from './accountFields';
import { AccountPage } from './AccountPage';
import { SubmitError } from './SubmitError';
import { useAccountForm, type SignedOutScreenProps } from './useAccountForm';

/** Sets a password with the code of an invitation or a password reset, and signs in. */
export function RedeemCodeScreen({
  isInvitation,
  address,
  onNavigate,
}: SignedOutScreenProps & { isInvitation: boolean }): ReactElement {
  const { t } = useTranslation('account');
  const { signIn } = useSessionManager();
  const codeField = useRef<FieldHandle>(null);
  const passwordField = useRef<FieldHandle>(null);
  const { form, errorMessage } = useAccountForm({
    initialValues: { ...address, code: '', password: '' },
    schema: codeRedemptionSchema,
    onSubmit: signIn,
  });

  return (
    <Form form={form}>
      <AccountPage
        title={t(isInvitation ? 'invitationTitle' : 'resetTitle')}
        intro={t(isInvitation ? 'invitationIntro' : 'resetCodeIntro')}
        links={[
          { label: t('requestNewCode'), onPress: () => onNavigate('forgotPassword', form.values) },
        ]}
        onBack={() => onNavigate('signIn', form.values)}
      >
        <EmailField {...buildNextKeyProps(codeField)} />
        <FormTextField
          {...buildNextKeyProps(passwordField)}
          ref={codeField}
          name="code"
          label={t('code')}
          kind="code"
          icon={Key}
          autoComplete="one-time-code"
        />
        <NewPasswordField ref={passwordField} onSubmitEditing={form.submitForm} />
        <ServerAddressField onSubmitEditing={form.submitForm} />
        {errorMessage && <SubmitError message={errorMessage} />}
        <SubmitButton label={t('setPassword')} icon={ArrowRight} />
      </AccountPage>
    </Form>
  );
}
