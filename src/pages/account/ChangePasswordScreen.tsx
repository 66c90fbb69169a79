import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { requestPasswordChange } from '../../api/accountApi';
import {
  Banner,
  Form,
  FormSection,
  Screen,
  SubmitButton,
  useForm,
  useToast,
} from '../../components';
import { passwordChangeSchema } from '../../domain/account/accountSchemas';
import { hasErrorCode } from '../../domain/errors/appError';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import {
  buildNextKeyProps,
  NewPasswordField,
  PasswordField,
  type FieldHandle,
} from './accountFields';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { api, user } = useSession();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const newPasswordField = useRef<FieldHandle>(null);

  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    async onSubmit(values, { setFieldError }) {
      try {
        await requestPasswordChange(api, values);
      } catch (error) {
        if (!hasErrorCode(error, 'wrongPassword')) throw error;
        return setFieldError('currentPassword', t('errors.wrongPassword'));
      }
      showToast(t('passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <Form form={form}>
      <Screen title={t('changePassword')} subtitle={user.email} footer={<SubmitButton />}>
        {!isOnline && <Banner tone="warning" message={t('changePasswordOffline')} />}
        <FormSection hint={t('changePasswordHint')}>
          <PasswordField
            {...buildNextKeyProps(newPasswordField)}
            name="currentPassword"
            label={t('currentPassword')}
          />
          <NewPasswordField
            ref={newPasswordField}
            name="newPassword"
            onSubmitEditing={form.submitForm}
          />
        </FormSection>
      </Screen>
    </Form>
  );
}
