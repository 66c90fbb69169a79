import { fetchEvents } from '../../api/pushApi';
import { createSerialTask } from '../../concurrency/serialTask';
import type { PushChannel } from '../../ports/notifications';
import type { Unsubscribe } from '../../ports/subscription';
import type { Session } from '../session/session';
import { buildNotification, loadLanguage } from './appointmentNotification';
import { loadNotifiedCursor, saveNotifiedCursor } from './notifiedCursor';

export type PushDependencies = Pick<Session, 'platform' | 'store' | 'api' | 'sync'>;
export type PushChannelFactory = (dependencies: PushDependencies) => PushChannel;

/** Turns a channel's events into a sync and a notification. */
export interface PushService {
  start(): void;
  stop(): Promise<void>;
  /** Shows one notification for all that others have changed since the last. Never throws. */
  notifyOfChanges(): Promise<void>;
}

export function createPushService(
  dependencies: PushDependencies,
  createChannel: PushChannelFactory,
): PushService {
  const { platform, store, api, sync } = dependencies;
  const channel = createChannel(dependencies);
  let unsubscribeFromSync: Unsubscribe | undefined;
  let latestRun = Promise.resolve();
  let needsRetry = false;

  // The server says what is new, because only it knows who made a change, and what became of an
  // appointment that left this device.
  async function showNewEvents(): Promise<void> {
    const batch = await fetchEvents(api, await loadNotifiedCursor(store.db));
    const notification = buildNotification(batch, await loadLanguage(platform));
    if (!notification) return;
    await platform.notifications.showNotification(notification);
    await saveNotifiedCursor(store.db, batch.cursor);
  }

  const runNotificationTask = createSerialTask(async () => {
    needsRetry = false;
    await showNewEvents().catch(() => (needsRetry = true));
  });

  function notifyOfChanges(): Promise<void> {
    latestRun = runNotificationTask();
    return latestRun;
  }

  return {
    notifyOfChanges,
    start() {
      // The events of one batch share one run of each task.
      channel.subscribe(() => {
        void notifyOfChanges();
        void sync.syncRecords();
      });
      unsubscribeFromSync = sync.subscribe(({ isSyncing, errorCode }) => {
        if (needsRetry && !isSyncing && !errorCode) void notifyOfChanges();
      });
    },
    stop() {
      channel.unsubscribe();
      unsubscribeFromSync?.();
      return latestRun;
    },
  };
}
