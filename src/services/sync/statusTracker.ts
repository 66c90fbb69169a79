import isDeepEqual from 'fast-deep-equal';
import { createObservableValue } from '../../concurrency/observableValue';
import type { Backfill } from '../../database/sync/syncTables';
import type { BackfillStatus, SyncEngine, SyncStatus } from './syncEngine';

/** What the status takes from the database. */
export interface StoredState {
  lastSyncedAt: string | null;
  backfill: Backfill | null;
}

interface EngineState extends StoredState {
  isOnline: boolean;
  activityCount: number;
  recordErrorCode: string | null;
  uploadErrorCode: string | null;
  backfillErrorCode: string | null;
}

interface StatusTracker extends Pick<SyncEngine, 'getStatus' | 'subscribe'> {
  updateState(changes: Partial<EngineState>): void;
  /** Reports `isSyncing` while `work` runs. */
  trackActivity<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function createStatusTracker(storedState: StoredState): StatusTracker {
  const state: EngineState = {
    isOnline: true,
    activityCount: 0,
    ...storedState,
    recordErrorCode: null,
    uploadErrorCode: null,
    backfillErrorCode: null,
  };
  const status = createObservableValue(buildStatus(state));

  function updateState(changes: Partial<EngineState>): void {
    const newStatus = buildStatus(Object.assign(state, changes));
    if (!isDeepEqual(newStatus, status.getValue())) status.setValue(newStatus);
  }

  return {
    getStatus: status.getValue,
    subscribe: status.subscribe,
    updateState,
    trackActivity(work) {
      updateState({ activityCount: state.activityCount + 1 });
      return work().finally(() => updateState({ activityCount: state.activityCount - 1 }));
    },
  };
}

function buildStatus(state: EngineState): SyncStatus {
  return {
    isOnline: state.isOnline,
    isSyncing: state.isOnline && state.activityCount > 0,
    lastSyncedAt: state.lastSyncedAt,
    errorCode: state.recordErrorCode ?? state.uploadErrorCode ?? state.backfillErrorCode,
    backfill: state.backfill && describeBackfill(state.backfill),
  };
}

function describeBackfill(backfill: Backfill): BackfillStatus {
  const { loadedDate, loadedPropertyIds, receivedCount, totalCount } = backfill;
  // Records that change meanwhile arrive twice, and the last page ends the backfill.
  const percent = totalCount ? Math.min(99, Math.floor((100 * receivedCount) / totalCount)) : 0;
  return { loadedDate, loadedPropertyIds, progress: percent / 100 };
}
