import { createApiClient, type SessionEndCode } from '../../api/createApiClient';
import type { Store } from '../../database/store';
import type { TokenPair } from '../../domain/account/account';
import type { Platform } from '../../ports/platform';
import type { Unsubscribe } from '../../ports/subscription';
import { createFileStore } from '../files/createFileStore';
import { createPushService, type PushChannelFactory } from '../push/pushService';
import { createSyncEngine } from '../sync/createSyncEngine';
import { startLogCheckpoints } from './logCheckpoints';
import type { Session } from './session';
import { buildStorageName, saveStoredSession, type SessionIdentity } from './sessionStorage';

interface SessionParts {
  platform: Platform;
  identity: SessionIdentity;
  tokens: TokenPair;
  store: Store;
  createPushChannel: PushChannelFactory;
  onSessionEnded(code: SessionEndCode): void;
}

export interface SessionHandle {
  session: Session;
  startServices(): void;
  /** Aborts running requests instead of waiting for a slow server. The store stays open. */
  stopServices(): Promise<void>;
}

export async function buildSession(parts: SessionParts): Promise<SessionHandle> {
  const { platform, identity, store } = parts;
  const api = createApiClient({
    http: platform.http,
    serverUrl: identity.serverUrl,
    tokens: parts.tokens,
    saveTokens: (tokens) => saveStoredSession(platform, { identity, tokens }),
    onSessionEnded: parts.onSessionEnded,
  });
  const directoryPath = `files/${await buildStorageName(platform, identity)}`;
  const files = createFileStore({ platform, store, api, directoryPath });
  const sync = await createSyncEngine({ platform, store, api, files, userId: identity.user.id });
  const push = createPushService({ platform, store, api, sync }, parts.createPushChannel);
  let stopCheckpoints: Unsubscribe | undefined;

  return {
    session: { ...identity, platform, api, store, files, sync, push },
    startServices() {
      sync.start();
      push.start();
      stopCheckpoints = startLogCheckpoints({ platform, store, sync });
    },
    async stopServices() {
      stopCheckpoints?.();
      const stopped = Promise.all([push.stop(), sync.stop()]);
      api.close();
      await stopped;
    },
  };
}
