import { hasUntriedOperations } from '../../database/sync/operationQueue';
import { MINUTE_MS } from '../../domain/dates/durations';
import type { Unsubscribe } from '../../ports/subscription';
import type { SyncDependencies } from './syncContext';
import type { SyncEngine, SyncStatus } from './syncEngine';

export const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
export const WRITE_DELAY_MS = 200;
export const FIRST_RETRY_DELAY_MS = 5000;

type Timer = ReturnType<typeof setTimeout> | undefined;

/** Starts a round after writes, on reconnecting, in the foreground, on a timer and after errors. */
export function startSyncTriggers(
  { platform, store }: SyncDependencies,
  engine: Pick<SyncEngine, 'syncNow' | 'restartSync' | 'subscribe'>,
): Unsubscribe {
  let isActive = true;
  let writeTimer: Timer;
  let retryTimer: Timer;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function startRound(): void {
    if (isActive) void engine.syncNow();
  }

  function scheduleRoundAfterWrite(): void {
    writeTimer ??= setTimeout(() => {
      writeTimer = undefined;
      // A round changes the queue too, and must not trigger the next one.
      hasUntriedOperations(store.db).then((isNeeded) => isNeeded && startRound(), startRound);
    }, WRITE_DELAY_MS);
  }

  function scheduleRetry({ isOnline, isSyncing, errorCode }: SyncStatus): void {
    clearTimeout(retryTimer);
    if (errorCode === null) retryDelayMs = FIRST_RETRY_DELAY_MS;
    else if (isOnline && !isSyncing && retryDelayMs < SYNC_INTERVAL_MS) {
      retryTimer = setTimeout(() => {
        retryDelayMs *= 2;
        startRound();
      }, retryDelayMs);
    }
  }

  const intervalTimer = setInterval(startRound, SYNC_INTERVAL_MS);
  const subscriptions = [
    store.subscribe((tables) => tables.includes('syncOp') && scheduleRoundAfterWrite()),
    // A socket dies silently when the network changes or the system suspends the app.
    platform.network.subscribe((isOnline) => isOnline && void engine.restartSync()),
    platform.appLifecycle.subscribe(
      (isInForeground) => isInForeground && void engine.restartSync(),
    ),
    engine.subscribe(scheduleRetry),
  ];
  return () => {
    isActive = false;
    clearInterval(intervalTimer);
    clearTimeout(writeTimer);
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
