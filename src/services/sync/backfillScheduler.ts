import { createSerialQueue } from '../../concurrency/serialQueue';
import type { Database } from '../../database/schema';
import { endBackfill, findBackfill, updateBackfill } from '../../database/sync/backfill';
import { saveServerChanges } from '../../database/sync/serverChanges';
import { getSyncState } from '../../database/sync/syncState';
import type { ReceivedPage } from '../../domain/sync/protocol';
import { readPages, type PageListener } from './readPages';
import type { SyncContext } from './syncContext';

/**
 * Keeps the backfill's pages and the rounds' exchanges apart. A page that the server read before an
 * exchange, and the device stored after it, would bring back what that had changed or removed.
 */
interface BackfillScheduler {
  /** Pauses the backfill after its present page, and runs `exchange`. */
  runBetweenPages(exchange: () => Promise<void>): Promise<void>;
  /** Pulls until the device has all of its user's records. */
  completeBackfill(context: SyncContext, onPageSaved: PageListener): Promise<void>;
}

export function createBackfillScheduler(): BackfillScheduler {
  const enqueueTask = createSerialQueue();
  let waitingExchangeCount = 0;
  const isPaused = (): boolean => waitingExchangeCount > 0;

  return {
    runBetweenPages(exchange) {
      waitingExchangeCount++;
      return enqueueTask(() => {
        waitingExchangeCount--;
        return exchange();
      });
    },
    async completeBackfill(context, onPageSaved) {
      while (await findBackfill(context.store.db)) {
        await enqueueTask(() => pullUntilPaused(context, isPaused, onPageSaved));
      }
    },
  };
}

async function pullUntilPaused(
  context: SyncContext,
  isPaused: () => boolean,
  onPageSaved: PageListener,
): Promise<void> {
  const { store } = context;
  const { epoch } = await getSyncState(store.db);
  const backfill = await findBackfill(store.db);
  if (!backfill) return;
  let { receivedCount } = backfill;

  async function savePage(db: Database, page: ReceivedPage): Promise<void> {
    receivedCount += await saveServerChanges(db, page);
    if (!page.more) return endBackfill(db);
    await updateBackfill(db, { cursor: page.since, receivedCount, totalCount: page.total });
  }

  // Ordinary pulls bring the new removals. An old one could take a record that has since returned.
  const sequence = { since: backfill.cursor, epoch, removals: false, isPaused };
  await readPages(context, sequence, async (page) => {
    await store.waitUntilIdle();
    await store.write(({ db }) => savePage(db, page));
    await onPageSaved(page);
  });
}
