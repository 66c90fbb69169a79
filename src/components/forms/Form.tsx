import { FormikProvider, useFormikContext, type FormikProps } from 'formik';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, type ButtonProps } from '../controls/Button';
import { CheckIcon } from '../icons/customIcons';

/** Ignores `isValidating`, which no field shows and which would render all of them twice more. */
function useStableForm<Values>(form: FormikProps<Values>): FormikProps<Values> {
  const lastForm = useRef(form);
  const { isValidating } = lastForm.current;
  const isUnchanged = shallowEqual(lastForm.current, { ...form, isValidating });
  const stableForm = isUnchanged ? lastForm.current : form;
  useEffect(() => {
    lastForm.current = stableForm;
  }, [stableForm]);
  return stableForm;
}

export function Form<Values>({
  form,
  children,
}: {
  form: FormikProps<Values>;
  children: ReactNode;
}): ReactElement {
  return <FormikProvider value={useStableForm(form)}>{children}</FormikProvider>;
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
