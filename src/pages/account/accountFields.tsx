import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import Lock from 'iconsax-react-nativejs/dist/cjs/Lock';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import type { ComponentProps, ComponentRef, ReactElement, RefObject } from 'react';
import { FormTextField } from '../../components';
import { PASSWORD_LENGTH } from '../../domain/account/accountSchemas';
import { useTranslation } from '../../hooks/useTranslation';

type FieldProps = Partial<ComponentProps<typeof FormTextField>>;
export type FieldHandle = ComponentRef<typeof FormTextField>;

/** The props with which the keyboard's return key moves on to `nextField`. */
export function buildNextKeyProps(nextField: RefObject<FieldHandle | null>): FieldProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextField.current?.focus(),
  };
}

export function EmailField(props: FieldProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      name="email"
      label={t('email')}
      kind="email"
      icon={Sms}
      autoComplete="username"
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      name="password"
      label={t('password')}
      kind="password"
      icon={Lock}
      autoComplete="current-password"
      enterKeyHint="done"
      {...props}
    />
  );
}

export function NewPasswordField(props: FieldProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <PasswordField
      label={t('newPassword')}
      hint={t('newPasswordHint', { min: PASSWORD_LENGTH.min })}
      autoComplete="new-password"
      {...props}
    />
  );
}

export function ServerAddressField(props: FieldProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormTextField
      name="serverUrl"
      label={t('serverAddress')}
      hint={t('serverAddressHint')}
      kind="url"
      icon={Global}
      {...props}
    />
  );
}
