import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setUpAuthFixture } from '../../test/support/authFixture';
import { TEST_PASSWORD } from '../../test/support/testAccounts';
import { revokeDevice } from './devices';
import { deactivateUser } from './users';

const fixture = setUpAuthFixture();

/** Puts a file in the directory's place, because permissions do not stop the root user. */
async function runWithUnwritableFiles<Result>(work: () => Promise<Result>): Promise<Result> {
  const { filesDirectory } = fixture.server.context;
  await rename(filesDirectory, `${filesDirectory}.moved`);
  await writeFile(filesDirectory, '');
  try {
    return await work();
  } finally {
    await rm(filesDirectory);
    await rename(`${filesDirectory}.moved`, filesDirectory);
  }
}

const revokeEmployeeDevice = () =>
  revokeDevice(fixture.server.context, fixture.districtId, fixture.employee.device.id);

describe('while FILES_DIR is unwritable', () => {
  test('a device can be revoked', async () => {
    await runWithUnwritableFiles(revokeEmployeeDevice);
    expect(await fixture.checkAccess(fixture.employee)).toBe('accessRevoked');
  });

  test('a user can be deactivated', async () => {
    const { server, master, employee } = fixture;
    await runWithUnwritableFiles(() =>
      deactivateUser(server.context, master.principal, employee.user.id),
    );
    expect(await fixture.checkAccess(employee)).toBe('accessRevoked');
  });

  test('a password can be changed', async () => {
    const { user, headers } = fixture.employee;
    const body = { currentPassword: TEST_PASSWORD, newPassword: 'another password' };
    await runWithUnwritableFiles(() => fixture.postJson('/auth/change-password', body, headers));
    expect(await fixture.logIn(user.email, body.newPassword)).toMatchObject({ status: 200 });
  });

  test('/health reports it', async () => {
    const response = await runWithUnwritableFiles(() => fixture.server.app.inject('/health'));
    expect([response.statusCode, response.json().code]).toEqual([503, 'filesUnwritable']);
  });
});

test('a restart writes the file of a revocation that lacks it', async () => {
  await runWithUnwritableFiles(revokeEmployeeDevice);

  await fixture.server.restart();

  const names = await readdir(join(fixture.server.context.filesDirectory, 'revocations'));
  expect(names).toContainEqual(expect.stringContaining(fixture.employee.device.id));
});
