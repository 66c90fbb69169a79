import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Schema } from 'yup';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useSession } from '../../hooks/useSession';
import type { DraftOptions, EditedRecord, FormDraft } from '../../services/drafts/formDraft';
import type { Session } from '../../services/session/session';
import { Form } from './Form';
import { castForm, validateForm, type FormContext } from './formSchema';
import { useDraftAutosave } from './useDraftAutosave';
import { useForm } from './useForm';

export interface DraftFormProps<Values, Output, Result> extends DraftOptions {
  draftKey: string;
  /** The values without a draft; undefined while they load. */
  baseValues: Values | undefined;
  /** The stored record that `baseValues` were taken from. */
  record?: EditedRecord | null;
  /** Fields that the draft keeps together. */
  linkedFields?: readonly (keyof Values & string)[];
  schema: Schema<Output>;
  /**
   * `changes` holds the edited fields alone, so that saving them reverts nobody else's edit.
   * Write with `session`, which is bound to the draft (see `FormDraft.bindSession`).
   */
  onSave(values: Output, changes: Partial<Output>, session: Session): Promise<Result>;
  onSaved?(result: Result): void;
  children: ReactNode;
}

const RestoredBannerContext = createContext<ReactElement | null>(null);
const SaveEditsContext = createContext<(() => Promise<boolean>) | null>(null);

/** A form whose input is kept in the database until it is submitted or discarded. */
export function DraftForm<Values extends object, Output extends object, Result>({
  draftKey,
  baseValues,
  record,
  linkedFields,
  formerKey,
  ...props
}: DraftFormProps<Values, Output, Result>): ReactElement | null {
  const draft = useFormDraft(draftKey, baseValues, record, { linkedFields, formerKey });
  if (!draft) return null;
  const storedValues = record ? { ...baseValues } : undefined;
  return <LoadedDraftForm key={draftKey} draft={draft} storedValues={storedValues} {...props} />;
}

function LoadedDraftForm<Values extends object, Output extends object, Result>({
  draft,
  storedValues,
  schema,
  onSave,
  onSaved,
  children,
}: Omit<DraftFormProps<Values, Output, Result>, 'draftKey' | 'baseValues' | 'record'> & {
  draft: FormDraft<Values>;
  storedValues: FormContext['storedValues'];
}): ReactElement {
  const session = useSession();
  const form = useForm<Values, Output>({
    initialValues: draft.initialValues,
    storedValues,
    schema,
    async onSubmit(output) {
      const result = await saveOutput(output);
      onSaved?.(result);
      // For a form that wrote nothing with the bound session.
      await draft.discard();
      hideRestoredBanner();
    },
  });
  const { restoredBanner, hideRestoredBanner } = useDraftAutosave(draft, form.values, (values) =>
    form.resetForm({ values }),
  );

  function saveOutput(output: Output): Promise<Result> {
    const editedValues = draft.getChanges(form.values);
    const entries = Object.entries(output).filter(([name]) => name in editedValues);
    const changes = Object.fromEntries(entries) as Partial<Output>;
    return onSave(output, changes, draft.bindSession(session));
  }

  async function saveEdits(): Promise<boolean> {
    const context = { ...session.platform.clock, storedValues };
    if (Object.keys(draft.getChanges(form.values)).length === 0) return true;
    const isValid = Object.keys(validateForm(schema, form.values, context)).length === 0;
    // Submitting an invalid form only shows its errors.
    await (isValid ? saveOutput(castForm(schema, form.values, context)) : form.submitForm());
    return isValid;
  }

  return (
    <Form form={form}>
      <SaveEditsContext value={saveEdits}>
        <RestoredBannerContext value={restoredBanner}>{children}</RestoredBannerContext>
      </SaveEditsContext>
    </Form>
  );
}

/** Says that the surrounding `DraftForm` shows unsaved input from earlier. */
export function DraftNotice(): ReactElement | null {
  return useContext(RestoredBannerContext);
}

/**
 * For an action beside the fields of a `DraftForm`. The returned function saves any edits without
 * calling `onSaved`, and yields false after showing the errors of invalid ones.
 */
export function useSaveEdits(): () => Promise<boolean> {
  const saveEdits = useContext(SaveEditsContext);
  if (!saveEdits) throw new Error('useSaveEdits was called outside DraftForm');
  return saveEdits;
}
