import { listServerEmails } from '../../database/queries/emails';
import type { Unsubscribe } from '../../ports/subscription';
import type { Session } from '../session/session';
import { SYNC_INTERVAL_MS } from '../sync/syncTriggers';

export const FIRST_POLL_DELAY_MS = 2000;

/**
 * The server sends an e-mail only after the round that pushed it. While one of the user's is
 * queued, this pulls again with a doubling delay, until the regular interval takes over.
 */
export function startDeliveryPolling({
  store,
  sync,
  user,
}: Pick<Session, 'store' | 'sync' | 'user'>): Unsubscribe {
  let isActive = true;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;
  let pollDelayMs = FIRST_POLL_DELAY_MS;
  let awaitedEmailId: string | undefined;

  async function schedulePoll(): Promise<void> {
    const [newestEmail] = await listServerEmails(store.db, user.id, 'queued');
    clearTimeout(pollTimer);
    if (newestEmail?.id !== awaitedEmailId) pollDelayMs = FIRST_POLL_DELAY_MS;
    awaitedEmailId = newestEmail?.id;
    if (!isActive || !newestEmail || pollDelayMs >= SYNC_INTERVAL_MS) return;
    pollTimer = setTimeout(() => {
      pollDelayMs *= 2;
      void sync.syncRecords();
    }, pollDelayMs);
  }

  const stopSyncListener = sync.subscribe(({ isOnline, isSyncing, errorCode }) => {
    // If the query fails, the next regular sync pulls the status.
    if (isOnline && !isSyncing && !errorCode) schedulePoll().catch(() => undefined);
  });
  return () => {
    isActive = false;
    clearTimeout(pollTimer);
    stopSyncListener();
  };
}
