import type { TeamMember } from '../../src/domain/district/team';
import { setUpAuthFixture } from '../../test/support/authFixture';
import { insertServerRecords } from '../../test/support/syncRequests';
import {
  createTestDistrict,
  createTestEmail,
  extractAccountCode,
  TEST_PASSWORD,
  type TestAccount,
} from '../../test/support/testAccounts';
import { buildTestHouse } from '../../test/support/testRecords';
import { INVITATION_LIFETIME_DAYS } from '../auth/accountCodes';

const DAY_MS = 24 * 60 * 60_000;

const fixture = setUpAuthFixture();

function requestMembers({ headers }: Pick<TestAccount, 'headers'>) {
  return fixture.server.app.inject({ url: '/team/members', headers });
}

async function findMember(email: string): Promise<TeamMember | undefined> {
  const members = (await requestMembers(fixture.master)).json<TeamMember[]>();
  return members.find((member) => member.email === email);
}

function postAs({ headers }: TestAccount, url: string, body = {}) {
  return fixture.postJson(url, body, headers);
}

function sendInvitation(email: string, overrides = {}, account = fixture.master) {
  const invitation = {
    email,
    name: 'Nora Neu',
    role: 'employee',
    serverUrl: 'kehrtag.example.com',
  };
  return postAs(account, '/team/invitations', { ...invitation, ...overrides });
}

async function redeemInvitation(email: string) {
  const code = extractAccountCode(await fixture.smtp.takeMessage(email));
  return fixture.postJson('/auth/redeem-code', { email, code, password: TEST_PASSWORD });
}

const ACTION_URLS = {
  deactivate: ({ user }: TestAccount) => `/team/members/${user.id}/deactivate`,
  reactivate: ({ user }: TestAccount) => `/team/members/${user.id}/reactivate`,
  withdraw: ({ user }: TestAccount) => `/team/members/${user.id}/withdraw-invitation`,
  revoke: ({ device }: TestAccount) => `/team/devices/${device.id}/revoke`,
};

describe('invitations', () => {
  it('lists a member as invited until the code is redeemed', async () => {
    const email = createTestEmail();
    await sendInvitation(email);
    expect(await findMember(email)).toMatchObject({ status: 'invited', devices: [] });

    await redeemInvitation(email);
    expect(await findMember(email)).toMatchObject({ status: 'active', invitationExpiresAt: null });
  });

  it('requires a new invitation once the code has expired', async () => {
    const email = createTestEmail();
    await sendInvitation(email);

    fixture.advanceClock(INVITATION_LIFETIME_DAYS * DAY_MS);
    const { accessToken } = await fixture.refreshTokens(fixture.master);
    fixture.master.headers.authorization = `Bearer ${accessToken}`;

    expect(await findMember(email)).toMatchObject({ status: 'invitationRequired' });
  });

  it('requires a new invitation if the SMTP server refused the e-mail', async () => {
    const email = createTestEmail();
    fixture.smtp.refusals.set(email, 550);

    expect(await sendInvitation(email)).toMatchObject({ code: 'invitationNotSent' });
    expect(await findMember(email)).toMatchObject({ status: 'invitationRequired' });
  });

  it('sends a new code for the same user when repeated', async () => {
    const email = createTestEmail();
    const { id } = await sendInvitation(email);
    await fixture.smtp.takeMessage(email);

    await sendInvitation(email.toUpperCase());

    expect(await redeemInvitation(email)).toMatchObject({ status: 200, user: { id } });
  });

  it('refuses a second name for an invited address, and keeps the first', async () => {
    const email = createTestEmail();
    await sendInvitation(email);

    expect(await sendInvitation(email, { name: 'Otto Anders' })).toMatchObject({
      status: 409,
      code: 'alreadyInvited',
      params: { name: 'Nora Neu' },
    });
    expect(await findMember(email)).toMatchObject({ name: 'Nora Neu' });
  });

  it('lets a member whose domain has umlauts sign in', async () => {
    const email = 'nora@müller-bau.example';
    await sendInvitation(email);
    await redeemInvitation(email);

    expect(await fixture.logIn(email, TEST_PASSWORD)).toMatchObject({ status: 200 });
  });

  it('names the server URL in the e-mail', async () => {
    const email = createTestEmail();
    await sendInvitation(email, { language: 'en' });

    const { text } = await fixture.smtp.takeMessage(email);
    expect(text).toContain('Server address: https://kehrtag.example.com\n');
  });

  it.each([
    [{ email: 'no address' }, 'invalidRequest'],
    [{ email: 'foo@bar' }, 'invalidRequest'],
    [{ email: undefined }, 'invalidRequest'],
    [{ name: ' ' }, 'invalidRequest'],
    [{ role: 'operator' }, 'invalidRequest'],
    [{ language: 'fr' }, 'invalidRequest'],
    [{ serverUrl: 'not a URL' }, 'invalidServerAddress'],
  ])('rejects %j', async (overrides, code) => {
    expect(await sendInvitation(createTestEmail(), overrides)).toMatchObject({ status: 400, code });
  });
});

describe('withdrawing an invitation', () => {
  let email: string;
  let userId: string;

  function withdrawInvitation(id = userId) {
    return postAs(fixture.master, `/team/members/${id}/withdraw-invitation`);
  }

  beforeEach(async () => {
    email = createTestEmail();
    userId = (await sendInvitation(email)).id;
  });

  it('removes the member from the team', async () => {
    await withdrawInvitation();
    expect(await findMember(email)).toBeUndefined();
  });

  it('invalidates the code', async () => {
    await withdrawInvitation();
    expect(await redeemInvitation(email)).toMatchObject({ code: 'invalidCode' });
  });

  it('frees the address for another name', async () => {
    await withdrawInvitation();
    expect(await sendInvitation(email, { name: 'Otto Anders' })).toMatchObject({ status: 201 });
  });

  it('is refused while the member has a property', async () => {
    const { server, master } = fixture;
    const { property } = buildTestHouse(userId);
    await insertServerRecords(server, master.user.districtId, { property: [property] });

    expect(await withdrawInvitation()).toMatchObject({ status: 409, code: 'memberHasWork' });
    expect(await findMember(email)).toMatchObject({ status: 'invited' });
  });

  it('is refused for a member who has signed in', async () => {
    const { employee } = fixture;
    expect(await withdrawInvitation(employee.user.id)).toMatchObject({
      code: 'invitationRedeemed',
    });
    expect(await fixture.checkAccess(employee)).toBe('valid');
  });
});

describe('members and devices', () => {
  it("reports a device's last sync", async () => {
    const { server, employee } = fixture;
    await server.app.inject({ url: '/sync/pull', headers: employee.headers });

    expect((await findMember(employee.user.email))?.devices).toMatchObject([
      { id: employee.device.id, lastSyncedAt: expect.any(String), revokedAt: null },
    ]);
  });

  it('locks out a deactivated member', async () => {
    const { master, employee } = fixture;
    await postAs(master, ACTION_URLS.deactivate(employee));

    expect(await fixture.checkAccess(employee)).toBe('accessRevoked');
    expect(await findMember(employee.user.email)).toMatchObject({ status: 'deactivated' });
  });

  it('lets a reactivated member sign in', async () => {
    const { master, employee } = fixture;
    await postAs(master, ACTION_URLS.deactivate(employee));
    await postAs(master, ACTION_URLS.reactivate(employee));

    expect(await fixture.logIn(employee.user.email, TEST_PASSWORD)).toMatchObject({ status: 200 });
  });

  it("revokes one device and leaves the member's other device signed in", async () => {
    const { master, employee } = fixture;
    const otherDevice = await fixture.logIn(employee.user.email, TEST_PASSWORD);

    await postAs(master, ACTION_URLS.revoke(employee));

    expect(await fixture.checkAccess(employee)).toBe('accessRevoked');
    expect(await fixture.checkAccess(otherDevice)).toBe('valid');
  });

  it.each(['/team/devices/1/revoke', '/team/members/%00/deactivate'])(
    'rejects the malformed id in %s',
    async (url) => {
      expect(await postAs(fixture.master, url)).toMatchObject({ status: 400 });
    },
  );
});

describe('access', () => {
  it('refuses an employee the member list', async () => {
    expect((await requestMembers(fixture.employee)).statusCode).toBe(403);
  });

  it("refuses an employee's invitation", async () => {
    const response = await sendInvitation(createTestEmail(), {}, fixture.employee);
    expect(response).toMatchObject({ status: 403 });
  });

  it.each(Object.entries(ACTION_URLS))('refuses an employee to %s', async (_action, getUrl) => {
    const { employee, colleague } = fixture;
    expect(await postAs(employee, getUrl(colleague))).toMatchObject({ status: 403 });
    expect(await fixture.checkAccess(colleague)).toBe('valid');
  });

  it.each(Object.entries(ACTION_URLS))(
    "refuses another district's master to %s",
    async (_action, getUrl) => {
      const { master } = await createTestDistrict(fixture.server);
      expect(await postAs(master, getUrl(fixture.employee))).toMatchObject({ status: 404 });
      expect(await fixture.checkAccess(fixture.employee)).toBe('valid');
    },
  );

  it("lists only the members of the master's own district", async () => {
    const { master, employee, colleague } = await createTestDistrict(fixture.server);

    const members = (await requestMembers(master)).json<TeamMember[]>();

    expect(members.map(({ id }) => id)).toEqual(
      [colleague, employee, master].map(({ user }) => user.id),
    );
  });
});
