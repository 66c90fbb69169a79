import { setUpAuthFixture } from '../../test/support/authFixture';
import { logInTestAccount, TEST_PASSWORD } from '../../test/support/testAccounts';
import { ACCESS_TOKEN_LIFETIME_MS, REFRESH_TOKEN_LIFETIME_MS } from './tokens';

const fixture = setUpAuthFixture();
const { checkAccess, refreshTokens, postJson } = fixture;

test('an access token expires', async () => {
  fixture.advanceClock(ACCESS_TOKEN_LIFETIME_MS);
  expect(await checkAccess(fixture.employee)).toBe('invalidToken');
});

test('a refresh token is not an access token', async () => {
  expect(await checkAccess({ accessToken: fixture.employee.refreshToken })).toBe('invalidToken');
});

test('tokens are stored only as hashes', async () => {
  const { accessToken, refreshToken } = fixture.employee;
  const rows = await fixture.server.context.db.selectFrom('tokenPair').selectAll().execute();

  expect(rows).not.toHaveLength(0);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
});

describe('a refresh token', () => {
  test('renews an expired access token', async () => {
    fixture.advanceClock(ACCESS_TOKEN_LIFETIME_MS);
    expect(await checkAccess(await refreshTokens(fixture.employee))).toBe('valid');
  });

  test('works again if the answer was lost', async () => {
    await refreshTokens(fixture.employee);
    expect(await checkAccess(await refreshTokens(fixture.employee))).toBe('valid');
  });

  test('keeps its first successor valid if the request is repeated', async () => {
    const firstSuccessor = await refreshTokens(fixture.employee);
    await refreshTokens(fixture.employee);
    expect((await refreshTokens(firstSuccessor)).status).toBe(200);
  });

  test('ends when its successor is used', async () => {
    await refreshTokens(await refreshTokens(fixture.employee));
    expect(await refreshTokens(fixture.employee)).toMatchObject({
      status: 401,
      code: 'invalidToken',
    });
  });

  test('expires', async () => {
    fixture.advanceClock(REFRESH_TOKEN_LIFETIME_MS);
    expect((await refreshTokens(fixture.employee)).status).toBe(401);
  });
});

describe('signing out', () => {
  test('ends both tokens of the device', async () => {
    await postJson('/auth/logout', { refreshToken: fixture.employee.refreshToken });

    expect(await checkAccess(fixture.employee)).toBe('invalidToken');
    expect((await refreshTokens(fixture.employee)).status).toBe(401);
  });

  test("leaves the user's other devices signed in", async () => {
    const tablet = await logInTestAccount(fixture.server, fixture.employee.user.email);
    await postJson('/auth/logout', { refreshToken: fixture.employee.refreshToken });
    expect(await checkAccess(tablet)).toBe('valid');
  });
});

describe('changing the password', () => {
  function changePassword(currentPassword: string, newPassword = 'a new long password') {
    return postJson(
      '/auth/change-password',
      { currentPassword, newPassword },
      fixture.employee.headers,
    );
  }

  test('replaces the old one', async () => {
    const { email } = fixture.employee.user;
    await changePassword(TEST_PASSWORD);

    expect((await fixture.logIn(email, 'a new long password')).status).toBe(200);
    expect((await fixture.logIn(email, TEST_PASSWORD)).status).toBe(401);
  });

  test('signs out every device but this one', async () => {
    const tablet = await logInTestAccount(fixture.server, fixture.employee.user.email);
    await changePassword(TEST_PASSWORD);

    expect(await checkAccess(fixture.employee)).toBe('valid');
    expect((await refreshTokens(tablet)).code).toBe('invalidToken');
  });

  test('requires the current password', async () => {
    expect(await changePassword('wrong')).toMatchObject({ status: 403, code: 'wrongPassword' });
  });

  test('refuses a short password', async () => {
    expect((await changePassword(TEST_PASSWORD, 'short')).status).toBe(400);
  });
});
