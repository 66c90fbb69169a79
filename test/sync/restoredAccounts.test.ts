import { consumeAccountCode, issueAccountCode } from '../../server/auth/accountCodes';
import { revokeDevice } from '../../server/auth/devices';
import { createUser, deactivateUser } from '../../server/auth/users';
import { createCalendarFeed, deleteCalendarFeed } from '../../server/calendarFeed/calendarFeeds';
import { revokeOfficeKey } from '../../server/office/officeKeys';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import { setUpOfficeFixture } from '../support/officeFixture';
import { createBackup, restoreBackup } from '../support/serverBackup';
import { createTestEmail, TEST_PASSWORD, type TestAccount } from '../support/testAccounts';
import { setUpTestPhones } from '../support/testPhones';
import { buildTestHouse, type TestHouse } from '../support/testRecords';

const { fixture, officeKey, callOfficeApi, findOnServer } = setUpOfficeFixture();
const createPhone = setUpTestPhones();

/** Restores the server to its state before `work`. */
async function restoreAfter(work: () => Promise<unknown>): Promise<void> {
  const { context } = fixture.server;
  const backup = await createBackup(context);
  await work();
  await restoreBackup(context, backup);
  await markDatabaseRestored(context);
}

describe('a restore does not revive', () => {
  test('a revoked device', async () => {
    const { server, districtId, employee } = fixture;
    await restoreAfter(() => revokeDevice(server.context, districtId, employee.device.id));
    const response = await server.app.inject({ url: '/sync/pull', headers: employee.headers });
    expect(response.json().code).toBe('invalidToken');
  });

  test('a deactivated user, once the master has synced', async () => {
    const { server, master, employee } = fixture;
    const phone = createPhone();
    await restoreAfter(async () => {
      await deactivateUser(server.context, master.principal, employee.user.id);
      await phone.signIn(server, master);
      await phone.closeApp();
    });
    await phone.signIn(server, master);
    expect(await findOnServer('user', employee.user.id)).toMatchObject({ active: false });
  });

  test('a revoked office key', async () => {
    const { server, districtId } = fixture;
    await restoreAfter(() => revokeOfficeKey(server.context, districtId, officeKey.id));
    expect((await callOfficeApi('GET', '/employees')).statusCode).toBe(401);
  });

  test('a deleted calendar feed', async () => {
    const { server, employee } = fixture;
    const { path } = await createCalendarFeed(server.context, employee.principal, 'de');
    await restoreAfter(() => deleteCalendarFeed(server.context.db, employee.user.id));
    expect((await server.app.inject({ url: path })).statusCode).toBe(404);
  });

  test('a redeemed code', async () => {
    const { context } = fixture.server;
    const { id, email } = fixture.employee.user;
    const code = await issueAccountCode(context, id, 'invitation');
    await restoreAfter(() => consumeAccountCode(context, email, code));
    await expect(consumeAccountCode(context, email, code)).rejects.toMatchObject({
      code: 'invalidCode',
    });
  });
});

test.each(['synced', 'unsent'])('a user who is added again recovers %s work', async (state) => {
  const { server, districtId } = fixture;
  const phone = createPhone();
  const password = TEST_PASSWORD;
  const newUser = { email: createTestEmail(), name: 'Nina Neu', role: 'employee' } as const;
  async function addUserAndSignIn() {
    const user = await createUser(server.context, districtId, { ...newUser, password });
    return phone.signIn(server, { user, password } as TestAccount);
  }

  let house!: TestHouse;
  await restoreAfter(async () => {
    const { user, store, sync } = await addUserAndSignIn();
    house = buildTestHouse(user.id);
    if (state === 'unsent') await sync.stop();
    await store.write(async (writer) => {
      await writer.createRecord('property', house.property);
      await writer.createRecord('visit', house.visit);
    });
    if (state === 'synced') await sync.syncNow();
    await phone.closeApp();
  });
  const { user } = await addUserAndSignIn();

  expect(await findOnServer('visit', house.visit.id)).toMatchObject({ userId: user.id });
});
