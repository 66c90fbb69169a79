import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { setUpOfficeFixture } from '../../test/support/officeFixture';
import { insertServerRecords } from '../../test/support/syncRequests';

const { fixture, issueInvoice, createOtherDistrict } = setUpOfficeFixture();

function fetchJournal(entity: string, { headers } = fixture.master) {
  return fixture.server.app.inject({
    url: `/exports/${entity}-journal?firstDate=2026-03-01&lastDate=2026-03-31`,
    headers,
  });
}

async function readRows(entity: string) {
  const options = { delimiter: ';', header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>((await fetchJournal(entity)).body, options).data;
}

// 11.90 are taken in cash, the invoice is replaced by an equal one, and 1.90 are transferred back.
beforeEach(async () => {
  const { id: invoiceId, propertyId } = await issueInvoice({ paidCash: true });
  const items = [{ text: 'Kehren', qty: '-1', unitPrice: '10.00' }];
  await issueInvoice({ number: 'U2-1-00002', cancelsInvoiceId: invoiceId, items, total: '-11.90' });
  await issueInvoice({ number: 'U2-1-00003', replacesInvoiceId: invoiceId });
  const payment = { propertyId, invoiceId, invoiceNumber: 'U2-1-00001' };
  await insertServerRecords(fixture.server, fixture.districtId, {
    payment: [
      {
        ...payment,
        id: randomUUID(),
        amount: '11.90',
        date: '2026-03-02',
        method: 'cash',
        userId: fixture.employee.user.id,
      },
      { ...payment, id: randomUUID(), amount: '-1.90', date: '2026-03-09', method: 'transfer' },
    ],
  });
});

test('the payment journal lists each payment with who handled the cash', async () => {
  expect((await readRows('payment')).map((row) => Object.values(row))).toEqual([
    ['02.03.2026', 'Zahlung', 'U2-1-00001', '11,90', 'bar', fixture.employee.user.name],
    ['09.03.2026', 'Erstattung', 'U2-1-00001', '-1,90', 'unbar', ''],
  ]);
});

test('the invoice journal shows what is open on the replacement', async () => {
  expect(await readRows('invoice')).toMatchObject([
    { Zahlart: 'bar', 'Offen (EUR)': '' },
    { Zahlart: 'bar', 'Offen (EUR)': '' },
    { 'Ersatz für': 'U2-1-00001', 'Offen (EUR)': '1,90' },
  ]);
});

test("another district's payment journal is empty", async () => {
  const { master } = await createOtherDistrict();
  expect((await fetchJournal('payment', master)).json().code).toBe('paymentJournalEmpty');
});

test('an employee cannot export the payment journal', async () => {
  expect((await fetchJournal('payment', fixture.employee)).statusCode).toBe(403);
});
