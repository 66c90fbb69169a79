import type { ApiClient } from '../../api/apiClient';
import { createSerialTask } from '../../concurrency/serialTask';
import type { Database } from '../../database/schema';
import { findBackfill } from '../../database/sync/backfill';
import { eraseSyncedRecords } from '../../database/sync/erasure';
import { countFailedAttempt } from '../../database/sync/operationQueue';
import { getSyncState } from '../../database/sync/syncState';
import { AppError, hasErrorCode } from '../../domain/errors/appError';
import type { ReceivedPage } from '../../domain/sync/protocol';
import type { Unsubscribe } from '../../ports/subscription';
import { createBackfillScheduler } from './backfillScheduler';
import { createFileCache } from './fileCache';
import { prefetchUpcomingFiles } from './prefetchFiles';
import { isDayOutdated, pullDay } from './pullDay';
import { pullPages } from './pullPages';
import { pushQueue } from './pushQueue';
import { prepareRecovery, recoverReturnedFiles } from './restoreRecovery';
import { createStatusTracker, type StoredState } from './statusTracker';
import {
  getErrorCode,
  isFailedAttempt,
  type SyncContext,
  type SyncDependencies,
} from './syncContext';
import type { SyncEngine } from './syncEngine';
import { startSyncTriggers } from './syncTriggers';
import { uploadFiles } from './uploadFiles';

/** Records, uploads and downloads each run in a queue of their own, so no file delays a record. */
export async function createSyncEngine(dependencies: SyncDependencies): Promise<SyncEngine> {
  const { platform, store, files } = dependencies;
  const tracker = createStatusTracker(await readStoredState(store.db));
  const backfillScheduler = createBackfillScheduler();
  const fileCache = createFileCache();
  let controller = new AbortController();
  let subscriptions: Unsubscribe[] = [];
  let lastRecordRun: Promise<unknown> = Promise.resolve();

  function createContext(): SyncContext {
    const { signal } = controller;
    const api: ApiClient = {
      sendRequest: (config) => dependencies.api.sendRequest({ ...config, signal }),
    };
    return {
      ...dependencies,
      api,
      signal,
      waitForRecords: () => Promise.allSettled([lastRecordRun]),
    };
  }

  /** A run that a restart aborts begins again, so that its callers still get their result. */
  function createTask<Result>(
    work: (context: SyncContext) => Promise<Result>,
  ): () => Promise<Result> {
    return createSerialTask(async () => {
      for (;;) {
        const context = createContext();
        const run = work(context);
        await Promise.allSettled([run]);
        const wasRestarted = context.signal.aborted && !controller.signal.aborted;
        if (!wasRestarted) return run;
      }
    });
  }

  async function noteSavedPage(page: ReceivedPage): Promise<void> {
    fileCache.notePulledPage(page);
    tracker.updateState(await readStoredState(store.db));
  }

  async function exchangeRecords(context: SyncContext): Promise<void> {
    if ((await getSyncState(store.db)).cursor === null) await pullDay(context, noteSavedPage);
    await pushQueue(context);
    await pullPages(context, noteSavedPage);
    await recoverReturnedFiles(context);
    if (await isDayOutdated(context)) await pullDay(context, noteSavedPage);
  }

  async function exchangeWithRecovery(context: SyncContext): Promise<void> {
    try {
      await exchangeRecords(context);
    } catch (error) {
      if (!hasErrorCode(error, 'epochChanged')) throw error;
      await prepareRecovery(context, String(error.params.epoch));
      await exchangeRecords(context);
    }
  }

  const runRecordTask = createTask(async (context) => {
    try {
      const isOnline = await platform.network.isOnline();
      tracker.updateState({ isOnline });
      if (!isOnline) return false;
      await backfillScheduler.runBetweenPages(() => exchangeWithRecovery(context));
      tracker.updateState({ recordErrorCode: null });
      return true;
    } catch (error) {
      if (!context.signal.aborted) tracker.updateState({ recordErrorCode: getErrorCode(error) });
      logUnexpectedError(error);
      if (await isFailedAttempt(context, error)) {
        await store.write(({ db }) => countFailedAttempt(db, getErrorCode(error)));
      }
      return false;
    }
  });

  const runUploadTask = createTask(async (context) => {
    try {
      await uploadFiles(context);
      tracker.updateState({ uploadErrorCode: null });
    } catch (error) {
      if (!context.signal.aborted) tracker.updateState({ uploadErrorCode: getErrorCode(error) });
      logUnexpectedError(error);
    }
  });

  const runBackfillTask = createTask(async (context) => {
    try {
      await backfillScheduler.completeBackfill(context, async (page) => {
        tracker.updateState({ backfillErrorCode: null });
        await noteSavedPage(page);
      });
      return true;
    } catch (error) {
      if (!context.signal.aborted) tracker.updateState({ backfillErrorCode: getErrorCode(error) });
      logUnexpectedError(error);
      return false;
    }
  });

  const runDownloadTask = createTask(async (context) => {
    await fileCache.freeStorage(context);
    await prefetchUpcomingFiles(context);
  });
  const runBulkDownloadTask = createTask(fileCache.fillStorage);

  const runningWork = new Set<Promise<void>>();

  function trackWork(work: Promise<void>): Promise<void> {
    const trackedWork = work
      .catch(logUnexpectedError)
      .finally(() => runningWork.delete(trackedWork));
    runningWork.add(trackedWork);
    return trackedWork;
  }

  async function runRound(recordRun: Promise<boolean>): Promise<void> {
    const isExchanged = await tracker.trackActivity(async () => {
      if (!(await recordRun)) return false;
      await runUploadTask();
      return true;
    });
    if (!isExchanged) return;
    if (tracker.getStatus().backfill) {
      // The files of today's stops come before the other records.
      await runDownloadTask().catch(logUnexpectedError);
      if (!(await runBackfillTask())) return;
    }
    await runDownloadTask();
    // It can take many minutes, and nobody waits for it.
    void trackWork(runBulkDownloadTask());
  }

  function startRound(): { recordRun: Promise<boolean>; round: Promise<void> } {
    const recordRun = runRecordTask();
    lastRecordRun = recordRun;
    return { recordRun, round: trackWork(runRound(recordRun)) };
  }

  const engine: SyncEngine = {
    syncNow: () => startRound().round,
    restartSync() {
      const isStopping = controller.signal.aborted;
      if (!isStopping) {
        controller.abort();
        controller = new AbortController();
      }
      return engine.syncNow();
    },
    async syncRecords() {
      await Promise.allSettled([startRound().recordRun]);
    },
    getStatus: tracker.getStatus,
    subscribe: tracker.subscribe,
    start() {
      if (subscriptions.length > 0) return;
      subscriptions = [
        platform.network.subscribe((isOnline) => tracker.updateState({ isOnline })),
        startSyncTriggers(dependencies, engine),
      ];
      void engine.syncNow();
    },
    async stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      controller.abort();
      while (runningWork.size > 0) await Promise.all(runningWork);
      controller = new AbortController();
    },
    async eraseSyncedData() {
      await engine.stop();
      await eraseSyncedRecords(store.db);
      await files.deleteUploadedFiles();
      tracker.updateState(await readStoredState(store.db));
    },
  };
  return engine;
}

async function readStoredState(db: Database): Promise<StoredState> {
  const { lastSyncedAt } = await getSyncState(db);
  return { lastSyncedAt, backfill: await findBackfill(db) };
}

function logUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError)) console.error('Sync failed unexpectedly', error);
}
