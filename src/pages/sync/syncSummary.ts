import type { SyncCounts } from '../../database/sync/statusQueries';
import type { SyncStatus } from '../../services/sync/syncEngine';

/** What still has to happen after the device has sent everything. */
export const UNFINISHED_KINDS = ['pendingPdfs', 'emailsAtServer', 'missingFiles'] as const;
export type UnfinishedKind = (typeof UNFINISHED_KINDS)[number];
export type UnfinishedCounts = Record<UnfinishedKind, number>;

export type SyncSummary =
  | { state: 'errors' | 'failedEmails' | 'conflicts' | 'reviews'; count: number }
  | {
      state: 'offline' | 'loading' | 'syncing' | 'failed' | 'waiting' | 'unfinished' | 'synced';
      count?: undefined;
    };

/** The most urgent true statement. `synced` needs a successful round and nothing that waits. */
export function summarizeSync(
  status: SyncStatus,
  counts: SyncCounts & UnfinishedCounts & { failedEmails: number; reviews: number },
): SyncSummary {
  if (counts.errors > 0) return { state: 'errors', count: counts.errors };
  if (counts.failedEmails > 0) return { state: 'failedEmails', count: counts.failedEmails };
  if (counts.conflicts > 0) return { state: 'conflicts', count: counts.conflicts };
  if (!status.isOnline) return { state: 'offline' };
  if (status.errorCode && !status.isSyncing) return { state: 'failed' };
  if (status.backfill) return { state: 'loading' };
  if (status.isSyncing) return { state: 'syncing' };
  if (counts.unsentRecords + counts.unsentFiles + counts.unsentEmails > 0)
    return { state: 'waiting' };
  if (counts.reviews > 0) return { state: 'reviews', count: counts.reviews };
  return { state: UNFINISHED_KINDS.some((kind) => counts[kind] > 0) ? 'unfinished' : 'synced' };
}
