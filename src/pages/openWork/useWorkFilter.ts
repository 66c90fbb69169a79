import { useEffect, useMemo, useState } from 'react';
import { useToast } from '../../components';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { DEFAULT_WORK_FILTER, type WorkFilter } from '../../domain/openWork/openWork';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';

const STORAGE_KEY = 'openWorkFilter';

export interface WorkFilterProps {
  filter: WorkFilter;
  onChange(changes: Partial<WorkFilter>): void;
}

/** The filter, which this device remembers; undefined while it loads. */
export function useWorkFilter(): WorkFilterProps | undefined {
  const { store, user } = useSession();
  const { showError } = useToast();
  const storedFilter = useLocalQuery(findLocalValue<Partial<WorkFilter>>, STORAGE_KEY);
  const [editedFilter, setEditedFilter] = useState<WorkFilter>();

  useEffect(() => {
    if (editedFilter) saveLocalValue(store.db, STORAGE_KEY, editedFilter).catch(showError);
  }, [store, editedFilter, showError]);

  return useMemo(() => {
    if (storedFilter === undefined) return undefined;
    const filter = editedFilter ?? { ...DEFAULT_WORK_FILTER, ...storedFilter };
    return {
      filter: user.role === 'master' ? filter : { ...filter, userId: null },
      onChange: (changes) => setEditedFilter((current) => ({ ...(current ?? filter), ...changes })),
    };
  }, [storedFilter, editedFilter, user.role]);
}
