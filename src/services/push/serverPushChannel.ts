import { waitForEvents } from '../../api/pushApi';
import type { PushChannel, PushEvent } from '../../ports/notifications';
import type { Unsubscribe } from '../../ports/subscription';
import { loadNotifiedCursor } from './notifiedCursor';
import type { PushDependencies } from './pushService';

const FIRST_RETRY_DELAY_MS = 500;
const MAXIMUM_RETRY_DELAY_MS = 30_000;

/** Long-polls Kehrtag's own server. */
export function createServerPushChannel(dependencies: PushDependencies): PushChannel {
  const { appLifecycle, network } = dependencies.platform;
  let subscriptions: Unsubscribe[] = [];
  let stopPolling: Unsubscribe | undefined;

  function unsubscribe(): void {
    subscriptions.forEach((endSubscription) => endSubscription());
    subscriptions = [];
    stopPolling?.();
  }

  function subscribe(handler: (event: PushEvent) => void): void {
    function restartPolling(): void {
      stopPolling?.();
      stopPolling = startPolling(dependencies, handler);
    }
    unsubscribe();
    // A socket dies silently when the network changes or the system suspends the app.
    subscriptions = [
      network.subscribe((isOnline) => isOnline && restartPolling()),
      appLifecycle.subscribe((isInForeground) => isInForeground && restartPolling()),
    ];
    restartPolling();
  }

  return { subscribe, unsubscribe };
}

function startPolling(
  { api, store }: PushDependencies,
  handler: (event: PushEvent) => void,
): Unsubscribe {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  async function pollUntilFailure(): Promise<void> {
    let cursor = await loadNotifiedCursor(store.db);
    while (!controller.signal.aborted) {
      const batch = await waitForEvents(api, cursor, controller.signal);
      cursor = batch.cursor;
      for (const { appointmentId } of batch.events) {
        handler({ type: 'appointmentChanged', appointmentId });
      }
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  function pollWithRetry(): void {
    pollUntilFailure().catch(() => {
      if (controller.signal.aborted) return;
      // The jitter spreads the devices' return after a server restart.
      retryTimer = setTimeout(pollWithRetry, retryDelayMs * (0.5 + Math.random() / 2));
      retryDelayMs = Math.min(2 * retryDelayMs, MAXIMUM_RETRY_DELAY_MS);
    });
  }

  pollWithRetry();
  return () => {
    clearTimeout(retryTimer);
    controller.abort();
  };
}
