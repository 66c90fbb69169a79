import { randomUUID } from 'node:crypto';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { MAILS_PER_DISTRICT_AND_HOUR } from '../../src/domain/mail/mailLimits';
import { startDocumentTasks } from '../../src/services/documents/documentTasks';
import { createSignature, writeDocuments } from '../../src/services/documents/documentTransaction';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { storeReport } from '../../src/services/documents/storeReport';
import { issueInvoice } from '../../src/services/invoices/issueInvoice';
import { canServerSendMail } from '../../src/services/mail/mailServerStatus';
import { queueDocumentEmail } from '../../src/services/mail/queueEmail';
import {
  addCustomer,
  FIRM,
  SIGNATURE,
  type DocumentFixture,
} from '../../test/support/documentFixture';
import { startSmtpServer, type TestSmtpServer } from '../../test/support/smtpServer';
import {
  buildCreate,
  buildUpdate,
  findServerRecord,
  pushOperation,
  pushOperations,
} from '../../test/support/syncRequests';
import {
  createTestDistrict,
  createTestEmail,
  type TestDistrict,
} from '../../test/support/testAccounts';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { deliverEmail } from './deliverEmail';
import { createMailListener } from './mailQueue';

let smtp: TestSmtpServer;
let server: TestServer;
let district: TestDistrict;
let device: TestDevice;
let customer: DocumentFixture;
let toAddress: string;

async function openDistrict() {
  district = await createTestDistrict(server);
  await pushOperation(server, district.master, buildUpdate('district', district.districtId, FIRM));
  device = await createTestDevice(server, district.employee);
  await device.sync.syncNow();
  customer = await addCustomer(device);
  await device.sync.syncNow();
}

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mail: smtp.config });
});
beforeEach(async () => {
  toAddress = createTestEmail();
  await openDistrict();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await device.close();
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const listMessages = () => smtp.messages.filter(({ recipients }) => recipients.includes(toAddress));
const attachInvoice = (recordId: string) => ({
  attachments: [{ entity: 'invoice', recordId, fileName: 'Rechnung.pdf' }],
});

function buildEmail(changes: object = {}) {
  const { propertyId } = customer;
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    propertyId,
    userId: device.user.id,
    toAddress,
    subject: 'Termin',
    body: 'Text',
    createdAt,
    ...changes,
  };
}

/** Pushes an e-mail and attempts its delivery at once, beside the worker. */
async function pushAndDeliverEmail(changes: object = {}) {
  const email = buildEmail(changes);
  await pushOperation(server, district.employee, buildCreate('email', email));
  const result = await deliverEmail(server.context, email.id);
  return { result, email: (await findServerRecord(server, 'email', email.id))! };
}

async function syncPdfs() {
  await renderPendingPdfs(device);
  await device.sync.syncNow();
}

async function syncSignedInvoice(fixture = customer) {
  const { id } = await fixture.issueSignedInvoice();
  await syncPdfs();
  return id;
}

function waitForFailureReason(emailId: string) {
  return waitUntil(async () => (await findServerRecord(server, 'email', emailId))!.failureReason);
}

async function countJobs(emailId: string) {
  const query = `select from pgboss.job where data->>'emailId' = $1`;
  return (await server.context.pool.query(query, [emailId])).rowCount;
}

test('one transaction and one signature yield one mail with the invoice and the report', async () => {
  const { propertyId } = customer;
  const draft = await customer.buildDraft();
  await writeDocuments(device, async (transaction) => {
    const { id: signatureId } = await createSignature(transaction, propertyId, SIGNATURE);
    const visit = await transaction.writer.createRecord('visit', {
      propertyId,
      signatureId,
      userId: device.user.id,
      finishedAt: transaction.timestamp,
      outcome: 'done',
    });
    const invoice = await issueInvoice(transaction, draft, signatureId);
    const report = await storeReport(transaction, { type: 'visitReport', visitId: visit.id });
    const documents = [
      { entity: 'invoice', recordId: invoice.id },
      { entity: 'document', recordId: report.id },
    ] as const;
    await queueDocumentEmail(transaction, { propertyId, toAddress, documents });
  });
  await syncPdfs();
  const { attachments } = await smtp.takeMessage(toAddress);
  const signedFiles = attachments.filter(({ content }) => content.includes(SIGNATURE.svgPath));
  expect(signedFiles.map(({ filename }) => filename)).toEqual([
    `Rechnung-${device.user.id}-1-00001.pdf`,
    'Arbeitsnachweis.pdf',
  ]);
});

test("a mail comes from the firm's name and is answered to its address", async () => {
  await pushAndDeliverEmail();
  expect(listMessages()).toMatchObject([
    { from: { value: [{ name: FIRM.firmName }] }, replyTo: { text: FIRM.email } },
  ]);
});

test('marks the e-mail and its invoice as sent', async () => {
  const invoiceId = await syncSignedInvoice();
  const { email } = await pushAndDeliverEmail(attachInvoice(invoiceId));
  await device.sync.syncNow();
  expect(await device.findRecord('email', email.id)).toMatchObject({ status: 'sent' });
  expect(await device.findRecord('invoice', invoiceId)).toMatchObject({ status: 'sent' });
});

test('waits for a PDF and sends when it arrives', async () => {
  const renderPdf = jest.spyOn(device.platform.printer, 'renderPdf').mockRejectedValue('crash');
  const { result, email } = await pushAndDeliverEmail(attachInvoice(await syncSignedInvoice()));
  expect(result).toEqual({ outcome: 'waiting' });
  // The second job is the deadline, which shows that the worker has finished the first.
  await waitUntil(async () => (await countJobs(email.id)) === 2);
  renderPdf.mockRestore();
  await syncPdfs();
  expect((await smtp.takeMessage(toAddress)).attachments).toHaveLength(1);
});

test('sends once for a repeated push and concurrent jobs', async () => {
  const operation = buildCreate('email', buildEmail());
  await pushOperation(server, district.employee, operation);
  await pushOperations(server, district.employee, [operation, { ...operation, id: randomUUID() }]);
  await Promise.all([1, 2, 3].map(() => deliverEmail(server.context, operation.recordId)));
  expect(listMessages()).toHaveLength(1);
});

test('leaves no job behind when the write rolls back', async () => {
  const email = buildEmail();
  const { context } = server;
  const after = { ...email, channel: 'server', status: 'queued' } as EntityRecord<'email'>;
  const write = context.db.transaction().execute(async (db) => {
    const event = {
      db,
      now: context.getNow(),
      districtId: district.districtId,
      author: { kind: 'server' },
    } as const;
    await createMailListener(context.jobs).onRecordsWritten!.email!(event, [
      { before: null, after },
    ]);
    throw new Error('Rolled back');
  });
  await expect(write).rejects.toThrow('Rolled back');
  expect(await countJobs(email.id)).toBe(0);
});

test('queues no job for a message that went to the mail app', async () => {
  const email = buildEmail({ channel: 'mailApp' });
  const { status } = await pushOperation(server, district.employee, buildCreate('email', email));
  expect([status, await countJobs(email.id)]).toEqual(['applied', 0]);
});

test('delivers to a domain with umlauts, in its ASCII form', async () => {
  toAddress = 'info@müller-bau.example';
  await pushAndDeliverEmail();
  // smtp-server decodes the envelope's domain, but not the header's.
  const { headerLines } = await smtp.takeMessage(toAddress);
  expect(headerLines).toContainEqual({ key: 'to', line: 'To: info@xn--mller-bau-q9a.example' });
});

test('retries after a temporary refusal', async () => {
  const logWarning = jest.spyOn(server.context.log, 'warn');
  smtp.refusals.set(toAddress, 451);
  await pushOperation(server, district.employee, buildCreate('email', buildEmail()));
  await waitUntil(async () => logWarning.mock.calls.length > 0);
  smtp.refusals.delete(toAddress);
  expect((await smtp.takeMessage(toAddress)).subject).toBe('Termin');
});

test('fails when its last retry is refused', async () => {
  smtp.refusals.set(toAddress, 451);
  const email = buildEmail();
  await pushOperation(server, district.employee, buildCreate('email', email));
  await server.context.jobs.send('send-email', { emailId: email.id }, { retryLimit: 0 });
  expect(await waitForFailureReason(email.id)).toBe('smtpUnavailable');
});

test('fails when its PDF is still missing at the deadline', async () => {
  jest.spyOn(device.platform.printer, 'renderPdf').mockRejectedValue('crash');
  const { email } = await pushAndDeliverEmail(attachInvoice(await syncSignedInvoice()));
  await server.context.jobs.send('send-email', { emailId: email.id, isDeadline: true });
  expect(await waitForFailureReason(email.id)).toBe('attachmentMissing');
});

test('fails with the reason after a permanent refusal', async () => {
  smtp.refusals.set(toAddress, 550);
  expect((await pushAndDeliverEmail()).email).toMatchObject({
    status: 'failed',
    failureReason: 'recipientRejected',
  });
});

test("refuses another property's document", async () => {
  const invoiceId = await syncSignedInvoice(await addCustomer(device));
  expect((await pushAndDeliverEmail(attachInvoice(invoiceId))).email.failureReason).toBe(
    'attachmentRefused',
  );
});

test("refuses another district's document", async () => {
  const invoiceId = await syncSignedInvoice();
  await device.close();
  await openDistrict();
  expect((await pushAndDeliverEmail(attachInvoice(invoiceId))).email.failureReason).toBe(
    'attachmentRefused',
  );
});

test('a line break in the subject adds no header', async () => {
  await pushAndDeliverEmail({ subject: 'Termin\r\nCc: other@example.com' });
  expect(listMessages().map(({ subject, cc }) => [subject, cc])).toEqual([
    ['Termin Cc: other@example.com', undefined],
  ]);
});

test('sends the 25 notices of a street', async () => {
  const operations = Array.from({ length: 25 }, () => buildCreate('email', buildEmail()));
  await pushOperations(server, district.employee, operations);
  await waitUntil(async () => listMessages().length >= 25);
  expect(new Set(listMessages().map(({ messageId }) => messageId)).size).toBe(25);
});

test('holds a mail beyond the hourly limit until the hour has passed', async () => {
  const acceptedAt = new Date(Date.now() - 3_598_000);
  const rows = Array.from({ length: MAILS_PER_DISTRICT_AND_HOUR }, () => ({
    emailId: randomUUID(),
    districtId: district.districtId,
    acceptedAt,
  }));
  await server.context.db.insertInto('acceptedMail').values(rows).execute();
  await pushOperation(server, district.employee, buildCreate('email', buildEmail()));
  await smtp.takeMessage(toAddress);
  expect(Date.now() - acceptedAt.getTime()).toBeGreaterThanOrEqual(3_600_000);
});

describe('without SMTP', () => {
  beforeEach(() => {
    jest.replaceProperty(server.context.mailer, 'isConfigured', false);
  });

  test('an e-mail fails with that reason', async () => {
    expect((await pushAndDeliverEmail()).email.failureReason).toBe('smtpNotConfigured');
  });

  test('the device learns it after a sync', async () => {
    const stopTasks = startDocumentTasks(device);
    await device.sync.syncNow();
    await expect(waitUntil(async () => !(await canServerSendMail(device.store.db)))).resolves.toBe(
      true,
    );
    stopTasks();
  });
});

test('a mail that is repeated because its acceptance was not recorded keeps its Message-ID', async () => {
  const { mailer } = server.context;
  const { sendMail } = mailer;
  jest.spyOn(mailer, 'sendMail').mockImplementationOnce(async (message) => {
    await sendMail(message);
    throw new Error('Interrupted before the commit');
  });
  await pushOperation(server, district.employee, buildCreate('email', buildEmail()));
  const { messageId } = await smtp.takeMessage(toAddress);
  expect(await smtp.takeMessage(toAddress)).toMatchObject({ messageId });
});
