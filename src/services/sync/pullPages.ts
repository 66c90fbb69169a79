import type { ApiClient } from '../../api/apiClient';
import { requestPull } from '../../api/syncApi';
import { applyRemovalsOutsideVisits, endVisitsOfOtherDays } from '../../database/sync/begunVisits';
import { buildDeferredIndexes, deferIndexes } from '../../database/sync/deferredIndexes';
import { deleteProvisionalRows } from '../../database/sync/provisionalRows';
import { saveServerChanges } from '../../database/sync/serverChanges';
import { getSyncState, INITIAL_CURSOR, saveSyncState } from '../../database/sync/syncState';
import type { SyncState } from '../../database/sync/syncTables';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { LIMITS } from '../../domain/limits';
import { createEpochChangedError, type PullResponse } from '../../domain/sync/protocol';
import { listFieldNames } from '../../domain/sync/recordValues';
import type { Clock } from '../../ports/device';
import { computeNextSize } from '../transfer/requestSizing';
import type { SyncContext } from './syncContext';

const SCHEMA_SIGNATURE = ENTITY_NAMES.map((name) => `${name}(${listFieldNames(name)})`).join();
const PAGE_ROWS = { minimum: 500, maximum: LIMITS.rowsPerPull };

/** Pulls until no more changes remain. Each page commits with its cursor, so it can resume. */
export async function pullPages(
  { store, api, platform }: SyncContext,
  onPageSaved: (state: SyncState, page: PullResponse<string>) => void,
): Promise<void> {
  let state = await getSyncState(store.db);
  // An updated app needs the fields that its earlier version skipped.
  if (state.cursor !== null && state.schemaSignature !== SCHEMA_SIGNATURE) {
    state.cursor = INITIAL_CURSOR;
  }
  // No screen queries the records before the first sync has ended.
  const isFirstSync = state.lastSyncedAt === null;
  const requestPage = createPageRequester(api, platform.clock, state.cursor);
  let nextPage = requestPage(state.cursor);
  for (;;) {
    const page = await nextPage;
    if (state.epoch !== null && page.epoch !== state.epoch)
      throw createEpochChangedError(page.epoch);
    if (page.more) {
      // The next page downloads while this one is stored. Its failure is thrown when it is awaited.
      nextPage = requestPage(page.since);
      nextPage.catch(() => undefined);
    }

    state = await store.write(async ({ db }) => {
      if (isFirstSync && page.more) await deferIndexes(db);
      await endVisitsOfOtherDays(db, toLocalDate(platform.clock.getNow()));
      const rowCount = await saveServerChanges(db, page);
      if (isFirstSync && !page.more) await buildDeferredIndexes(db);
      if (!page.more) {
        await deleteProvisionalRows(db);
        await applyRemovalsOutsideVisits(db);
      }
      const newState = advanceState(state, page, rowCount, platform.clock.getNow());
      await saveSyncState(db, newState);
      return newState;
    });
    onPageSaved(state, page);
    // Settled requests still refer to the page, and would keep megabytes of rows from being freed.
    page.changes = {};
    if (!page.more) return;
  }
}

/** Fits the pages to the link's speed. Only a full sync, which starts at a desk, begins large. */
function createPageRequester(
  api: ApiClient,
  clock: Clock,
  cursor: string | null,
): (since: string | null) => Promise<PullResponse<string>> {
  let limit = cursor === null ? PAGE_ROWS.maximum : PAGE_ROWS.minimum;
  return async (since) => {
    const startMs = clock.getNow().getTime();
    const page = await requestPull(api, { since: since ?? undefined, limit });
    const durationMs = clock.getNow().getTime() - startMs;
    limit = computeNextSize({ limit, size: limit, durationMs }, PAGE_ROWS);
    return page;
  };
}

function advanceState(
  state: SyncState,
  page: PullResponse<string>,
  rowCount: number,
  now: Date,
): SyncState {
  return {
    cursor: page.since,
    epoch: page.epoch,
    schemaSignature: SCHEMA_SIGNATURE,
    lastSyncedAt: page.more ? state.lastSyncedAt : now.toISOString(),
    receivedCount: (page.total === undefined ? state.receivedCount : 0) + rowCount,
    totalCount: page.more ? (page.total ?? state.totalCount) : null,
  };
}
