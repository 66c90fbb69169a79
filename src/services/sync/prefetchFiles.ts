import { getStorageUsage } from '../../database/queries/storageUsage';
import { listMissingOfflinePdfs, listMissingUpcomingFiles } from '../../database/sync/offlineFiles';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { hasErrorCode } from '../../domain/errors/appError';
import type { FileReference } from '../../domain/sync/protocol';
import { transferInParts } from '../transfer/requestSizing';
import { isFileRefusal, type SyncContext } from './syncContext';

// The rest is room for new photos, so that no file is fetched only to be freed again.
const PREFETCH_SHARE_OF_BUDGET = 0.9;

/** Fetches what the user is about to need, on any network and whatever the budget. */
export async function prefetchUpcomingFiles(context: SyncContext): Promise<void> {
  const { platform, store, userId } = context;
  const today = toLocalDate(platform.clock.getNow());
  await downloadFiles(context, await listMissingUpcomingFiles(store.db, userId, today));
}

/** Fetches on Wi-Fi and within the budget. Returns false if either made it stop. */
export async function prefetchOfflinePdfs(context: SyncContext): Promise<boolean> {
  const { platform, store, userId } = context;
  if (!(await platform.network.isOnWifi())) return false;
  const { usedBytes, budgetBytes } = await getStorageUsage(store.db);
  const freeBytes = PREFETCH_SHARE_OF_BUDGET * budgetBytes - usedBytes;
  if (freeBytes <= 0) return false;

  const today = toLocalDate(platform.clock.getNow());
  return downloadFiles(
    context,
    await listMissingOfflinePdfs(store.db, userId, today),
    async (receivedBytes) => receivedBytes < freeBytes && platform.network.isOnWifi(),
  );
}

/** Skips a file that the server lacks or refuses. Returns whether it reached the end. */
async function downloadFiles(
  context: SyncContext,
  files: FileReference[],
  mayContinue: (receivedBytes: number) => Promise<boolean> = async () => true,
): Promise<boolean> {
  let index = 0;
  let receivedBytes = 0;
  await transferInParts(context.platform.clock, async (maxBytes) => {
    const file = files[index];
    if (!file || !(await mayContinue(receivedBytes))) return null;
    await context.waitForRecords();
    try {
      const chunk = await context.files.downloadChunk(file, maxBytes, context.signal);
      if (chunk.isComplete) index++;
      receivedBytes += chunk.byteCount;
      return chunk.byteCount;
    } catch (error) {
      if (!isFileRefusal(error) && !hasErrorCode(error, 'fileCorrupt')) throw error;
      index++;
      return 0;
    }
  });
  return index === files.length;
}
