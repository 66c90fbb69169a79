import { listOpenReviewFlags } from '../../database/queries/reviewFlags';
import { getSyncCounts } from '../../database/sync/statusQueries';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** The number of entries on the sync screen that wait for the user's decision. */
export function useAttentionCount(): number {
  const { errors = 0, conflicts = 0 } = useLocalQuery(getSyncCounts) ?? {};
  return errors + conflicts + (useLocalQuery(listOpenReviewFlags)?.length ?? 0);
}
