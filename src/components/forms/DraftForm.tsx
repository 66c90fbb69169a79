import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Schema } from 'yup';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { FormDraft } from '../../services/drafts/formDraft';
import { Form } from './Form';
import { useDraftAutosave } from './useDraftAutosave';
import { useForm } from './useForm';

interface DraftFormProps<Values, Output> {
  draftKey: string;
  /** The values without a draft; undefined while they load. */
  baseValues: Values | undefined;
  schema: Schema<Output>;
  /** `changes` holds the edited fields alone, so that saving them reverts nobody else's edit. */
  onSubmit(values: Output, changes: Partial<Output>): unknown;
  children: ReactNode;
}

const RestoredBannerContext = createContext<ReactElement | null>(null);

/** A form whose input is kept in the database until it is submitted or discarded. */
export function DraftForm<Values extends object, Output extends object = Values>({
  draftKey,
  baseValues,
  ...props
}: DraftFormProps<Values, Output>): ReactElement | null {
  const draft = useFormDraft(draftKey, baseValues);
  return draft ? <LoadedDraftForm key={draftKey} draft={draft} {...props} /> : null;
}

function LoadedDraftForm<Values extends object, Output extends object>({
  draft,
  schema,
  onSubmit,
  children,
}: Omit<DraftFormProps<Values, Output>, 'draftKey' | 'baseValues'> & {
  draft: FormDraft<Values>;
}): ReactElement {
  const form = useForm<Values, Output>({
    initialValues: draft.initialValues,
    schema,
    async onSubmit(output) {
      const editedValues = draft.getChanges(form.values);
      const changes = Object.entries(output).filter(([name]) => name in editedValues);
      await onSubmit(output, Object.fromEntries(changes) as Partial<Output>);
      await draft.discard();
      hideRestoredBanner();
    },
  });
  const { restoredBanner, hideRestoredBanner } = useDraftAutosave(draft, form.values, (values) =>
    form.resetForm({ values }),
  );

  return (
    <Form form={form}>
      <RestoredBannerContext value={restoredBanner}>{children}</RestoredBannerContext>
    </Form>
  );
}

/** Says that the surrounding `DraftForm` shows unsaved input from earlier. */
export function DraftNotice(): ReactElement | null {
  return useContext(RestoredBannerContext);
}
