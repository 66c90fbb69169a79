import { createDocumentFixture, type DocumentFixture } from '../../../test/support/documentFixture';
import { listPropertyRecords } from '../../database/queries/records';
import type { InvoiceDraft } from '../../domain/invoices/invoiceDraft';
import { getDeliveryStatus } from '../../domain/mail/delivery';
import { sendThroughMailApp, sendThroughServer } from './sendDocuments';

const mailComposer = { isAvailable: jest.fn(), composeMail: jest.fn() };

let fixture: DocumentFixture;
beforeEach(async () => {
  mailComposer.isAvailable.mockResolvedValue(true);
  mailComposer.composeMail.mockResolvedValue('handedOver');
  fixture = await createDocumentFixture({ mailComposer });
});

async function buildDispatch(changes: Partial<InvoiceDraft> = {}) {
  const { id } = await fixture.issueSignedInvoice(changes);
  return {
    propertyId: fixture.propertyId,
    toAddress: 'erika@example.com',
    documents: [{ entity: 'invoice', recordId: id }],
  } as const;
}

test('hands the mail app the PDF under a readable name', async () => {
  await sendThroughMailApp(fixture.session, await buildDispatch());
  expect(mailComposer.composeMail.mock.lastCall[0]).toMatchObject({
    recipients: ['erika@example.com'],
    subject: 'Rechnung U12-2-00001 – Lindenstraße 2, 22359 Hamburg',
    attachmentUris: [expect.stringMatching(/Rechnung-U12-2-00001\.pdf$/)],
  });
});

test.each([
  ['handedOver', ['handedOver']],
  ['cancelled', []],
])('records the composer result %s as %j', async (result, expected) => {
  mailComposer.composeMail.mockResolvedValue(result);
  await sendThroughMailApp(fixture.session, await buildDispatch());
  const emails = await listPropertyRecords(fixture.session.store.db, 'email', fixture.propertyId);
  expect(emails.map(getDeliveryStatus)).toEqual(expected);
});

test('reports a device without a mail account', async () => {
  mailComposer.isAvailable.mockResolvedValue(false);
  await expect(sendThroughMailApp(fixture.session, await buildDispatch())).rejects.toMatchObject({
    code: 'mailAppUnavailable',
  });
});

test.each(['a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 'erika@example'])(
  'refuses the address %j',
  async (toAddress) => {
    await expect(
      sendThroughServer(fixture.session, { ...(await buildDispatch()), toAddress }),
    ).rejects.toMatchObject({ params: { field: 'toAddress' } });
  },
);

test.each([
  ['server', sendThroughServer],
  ['mail app', sendThroughMailApp],
])('sends 21 documents through the %s', async (_name, sendDocuments) => {
  const dispatch = await buildDispatch();
  await sendDocuments(fixture.session, {
    ...dispatch,
    documents: Array(21).fill(dispatch.documents[0]),
  });
  const emails = await listPropertyRecords(fixture.session.store.db, 'email', fixture.propertyId);
  expect(emails.flatMap(({ attachments }) => attachments)).toHaveLength(21);
});
