import {
  createDocumentFixture,
  ITEMS,
  SIGNATURE,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { listPropertyRecords } from '../../database/queries/records';
import { addDays, toTimestamp } from '../../domain/dates/calendarDate';
import { writeDocuments, type DocumentTransaction } from '../documents/documentTransaction';
import { savePriceItem, updateFirm } from '../firm/firmSettings';
import { cancelInvoice, correctInvoice } from './cancelInvoice';
import { printInvoiceDraft, saveInvoiceDraft } from './invoiceDrafts';
import { issueInvoice } from './issueInvoice';
import { proposeInvoice } from './proposeInvoice';

let fixture: DocumentFixture;
beforeEach(async () => {
  fixture = await createDocumentFixture();
});

const runTransaction = <Result>(work: (transaction: DocumentTransaction) => Promise<Result>) =>
  writeDocuments(fixture.session, work);
const listInvoices = () =>
  listPropertyRecords(fixture.session.store.db, 'invoice', fixture.propertyId);
const readPage = async (id: string) => String(await fixture.readPdfBytes('invoice', id));

async function storeDraft() {
  const draft = await fixture.buildDraft();
  return runTransaction((transaction) => saveInvoiceDraft(transaction, draft));
}

describe('a draft', () => {
  test("is prefilled with the prices of the appointment's tasks", async () => {
    const { session, origin } = fixture;
    await savePriceItem(session, undefined, { text: 'Kehren', price: '28.50', task: 'sweep' });
    await savePriceItem(session, undefined, {
      text: 'Messen',
      price: '36.50',
      task: 'measurement',
    });
    const { id: appointmentId } = await fixture.addRecord('appointment', {
      userId: 'U12',
      start: toTimestamp(origin.today, '08:00'),
      end: toTimestamp(origin.today, '09:00'),
      tasks: ['sweep', 'Free text'],
    });
    const { items } = await proposeInvoice(session.store.db, { ...origin, appointmentId });
    expect(items).toEqual([{ text: 'Kehren', qty: '1', unitPrice: '28.50', task: 'sweep' }]);
  });

  test('is printed with a draft mark', async () => {
    const renderPdf = jest.spyOn(fixture.session.platform.printer, 'renderPdf');
    await printInvoiceDraft(fixture.session, await fixture.buildDraft());
    expect(renderPdf.mock.calls[0][0]).toContain('<div class="watermark">Entwurf</div>');
  });

  test('is replaced by a new record when it is issued', async () => {
    const draft = await storeDraft();
    await runTransaction((transaction) => issueInvoice(transaction, draft, null));
    expect(await listInvoices()).toMatchObject([
      { id: expect.not.stringMatching(draft.id), status: 'issued', total: '28.56' },
    ]);
  });

  test.each([
    ['firmDetailsMissing', { taxNumber: null }, {}],
    ['firmDetailsMissing', { iban: null }, { paidCash: false }],
    ['recipientIncomplete', {}, { recipient: null }],
    ['invoiceItemsMissing', {}, { items: [] }],
  ])(
    'is refused with %s for the firm %j and the draft %j',
    async (code, firmChanges, draftChanges) => {
      await updateFirm(fixture.session, firmChanges);
      await expect(fixture.issueSignedInvoice(draftChanges)).rejects.toMatchObject({ code });
    },
  );
});

describe('invoice numbers', () => {
  test('run without gaps for concurrent invoices, whatever drafts exist', async () => {
    await storeDraft();
    const invoices = await Promise.all([
      fixture.issueSignedInvoice(),
      fixture.issueSignedInvoice(),
    ]);
    expect(invoices.map(({ number }) => number).sort()).toEqual(['U12-2-00001', 'U12-2-00002']);
  });

  test('are not used up by a transaction that fails', async () => {
    const draft = await fixture.buildDraft();
    await runTransaction(async (transaction) => {
      await issueInvoice(transaction, draft, null);
      throw new Error('Disk full');
    }).catch(() => null);
    expect((await fixture.issueSignedInvoice()).number).toBe('U12-2-00001');
  });

  test.each(['invoice', 'localValue'] as const)(
    'continue after the table %s was emptied',
    async (table) => {
      await readPage((await fixture.issueSignedInvoice()).id);
      await fixture.session.store.db.deleteFrom(table).execute();
      expect((await fixture.issueSignedInvoice()).number).toBe('U12-2-00002');
    },
  );
});

describe('an issued invoice', () => {
  test('shows what UStG § 14(4) requires, and the signature', async () => {
    const page = await readPage(
      (await fixture.issueSignedInvoice({ serviceDate: '2026-03-02' })).id,
    );
    const expectedTexts = [
      'Handwerkerhof 4',
      '50/123/45678',
      'Erika Müller',
      'Lindenstraße 2',
      'U12-2-00001',
      '02.03.2026',
      'Anfahrt',
      '24,00',
      '19\u00a0%',
      '4,56',
      '28,56',
      'zwei Jahre',
      SIGNATURE.svgPath,
    ];
    expect(expectedTexts.filter((text) => !page.includes(text))).toEqual([]);
  });

  test("is due after the firm's payment term if it is paid by transfer", async () => {
    const invoice = await fixture.issueSignedInvoice({ paidCash: false });
    expect(invoice).toMatchObject({
      paidOn: null,
      dueOn: addDays(invoice.issuedOn!, 14),
    });
  });

  test.each([
    [false, true],
    [true, false],
  ])('with paidCash %s has a payment code: %s', async (paidCash, expected) => {
    const page = await readPage((await fixture.issueSignedInvoice({ paidCash })).id);
    expect(page.includes('class="qr"')).toBe(expected);
  });

  test('of a small business names the exemption instead of VAT', async () => {
    await updateFirm(fixture.session, { smallBusiness: true });
    const invoice = await fixture.issueSignedInvoice({ taxRate: '0.19' });
    expect(invoice.total).toBe('24.00');
    expect(await readPage(invoice.id)).toContain('§ 19 UStG');
  });

  test('is written in the document language', async () => {
    await updateFirm(fixture.session, { documentLanguage: 'en' });
    expect(await readPage((await fixture.issueSignedInvoice()).id)).toContain(
      '<h1>Invoice U12-2-00001</h1>',
    );
  });

  test('cannot be edited', async () => {
    const invoice = await fixture.issueSignedInvoice();
    const edit = runTransaction((transaction) =>
      saveInvoiceDraft(transaction, { ...invoice, items: [] }),
    );
    await expect(edit).rejects.toMatchObject({ code: 'recordFinal' });
  });
});

describe('a cancellation', () => {
  let invoiceId: string;
  const cancelOriginal = () =>
    runTransaction((transaction) => cancelInvoice(transaction, invoiceId));
  beforeEach(async () => {
    invoiceId = (await fixture.issueSignedInvoice()).id;
  });

  test('has its own number and the negative total', async () => {
    expect(await cancelOriginal()).toMatchObject({ number: 'U12-2-00002', total: '-28.56' });
  });

  test('names the original', async () => {
    expect(await readPage((await cancelOriginal()).id)).toContain(
      'unsere Rechnung U12-2-00001 vom',
    );
  });

  test('reverses the VAT after the firm has become a small business', async () => {
    await updateFirm(fixture.session, { smallBusiness: true });
    expect(await readPage((await cancelOriginal()).id)).toContain('-4,56');
  });

  test('cannot be repeated', async () => {
    await cancelOriginal();
    await expect(cancelOriginal()).rejects.toMatchObject({ code: 'invoiceNotCancellable' });
  });

  test('comes with a new draft when the invoice is corrected', async () => {
    const draft = await runTransaction((transaction) => correctInvoice(transaction, invoiceId));
    expect(draft).toMatchObject({ status: 'draft', number: null, signatureId: null, items: ITEMS });
    expect(await listInvoices()).toHaveLength(3);
  });
});
