import { requestDay } from '../../api/syncApi';
import { listCalendarEntries } from '../../database/queries/appointments';
import { raiseInvoiceCounter } from '../../database/queries/invoiceCounters';
import {
  beginBackfill,
  findBackfill,
  isDayLoaded,
  updateBackfill,
} from '../../database/sync/backfill';
import { saveServerChanges } from '../../database/sync/serverChanges';
import { getSyncState, saveSyncState } from '../../database/sync/syncState';
import { getDaySpan } from '../../domain/calendar/timeSpan';
import { toLocalDate } from '../../domain/dates/calendarDate';
import { SCHEMA_SIGNATURE } from './pullPages';
import { checkEpoch, type PageListener } from './readPages';
import type { SyncContext } from './syncContext';

/** During the backfill, whether another day has begun or the user has a new stop today. */
export async function isDayOutdated({ store, platform, userId }: SyncContext): Promise<boolean> {
  const backfill = await findBackfill(store.db);
  if (!backfill) return false;
  const today = toLocalDate(platform.clock.getNow());
  const stops = await listCalendarEntries(store.db, userId, getDaySpan(today));
  return !isDayLoaded(backfill, today, stops);
}

/**
 * Stores today's stops with all of their records. On a device without a cursor it begins the first
 * sync: ordinary pulls bring what changes from now on, and the backfill what is older.
 */
export async function pullDay(
  { store, api, platform }: SyncContext,
  onPageSaved: PageListener,
): Promise<void> {
  const loadedDate = toLocalDate(platform.clock.getNow());
  const day = await requestDay(api, getDaySpan(loadedDate));
  await store.write(async ({ db }) => {
    checkEpoch((await getSyncState(db)).epoch, day);
    await saveServerChanges(db, day);
    await raiseInvoiceCounter(db, day.invoiceSeries.prefix, day.invoiceSeries.sequence);
    const backfill = await findBackfill(db);
    if (backfill) {
      const loadedPropertyIds = [...new Set([...backfill.loadedPropertyIds, ...day.propertyIds])];
      await updateBackfill(db, { loadedDate, loadedPropertyIds });
    } else {
      await beginBackfill(db, { loadedDate, loadedPropertyIds: day.propertyIds });
      await saveSyncState(db, {
        cursor: day.since,
        epoch: day.epoch,
        schemaSignature: SCHEMA_SIGNATURE,
        lastSyncedAt: platform.clock.getNow().toISOString(),
      });
    }
  });
  await onPageSaved(day);
}
