import { randomUUID } from 'node:crypto';
import { deliverEmail } from '../../server/mail/deliverEmail';
import { MAIL_CONCURRENCY } from '../../server/mail/mailContext';
import { MAILS_PER_DISTRICT_AND_HOUR } from '../../src/domain/mail/mailLimits';
import { startSmtpServer, type TestSmtpServer } from '../support/smtpServer';
import {
  buildCreate,
  findServerRecord,
  insertTestHouse,
  pushOperations,
} from '../support/syncRequests';
import { createTestDistrict, createTestEmail } from '../support/testAccounts';
import { startTestServer, type TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

let smtp: TestSmtpServer;
let server: TestServer;
let district: Awaited<ReturnType<typeof openDistrict>>;

async function openDistrict() {
  const { districtId, employee, master } = await createTestDistrict(server);
  const { email } = await insertTestHouse(server, employee);
  return {
    districtId,
    employee,
    master,
    /** Returns the ids of the queued e-mails. */
    async queueEmails(toAddress: string, count = 1) {
      const operations = Array.from({ length: count }, () =>
        buildCreate('email', { ...email, id: randomUUID(), toAddress, attachments: [] }),
      );
      await pushOperations(server, employee, operations);
      return operations.map(({ recordId }) => recordId);
    },
  };
}

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mail: smtp.config });
});
beforeEach(async () => {
  district = await openDistrict();
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

describe('while the SMTP server does not answer for one recipient', () => {
  let stall: ReturnType<TestSmtpServer['stallRecipient']>;
  let stalledAddress: string;

  beforeEach(() => {
    stalledAddress = district.employee.user.email;
    stall = smtp.stallRecipient(stalledAddress);
  });
  afterEach(() => stall.resume());

  const waitForStalledSessions = (count: number) =>
    waitUntil(async () => stall.getSessionCount() === count);

  test("another district's mail passes a backlog for that recipient", async () => {
    await district.queueEmails(stalledAddress, 3 * MAIL_CONCURRENCY.total);
    await waitForStalledSessions(MAIL_CONCURRENCY.perKey);
    const address = createTestEmail();

    await (await openDistrict()).queueEmails(address);

    expect((await smtp.takeMessage(address)).recipients).toEqual([address]);
    expect(stall.getSessionCount()).toBe(MAIL_CONCURRENCY.perKey);
  });

  test("the same district's next mail is sent", async () => {
    await district.queueEmails(stalledAddress);
    await waitForStalledSessions(1);
    const address = createTestEmail();

    await district.queueEmails(address);

    expect((await smtp.takeMessage(address)).recipients).toEqual([address]);
  });

  test("another user's reset code is sent", async () => {
    const requestCode = (email: string) =>
      server.app.inject({
        method: 'POST',
        url: '/auth/forgot-password',
        payload: { email, language: 'de' },
      });
    await requestCode(stalledAddress);
    await waitForStalledSessions(1);

    await requestCode(district.master.user.email);

    expect((await smtp.takeMessage(district.master.user.email)).text).toContain('Code:');
  });
});

describe('a refusal at RCPT TO', () => {
  async function queueRefusedEmail(reply: string) {
    const address = createTestEmail();
    smtp.refusals.set(address, reply);
    const [emailId] = await district.queueEmails(address);
    return { address, emailId };
  }

  test.each([
    '530 5.7.0 Authentication required',
    '530 Must issue a STARTTLS command first',
    '554 5.7.1 <kunde@example.com>: Recipient address rejected: Access denied',
    '553 5.7.1 <kehrtag@example.com>: Sender address rejected: not owned by user',
    '550 5.1.0 <kehrtag@example.com>: Sender address rejected: User unknown',
    '504 5.5.2 <server>: Helo command rejected: need fully-qualified hostname',
    '550 relay not permitted',
  ])('leaves the e-mail queued for "%s"', async (reply) => {
    const { emailId } = await queueRefusedEmail(reply);

    await expect(deliverEmail(server.context, emailId)).rejects.toMatchObject({ response: reply });

    expect(await findServerRecord(server, 'email', emailId)).toMatchObject({ status: 'queued' });
  });

  test.each([
    '550 5.1.1 <kunde@example.com>: Recipient address rejected: User unknown in relay recipient table',
    '552 5.2.2 Mailbox full',
    '550 <sender@example.com>: no such user',
  ])('blames the address for "%s"', async (reply) => {
    const { emailId } = await queueRefusedEmail(reply);

    await deliverEmail(server.context, emailId);

    expect(await findServerRecord(server, 'email', emailId)).toMatchObject({
      failureReason: 'recipientRejected',
    });
  });

  test('is retried until the operator has corrected the login', async () => {
    const { address, emailId } = await queueRefusedEmail('530 5.7.0 Authentication required');
    const query = `select from pgboss.job where data->>'emailId' = $1 and state = 'retry'`;
    await waitUntil(async () => (await server.context.pool.query(query, [emailId])).rowCount);

    smtp.refusals.delete(address);

    expect((await smtp.takeMessage(address)).messageId).toBe(`<${emailId}@kehrtag>`);
  });
});

test('concurrent sendings stop at the hourly limit', async () => {
  const rows = Array.from({ length: MAILS_PER_DISTRICT_AND_HOUR - 1 }, () => ({
    emailId: randomUUID(),
    districtId: district.districtId,
    acceptedAt: new Date(),
  }));
  await server.context.db.insertInto('acceptedMail').values(rows).execute();
  const address = createTestEmail();

  const emailIds = await district.queueEmails(address, 4);
  await Promise.all(emailIds.map((emailId) => deliverEmail(server.context, emailId)));

  expect(smtp.messages.filter(({ recipients }) => recipients.includes(address))).toHaveLength(1);
});
