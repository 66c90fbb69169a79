import { requestLogin, requestLogout } from '../../api/accountApi';
import type { SessionEndCode } from '../../api/createApiClient';
import { createObservableValue } from '../../concurrency/observableValue';
import { createSerialQueue } from '../../concurrency/serialQueue';
import { discardUnsentWork } from '../../database/sync/erasure';
import type { DeviceStatus, TokenPair } from '../../domain/account/account';
import { parseServerAddress } from '../../domain/account/serverAddress';
import type { Platform } from '../../ports/platform';
import type { PushChannelFactory } from '../push/pushService';
import { createServerPushChannel } from '../push/serverPushChannel';
import { buildSession, type SessionHandle } from './buildSession';
import { fetchIdentityStatus } from './revocationChecks';
import type { Session } from './session';
import type { Credentials, SessionManager, SessionState } from './sessionManager';
import {
  listUnerasedIdentities,
  loadStoredSession,
  markIdentityErased,
  saveIdentity,
  saveStoredSession,
  type SessionIdentity,
} from './sessionStorage';
import {
  bindStoreToDevice,
  findReusableDeviceId,
  isStoreBoundToDevice,
  openUserStore,
} from './userStore';

const NO_TOKENS: TokenPair = { accessToken: '', refreshToken: '' };

export function createSessionManager(
  platform: Platform,
  createPushChannel: PushChannelFactory = createServerPushChannel,
): SessionManager {
  const runTransition = createSerialQueue();
  const state = createObservableValue<SessionState>({ status: 'restoring' });
  let activeHandle: SessionHandle | null = null;

  async function openSession(identity: SessionIdentity, tokens: TokenPair): Promise<SessionHandle> {
    const handle = await buildSession({
      platform,
      identity,
      tokens,
      createPushChannel,
      store: await openUserStore(platform, identity),
      onSessionEnded: (code) =>
        void runTransition(async () => {
          if (handle === activeHandle) await endSession(handle, code);
        }),
    });
    return handle;
  }

  function activateSession(handle: SessionHandle, isRestored: boolean): void {
    activeHandle = handle;
    handle.startServices();
    state.setValue({ status: 'signedIn', session: handle.session, isRestored });
  }

  async function endSession(
    handle: SessionHandle,
    errorCode: SessionEndCode | null,
  ): Promise<void> {
    const { sync, store } = handle.session;
    const isRevoked = errorCode === 'accessRevoked';
    activeHandle = null;
    const servicesStopped = handle.stopServices();
    try {
      // Stored before it is shown, so that killing the app cannot bring the session back.
      const storing = isRevoked ? markErasePending(platform) : discardTokens(platform);
      await storing.finally(() => state.setValue({ status: 'signedOut', errorCode }));
      await servicesStopped;
      if (!isRevoked) return;
      await sync.eraseSyncedData();
      await discardTokens(platform);
      const status = await fetchIdentityStatus(platform, handle.session);
      if (status.isDistrictDeleted) await eraseData(handle.session, status);
    } finally {
      await store.close();
    }
  }

  async function restoreSession(): Promise<void> {
    if (state.getValue().status !== 'restoring') return;
    const stored = await loadStoredSession(platform);
    if (!stored?.tokens) return state.setValue({ status: 'signedOut', errorCode: null });

    const handle = await openSession(stored.identity, stored.tokens);
    if (stored.isErasePending) return endSession(handle, 'accessRevoked');
    if (!(await isStoreBoundToDevice(handle.session.store, stored.identity))) {
      return endSession(handle, null);
    }
    activateSession(handle, true);
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await signOut();
    const { identity, tokens } = await authenticateUser(platform, credentials);
    const handle = await openSession(identity, tokens);
    try {
      await bindStoreToDevice(handle.session.store, identity);
      await saveIdentity(platform, identity);
      await saveStoredSession(platform, { identity, tokens });
    } catch (error) {
      await handle.session.store.close();
      throw error;
    }
    activateSession(handle, false);
  }

  async function signOut(): Promise<void> {
    if (activeHandle) await endSession(activeHandle, null);
  }

  async function listSignedOutIdentities(): Promise<SessionIdentity[]> {
    const stored = await loadStoredSession(platform);
    const signedInDeviceId = stored?.tokens && stored.identity.device.id;
    const identities = await listUnerasedIdentities(platform);
    return identities.filter(({ device }) => device.id !== signedInDeviceId);
  }

  async function eraseIfSignedOut(identity: SessionIdentity, status: DeviceStatus): Promise<void> {
    const identities = await listSignedOutIdentities();
    if (!identities.some(({ device }) => device.id === identity.device.id)) return;
    const { session } = await openSession(identity, NO_TOKENS);
    await eraseData(session, status).finally(() => session.store.close());
    await markIdentityErased(platform, identity);
  }

  // The requests run outside the queue of transitions, so that a slow server delays no sign-in.
  async function eraseRevokedData(): Promise<void> {
    for (const identity of await runTransition(listSignedOutIdentities)) {
      const status = await fetchIdentityStatus(platform, identity);
      if (status.isRevoked) await runTransition(() => eraseIfSignedOut(identity, status));
    }
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    restoreSession: () => runTransition(restoreSession),
    signIn: (credentials) => runTransition(() => signIn(credentials)),
    signOut: () => runTransition(signOut),
    eraseRevokedData,
  };
}

async function authenticateUser(
  platform: Platform,
  { serverUrl: serverAddress, ...login }: Credentials,
): Promise<{ identity: SessionIdentity; tokens: TokenPair }> {
  const serverUrl = parseServerAddress(serverAddress, platform.http.allowedProtocols);
  const { accessToken, refreshToken, ...response } = await requestLogin(platform.http, serverUrl, {
    ...login,
    deviceId: await findReusableDeviceId(platform, serverUrl, login.email),
    deviceName: platform.deviceInfo.modelName,
  });
  // The assignments come with the sync, and would not fit into the keychain.
  const { assignedPropertyIds, ...user } = response.user;
  return {
    identity: { serverUrl, user, device: response.device },
    tokens: { accessToken, refreshToken },
  };
}

async function eraseData({ store, sync }: Session, status: DeviceStatus): Promise<void> {
  if (status.isDistrictDeleted) await discardUnsentWork(store.db);
  await sync.eraseSyncedData();
}

async function markErasePending(platform: Platform): Promise<void> {
  const stored = await loadStoredSession(platform);
  if (stored) await saveStoredSession(platform, { ...stored, isErasePending: true });
}

async function discardTokens(platform: Platform): Promise<void> {
  const stored = await loadStoredSession(platform);
  if (!stored?.tokens) return;
  const { identity, tokens } = stored;
  await saveStoredSession(platform, { identity, tokens: null });
  // Signing out works offline too: the tokens, of which no copy is left, then just expire.
  requestLogout(platform.http, identity.serverUrl, tokens.refreshToken).catch(() => undefined);
}
