import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from 'yup';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { FormDraft } from '../../services/drafts/formDraft';
import { Banner } from '../feedback/Banner';
import { Form } from './Form';
import { useForm } from './useForm';
import { useToast } from '../overlays/useToast';

interface DraftFormProps<Values, Output> {
  draftKey: string;
  /** The values without a draft; undefined while they load. */
  baseValues: Values | undefined;
  schema: Schema<Output>;
  /** `changes` holds the edited fields alone, so that saving them reverts nobody else's edit. */
  onSubmit(values: Output, changes: Partial<Output>): unknown;
  children: ReactNode;
}

/** Discards the restored draft; null if none was restored. */
const DiscardDraftContext = createContext<(() => void) | null>(null);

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
  const { showError } = useToast();
  const [isRestored, setIsRestored] = useState(draft.isRestored);
  const form = useForm<Values, Output>({
    initialValues: draft.initialValues,
    schema,
    async onSubmit(output) {
      const editedValues = draft.getChanges(form.values);
      const changes = Object.entries(output).filter(([name]) => name in editedValues);
      await onSubmit(output, Object.fromEntries(changes) as Partial<Output>);
      await draft.discard();
      setIsRestored(false);
    },
  });

  useEffect(() => {
    draft.save(form.values).catch(showError);
  }, [draft, form.values, showError]);

  function discardDraft(): void {
    form.resetForm({ values: draft.baseValues });
    setIsRestored(false);
  }

  return (
    <Form form={form}>
      <DiscardDraftContext value={isRestored ? discardDraft : null}>{children}</DiscardDraftContext>
    </Form>
  );
}

/** Says that the surrounding `DraftForm` shows unsaved input from earlier. */
export function DraftNotice(): ReactElement | null {
  const discardDraft = useContext(DiscardDraftContext);
  return discardDraft && <RestoredDraftBanner onDiscard={discardDraft} />;
}

export function RestoredDraftBanner({ onDiscard }: { onDiscard(): unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      message={t('draftRestored')}
      action={{ label: t('discard'), onPress: onDiscard }}
    />
  );
}
