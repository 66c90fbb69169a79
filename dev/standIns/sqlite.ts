import { AppError } from '../../src/domain/errors/appError';
import { sqlite as expoSqlite } from '../../src/infrastructure/sqlite';
import type { Sqlite, SqliteConnection } from '../../src/ports/storage';

declare global {
  interface Window {
    /** The last opened database, for the browser's console and for journeys. */
    deviceDatabase?: SqliteConnection;
  }
}

// After a reload, the previous page holds the lock for a moment.
const LOCK_TIMEOUT_MS = 2000;

let tabLock: Promise<void> | undefined;

/** Holds the lock until the tab closes, as SQLite's worker does with its file handles. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('sqlite', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => {});
      })
      .catch(() => {
        tabLock = undefined;
        reject(new AppError('databaseInUse', 'Another tab has the SQLite database open'));
      });
  });
}

/**
 * A worker that was busy outlives its page, and holds the files for up to two seconds. The new
 * worker cannot try again after it has failed to get them, so only another reload helps.
 */
function reloadIfFilesAreHeld(error: unknown): Promise<never> {
  if (!String(error).includes('NoModificationAllowedError')) throw error;
  location.reload();
  return new Promise(() => {});
}

export const sqlite: Sqlite = {
  async openDatabase(name) {
    tabLock ??= acquireTabLock();
    await tabLock;
    window.deviceDatabase = await expoSqlite.openDatabase(name).catch(reloadIfFilesAreHeld);
    // The browser's VFS has no shared memory, and without it WAL needs this mode.
    await window.deviceDatabase.executeScript('PRAGMA locking_mode = EXCLUSIVE');
    return window.deviceDatabase;
  },
};
