import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';
import { castForm, useDraftAutosave, useForm } from '../../components';
import type { FormDraft } from '../../services/drafts/formDraft';

export interface DocumentForm<Values> {
  form: FormikProps<Values>;
  restoredBanner: ReactElement | null;
  /** The valid values, or null after showing the errors. */
  readValues(): Promise<Values | null>;
  /** Call it once the input is stored in a record, or its draft is deleted. */
  discardInput(): Promise<void>;
}

/** Keeps its input like `DraftForm`, for a form that has several actions instead of one submit. */
export function useDocumentForm<Values extends object>(
  draft: FormDraft<Values>,
  schema: Schema<Values>,
): DocumentForm<Values> {
  const form = useForm({
    initialValues: draft.initialValues,
    schema,
    onSubmit: () => Keyboard.dismiss(),
  });
  const { restoredBanner } = useDraftAutosave(draft, form.values, (values) =>
    form.resetForm({ values }),
  );

  return {
    form,
    restoredBanner,
    async readValues() {
      await form.submitForm();
      const errors = await form.validateForm();
      return Object.keys(errors).length === 0 ? castForm(schema, form.values) : null;
    },
    discardInput: draft.discard,
  };
}
