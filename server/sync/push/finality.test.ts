import { randomUUID } from 'node:crypto';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { buildCreate, buildDelete, buildUpdate } from '../../../test/support/syncRequests';

const { fixture, pushAs, findOnServer } = setUpSyncFixture();

const FIRST_PDF = `${'a'.repeat(64)}.pdf`;
const SECOND_PDF = `${'b'.repeat(64)}.pdf`;

const editInvoice = (payload: Record<string, unknown>, baseVersion: number) =>
  buildUpdate('invoice', fixture.house.invoice.id, payload, baseVersion);
const issueDraft = (number = 'U1-1-00001') => editInvoice({ status: 'issued', number }, 1);
const findInvoice = (id = fixture.house.invoice.id) => findOnServer('invoice', id);

describe('an issued invoice', () => {
  beforeEach(() => pushAs('employee', issueDraft()));

  test.each([[{ notes: 'changed' }], [{ status: 'draft' }]])('refuses %j', async (payload) => {
    expect((await pushAs('master', editInvoice(payload, 2))).code).toBe('recordFinal');
  });

  test('refuses an edit that was made on its draft', async () => {
    expect((await pushAs('master', editInvoice({ notes: 'late' }, 1))).code).toBe('recordFinal');
  });

  test('cannot be deleted', async () => {
    const result = await pushAs('master', buildDelete('invoice', fixture.house.invoice.id, 2));
    expect(result.code).toBe('recordFinal');
  });

  test('blocks the deletion of its property, which keeps all its records', async () => {
    const result = await pushAs('master', buildDelete('property', fixture.house.property.id));
    expect(result.code).toBe('propertyHasSignedDocuments');
    expect(await findOnServer('contact', fixture.house.contact.id)).toMatchObject({ version: 1 });
  });

  test('lets its delivery state move on', async () => {
    await pushAs('master', editInvoice({ status: 'sent' }, 2));
    expect(await findInvoice()).toMatchObject({ status: 'sent' });
  });

  test('does not let its delivery state move back', async () => {
    await pushAs('master', editInvoice({ status: 'sent' }, 2));
    expect((await pushAs('master', editInvoice({ status: 'issued' }, 3))).code).toBe('recordFinal');
  });

  test('refuses to replace its PDF', async () => {
    await pushAs('employee', editInvoice({ pdfUri: FIRST_PDF }, 2));
    const result = await pushAs('employee', editInvoice({ pdfUri: SECOND_PDF }, 3));
    expect(result.code).toBe('recordFinal');
  });

  test('keeps the first of two PDFs that were rendered at the same time', async () => {
    await pushAs('employee', editInvoice({ pdfUri: FIRST_PDF }, 2));
    expect((await pushAs('master', editInvoice({ pdfUri: SECOND_PDF }, 2))).status).toBe('merged');
    expect(await findInvoice()).toMatchObject({ pdfUri: FIRST_PDF });
  });
});

describe('a draft that is issued in place', () => {
  test('stands as the customer saw it, although it was edited meanwhile', async () => {
    await pushAs('master', editInvoice({ taxRate: '0.07', total: '10.70', notes: 'theirs' }, 1));
    await pushAs('employee', issueDraft());
    expect(await findInvoice()).toMatchObject({ status: 'issued', total: '11.90', notes: null });
  });

  test('stands although it was deleted meanwhile', async () => {
    await pushAs('master', buildDelete('invoice', fixture.house.invoice.id));
    await pushAs('employee', issueDraft());
    expect(await findInvoice()).toMatchObject({ status: 'issued', total: '11.90' });
  });

  test('on two devices makes two documents', async () => {
    await pushAs('master', issueDraft('U1-1-00001'));
    const { recordId } = await pushAs('employee', issueDraft('U2-1-00001'));
    expect(await findInvoice()).toMatchObject({ number: 'U1-1-00001' });
    expect(await findInvoice(recordId)).toMatchObject({ number: 'U2-1-00001' });
  });
});

test("a creation cannot overwrite another device's signature", async () => {
  const signature = { ...fixture.house.signature, id: randomUUID() };
  await pushAs('employee', buildCreate('signature', signature));
  const result = await pushAs(
    'master',
    buildCreate('signature', { ...signature, signerName: 'X' }),
  );
  expect(result.code).toBe('recordFinal');
});
