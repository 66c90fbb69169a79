import type { SyncCounts } from '../../database/sync/statusQueries';
import type { SyncStatus } from '../../services/sync/syncEngine';

export type SyncSummary =
  | { state: 'errors' | 'failedEmails' | 'conflicts' | 'reviews'; count: number }
  | { state: 'offline' | 'syncing' | 'failed' | 'waiting' | 'synced'; count?: undefined };

/** The most urgent true statement. `synced` needs a successful round and three empty queues. */
export function summarizeSync(
  status: SyncStatus,
  counts: SyncCounts & { failedEmails: number; reviews: number },
): SyncSummary {
  if (counts.errors > 0) return { state: 'errors', count: counts.errors };
  if (counts.failedEmails > 0) return { state: 'failedEmails', count: counts.failedEmails };
  if (counts.conflicts > 0) return { state: 'conflicts', count: counts.conflicts };
  if (!status.isOnline) return { state: 'offline' };
  if (status.isSyncing) return { state: 'syncing' };
  if (status.errorCode) return { state: 'failed' };
  if (counts.unsentRecords + counts.unsentFiles + counts.unsentEmails > 0)
    return { state: 'waiting' };
  return counts.reviews > 0 ? { state: 'reviews', count: counts.reviews } : { state: 'synced' };
}
