import { FormikProvider, useFormikContext, type FormikProps } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, type ButtonProps } from '../controls/Button';
import { CheckIcon } from '../icons/customIcons';

export function Form<Values>({
  form,
  children,
}: {
  form: FormikProps<Values>;
  children: ReactNode;
}): ReactElement {
  return <FormikProvider value={form}>{children}</FormikProvider>;
}

export function SubmitButton(props: Partial<Omit<ButtonProps, 'onPress'>>): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting } = useFormikContext();
  return (
    <Button
      label={t('save')}
      icon={CheckIcon}
      isBusy={isSubmitting}
      {...props}
      onPress={() => {
        Keyboard.dismiss();
        return submitForm();
      }}
    />
  );
}
