import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';
import { castForm, useDraftAutosave, useForm, validateForm } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import type { FormDraft } from '../../services/drafts/formDraft';

export interface DocumentForm<Values> {
  form: FormikProps<Values>;
  restoredBanner: ReactElement | null;
  /** The valid values, or null after showing the errors. */
  readValues(): Promise<Values | null>;
  /** Call it when the input is stored in a record, or its draft is deleted. */
  discardInput: FormDraft<Values>['discard'];
}

/** Keeps its input like `DraftForm`, for a form that has several actions instead of one submit. */
export function useDocumentForm<Values extends object>(
  draft: FormDraft<Values>,
  schema: Schema<Values>,
): DocumentForm<Values> {
  const { clock } = usePlatform();
  const form = useForm({
    initialValues: draft.initialValues,
    schema,
    onSubmit: () => undefined,
  });
  const { restoredBanner } = useDraftAutosave(draft, form.values, (values) =>
    form.resetForm({ values }),
  );

  return {
    form,
    restoredBanner,
    async readValues() {
      // Submitting renders the whole form several times, so it serves only to show the errors.
      if (Object.keys(validateForm(schema, form.values, clock)).length > 0) {
        await form.submitForm();
        return null;
      }
      Keyboard.dismiss();
      return castForm(schema, form.values, clock);
    },
    discardInput: draft.discard,
  };
}
