import { findRecord } from '../../src/database/queries/records';
import type { RecordWriter } from '../../src/database/store';
import type { LoginResponse } from '../../src/domain/account/account';
import type { EntityName, EntityRecord } from '../../src/domain/entities/registry';
import type { Network } from '../../src/ports/network';
import type { Platform } from '../../src/ports/platform';
import { buildSession } from '../../src/services/session/buildSession';
import type { Session } from '../../src/services/session/session';
import { openUserStore } from '../../src/services/session/userStore';
import { createTestPlatform } from './testPlatform';

/** A session whose record methods each run in a transaction of their own. */
export interface TestDevice
  extends Session, Pick<RecordWriter, 'createRecord' | 'updateRecord' | 'deleteRecord'> {
  findRecord<Name extends EntityName>(entity: Name, id: string): Promise<EntityRecord<Name> | null>;
  setOnline(isOnline: boolean): void;
  setOnWifi(isOnWifi: boolean): void;
  close(): Promise<void>;
}

/** The app's real store and services in Node. It syncs only when the test tells it to. */
export async function createTestDevice(
  server: { url: string },
  { user, device, accessToken, refreshToken }: LoginResponse,
  overrides: Partial<Platform> = {},
): Promise<TestDevice> {
  const network = createSwitchableNetwork();
  const platform = createTestPlatform({ ...overrides, network });
  const identity = { serverUrl: server.url, user, device };
  const store = await openUserStore(platform, identity);
  const { session, stopServices } = await buildSession({
    platform,
    identity,
    store,
    tokens: { accessToken, refreshToken },
    createPushChannel: () => ({ subscribe() {}, unsubscribe() {} }),
    onSessionEnded() {},
  });
  return {
    ...session,
    findRecord: (entity, id) => findRecord(store.db, entity, id),
    createRecord: (...args) => store.write((writer) => writer.createRecord(...args)),
    updateRecord: (...args) => store.write((writer) => writer.updateRecord(...args)),
    deleteRecord: (...args) => store.write((writer) => writer.deleteRecord(...args)),
    setOnline: network.setOnline,
    setOnWifi: network.setOnWifi,
    async close() {
      await stopServices();
      await store.close();
    },
  };
}

function createSwitchableNetwork(): Network & Pick<TestDevice, 'setOnline' | 'setOnWifi'> {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let isOnWifi = false;
  return {
    isOnline: async () => isOnline,
    isOnWifi: async () => isOnWifi,
    setOnWifi(value) {
      isOnWifi = value;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}
