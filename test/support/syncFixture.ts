import type { ServerOptions } from '../../server/app';
import type { EntityName } from '../../src/domain/entities/registry';
import type { Platform } from '../../src/ports/platform';
import {
  buildUpdate,
  findServerRecord,
  insertTestHouse,
  pullPage,
  pushOperation,
} from './syncRequests';
import { createTestDistrict, type TestAccount, type TestDistrict } from './testAccounts';
import { createTestDevice, type TestDevice } from './testDevice';
import type { TestHouse } from './testRecords';
import { startTestServer, type TestServer } from './testServer';

export type Role = 'master' | 'employee' | 'colleague';

interface Fixture extends TestDistrict {
  server: TestServer;
  /** Assigned to `employee`. Its signature is not stored. */
  house: TestHouse;
}

/** Registers jest hooks for one server per file and a new district with one house per test. */
export function setUpSyncFixture(serverOptions?: Partial<ServerOptions>) {
  const fixture = {} as Fixture;
  const devices: TestDevice[] = [];
  const getAccount = (role: Role | TestAccount) =>
    typeof role === 'string' ? fixture[role] : role;

  beforeAll(async () => {
    fixture.server = await startTestServer(serverOptions);
  });
  beforeEach(async () => {
    Object.assign(fixture, await createTestDistrict(fixture.server));
    fixture.house = await insertTestHouse(fixture.server, fixture.employee);
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => fixture.server.stop());

  const pushAs = (role: Role | TestAccount, operation: object) =>
    pushOperation(fixture.server, getAccount(role), operation);

  return {
    fixture,
    pushAs,
    /** Pushes the master's assignment of the house to the user of `role`. */
    assignProperty(role: Role) {
      const payload = { assignedUserId: fixture[role].user.id };
      return pushAs('master', buildUpdate('property', fixture.house.property.id, payload));
    },
    pullAs: (role: Role | TestAccount, since?: string) =>
      pullPage(fixture.server, getAccount(role), since),
    findOnServer: <Name extends EntityName>(entity: Name, id: string) =>
      findServerRecord(fixture.server, entity, id),
    /** A device that has completed its first sync. */
    async openDevice(role: Role | TestAccount, overrides?: Partial<Platform>) {
      const device = await createTestDevice(fixture.server, getAccount(role), overrides);
      devices.push(device);
      await device.sync.syncNow();
      return device;
    },
  };
}
