import {
  buildItems,
  createInvoiceFixture,
  issueDraft,
  issueReplacement,
  listShownCash,
  writeAndRender,
  type InvoiceFixture,
} from '../../../test/support/invoiceSteps';
import { summarizeUnpaid } from '../../database/queries/invoices';
import { findInvoiceBalance } from '../../database/queries/payments';
import { updateFirm } from '../firm/firmSettings';
import { recordPayment, type PaymentInput } from '../payments/payments';
import { cancelInvoice, correctInvoice } from './cancelInvoice';

const TRANSFER = { amount: '119.00', date: '2027-01-06', method: 'transfer' } as const;
const CASH_REFUND = { amount: '119.00', date: '2027-01-08', method: 'cash' } as const;
const CASH_TAKEN = { date: '2027-01-04', userId: 'U12', total: '119.00' };

let fixture: InvoiceFixture;
let originalId: string;

/** Issues 119.00 on 4 January, and goes on to the 8th. */
async function issueOriginal(paidCash: boolean) {
  fixture = await createInvoiceFixture();
  originalId = (await fixture.issueSignedInvoice({ items: buildItems('100.00'), paidCash })).id;
  fixture.setToday('2027-01-08');
}

const replaceOriginal = (changes = {}) => issueReplacement(fixture.session, originalId, changes);
const cancelOriginal = (refund?: PaymentInput) =>
  writeAndRender(fixture.session, (transaction) => cancelInvoice(transaction, originalId, refund));
const getBalance = async () =>
  (await findInvoiceBalance(fixture.session.store.db, originalId))!.balance;

describe('the replacement of an invoice that was paid by transfer', () => {
  beforeEach(async () => {
    await issueOriginal(false);
    await recordPayment(fixture.session, originalId, TRANSFER);
  });

  test('is paid', async () => {
    expect(await replaceOriginal()).toMatchObject({ paidOn: '2027-01-06', dueOn: null });
  });

  test('names the invoice that it replaces, and asks for no transfer', async () => {
    const page = await fixture.readPage((await replaceOriginal()).id);
    expect(page).toContain('ersetzt unsere stornierte Rechnung U12-2-00001 vom 04.01.2027');
    expect(page).not.toContain('Bitte überweisen Sie');
  });

  test('asks only for the difference if its total is higher', async () => {
    const { id } = await replaceOriginal({ items: buildItems('110.00') });
    expect(await fixture.readPage(id)).toContain('Bitte überweisen Sie 11,90 €');
    expect(await summarizeUnpaid(fixture.session.store.db)).toEqual({
      invoiceCount: 1,
      total: '11.90',
    });
  });

  test('names the credit if its total is lower', async () => {
    const { id } = await replaceOriginal({ items: buildItems('90.00') });
    expect(await fixture.readPage(id)).toContain('Ihr Guthaben von 11,90 €');
    expect(await getBalance()).toBe('-11.90');
  });

  test('passes the payment on to its own replacement', async () => {
    const { id } = await replaceOriginal();
    expect(await issueReplacement(fixture.session, id)).toMatchObject({ paidAmount: '119.00' });
  });
});

test('a payment on the cancelled invoice counts for its earlier replacement', async () => {
  await issueOriginal(false);
  await replaceOriginal();
  await recordPayment(fixture.session, originalId, TRANSFER);
  expect(await summarizeUnpaid(fixture.session.store.db)).toMatchObject({ invoiceCount: 0 });
});

describe('correcting a cash invoice days later', () => {
  beforeEach(() => issueOriginal(true));

  test('names the day on which the cash was taken', async () => {
    const page = await fixture.readPage((await replaceOriginal()).id);
    expect(page.match(/am [\d.]+ (dankend )?in bar/g)).toEqual(['am 04.01.2027 in bar']);
  });

  test('moves no cash', async () => {
    await replaceOriginal({ items: buildItems('110.00') });
    expect(await listShownCash(fixture.session)).toEqual([CASH_TAKEN]);
  });

  test('takes only the difference if the user chooses cash', async () => {
    await replaceOriginal({ items: buildItems('110.00'), paidCash: true });
    expect(await listShownCash(fixture.session)).toEqual([
      { date: '2027-01-08', userId: 'U12', total: '11.90' },
      CASH_TAKEN,
    ]);
  });

  test('needs no IBAN', async () => {
    await updateFirm(fixture.session, { iban: null });
    expect(await replaceOriginal()).toMatchObject({ paidCash: true, paidOn: '2027-01-04' });
  });

  test('asks for the whole total if the cash was handed back', async () => {
    const draft = await writeAndRender(fixture.session, (transaction) =>
      correctInvoice(transaction, originalId, CASH_REFUND),
    );
    const { id } = await issueDraft(fixture.session, draft);
    expect(await fixture.readPage(id)).toContain('Bitte überweisen Sie 119,00 €');
  });
});

describe('cancelling a cash invoice', () => {
  beforeEach(() => issueOriginal(true));

  test('moves no cash, and leaves the amount due back', async () => {
    await cancelOriginal();
    expect(await listShownCash(fixture.session)).toEqual([CASH_TAKEN]);
    expect(await getBalance()).toBe('-119.00');
  });

  test('deducts a refund on its own day', async () => {
    await cancelOriginal(CASH_REFUND);
    expect(await listShownCash(fixture.session)).toEqual([
      { date: '2027-01-08', userId: 'U12', total: '-119.00' },
      CASH_TAKEN,
    ]);
    expect(await getBalance()).toBe('0.00');
  });

  test('refuses a refund above the payments', async () => {
    await expect(cancelOriginal({ ...CASH_REFUND, amount: '119.01' })).rejects.toMatchObject({
      code: 'refundAbovePayments',
    });
  });

  test("needs the firm's details", async () => {
    await updateFirm(fixture.session, { taxNumber: null });
    await expect(cancelOriginal()).rejects.toMatchObject({ code: 'firmDetailsMissing' });
  });
});
