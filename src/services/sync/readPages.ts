import { requestPull } from '../../api/syncApi';
import { LIMITS } from '../../domain/limits';
import { createEpochChangedError, type ReceivedPage } from '../../domain/sync/protocol';
import { computeNextSize } from '../transfer/requestSizing';
import type { SyncContext } from './syncContext';

const PAGE_ROWS = { minimum: 500, maximum: LIMITS.rowsPerPull };

/** Called after each commit of a page. */
export type PageListener = (page: ReceivedPage) => Promise<void>;

interface PageSequence {
  since: string;
  /** That of the device's records; null if it has none. */
  epoch: string | null;
  removals: boolean;
  /** True ends the sequence after the present page. */
  isPaused?(): boolean;
}

/** Hands `savePage` the pages after `since`, in sizes that fit the link's speed. */
export async function readPages(
  { api, platform: { clock } }: SyncContext,
  { since, epoch, removals, isPaused }: PageSequence,
  savePage: (page: ReceivedPage) => Promise<void>,
): Promise<void> {
  let limit = PAGE_ROWS.minimum;

  async function requestPage(cursor: string): Promise<ReceivedPage> {
    const startMs = clock.getNow().getTime();
    const page = await requestPull(api, { since: cursor, limit, removals });
    checkEpoch(epoch, page);
    const durationMs = clock.getNow().getTime() - startMs;
    limit = computeNextSize({ limit, size: limit, durationMs }, PAGE_ROWS);
    return page;
  }

  let nextPage: Promise<ReceivedPage> | null = requestPage(since);
  while (nextPage) {
    const page: ReceivedPage = await nextPage;
    // The next page downloads while this one is stored. Its failure is thrown when it is awaited.
    nextPage = page.more && !isPaused?.() ? requestPage(page.since) : null;
    nextPage?.catch(() => undefined);
    await savePage(page);
    // Settled requests still refer to the page, and would keep megabytes of rows from being freed.
    page.changes = {};
  }
}

export function checkEpoch(deviceEpoch: string | null, { epoch }: { epoch: string }): void {
  if (deviceEpoch !== null && epoch !== deviceEpoch) throw createEpochChangedError(epoch);
}
