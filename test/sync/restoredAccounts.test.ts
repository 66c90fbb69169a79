import { consumeAccountCode, issueAccountCode } from '../../server/auth/accountCodes';
import { revokeDevice } from '../../server/auth/devices';
import { resetPassword } from '../../server/auth/passwordChange';
import { changeRole, createUser, deactivateUser } from '../../server/auth/users';
import { createCalendarFeed, deleteCalendarFeed } from '../../server/calendarFeed/calendarFeeds';
import { revokeOfficeKey } from '../../server/office/officeKeys';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import { setUpOfficeFixture } from '../support/officeFixture';
import { createBackup, restoreBackup, restoreTables } from '../support/serverBackup';
import { createTestEmail, TEST_PASSWORD, type TestAccount } from '../support/testAccounts';
import { setUpTestPhones } from '../support/testPhones';
import { buildTestHouse, type TestHouse } from '../support/testRecords';

const NEW_PASSWORD = 'a long new password';

const { fixture, officeKey, callOfficeApi, findOnServer } = setUpOfficeFixture();
const createPhone = setUpTestPhones();

/** Restores the server to its state before `work`. */
async function restoreAfter(work: () => Promise<unknown>, restore = restoreBackup): Promise<void> {
  const { context } = fixture.server;
  const backup = await createBackup(context);
  await work();
  await restore(context, backup);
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

describe('a restore that keeps the files directory', () => {
  function changePassword(): Promise<void> {
    return resetPassword(fixture.server.context, fixture.employee.user.email, NEW_PASSWORD);
  }

  async function getLoginStatus(password: string): Promise<number> {
    const payload = { email: fixture.employee.user.email, password };
    const response = await fixture.server.app.inject({
      method: 'POST',
      url: '/auth/login',
      payload,
    });
    return response.statusCode;
  }

  test('does not revive a replaced password', async () => {
    await restoreAfter(changePassword, restoreTables);
    expect(await getLoginStatus(TEST_PASSWORD)).toBe(401);
  });

  test('keeps a password that was set before the backup', async () => {
    await changePassword();
    await restoreAfter(async () => {}, restoreTables);
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('still tells a revoked device to erase its data', async () => {
    const { server, districtId, employee } = fixture;
    await restoreAfter(
      () => revokeDevice(server.context, districtId, employee.device.id),
      restoreTables,
    );
    const response = await server.app.inject({ url: '/sync/pull', headers: employee.headers });
    expect(response.json().code).toBe('accessRevoked');
  });

  test('does not revive a deactivated user', async () => {
    const { server, master, employee } = fixture;
    await restoreAfter(
      () => deactivateUser(server.context, master.principal, employee.user.id),
      restoreTables,
    );
    expect(await getLoginStatus(TEST_PASSWORD)).toBe(401);
  });

  test("does not revive a former master's role", async () => {
    const { server, master, employee } = fixture;
    await changeRole(server.context, employee.user, 'master');
    await restoreAfter(() => changeRole(server.context, master.user, 'employee'), restoreTables);
    expect(await findOnServer('user', master.user.id)).toMatchObject({ role: 'employee' });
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
