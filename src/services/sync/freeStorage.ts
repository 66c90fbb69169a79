import { getStorageUsage, saveStorageBudget } from '../../database/queries/storageUsage';
import { listEvictableFiles, listMissingUpcomingFiles } from '../../database/sync/offlineFiles';
import { addDays, toLocalDate } from '../../domain/dates/calendarDate';
import { UNUSED_FILE_DAYS } from '../../domain/files/storagePolicy';
import type { Session } from '../session/session';
import type { SyncContext } from './syncContext';

/** Frees temporary files, and uploaded ones that were long unused and are no offline PDFs. */
export async function evictExpiredFiles(context: SyncContext): Promise<void> {
  const { platform, store, files, userId } = context;
  const today = toLocalDate(platform.clock.getNow());
  const expiredFiles = await listEvictableFiles(store.db, {
    userId,
    today,
    unusedSince: addDays(today, -UNUSED_FILE_DAYS),
    includesOfflinePdfs: false,
  });
  await files.evictFiles(expiredFiles.map(({ fileKey }) => fileKey));
  const upcomingFiles = await listMissingUpcomingFiles(store.db, userId, today);
  await files.deleteTemporaryFiles(upcomingFiles.map(({ fileKey }) => fileKey));
}

export async function enforceStorageBudget(context: SyncContext): Promise<void> {
  const { platform, store, files, userId } = context;
  const { usedBytes, budgetBytes } = await getStorageUsage(store.db);
  let excessBytes = usedBytes - budgetBytes;
  if (excessBytes <= 0) return;

  const today = toLocalDate(platform.clock.getNow());
  const criteria = { userId, today, unusedSince: today, includesOfflinePdfs: true };
  const fileKeys: string[] = [];
  for (const { fileKey, byteCount } of await listEvictableFiles(store.db, criteria)) {
    if (excessBytes <= 0) break;
    fileKeys.push(fileKey);
    excessBytes -= byteCount;
  }
  await files.evictFiles(fileKeys);
}

/** The round that this starts frees or fetches files to fit. */
export async function changeStorageBudget(
  { store, sync }: Pick<Session, 'store' | 'sync'>,
  budgetBytes: number,
): Promise<void> {
  await saveStorageBudget(store.db, budgetBytes);
  void sync.syncNow();
}
