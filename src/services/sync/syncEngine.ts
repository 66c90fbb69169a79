import type { LoadedDay } from '../../database/sync/backfill';
import type { Unsubscribe } from '../../ports/subscription';

export interface BackfillStatus extends LoadedDay {
  /** The share of the records that have arrived, from 0 to 1 in whole percent. */
  progress: number;
}

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Null until the first sync has brought the day's stops. */
  lastSyncedAt: string | null;
  /** Why the last round ended early, as an error code. */
  errorCode: string | null;
  /** Null unless the first sync has yet to bring the other records. */
  backfill: BackfillStatus | null;
}

export interface SyncEngine {
  /** Runs a round after any running one. A failure is reported in the status, not thrown. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but first repeats the running requests, whose connection may be dead. */
  restartSync(): Promise<void>;
  /** Like `syncNow`, but resolves once the records are exchanged, before files and backfill. */
  syncRecords(): Promise<void>;
  getStatus(): SyncStatus;
  subscribe(listener: (status: SyncStatus) => void): Unsubscribe;
  /** Syncs now, then after writes, on reconnecting, in the foreground and on a timer. */
  start(): void;
  /** Stops the triggers, aborts a running round and waits for it to end. */
  stop(): Promise<void>;
  /** Deletes the records and files that the server holds, and keeps unsent work. */
  eraseSyncedData(): Promise<void>;
}
