import type { AccountUser } from '../../src/domain/account/account';
import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { TEST_PASSWORD } from '../../test/support/testAccounts';
import { ATTEMPT_LIMITS } from '../auth/rateLimit';
import { changeRole, createUser, deactivateUser } from '../auth/users';
import { createOfficeKey, MAX_OFFICE_KEYS } from './officeKeys';

const { fixture, officeKey, callOfficeApi, createOtherDistrict } = setUpOfficeFixture();

function sendRequest(method: 'GET' | 'POST' | 'DELETE', url: string, { headers } = fixture.master) {
  const payload = method === 'POST' ? { name: ' Laptop ' } : undefined;
  return fixture.server.app.inject({ method, url, headers, payload });
}

async function getApiStatus(secret = officeKey.secret) {
  return (await callOfficeApi('GET', '/employees', undefined, secret)).statusCode;
}

test('a new key opens the API', async () => {
  const key = (await sendRequest('POST', '/office-keys')).json();
  expect(key.name).toBe('Laptop');
  expect(await getApiStatus(key.secret)).toBe(200);
});

test('the secret is neither stored nor listed', async () => {
  const { rows } = await fixture.server.context.pool.query('select * from "officeKey"');
  const { body } = await sendRequest('GET', '/office-keys');
  expect(body).toContain(officeKey.id);
  expect(body + JSON.stringify(rows)).not.toContain(officeKey.secret.slice(-20));
});

test('the list tells when a key was last used', async () => {
  await getApiStatus();
  expect((await sendRequest('GET', '/office-keys')).json()).toMatchObject([
    { lastUsedAt: expect.any(String) },
  ]);
});

test('a revoked key is refused', async () => {
  await sendRequest('DELETE', `/office-keys/${officeKey.id}`);
  expect(await getApiStatus()).toBe(401);
});

test("another district's master cannot revoke the key", async () => {
  const { master } = await createOtherDistrict();
  await sendRequest('DELETE', `/office-keys/${officeKey.id}`, master);
  expect(await getApiStatus()).toBe(200);
});

test.each(['GET', 'POST', 'DELETE'] as const)('an employee cannot %s keys', async (method) => {
  const url = method === 'DELETE' ? `/office-keys/${officeKey.id}` : '/office-keys';
  expect((await sendRequest(method, url, fixture.employee)).statusCode).toBe(403);
});

test('keys and access tokens are not interchangeable', async () => {
  const headers = { authorization: `Bearer ${officeKey.secret}` };
  expect((await fixture.server.app.inject({ url: '/sync/pull', headers })).statusCode).toBe(401);
  expect(await getApiStatus(fixture.master.accessToken)).toBe(401);
});

test('the number of keys is limited', async () => {
  for (let keyCount = 1; keyCount < MAX_OFFICE_KEYS; keyCount++) {
    await createOfficeKey(fixture.server.context, fixture.master.principal, 'PC');
  }
  expect((await sendRequest('POST', '/office-keys')).json().code).toBe('tooManyOfficeKeys');
});

test('the rate limit applies to each key on its own', async () => {
  await getApiStatus();
  await fixture.server.context.db
    .updateTable('rateLimit')
    .set({ attemptCount: ATTEMPT_LIMITS.officeRequest.perAccount })
    .where('attemptCount', '>', 0)
    .execute();
  const response = await callOfficeApi('GET', '/employees');
  expect(response.statusCode).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  expect(await getApiStatus((await sendRequest('POST', '/office-keys')).json().secret)).toBe(200);
});

describe.each([
  [
    'deactivated',
    ({ id }: AccountUser) => deactivateUser(fixture.server.context, fixture.master.principal, id),
  ],
  ['demoted', (user: AccountUser) => changeRole(fixture.server.context, user, 'employee')],
])('when a second master is %s', (_name, endRights) => {
  let secondMaster: AccountUser;

  beforeEach(async () => {
    secondMaster = await createUser(fixture.server.context, fixture.districtId, {
      name: 'Sven Stellvertreter',
      email: `${fixture.districtId}@example.com`,
      role: 'master',
      password: TEST_PASSWORD,
    });
  });

  test('their key is refused', async () => {
    const creator = { districtId: fixture.districtId, userId: secondMaster.id };
    const { secret } = await createOfficeKey(fixture.server.context, creator, 'PC');
    await endRights(secondMaster);
    expect(await getApiStatus(secret)).toBe(401);
  });

  test("the first master's key holds", async () => {
    await endRights(secondMaster);
    expect(await getApiStatus()).toBe(200);
  });

  test('a key of an unknown creator is refused', async () => {
    const { db } = fixture.server.context;
    await db
      .updateTable('officeKey')
      .set({ userId: null })
      .where('id', '=', officeKey.id)
      .execute();
    await endRights(secondMaster);
    expect(await getApiStatus()).toBe(401);
  });
});
