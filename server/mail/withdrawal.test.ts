import { listPropertyRecords } from '../../src/database/queries/records';
import type { DocumentReference } from '../../src/domain/entities/email';
import { resolveLimits } from '../../src/domain/measurement/resolveLimits';
import { writeDocuments } from '../../src/services/documents/documentTransaction';
import { cancelInvoice } from '../../src/services/invoices/cancelInvoice';
import { withdrawEmail } from '../../src/services/mail/emailWithdrawal';
import { sendThroughServer } from '../../src/services/mail/sendDocuments';
import { addCustomer, FIRM, type DocumentFixture } from '../../test/support/documentFixture';
import {
  correctLeak,
  createCertificate,
  LEAK_RATES,
  measureLeak,
  toReference,
} from '../../test/support/letterFixture';
import { startSmtpServer, type TestSmtpServer } from '../../test/support/smtpServer';
import { createTestDistrict, createTestEmail } from '../../test/support/testAccounts';
import { createTestDevice, syncDevices, type TestDevice } from '../../test/support/testDevice';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { waitUntil } from '../../test/support/waitUntil';
import { deliverEmail } from './deliverEmail';

const BOILER = { kind: 'fireplace', fuel: 'naturalGas', nominalKw: 20 } as const;

let smtp: TestSmtpServer;
let server: TestServer;
let master: TestDevice;
let employee: TestDevice;
let customer: DocumentFixture;
let toAddress: string;
let invoice: DocumentReference;

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ mail: smtp.config });
});
beforeEach(async () => {
  const district = await createTestDistrict(server);
  master = await createTestDevice(server, district.master);
  employee = await createTestDevice(server, district.employee);
  await master.sync.syncNow();
  await master.updateRecord('district', district.districtId, FIRM);
  await syncDevices(master, employee);
  customer = await addCustomer(employee);
  toAddress = createTestEmail();
  invoice = { entity: 'invoice', recordId: (await customer.issueSignedInvoice()).id };
  await syncDevices(employee, master);
});
afterEach(() => Promise.all([master.close(), employee.close()]));
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});

const getEmail = async () =>
  (await listPropertyRecords(employee.store.db, 'email', customer.propertyId))[0];
const queueDocument = (document: DocumentReference, isConfirmed = false) =>
  sendThroughServer(employee, {
    propertyId: customer.propertyId,
    toAddress,
    documents: [document],
    isConfirmed,
  });
const cancelInvoiceOn = (device: TestDevice) =>
  writeDocuments(device, (transaction) => cancelInvoice(transaction, invoice.recordId));

/** Syncs, attempts the delivery at once, and returns what the sender and the customer then have. */
async function syncAndDeliver() {
  await syncDevices(master, employee);
  await deliverEmail(server.context, (await getEmail()).id);
  await employee.sync.syncNow();
  const { status, withdrawalReason } = await getEmail();
  const messageCount = smtp.messages.filter(({ recipients }) =>
    recipients.includes(toAddress),
  ).length;
  return { status, withdrawalReason, messageCount };
}

const describeWithdrawal = (withdrawalReason: string) => ({
  status: 'withdrawn',
  withdrawalReason,
  messageCount: 0,
});

test('an e-mail that is withdrawn offline is not sent', async () => {
  await queueDocument(invoice);
  await withdrawEmail(employee, (await getEmail()).id);
  expect(await syncAndDeliver()).toEqual(describeWithdrawal('byUser'));
});

test('an e-mail that is withdrawn while the SMTP server accepts it is reported as sent', async () => {
  const stall = smtp.stallRecipient(toAddress);
  await queueDocument(invoice);
  await employee.sync.syncNow();
  await waitUntil(async () => stall.getSessionCount() > 0);
  await withdrawEmail(employee, (await getEmail()).id);
  await employee.sync.syncNow();
  stall.resume();
  expect(await syncAndDeliver()).toEqual({
    status: 'sent',
    withdrawalReason: 'byUser',
    messageCount: 1,
  });
});

test.each([
  ['the sender', () => employee],
  ['another device', () => master],
])('an invoice that %s cancels is not sent', async (_name, getDevice) => {
  await queueDocument(invoice);
  await cancelInvoiceOn(getDevice());
  expect(await syncAndDeliver()).toEqual(describeWithdrawal('invoiceCancelled'));
});

test('a cancelled invoice is sent after confirmation', async () => {
  await cancelInvoiceOn(employee);
  await queueDocument(invoice, true);
  expect(await syncAndDeliver()).toEqual({
    status: 'sent',
    withdrawalReason: null,
    messageCount: 1,
  });
});

test('a certificate whose measurement another device has corrected is not sent', async () => {
  const boiler = await customer.addRecord('installation', BOILER);
  const { id } = await measureLeak(employee, boiler.id, LEAK_RATES.tight);
  await syncDevices(employee, master);
  await queueDocument(toReference(await createCertificate(employee, id)));
  await correctLeak(master, id, LEAK_RATES.usable);
  expect(await syncAndDeliver()).toEqual(describeWithdrawal('documentOutdated'));
});

test('a certificate whose verdict the server has tightened is not sent', async () => {
  const { id } = await customer.addRecord('measurement', {
    installationId: (await customer.addRecord('installation', BOILER)).id,
    type: 'routine',
    takenAt: new Date().toISOString(),
    values: { o2_pct: 5, co_ppm: 20, flueTemp_C: 320, ambientTemp_C: 20 },
    limits: resolveLimits({ ...BOILER, condensing: true }),
  });
  await queueDocument(toReference(await createCertificate(employee, id)));
  expect(await syncAndDeliver()).toEqual(describeWithdrawal('documentOutdated'));
});
