import { applyRemovalsOutsideVisits, endVisitsOfOtherDays } from '../../database/sync/begunVisits';
import { deleteProvisionalRows } from '../../database/sync/provisionalRows';
import { saveServerChanges } from '../../database/sync/serverChanges';
import { getSyncState, INITIAL_CURSOR, saveSyncState } from '../../database/sync/syncState';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { listFieldNames } from '../../domain/sync/recordValues';
import { readPages, type PageListener } from './readPages';
import type { SyncContext } from './syncContext';

export const SCHEMA_SIGNATURE = ENTITY_NAMES.map(
  (name) => `${name}(${listFieldNames(name)})`,
).join();

/** Pulls until no more changes remain. Each page commits with its cursor, so it can resume. */
export async function pullPages(context: SyncContext, onPageSaved: PageListener): Promise<void> {
  const { store, platform } = context;
  const { cursor, epoch, schemaSignature } = await getSyncState(store.db);
  // An updated app needs the fields that its earlier version skipped.
  const since = cursor !== null && schemaSignature === SCHEMA_SIGNATURE ? cursor : INITIAL_CURSOR;
  await readPages(context, { since, epoch, removals: true }, async (page) => {
    await store.write(async ({ db }) => {
      const now = platform.clock.getNow();
      await endVisitsOfOtherDays(db, toLocalDate(now));
      await saveServerChanges(db, page);
      await saveSyncState(db, { cursor: page.since, schemaSignature: SCHEMA_SIGNATURE });
      if (page.more) return;
      await deleteProvisionalRows(db);
      await applyRemovalsOutsideVisits(db);
      await saveSyncState(db, { lastSyncedAt: now.toISOString() });
    });
    await onPageSaved(page);
  });
}
