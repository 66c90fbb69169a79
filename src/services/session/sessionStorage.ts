import { strToU8 } from 'fflate';
import type { AccountDevice, AccountUser, TokenPair } from '../../domain/account/account';
import type { Platform } from '../../ports/platform';

type StoragePorts = Pick<Platform, 'cryptography' | 'secureStorage'>;

export interface SessionIdentity {
  serverUrl: string;
  user: AccountUser;
  device: AccountDevice;
}

/** The device's latest session. It stays after it has ended, to prefill the sign-in screen. */
interface StoredSession {
  identity: SessionIdentity;
  /** Null once the session has ended. */
  tokens: TokenPair | null;
  /** Access was revoked, and the data is not yet erased. */
  isErasePending?: boolean;
}

const SESSION_KEY = 'session';
// The keychain cannot list its keys.
const UNERASED_KEYS_KEY = 'unerasedIdentityKeys';

export function loadStoredSession(ports: StoragePorts): Promise<StoredSession | null> {
  return loadItem(ports, SESSION_KEY);
}

export function saveStoredSession(ports: StoragePorts, session: StoredSession): Promise<void> {
  return ports.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** The identity of the last sign-in with `email` at `serverUrl`, whoever has signed in since. */
export async function loadIdentity(
  ports: StoragePorts,
  serverUrl: string,
  email: string,
): Promise<SessionIdentity | null> {
  return loadItem(ports, await buildIdentityKey(ports, serverUrl, email));
}

export async function saveIdentity(ports: StoragePorts, identity: SessionIdentity): Promise<void> {
  const key = await buildIdentityKey(ports, identity.serverUrl, identity.user.email);
  await ports.secureStorage.setItem(key, JSON.stringify(identity));
  await saveUnerasedKeys(ports, [...new Set([...(await loadUnerasedKeys(ports)), key])]);
}

/** Everyone whose synced data is on this device. */
export async function listUnerasedIdentities(ports: StoragePorts): Promise<SessionIdentity[]> {
  const keys = await loadUnerasedKeys(ports);
  const identities = await Promise.all(keys.map((key) => loadItem<SessionIdentity>(ports, key)));
  return identities.filter((identity) => identity !== null);
}

export async function markIdentityErased(
  ports: StoragePorts,
  { serverUrl, user }: SessionIdentity,
): Promise<void> {
  const erasedKey = await buildIdentityKey(ports, serverUrl, user.email);
  const keys = (await loadUnerasedKeys(ports)).filter((key) => key !== erasedKey);
  await saveUnerasedKeys(ports, keys);
}

async function loadUnerasedKeys(ports: StoragePorts): Promise<string[]> {
  const keys = await loadItem<string[]>(ports, UNERASED_KEYS_KEY);
  if (keys) return keys;
  // Version 1.0 kept no list, so only its last user is known.
  const identity = (await loadStoredSession(ports))?.identity;
  return identity ? [await buildIdentityKey(ports, identity.serverUrl, identity.user.email)] : [];
}

function saveUnerasedKeys({ secureStorage }: StoragePorts, keys: string[]): Promise<void> {
  return secureStorage.setItem(UNERASED_KEYS_KEY, JSON.stringify(keys));
}

/** Names the user's database and file directory. A restore of the server can change a user's id. */
export function buildStorageName(
  ports: StoragePorts,
  { serverUrl, user }: SessionIdentity,
): Promise<string> {
  return hashParts(ports, [serverUrl, user.districtId, user.email]);
}

async function buildIdentityKey(
  ports: StoragePorts,
  serverUrl: string,
  email: string,
): Promise<string> {
  return `identity.${await hashParts(ports, [serverUrl, email.trim().toLowerCase()])}`;
}

async function hashParts({ cryptography }: StoragePorts, parts: string[]): Promise<string> {
  const digest = await cryptography.computeSha256(strToU8(JSON.stringify(parts)));
  return digest.slice(0, 32);
}

async function loadItem<Value>(
  { secureStorage }: StoragePorts,
  key: string,
): Promise<Value | null> {
  const json = await secureStorage.getItem(key);
  return json ? (JSON.parse(json) as Value) : null;
}
