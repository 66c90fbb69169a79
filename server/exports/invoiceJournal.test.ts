import Papa from 'papaparse';
import { recipientSchema } from '../../src/domain/documents/parties';
import { setUpOfficeFixture } from '../../test/support/officeFixture';

const MARCH = 'firstDate=2026-03-01&lastDate=2026-03-31';
const { fixture, issueInvoice, createOtherDistrict } = setUpOfficeFixture();

function fetchJournal(query = MARCH, { headers } = fixture.master) {
  return fixture.server.app.inject({ url: `/exports/invoice-journal?${query}`, headers });
}

async function readRows(query = MARCH) {
  const options = { delimiter: ';', header: true, skipEmptyLines: true };
  return Papa.parse<Record<string, string>>((await fetchJournal(query)).body, options).data;
}

test('the file has a byte order mark, semicolons, German dates and decimal commas', async () => {
  await issueInvoice();
  const [header, row] = (await fetchJournal()).body.split('\r\n');
  expect(header).toMatch(/^\ufeff"Rechnungsnummer";"Rechnungsdatum";/);
  expect(row).toMatch(/^"U2-1-00001";"02\.03\.2026";.*;"10,00";"19";"1,90";"11,90";/);
});

test('a cancellation has negative numbers and is linked to its invoice', async () => {
  const { id: cancelsInvoiceId } = await issueInvoice();
  const items = [{ text: 'Kehren', qty: '-1', unitPrice: '10.00' }];
  await issueInvoice({ number: 'U2-1-00002', cancelsInvoiceId, items, total: '-11.90' });
  expect(await readRows()).toMatchObject([
    { Art: 'Rechnung', 'Storniert durch': 'U2-1-00002', 'Brutto (EUR)': '11,90' },
    { Art: 'Storno', 'Storno zu': 'U2-1-00001', 'USt (EUR)': '-1,90', 'Brutto (EUR)': '-11,90' },
  ]);
});

test('a second cancellation of one invoice is listed without amounts', async () => {
  const { id: cancelsInvoiceId } = await issueInvoice();
  const items = [{ text: 'Kehren', qty: '-1', unitPrice: '10.00' }];
  const cancellation = { cancelsInvoiceId, items, total: '-11.90' };
  await issueInvoice({ ...cancellation, number: 'U3', createdAt: '2026-03-02T08:00:00.000Z' });
  await issueInvoice({ ...cancellation, number: 'U4', createdAt: '2026-03-02T09:00:00.000Z' });
  expect((await readRows()).map((row) => [row.Art, row['Brutto (EUR)']])).toEqual([
    ['Rechnung', '11,90'],
    ['Storno', '-11,90'],
    ['Doppeltes Storno', '0,00'],
  ]);
});

test("users' text stays in its cell and is no formula", async () => {
  const text = '=HYPERLINK("a";"b")\r\n=1';
  const recipient = recipientSchema.cast({ name: text, street: text, city: text });
  await issueInvoice({ recipient, customerNo: text, propertyAddress: text, number: '-A1' });
  const [row] = await readRows();
  const textCells = Object.values(row).filter((cell) => cell.includes('HYPERLINK'));
  expect(textCells).toEqual(Array(5).fill(`'${text}`));
  expect(row.Rechnungsnummer).toBe("'-A1");
});

test('the period includes its first and last day', async () => {
  for (const issuedOn of ['2026-04-01', '2026-03-31', '2026-03-01', '2026-02-28']) {
    await issueInvoice({ issuedOn });
  }
  expect((await readRows()).map((row) => row.Rechnungsdatum)).toEqual(['01.03.2026', '31.03.2026']);
});

test('an issued invoice without a date is listed, and a draft is not', async () => {
  await issueInvoice({ issuedOn: null });
  expect(await readRows('firstDate=2000-01-01&lastDate=2999-12-31')).toMatchObject([
    { Rechnungsnummer: 'U2-1-00001' },
  ]);
});

test("another district's journal is empty", async () => {
  await issueInvoice();
  const { master } = await createOtherDistrict();
  expect((await fetchJournal(MARCH, master)).json().code).toBe('journalEmpty');
});

test('an employee cannot export it', async () => {
  expect((await fetchJournal(MARCH, fixture.employee)).statusCode).toBe(403);
});

test('a reversed period is refused', async () => {
  const response = await fetchJournal('firstDate=2026-03-02&lastDate=2026-03-01');
  expect(response.json().message).toBe('lastDate must not be before firstDate');
});
