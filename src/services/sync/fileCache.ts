import { toLocalDate } from '../../domain/dates/calendarDate';
import { HOUR_MS } from '../../domain/dates/durations';
import { ATTACHABLE_ENTITIES } from '../../domain/entities/email';
import type { ReceivedPage } from '../../domain/sync/protocol';
import { enforceStorageBudget, evictExpiredFiles } from './freeStorage';
import { prefetchOfflinePdfs } from './prefetchFiles';
import type { SyncContext } from './syncContext';

/** Runs the jobs that read every document of the device only when they can have work. */
interface FileCache {
  notePulledPage(page: ReceivedPage): void;
  freeStorage(context: SyncContext): Promise<void>;
  fillStorage(context: SyncContext): Promise<void>;
}

// No pull reports that a PDF has reached the server after its record.
const PREFETCH_INTERVAL_MS = HOUR_MS;

export function createFileCache(): FileCache {
  let mayHaveUnusedFiles = true;
  let lastCleanupDate: string | null = null;
  let documentPageCount = 0;
  let lastPrefetch: { timeMs: number; documentPageCount: number } | null = null;

  return {
    notePulledPage({ changes, removed }) {
      mayHaveUnusedFiles ||= Object.keys(removed).length > 0;
      if (ATTACHABLE_ENTITIES.some((entity) => entity in changes)) documentPageCount++;
    },
    async freeStorage(context) {
      const { files, platform } = context;
      await files.saveUsage();
      if (mayHaveUnusedFiles) {
        mayHaveUnusedFiles = false;
        await files.deleteUnusedFiles();
      }
      const today = toLocalDate(platform.clock.getNow());
      if (today !== lastCleanupDate) {
        lastCleanupDate = today;
        await evictExpiredFiles(context);
      }
      await enforceStorageBudget(context);
    },
    async fillStorage(context) {
      const prefetch = { timeMs: context.platform.clock.getNow().getTime(), documentPageCount };
      const isCurrent =
        lastPrefetch?.documentPageCount === documentPageCount &&
        Math.abs(prefetch.timeMs - lastPrefetch.timeMs) < PREFETCH_INTERVAL_MS;
      if (!isCurrent && (await prefetchOfflinePdfs(context))) lastPrefetch = prefetch;
    },
  };
}
