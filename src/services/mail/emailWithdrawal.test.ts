import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import {
  correctLeak,
  createCertificate,
  LEAK_RATES,
  measureLeak,
  toReference,
} from '../../../test/support/letterFixture';
import { waitUntil } from '../../../test/support/waitUntil';
import { listPropertyRecords } from '../../database/queries/records';
import type { DocumentReference } from '../../domain/entities/email';
import { writeDocuments } from '../documents/documentTransaction';
import { cancelInvoice } from '../invoices/cancelInvoice';
import { startStaleEmailWithdrawal, withdrawEmail } from './emailWithdrawal';
import { listFailedEmails, renewAttachments } from './failedEmails';
import { sendThroughMailApp, sendThroughServer } from './sendDocuments';

const mailComposer = {
  isAvailable: async () => true,
  composeMail: async () => 'handedOver' as const,
};

let fixture: DocumentFixture;
let measurementId: string;
let certificate: DocumentReference;
let invoice: DocumentReference;
let stopWithdrawal: () => void;

beforeEach(async () => {
  let nowMs = Date.parse('2027-03-10T10:00:00Z');
  fixture = await createDocumentFixture({
    clock: { getNow: () => new Date(nowMs++) },
    mailComposer,
  });
  stopWithdrawal = startStaleEmailWithdrawal(fixture.session);
  const boiler = await fixture.addRecord('installation', { kind: 'fireplace', fuel: 'naturalGas' });
  measurementId = (await measureLeak(fixture.session, boiler.id, LEAK_RATES.tight)).id;
  certificate = toReference(await createCertificate(fixture.session, measurementId));
  invoice = { entity: 'invoice', recordId: (await fixture.issueSignedInvoice()).id };
});
afterEach(() => {
  stopWithdrawal();
});

const buildDispatch = (documents: DocumentReference[], changes = {}) => ({
  propertyId: fixture.propertyId,
  toAddress: 'erika@example.com',
  documents,
  ...changes,
});
const queueDocuments = (documents: DocumentReference[], changes = {}) =>
  sendThroughServer(fixture.session, buildDispatch(documents, changes));
const listEmails = () => listPropertyRecords(fixture.session.store.db, 'email', fixture.propertyId);
const listFailures = () => listFailedEmails(fixture.session.store.db, 'U12', fixture.origin.today);
const waitForWithdrawal = () => waitUntil(async () => (await listEmails())[0].withdrawalReason);
const cancelTheInvoice = () =>
  writeDocuments(fixture.session, (transaction) => cancelInvoice(transaction, invoice.recordId));

test('cancelling an invoice withdraws its queued e-mail', async () => {
  await queueDocuments([invoice]);
  await cancelTheInvoice();
  expect(await waitForWithdrawal()).toBe('invoiceCancelled');
  expect(await listFailures()).toEqual([]);
});

test('a correction withdraws the queued e-mail of the certificate', async () => {
  await queueDocuments([certificate]);
  await correctLeak(fixture.session, measurementId, LEAK_RATES.usable);
  expect(await waitForWithdrawal()).toBe('documentOutdated');
});

test('what travelled with a cancelled invoice is offered for sending without it', async () => {
  await queueDocuments([invoice, certificate]);
  await cancelTheInvoice();
  await waitForWithdrawal();
  const [email] = await listFailures();
  expect(await renewAttachments(fixture.session, email)).toEqual([certificate]);
});

describe('a delivered pass that is corrected to a failure', () => {
  beforeEach(async () => {
    await sendThroughMailApp(fixture.session, buildDispatch([invoice, certificate]));
    await correctLeak(fixture.session, measurementId, LEAK_RATES.reduced);
  });

  test('is listed for its sender', async () => {
    expect(await listFailures()).toMatchObject([{ attachments: [certificate] }]);
  });

  test('is no longer listed once the new version is queued', async () => {
    const [email] = await listFailures();
    await queueDocuments(await renewAttachments(fixture.session, email));
    expect(await listFailures()).toEqual([]);
  });
});

describe('a queued document', () => {
  beforeEach(() => queueDocuments([invoice]));

  test('is not queued for the same address again without confirmation', async () => {
    await expect(
      queueDocuments([invoice], { toAddress: 'Erika@example.com' }),
    ).rejects.toMatchObject({
      code: 'emailNotConfirmed',
    });
  });

  test.each([{ isConfirmed: true }, { toAddress: 'hans@example.com' }])(
    'is queued again with %j',
    async (changes) => {
      await queueDocuments([invoice], changes);
      expect(await listEmails()).toHaveLength(2);
    },
  );

  test('is queued again after its e-mail was withdrawn', async () => {
    await withdrawEmail(fixture.session, (await listEmails())[0].id);
    await queueDocuments([invoice]);
    expect(await listEmails()).toHaveLength(2);
  });
});

test('an outdated document is not queued without confirmation', async () => {
  await correctLeak(fixture.session, measurementId, LEAK_RATES.usable);
  await expect(queueDocuments([certificate])).rejects.toMatchObject({ code: 'emailNotConfirmed' });
});
