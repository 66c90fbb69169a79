import {
  addCustomer,
  createDocumentFixture,
  type DocumentFixture,
} from '../../../test/support/documentFixture';
import { summarizeUnpaid } from '../../database/queries/invoices';
import { listCashDays } from '../../database/queries/payments';
import { cancelInvoice } from '../invoices/cancelInvoice';
import { saveInvoiceDraft } from '../invoices/invoiceDrafts';
import { recordPayment } from '../payments/payments';
import { searchDocuments, type DocumentSearch } from './documentList';
import { writeDocuments } from './documentTransaction';

let fixture: DocumentFixture;

// Lindenstraße 2 has 1 (cash), 2 (unpaid), 3 (paid), 4 (cancelled by 5), a draft and a form.
// Lindenstraße 14 has 6 (cash).
beforeAll(async () => {
  let nowMs = new Date(2027, 0, 8, 9).getTime();
  fixture = await createDocumentFixture({ clock: { getNow: () => new Date((nowMs += 1000)) } });
  const { session } = fixture;
  await fixture.issueSignedInvoice();
  await fixture.issueSignedInvoice({ paidCash: false });
  const paid = await fixture.issueSignedInvoice({ paidCash: false });
  await recordPayment(session, paid.id, {
    amount: paid.total,
    date: '2027-01-08',
    method: 'transfer',
  });
  const cancelled = await fixture.issueSignedInvoice({ paidCash: false });
  await writeDocuments(session, (transaction) => cancelInvoice(transaction, cancelled.id));
  const draft = await fixture.buildDraft();
  await writeDocuments(session, (transaction) => saveInvoiceDraft(transaction, draft));
  await fixture.createSignedForm('privacyReceipt');
  const neighbour = await addCustomer(session);
  await session.store.write(async (writer) => {
    await writer.updateRecord('property', neighbour.propertyId, { houseNo: '14' });
    await writer.updateRecord('contact', neighbour.contactId, { name: 'Uwe Jäger' });
  });
  await neighbour.issueSignedInvoice();
});

/** Names an issued invoice by the last digit of its number. */
async function listNames(search: Partial<DocumentSearch>) {
  const rows = await searchDocuments(fixture.session.store.db, {
    filter: 'all',
    limit: 50,
    today: '2027-03-10',
    ...search,
  });
  return rows.map((row) =>
    row.entity === 'invoice' ? (row.record.number?.slice(-1) ?? 'draft') : row.entity,
  );
}

test('lists the newest documents of all kinds up to the limit', async () => {
  expect(await listNames({ limit: 4 })).toEqual(['6', 'formDoc', 'draft', '5']);
});

test.each([
  ['unpaid', ['2']],
  ['drafts', ['draft']],
  ['forms', ['formDoc']],
] as const)('the filter %s yields %j', async (filter, expected) => {
  expect(await listNames({ filter })).toEqual(expected);
});

test.each([
  ['u12-2-00003', ['3']],
  ['Rechnung U12-2-00003', ['3']],
  ['U12-2-6', ['6']],
  ['U12-2-0000', ['6', '5', '4', '3', '2', '1']],
  ['U12-2-00099', []],
  ['00003', ['3']],
  ['JAEGER', ['6']],
  ['14 lindenstr', ['6']],
  ['jäger lindenstr 2', []],
  ['datenschutz müller', ['formDoc']],
  ['storno', ['5']],
  ['Stornorechnung', ['5']],
  ['Rechnung Nr. U12-2-00003', ['3']],
  ['Gebührenrechnung', []],
  ['cancellation', []],
  ["% ' _", []],
])('the search %j yields %j', async (text, expected) => {
  expect(await listNames({ text })).toEqual(expected);
});

test('the English app finds an invoice by its printed German title', async () => {
  expect(await listNames({ text: 'Stornorechnung', language: 'en' })).toEqual(['5']);
});

describe('forms in the English app', () => {
  let formFixture: DocumentFixture;

  beforeAll(async () => {
    formFixture = await createDocumentFixture();
    await formFixture.createSignedForm('sepaMandate', { iban: 'DE89370400440532013000' });
    for (const subject of ['Schlüssel übergeben', 'Zugang zum Dach']) {
      await formFixture.createSignedForm('standardForm', { subject, statement: 'Wie besprochen' });
    }
  });

  test.each([
    ['SEPA', { template: 'sepaMandate' }],
    ['direct debit', { template: 'sepaMandate' }],
    ['uebergeben Schluessel', { fields: { subject: 'Schlüssel übergeben' } }],
  ])('the search %j yields %j', async (text, record) => {
    const search = { filter: 'all', limit: 50, today: '2027-03-10', language: 'en', text } as const;
    expect(await searchDocuments(formFixture.session.store.db, search)).toMatchObject([{ record }]);
  });
});

test('sums the unpaid invoices', async () => {
  expect(await summarizeUnpaid(fixture.session.store.db)).toEqual({
    invoiceCount: 1,
    total: '28.56',
  });
});

test("sums a day's cash by employee, without drafts", async () => {
  const { store, user } = fixture.session;
  expect(await listCashDays(store.db, user, { dayCount: 10 })).toMatchObject([
    {
      date: '2027-01-08',
      total: '57.12',
      takings: [{ userId: 'U12', userName: 'Jonas Albers', total: '57.12' }],
    },
  ]);
});

test("shows an employee no colleague's cash", async () => {
  expect(
    await listCashDays(
      fixture.session.store.db,
      { id: 'U13', role: 'employee' },
      { date: '2027-01-08' },
    ),
  ).toEqual([]);
});
