import type { FormikProps } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';
import { castForm, RestoredDraftBanner, useForm, useToast } from '../../components';
import type { FormDraft } from '../../services/drafts/formDraft';

export interface DocumentForm<Values> {
  form: FormikProps<Values>;
  restoredBanner: ReactElement | null;
  /** The valid values, or null after showing the errors. */
  readValues(): Promise<Values | null>;
  /** Call it once the input is stored in a record, or no longer wanted. */
  discardInput(): Promise<void>;
}

/** Keeps its input like `DraftForm`, for a form that has several actions instead of one submit. */
export function useDocumentForm<Values extends object>(
  draft: FormDraft<Values>,
  schema: Schema<Values>,
): DocumentForm<Values> {
  const { showError } = useToast();
  const [isRestored, setIsRestored] = useState(draft.isRestored);
  const form = useForm({
    initialValues: draft.initialValues,
    schema,
    onSubmit: () => Keyboard.dismiss(),
  });

  useEffect(() => {
    draft.save(form.values).catch(showError);
  }, [draft, form.values, showError]);

  function resetInput(): void {
    setIsRestored(false);
    form.resetForm({ values: draft.baseValues });
  }

  return {
    form,
    restoredBanner: isRestored ? <RestoredDraftBanner onDiscard={resetInput} /> : null,
    async readValues() {
      await form.submitForm();
      const errors = await form.validateForm();
      return Object.keys(errors).length === 0 ? castForm(schema, form.values) : null;
    },
    discardInput: draft.discard,
  };
}
