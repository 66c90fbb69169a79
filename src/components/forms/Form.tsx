import { FormikProvider, useFormikContext, type FormikProps } from 'formik';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation';
import { Button, type ButtonProps } from '../controls/Button';
import { CheckIcon } from '../icons/customIcons';
import { FieldFormContext } from './useFormField';

const VALIDATION_KEYS = ['isValidating'] as const;
const SUBMISSION_KEYS = [
  ...VALIDATION_KEYS,
  'isSubmitting',
  'submitCount',
  'touched',
  'getFieldMeta',
] as const;

/** Returns the previous `form` while only `ignoredKeys` differ, so that its readers do not render. */
function useStableForm<Values>(
  form: FormikProps<Values>,
  ignoredKeys: readonly (keyof FormikProps<Values>)[],
): FormikProps<Values> {
  const lastForm = useRef(form);
  const ignoredState = Object.fromEntries(ignoredKeys.map((key) => [key, lastForm.current[key]]));
  const isUnchanged = shallowEqual(lastForm.current, { ...form, ...ignoredState });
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
  // The state of a submission only decides whether a field shows its error.
  const fieldForm = useStableForm(form, form.isValid ? SUBMISSION_KEYS : VALIDATION_KEYS);
  return (
    <FormikProvider value={useStableForm(form, VALIDATION_KEYS)}>
      <FieldFormContext value={fieldForm}>{children}</FieldFormContext>
    </FormikProvider>
  );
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
