import { listOpenReviewFlags } from '../../database/queries/reviewFlags';
import type { Database } from '../../database/schema';
import { getSyncCounts } from '../../database/sync/statusQueries';
import { useBackgroundQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { listFailedEmails } from '../../services/mail/failedEmails';

async function countAttentionEntries(db: Database, userId: string, today: string): Promise<number> {
  const [{ errors, conflicts }, reviewFlags, failedEmails] = await Promise.all([
    getSyncCounts(db),
    listOpenReviewFlags(db),
    listFailedEmails(db, userId, today),
  ]);
  return errors + conflicts + reviewFlags.length + failedEmails.length;
}

/** The number of entries on the sync screen that wait for the user's decision. */
export function useAttentionCount(): number {
  return useBackgroundQuery(countAttentionEntries, useSession().user.id, useToday()) ?? 0;
}
