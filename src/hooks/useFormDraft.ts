import { useEffect, useMemo, useState } from 'react';
import type { Database } from '../database/schema';
import {
  openFormDraft,
  type DraftOptions,
  type EditedRecord,
  type FormDraft,
} from '../services/drafts/formDraft';
import { useSession } from './useSession';

/**
 * The draft stored under `key`; undefined while it loads. `baseValues` are the form's values
 * without a draft, or undefined while they load. `record` is the stored record that they were
 * taken from. Only their first values for a key count.
 */
export function useFormDraft<Values extends object>(
  key: string,
  baseValues: Values | undefined,
  record?: EditedRecord | null,
  options?: DraftOptions,
): FormDraft<Values> | undefined {
  return useOpenedDraft(
    key,
    baseValues && ((db) => openFormDraft(db, key, baseValues, record, options)),
  );
}

/** Calls the first `openDraft` that is passed with each `key`. */
export function useOpenedDraft<Values>(
  key: string,
  openDraft: ((db: Database) => Promise<FormDraft<Values>>) | undefined,
): FormDraft<Values> | undefined {
  const { store } = useSession();
  const [loaded, setLoaded] = useState<{ key: string; draft: FormDraft<Values> }>();
  const [error, setError] = useState<unknown>();
  const canOpen = openDraft !== undefined;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A sync must not reset an open form.
  const openFirstDraft = useMemo(() => openDraft, [key, canOpen]);

  useEffect(() => {
    openFirstDraft?.(store.db).then((draft) => setLoaded({ key, draft }), setError);
  }, [store, key, openFirstDraft]);

  if (error) throw error;
  return loaded?.key === key ? loaded.draft : undefined;
}
