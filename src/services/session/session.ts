import type { ApiClient } from '../../api/apiClient';
import type { Store } from '../../database/store';
import type { AccountDevice, AccountUser } from '../../domain/account/account';
import type { Platform } from '../../ports/platform';
import type { FileStore } from '../files/fileStore';
import type { PushService } from '../push/pushService';
import type { SyncEngine } from '../sync/syncEngine';

/** A signed-in user with their data and services. */
export interface Session {
  platform: Platform;
  serverUrl: string;
  user: AccountUser;
  device: AccountDevice;
  api: ApiClient;
  store: Store;
  files: FileStore;
  sync: SyncEngine;
  push: PushService;
}

/** Enough to write records in the user's name. */
export interface RecordSession extends Pick<Session, 'store'> {
  user: Pick<AccountUser, 'id'>;
  platform: Pick<Platform, 'clock'>;
}
