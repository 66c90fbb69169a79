import type { ApiClient } from '../../api/apiClient';
import type { Store } from '../../database/store';
import { AppError } from '../../domain/errors/appError';
import type { Platform } from '../../ports/platform';
import type { SyncedFileStore } from '../files/fileStore';

export interface SyncDependencies {
  platform: Pick<Platform, 'appLifecycle' | 'clock' | 'cryptography' | 'network'>;
  store: Store;
  api: ApiClient;
  files: SyncedFileStore;
  userId: string;
}

/** What one task works with. `signal` aborts the requests of `api` on a stop or a restart. */
export interface SyncContext extends SyncDependencies {
  signal: AbortSignal;
  /** Resolves once the exchanges of records that were requested so far have ended. */
  waitForRecords(): Promise<unknown>;
}

const FILE_REFUSAL_STATUSES: readonly unknown[] = [400, 403, 404, 413];

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'syncFailed';
}

export function getHttpStatus(error: unknown): number | null {
  const status = error instanceof AppError ? error.params.status : null;
  return typeof status === 'number' ? status : null;
}

/** Whether the server refused this one file, and would do so again. */
export function isFileRefusal(error: unknown): error is AppError {
  return FILE_REFUSAL_STATUSES.includes(getHttpStatus(error));
}

/** A request that failed because the device went offline or the session ended is no attempt. */
export async function isFailedAttempt(context: SyncContext, error: unknown): Promise<boolean> {
  if (context.signal.aborted || getHttpStatus(error) === 401) return false;
  return context.platform.network.isOnline();
}
