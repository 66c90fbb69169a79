import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { setUpAuthFixture } from '../../test/support/authFixture';
import { createTestEmail, TEST_PASSWORD } from '../../test/support/testAccounts';
import { writeToDistrict } from '../sync/districtWriter';
import { findAccount } from './accounts';
import { revokeDevice } from './devices';
import { resetPassword } from './passwordChange';
import { ATTEMPT_LIMITS, RATE_LIMIT_WINDOW_MS } from './rateLimit';
import { createUser } from './users';

const fixture = setUpAuthFixture();
const { logIn, postJson } = fixture;

function logInEmployee(claim = {}) {
  return logIn(fixture.employee.user.email, TEST_PASSWORD, claim);
}

test('returns the user with their assigned properties', async () => {
  const { server, districtId, employee } = fixture;
  const property = await writeToDistrict(server.context, districtId, { kind: 'server' }, (writer) =>
    writer.createRecord('property', {
      districtId,
      customerNo: '1',
      street: 'Lindenstraße',
      houseNo: '2',
      postcode: '01067',
      city: 'Dresden',
      assignedUserId: employee.user.id,
    }),
  );

  expect((await logInEmployee()).user).toEqual({
    id: expect.stringMatching(/^U\d+$/),
    email: employee.user.email,
    name: 'Emil Esser',
    role: 'employee',
    districtId,
    assignedPropertyIds: [property.id],
  });
});

test('matches the e-mail address in any letter case and with spaces around it', async () => {
  const response = await logIn(` ${fixture.employee.user.email.toUpperCase()} `, TEST_PASSWORD);
  expect(response.status).toBe(200);
});

describe('an internationalised domain', () => {
  function createEmployee(email: string) {
    const user = { email, name: 'Nora Neu', role: 'employee', password: TEST_PASSWORD } as const;
    return createUser(fixture.server.context, fixture.districtId, user);
  }

  test.each([
    ['nora@müller-bau.example', 'nora@xn--mller-bau-q9a.example'],
    ['nils@xn--mller-bau-q9a.example', 'nils@müller-bau.example'],
  ])('of the account %s matches %s', async (email, typedEmail) => {
    await createEmployee(email);
    expect((await logIn(typedEmail, TEST_PASSWORD)).user).toMatchObject({ email });
  });

  test('gets no second account in its other encoding', async () => {
    await createEmployee('nele@müller-bau.example');
    await expect(createEmployee('nele@xn--mller-bau-q9a.example')).rejects.toMatchObject({
      code: 'emailTaken',
    });
  });
});

test('matches an umlaut in a password in either Unicode form', async () => {
  const { email } = fixture.employee.user;
  await resetPassword(fixture.server.context, email, 'Glück im Schlot'.normalize('NFC'));
  expect((await logIn(email, 'Glück im Schlot'.normalize('NFD'))).status).toBe(200);
});

test('stores the password as an argon2id hash', async () => {
  const account = await findAccount(fixture.server.context.db, 'userId', fixture.employee.user.id);
  expect(account?.passwordHash).toMatch(/^\$argon2id\$/);
});

test('answers an unknown address exactly like a wrong password', async () => {
  const wrongPassword = await logIn(fixture.employee.user.email, 'wrong');

  expect(wrongPassword).toMatchObject({ status: 401, code: 'invalidCredentials' });
  expect(await logIn(createTestEmail(), 'wrong')).toEqual(wrongPassword);
});

test('spends a full password hash on an unknown address', async () => {
  const hashSpy = jest.spyOn(argon2, 'hash');
  await logIn(createTestEmail(), 'wrong');
  expect(hashSpy.mock.calls).toEqual([['wrong', fixture.server.context.passwordCost]]);
  hashSpy.mockRestore();
});

describe('the device', () => {
  test('keeps its id and number when it names itself', async () => {
    const { device } = fixture.employee;
    expect((await logInEmployee({ deviceId: device.id })).device).toEqual(device);
  });

  test('gets a number of its own in each of several parallel sign-ins', async () => {
    const logins = await Promise.all([1, 2, 3].map(() => logInEmployee()));
    expect(logins.map(({ device }) => device.number).sort()).toEqual([2, 3, 4]);
  });

  test('gets a new number if the server does not know its id', async () => {
    expect((await logInEmployee({ deviceId: randomUUID() })).device.number).toBe(2);
  });

  test("gets a new number if its id is another user's", async () => {
    expect((await logInEmployee({ deviceId: fixture.master.device.id })).device.number).toBe(2);
  });

  test('gets a new number after it was revoked', async () => {
    const deviceId = fixture.employee.device.id;
    await revokeDevice(fixture.server.context, fixture.districtId, deviceId);
    expect((await logInEmployee({ deviceId })).device.number).toBe(2);
  });
});

describe('the rate limit', () => {
  const limits = ATTEMPT_LIMITS.password;

  function sendInParallel<Result>(count: number, send: (index: number) => Promise<Result>) {
    return Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  }

  function exhaustAttempts(email = fixture.employee.user.email) {
    return sendInParallel(limits.perAccountAndAddress, () => logIn(email, 'wrong'));
  }

  function logInFrom(forwardedFor: string, password: string) {
    const payload = { email: fixture.employee.user.email, password };
    return postJson('/auth/login', payload, { 'x-forwarded-for': forwardedFor });
  }

  test('refuses even the right password, and says for how long', async () => {
    await exhaustAttempts();
    expect(await logInEmployee()).toMatchObject({
      status: 429,
      code: 'tooManyAttempts',
      retryAfter: expect.stringMatching(/^\d+$/),
    });
  });

  test('applies to an unknown address too', async () => {
    const email = createTestEmail();
    await exhaustAttempts(email);
    expect((await logIn(email, 'wrong')).status).toBe(429);
  });

  test('holds for parallel guesses', async () => {
    const responses = await sendInParallel(25, () => logIn(fixture.employee.user.email, 'wrong'));
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(
      limits.perAccountAndAddress,
    );
  });

  test('holds in a new server instance', async () => {
    await exhaustAttempts();
    await fixture.server.restart();
    expect((await logInEmployee()).status).toBe(429);
  });

  test('ends with its window', async () => {
    await exhaustAttempts();
    fixture.advanceClock(RATE_LIMIT_WINDOW_MS);
    expect((await logInEmployee()).status).toBe(200);
  });

  test('does not count successful sign-ins', async () => {
    await sendInParallel(limits.perAccountAndAddress, () => logInEmployee());
    expect((await logInEmployee()).status).toBe(200);
  });

  test('does not let one stranger lock the user out', async () => {
    await sendInParallel(limits.perAccount + 1, () => logInFrom('192.0.2.1', 'wrong'));
    expect((await logInEmployee()).status).toBe(200);
  });

  test('caps the guesses at one account from many addresses', async () => {
    await sendInParallel(limits.perAccount, (index) => logInFrom(`198.51.100.${index}`, 'wrong'));
    expect((await logInEmployee()).status).toBe(429);
  });

  test('caps the guesses at many accounts from one address', async () => {
    await sendInParallel(limits.perAddress, () => logIn(createTestEmail(), 'wrong'));
    expect((await logInEmployee()).status).toBe(429);
  });

  test('ignores addresses that the client put into X-Forwarded-For', async () => {
    await sendInParallel(limits.perAccountAndAddress, (index) =>
      logInFrom(`203.0.113.${index}, 192.0.2.2`, 'wrong'),
    );
    expect((await logInFrom('203.0.113.200, 192.0.2.2', TEST_PASSWORD)).status).toBe(429);
  });
});
