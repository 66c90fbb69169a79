import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncStatus } from '../services/sync/syncEngine';

const initialState: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
  errorCode: null,
  backfill: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setSyncStatus: (_state, action: PayloadAction<SyncStatus>) => action.payload,
  },
});

export const { setSyncStatus } = syncSlice.actions;
