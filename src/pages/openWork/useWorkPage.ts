import { usePaging } from '../../components';
import { findWorkPage, type WorkPage } from '../../database/queries/openWork';
import type { WorkFilter } from '../../domain/openWork/openWork';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';

const PAGE_SIZE = 30;

export function useWorkPage(
  filter: WorkFilter,
  today: string,
): { page: WorkPage | undefined; loadMore(): void } {
  const { limit, loadMore } = usePaging(filter, PAGE_SIZE);
  const page = useRetainedLocalQuery(findWorkPage, filter, today, limit);
  return { page, loadMore: () => loadMore(page?.items.length) };
}
