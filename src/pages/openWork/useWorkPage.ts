import { useCallback } from 'react';
import { usePaging } from '../../components';
import { findWorkPage, type WorkPage } from '../../database/queries/openWork';
import type { WorkFilter } from '../../domain/openWork/openWork';
import { useLocalPrefetch, useRetainedLocalQuery } from '../../hooks/useLocalQuery';

const PAGE_SIZE = 30;

interface WorkPaging {
  page: WorkPage | undefined;
  loadMore(): void;
  prefetchPage(changes: Partial<WorkFilter>): void;
}

export function useWorkPage(filter: WorkFilter, today: string): WorkPaging {
  const { limit, loadMore } = usePaging(filter, PAGE_SIZE);
  const page = useRetainedLocalQuery(findWorkPage, filter, today, limit);
  const prefetch = useLocalPrefetch(findWorkPage);
  const prefetchPage = useCallback(
    (changes: Partial<WorkFilter>) => prefetch({ ...filter, ...changes }, today, PAGE_SIZE),
    [prefetch, filter, today],
  );
  return { page, loadMore: () => loadMore(page?.items.length), prefetchPage };
}
