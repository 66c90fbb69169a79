import { randomUUID } from 'node:crypto';
import { setUpAuthFixture } from '../../test/support/authFixture';
import {
  createTestDistrict,
  logInTestAccount,
  TEST_PASSWORD,
  type TestAccount,
} from '../../test/support/testAccounts';
import { createDistrict } from './createDistrict';
import { listDevices, revokeDevice } from './devices';
import { advanceNumbering } from './numbering';
import { resetPassword } from './passwordChange';
import { deactivateUser, reactivateUser } from './users';

const fixture = setUpAuthFixture();
const { checkAccess, refreshTokens, logIn } = fixture;

test("no district is left behind if its master's address is taken", async () => {
  const { context } = fixture.server;
  const id = randomUUID();
  const master = { email: fixture.master.user.email, name: 'Max', password: TEST_PASSWORD };

  await expect(createDistrict(context, { id, name: 'Süd', master })).rejects.toMatchObject({
    code: 'emailTaken',
  });
  expect(await context.db.selectFrom('district').select('id').execute()).not.toContainEqual({ id });
});

test('user ids and device numbers jump ahead after a restore', async () => {
  const { server, colleague } = fixture;
  await advanceNumbering(server.context.db, new Date());

  const { master } = await createTestDistrict(server);
  const { device } = await logInTestAccount(server, colleague.user.email);

  expect(Number(master.user.id.slice(1))).toBeGreaterThan(
    Number(colleague.user.id.slice(1)) + 1000,
  );
  expect(device.number).toBe(102);
});

describe('deactivation', () => {
  function deactivateAccount(account: TestAccount, author = fixture.master) {
    return deactivateUser(fixture.server.context, author.principal, account.user.id);
  }

  test('revokes both tokens at once', async () => {
    await deactivateAccount(fixture.employee);

    expect(await checkAccess(fixture.employee)).toBe('accessRevoked');
    expect((await refreshTokens(fixture.employee)).code).toBe('accessRevoked');
  });

  test('is named at sign-in only to someone who knows the password', async () => {
    const { email } = fixture.employee.user;
    await deactivateAccount(fixture.employee);

    expect((await logIn(email, TEST_PASSWORD)).code).toBe('accountDeactivated');
    expect((await logIn(email, 'wrong')).code).toBe('invalidCredentials');
  });

  test('is undone for the password but not for the old tokens', async () => {
    const { server, master, employee } = fixture;
    await deactivateAccount(employee);
    await reactivateUser(server.context, master.principal, employee.user.id);

    expect((await logIn(employee.user.email, TEST_PASSWORD)).status).toBe(200);
    expect((await refreshTokens(employee)).code).toBe('invalidToken');
  });

  test('is refused to an employee', async () => {
    await expect(deactivateAccount(fixture.colleague, fixture.employee)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test("is refused to another district's master", async () => {
    const { master } = await createTestDistrict(fixture.server);
    await expect(deactivateAccount(fixture.employee, master)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('is refused for the last master', async () => {
    await expect(deactivateAccount(fixture.master)).rejects.toMatchObject({ code: 'lastMaster' });
  });
});

describe('revoking a device', () => {
  function revokeEmployeeDevice(districtId = fixture.districtId) {
    return revokeDevice(fixture.server.context, districtId, fixture.employee.device.id);
  }

  test('affects that device alone', async () => {
    const tablet = await logInTestAccount(fixture.server, fixture.employee.user.email);
    await revokeEmployeeDevice();

    expect(await checkAccess(fixture.employee)).toBe('accessRevoked');
    expect(await checkAccess(tablet)).toBe('valid');
  });

  test('still reaches it after a password reset', async () => {
    await resetPassword(fixture.server.context, fixture.employee.user.email, 'a new long password');
    await revokeEmployeeDevice();
    expect(await checkAccess(fixture.employee)).toBe('accessRevoked');
  });

  test('is refused for a device of another district', async () => {
    await expect(revokeEmployeeDevice(randomUUID())).rejects.toMatchObject({ code: 'notFound' });
  });
});

test("the district's device list shows which device has synced", async () => {
  const { server, districtId, master, employee, colleague } = fixture;
  await server.app.inject({ url: '/sync/pull', headers: employee.headers });

  const devices = await listDevices(server.context, districtId);

  expect(Object.fromEntries(devices.map(({ id, lastSyncedAt }) => [id, lastSyncedAt]))).toEqual({
    [master.device.id]: null,
    [employee.device.id]: expect.any(String),
    [colleague.device.id]: null,
  });
});
