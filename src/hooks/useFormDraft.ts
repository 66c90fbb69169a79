import { useEffect, useMemo, useState } from 'react';
import { openFormDraft, type FormDraft } from '../services/drafts/formDraft';
import { useSession } from './useSession';

/**
 * The draft stored under `key`; undefined while it loads. `baseValues` are the form's values
 * without a draft, or undefined while they load. Only their first value for a key counts.
 */
export function useFormDraft<Values extends object>(
  key: string,
  baseValues: Values | undefined,
): FormDraft<Values> | undefined {
  const { store } = useSession();
  const [loaded, setLoaded] = useState<{ key: string; draft: FormDraft<Values> }>();
  const [error, setError] = useState<unknown>();
  const hasBaseValues = baseValues !== undefined;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A sync must not reset an open form.
  const firstBaseValues = useMemo(() => baseValues, [key, hasBaseValues]);

  useEffect(() => {
    if (!firstBaseValues) return;
    openFormDraft(store.db, key, firstBaseValues).then(
      (draft) => setLoaded({ key, draft }),
      setError,
    );
  }, [store, key, firstBaseValues]);

  if (error) throw error;
  return loaded?.key === key ? loaded.draft : undefined;
}
