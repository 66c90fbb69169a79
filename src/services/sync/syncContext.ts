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
}

/** What one round works with. `signal` aborts the requests of `api` when the engine stops. */
export interface SyncContext extends SyncDependencies {
  signal: AbortSignal;
}

export function getErrorCode(error: unknown): string {
  return error instanceof AppError ? error.code : 'syncFailed';
}

export function getHttpStatus(error: unknown): number | null {
  const status = error instanceof AppError ? error.params.status : null;
  return typeof status === 'number' ? status : null;
}

/** A request that failed because the device went offline or the session ended is no attempt. */
export async function isFailedAttempt(context: SyncContext, error: unknown): Promise<boolean> {
  if (context.signal.aborted || getHttpStatus(error) === 401) return false;
  return context.platform.network.isOnline();
}
