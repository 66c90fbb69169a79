import { setUpAuthFixture } from '../../test/support/authFixture';
import { createTestEmail, extractAccountCode } from '../../test/support/testAccounts';
import { INVITATION_LIFETIME_DAYS, issueAccountCode, RESET_LIFETIME_MINUTES } from './accountCodes';
import { inviteUser } from './inviteUser';
import { ATTEMPT_LIMITS } from './rateLimit';
import { deactivateUser } from './users';

const NEW_PASSWORD = 'a new long password';
const SERVER_URL = 'https://kehrtag.example.com';
const fixture = setUpAuthFixture();

function redeemCode(email: string, code: string, password = NEW_PASSWORD) {
  return fixture.postJson('/auth/redeem-code', { email, code, password });
}

function sendInvitation(email: string, inviter = fixture.master) {
  return inviteUser(
    fixture.server.context,
    inviter.principal,
    { email, name: 'Nele Neumann', role: 'employee', language: 'de', serverUrl: SERVER_URL },
    '192.0.2.1',
  );
}

async function receiveInvitation(email = createTestEmail()) {
  const user = await sendInvitation(email);
  const message = await fixture.smtp.takeMessage(email);
  return { user, email, message, code: extractAccountCode(message) };
}

describe('an invitation', () => {
  test('names the district and the server address', async () => {
    const { message } = await receiveInvitation();
    expect(message.text).toContain('Kehrbezirk Nord');
    expect(message.text).toContain(`Serveradresse: ${SERVER_URL}`);
  });

  test("signs the new user in to the master's district", async () => {
    const { email, code } = await receiveInvitation();
    expect((await redeemCode(email, code)).user).toMatchObject({
      name: 'Nele Neumann',
      role: 'employee',
      districtId: fixture.districtId,
    });
  });

  test('can be sent again after the SMTP server refused it', async () => {
    const email = createTestEmail();
    fixture.smtp.refusals.set(email, 451);
    await expect(sendInvitation(email)).rejects.toMatchObject({ code: 'invitationNotSent' });
    fixture.smtp.refusals.clear();

    const { code } = await receiveInvitation(email);
    expect((await redeemCode(email, code)).status).toBe(200);
  });

  test('is refused for an address that has an account, in any letter case', async () => {
    await expect(sendInvitation(fixture.employee.user.email.toUpperCase())).rejects.toMatchObject({
      code: 'emailTaken',
    });
  });

  test('cannot be sent by an employee', async () => {
    await expect(sendInvitation(createTestEmail(), fixture.employee)).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('is withdrawn by deactivating the user', async () => {
    const { user, email, code } = await receiveInvitation();
    await deactivateUser(fixture.server.context, fixture.master.principal, user.id);
    expect((await redeemCode(email, code)).code).toBe('invalidCode');
  });

  test('expires', async () => {
    const { email, code } = await receiveInvitation();
    fixture.advanceClock(INVITATION_LIFETIME_DAYS * 24 * 60 * 60_000);
    expect((await redeemCode(email, code)).code).toBe('invalidCode');
  });
});

describe('a reset code', () => {
  async function issueResetCode() {
    const { id, email } = fixture.employee.user;
    return { email, code: await issueAccountCode(fixture.server.context, id, 'reset') };
  }

  test('is accepted in lower case and with spaces for dashes', async () => {
    const { email, code } = await issueResetCode();
    expect((await redeemCode(email, code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  });

  test('works once, also in parallel requests', async () => {
    const { email, code } = await issueResetCode();
    const responses = await Promise.all([redeemCode(email, code), redeemCode(email, code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('does not work for another account', async () => {
    const { code } = await issueResetCode();
    expect((await redeemCode(fixture.master.user.email, code)).code).toBe('invalidCode');
  });

  test('survives an attempt with too short a password', async () => {
    const { email, code } = await issueResetCode();
    expect((await redeemCode(email, code, 'short')).status).toBe(400);
    expect((await redeemCode(email, code)).status).toBe(200);
  });

  test("signs the user's other devices out", async () => {
    const { email, code } = await issueResetCode();
    await redeemCode(email, code);
    expect(await fixture.checkAccess(fixture.employee)).toBe('invalidToken');
  });

  test('expires', async () => {
    const { email, code } = await issueResetCode();
    fixture.advanceClock(RESET_LIFETIME_MINUTES * 60_000);
    expect((await redeemCode(email, code)).code).toBe('invalidCode');
  });

  test('cannot be guessed at without limit', async () => {
    const { email, code } = await issueResetCode();
    for (let count = 0; count < ATTEMPT_LIMITS.code.perAccountAndAddress; count++) {
      await redeemCode(email, 'AAAA-AAAA-AAAA');
    }
    expect((await redeemCode(email, code)).status).toBe(429);
  });
});

describe('"forgot password"', () => {
  test('e-mails a code that sets a new password', async () => {
    const { email } = fixture.employee.user;
    await fixture.postJson('/auth/forgot-password', { email: email.toUpperCase(), language: 'en' });
    await redeemCode(email, extractAccountCode(await fixture.smtp.takeMessage(email)));

    expect((await fixture.logIn(email, NEW_PASSWORD)).status).toBe(200);
  });

  test.each(['known', 'unknown'])('accepts three requests for a %s address', async (kind) => {
    const email = kind === 'known' ? fixture.employee.user.email : createTestEmail();
    const statuses = [];
    for (let count = 0; count < 4; count++) {
      statuses.push((await fixture.postJson('/auth/forgot-password', { email })).status);
    }
    expect(statuses).toEqual([204, 204, 204, 429]);
  });
});
