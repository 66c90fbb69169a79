import type { ApiClient } from '../../api/apiClient';
import { eraseSyncedRecords } from '../../database/sync/erasure';
import { countFailedAttempt } from '../../database/sync/operationQueue';
import { getSyncState } from '../../database/sync/syncState';
import { AppError, hasErrorCode } from '../../domain/errors/appError';
import type { Unsubscribe } from '../../ports/subscription';
import { createSerialTask } from '../concurrency/serialTask';
import { downloadFilesAhead, uploadFiles } from './fileTransfers';
import { pullPages } from './pullPages';
import { pushQueue } from './pushQueue';
import { prepareRecovery } from './restoreRecovery';
import { createStatusTracker } from './statusTracker';
import {
  getErrorCode,
  isFailedAttempt,
  type SyncContext,
  type SyncDependencies,
} from './syncContext';
import type { SyncEngine } from './syncEngine';
import { startSyncTriggers } from './syncTriggers';

/** Records, uploads and downloads each run in a queue of their own, so no file delays a record. */
export async function createSyncEngine(dependencies: SyncDependencies): Promise<SyncEngine> {
  const { platform, store, files } = dependencies;
  const tracker = createStatusTracker(await getSyncState(store.db));
  let controller = new AbortController();
  let subscriptions: Unsubscribe[] = [];
  let mayHaveUnusedFiles = true;

  function createContext(): SyncContext {
    const { signal } = controller;
    const api: ApiClient = {
      sendRequest: (config) => dependencies.api.sendRequest({ ...config, signal }),
    };
    return { ...dependencies, api, signal };
  }

  async function exchangeRecords(context: SyncContext): Promise<void> {
    await pushQueue(context);
    await pullPages(context, (syncState, page) => {
      mayHaveUnusedFiles ||= Object.keys(page.removed).length > 0;
      tracker.updateState({ syncState });
    });
  }

  const runRecordTask = createSerialTask(async () => {
    const context = createContext();
    try {
      const isOnline = await platform.network.isOnline();
      tracker.updateState({ isOnline });
      if (!isOnline) return false;
      await exchangeRecords(context).catch(async (error: unknown) => {
        if (!hasErrorCode(error, 'epochChanged')) throw error;
        await prepareRecovery(context, String(error.params.epoch));
        await exchangeRecords(context);
      });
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

  const runUploadTask = createSerialTask(async () => {
    const context = createContext();
    try {
      await uploadFiles(context);
      tracker.updateState({ uploadErrorCode: null });
    } catch (error) {
      if (!context.signal.aborted) tracker.updateState({ uploadErrorCode: getErrorCode(error) });
      logUnexpectedError(error);
    }
  });

  const runDownloadTask = createSerialTask(async () => {
    if (mayHaveUnusedFiles) {
      mayHaveUnusedFiles = false;
      await files.deleteUnusedFiles();
    }
    await downloadFilesAhead(createContext());
  });

  const runningRounds = new Set<Promise<void>>();

  async function runRound(recordRun: Promise<boolean>): Promise<void> {
    const isExchanged = await tracker.trackActivity(async () => {
      if (!(await recordRun)) return false;
      await runUploadTask();
      return true;
    });
    // A download that fails here is repeated when the user opens the file.
    if (isExchanged) await runDownloadTask();
  }

  function startRound(): { recordRun: Promise<boolean>; round: Promise<void> } {
    const recordRun = runRecordTask();
    const round = runRound(recordRun)
      .catch(logUnexpectedError)
      .finally(() => runningRounds.delete(round));
    runningRounds.add(round);
    return { recordRun, round };
  }

  const engine: SyncEngine = {
    syncNow: () => startRound().round,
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
      await Promise.all(runningRounds);
      controller = new AbortController();
    },
    async eraseSyncedData() {
      await engine.stop();
      await eraseSyncedRecords(store.db);
      await files.deleteUploadedFiles();
      tracker.updateState({ syncState: await getSyncState(store.db) });
    },
  };
  return engine;
}

function logUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError)) console.error('Sync failed unexpectedly', error);
}
