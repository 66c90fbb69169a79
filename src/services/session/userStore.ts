import { runPendingConversions } from '../../database/conversions';
import { openStore } from '../../database/openStore';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import type { Store } from '../../database/store';
import { replaceUserId } from '../../database/sync/recoveryQueries';
import type { Platform } from '../../ports/platform';
import { buildStorageName, loadIdentity, type SessionIdentity } from './sessionStorage';

const DEVICE_ID_KEY = 'deviceId';
const USER_ID_KEY = 'userId';

export async function openUserStore(platform: Platform, identity: SessionIdentity): Promise<Store> {
  const storageName = await buildStorageName(platform, identity);
  const store = await openStore(await platform.sqlite.openDatabase(`${storageName}.db`), platform);
  const { clock, cryptography } = platform;
  try {
    await store.write(({ db }) =>
      runPendingConversions({ db, clock, cryptography }, identity.user.id),
    );
  } catch (error) {
    await store.close();
    throw error;
  }
  return store;
}

export function bindStoreToDevice(store: Store, { device, user }: SessionIdentity): Promise<void> {
  return store.write(async ({ db }) => {
    const formerUserId = await findLocalValue<string>(db, USER_ID_KEY);
    if (formerUserId && formerUserId !== user.id) await replaceUserId(db, formerUserId, user.id);
    await saveLocalValue(db, USER_ID_KEY, user.id);
    await saveLocalValue(db, DEVICE_ID_KEY, device.id);
  });
}

/**
 * A device number is valid only with the database that holds its invoice counter. The iOS keychain
 * outlives a reinstall, and a phone backup copies the database, so both must name the device.
 */
export async function isStoreBoundToDevice(
  store: Store,
  { device }: SessionIdentity,
): Promise<boolean> {
  return (await findLocalValue<string>(store.db, DEVICE_ID_KEY)) === device.id;
}

export async function findReusableDeviceId(
  platform: Platform,
  serverUrl: string,
  email: string,
): Promise<string | undefined> {
  const identity = await loadIdentity(platform, serverUrl, email);
  if (!identity) return undefined;
  const store = await openUserStore(platform, identity);
  try {
    return (await isStoreBoundToDevice(store, identity)) ? identity.device.id : undefined;
  } finally {
    await store.close();
  }
}
