import { listAnalyzers } from '../../database/queries/analyzers';
import {
  isCheckDueSoon,
  isCheckExpired,
  type Analyzer,
} from '../../domain/analyzer/analyzerRegister';
import {
  countActiveFilters,
  isClosedStatus,
  type WorkFilter,
} from '../../domain/openWork/openWork';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';

/** The analyzers whose check is due. They belong to no house, so most filters hide them. */
export function useDueAnalyzers(filter: WorkFilter, today: string): Analyzer[] {
  const { user } = useSession();
  const analyzers = useLocalQuery(listAnalyzers) ?? [];
  const houseFilter = { ...filter, status: 'open', userId: null, isOverdueOnly: false } as const;
  if (isClosedStatus(filter.status) || countActiveFilters(houseFilter) > 0) return [];

  const carrierId = user.role === 'master' ? filter.userId : user.id;
  const isDue = filter.isOverdueOnly ? isCheckExpired : isCheckDueSoon;
  return analyzers
    .filter(({ userId }) => !carrierId || !userId || userId === carrierId)
    .filter((analyzer) => isDue(analyzer, today));
}
