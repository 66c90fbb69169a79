import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePaging } from '../../components';
import { findWorkPage, type WorkPage } from '../../database/queries/openWork';
import type { Database } from '../../database/schema';
import type { WorkFilter } from '../../domain/openWork/openWork';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';

const PAGE_SIZE = 30;

async function findPageIfRequested(
  db: Database,
  request: { filter: WorkFilter; today: string; limit: number } | null,
): Promise<WorkPage | null> {
  return request && findWorkPage(db, request.filter, request.today, request.limit);
}

/** Pauses while the tab is hidden, so that saving elsewhere waits for no district-wide query. */
export function useWorkPage(
  filter: WorkFilter,
  today: string,
): { page: WorkPage | undefined; loadMore(): void } {
  const { limit, loadMore } = usePaging(filter, PAGE_SIZE);
  const request = useIsFocused() ? { filter, today, limit } : null;
  const latestPage = useRetainedLocalQuery(findPageIfRequested, request);
  const [page, setPage] = useState<WorkPage>();
  if (latestPage && latestPage !== page) setPage(latestPage);
  return { page, loadMore: () => loadMore(page?.items.length) };
}
