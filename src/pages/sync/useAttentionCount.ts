import { listOpenReviewFlags } from '../../database/queries/reviewFlags';
import type { Database } from '../../database/schema';
import { getSyncCounts } from '../../database/sync/statusQueries';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useFailedEmailCount } from './useFailedEmailCount';

async function countAttentionEntries(db: Database): Promise<number> {
  const [{ errors, conflicts }, reviewFlags] = await Promise.all([
    getSyncCounts(db),
    listOpenReviewFlags(db),
  ]);
  return errors + conflicts + reviewFlags.length;
}

/** The number of entries on the sync screen that wait for the user's decision. */
export function useAttentionCount(): number {
  return (useLocalQuery(countAttentionEntries) ?? 0) + useFailedEmailCount();
}
