import isDeepEqual from 'fast-deep-equal';
import type { SyncState } from '../../database/sync/syncTables';
import type { SyncEngine, SyncStatus } from './syncEngine';

interface EngineState {
  isOnline: boolean;
  activityCount: number;
  syncState: SyncState;
  recordErrorCode: string | null;
  uploadErrorCode: string | null;
}

interface StatusTracker extends Pick<SyncEngine, 'getStatus' | 'subscribe'> {
  updateState(changes: Partial<EngineState>): void;
  /** Reports `isSyncing` while `work` runs. */
  trackActivity<Result>(work: () => Promise<Result>): Promise<Result>;
}

export function createStatusTracker(syncState: SyncState): StatusTracker {
  const listeners = new Set<(status: SyncStatus) => void>();
  const state: EngineState = {
    isOnline: true,
    activityCount: 0,
    syncState,
    recordErrorCode: null,
    uploadErrorCode: null,
  };
  let status = buildStatus(state);

  function updateState(changes: Partial<EngineState>): void {
    const newStatus = buildStatus(Object.assign(state, changes));
    if (isDeepEqual(newStatus, status)) return;
    status = newStatus;
    listeners.forEach((listener) => listener(status));
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState,
    trackActivity(work) {
      updateState({ activityCount: state.activityCount + 1 });
      return work().finally(() => updateState({ activityCount: state.activityCount - 1 }));
    },
  };
}

function buildStatus(state: EngineState): SyncStatus {
  const { lastSyncedAt, receivedCount, totalCount } = state.syncState;
  return {
    isOnline: state.isOnline,
    isSyncing: state.isOnline && state.activityCount > 0,
    lastSyncedAt,
    errorCode: state.recordErrorCode ?? state.uploadErrorCode,
    progress: totalCount ? Math.min(1, receivedCount / totalCount) : null,
  };
}
