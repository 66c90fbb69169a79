import Send2 from 'iconsax-react-nativejs/dist/cjs/Send2';
import type { ReactElement } from 'react';
import { requestResetCode } from '../../api/accountApi';
import { Form, SubmitButton } from '../../components';
import { codeRequestSchema } from '../../domain/account/accountSchemas';
import { useFormat } from '../../hooks/useFormat';
import { usePlatform } from '../../hooks/usePlatform';
import { useTranslation } from '../../hooks/useTranslation';
import { EmailField, ServerAddressField } from './accountFields';
import { AccountPage } from './AccountPage';
import { SubmitError } from './SubmitError';
import { useAccountForm, type SignedOutScreenProps } from './useAccountForm';

export function ForgotPasswordScreen({ address, onNavigate }: SignedOutScreenProps): ReactElement {
  const { t } = useTranslation('account');
  const { http } = usePlatform();
  const { language } = useFormat();
  const { form, errorMessage } = useAccountForm({
    initialValues: address,
    schema: codeRequestSchema,
    async onSubmit(values) {
      await requestResetCode(http, values.serverUrl, { email: values.email, language });
      onNavigate('resetCode', values);
    },
  });

  return (
    <Form form={form}>
      <AccountPage
        title={t('resetTitle')}
        intro={t('resetIntro')}
        links={[{ label: t('haveCode'), onPress: () => onNavigate('resetCode', form.values) }]}
        onBack={() => onNavigate('signIn', form.values)}
      >
        <EmailField enterKeyHint="send" onSubmitEditing={form.submitForm} />
        <ServerAddressField onSubmitEditing={form.submitForm} />
        {errorMessage && <SubmitError message={errorMessage} />}
        <SubmitButton label={t('sendCode')} icon={Send2} />
      </AccountPage>
    </Form>
  );
}
