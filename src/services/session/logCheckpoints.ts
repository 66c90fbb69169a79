import { sql } from 'kysely';
import type { Unsubscribe } from '../../ports/subscription';
import type { Session } from './session';

/**
 * Moves the write-ahead log into the database file after the first sync, and whenever the app goes
 * to the background. Otherwise the commit that fills the log does so while its user waits.
 */
export function startLogCheckpoints({
  platform,
  store,
  sync,
}: Pick<Session, 'platform' | 'store' | 'sync'>): Unsubscribe {
  let wasBackfilling = sync.getStatus().backfill !== null;

  function checkpointLog(): void {
    // After a failure the log keeps its pages for the next checkpoint.
    sql`PRAGMA wal_checkpoint(PASSIVE)`.execute(store.db).catch(() => undefined);
  }

  const subscriptions = [
    platform.appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground) checkpointLog();
    }),
    sync.subscribe(({ backfill }) => {
      if (wasBackfilling && !backfill) checkpointLog();
      wasBackfilling = backfill !== null;
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
