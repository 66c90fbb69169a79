import {
  createInvoiceFixture,
  listShownCash,
  type InvoiceFixture,
} from '../../../test/support/invoiceSteps';
import { summarizeUnpaid } from '../../database/queries/invoices';
import { getRecord } from '../../database/queries/records';
import { getPaymentStatus } from '../../domain/payments/paymentStatus';
import { recordPayment, voidPayment, type PaymentInput } from './payments';

let fixture: InvoiceFixture;
let invoiceId: string;
beforeEach(async () => {
  fixture = await createInvoiceFixture();
  invoiceId = (await fixture.issueSignedInvoice({ paidCash: false })).id;
});

const payInvoice = (input: Partial<PaymentInput> = {}) =>
  recordPayment(fixture.session, invoiceId, {
    amount: '28.56',
    date: '2027-01-04',
    method: 'transfer',
    ...input,
  });
const getInvoice = () => getRecord(fixture.session.store.db, 'invoice', invoiceId);

test.each([
  ['20.00', 'partlyPaid'],
  ['28.56', 'paid'],
  ['30.00', 'overpaid'],
])('a payment of %s on 28.56 leaves the invoice %s', async (amount, expected) => {
  await payInvoice({ amount });
  expect(getPaymentStatus(await getInvoice(), false, '2027-01-04')).toBe(expected);
});

test('a part payment lowers the unpaid sum', async () => {
  await payInvoice({ amount: '20' });
  expect(await summarizeUnpaid(fixture.session.store.db)).toEqual({
    invoiceCount: 1,
    total: '8.56',
  });
});

test('paidOn is the date of the last instalment, in whatever order they were entered', async () => {
  await payInvoice({ amount: '8.56', date: '2027-01-20' });
  await payInvoice({ amount: '20.00', date: '2027-01-10' });
  expect((await getInvoice()).paidOn).toBe('2027-01-20');
});

test('a void reopens the invoice', async () => {
  await voidPayment(fixture.session, (await payInvoice()).id);
  expect(await getInvoice()).toMatchObject({ paidOn: null, paidAmount: '0.00' });
});

test("a void on a later day corrects the payment's own day", async () => {
  const { id } = await payInvoice({ method: 'cash' });
  fixture.setToday('2027-01-08');
  await voidPayment(fixture.session, id);
  expect(await listShownCash(fixture.session)).toEqual([
    { date: '2027-01-04', userId: 'U12', total: '0.00' },
  ]);
});

test("an employee cannot void a colleague's cash", async () => {
  const { id } = await payInvoice({ method: 'cash' });
  const user = { ...fixture.session.user, id: 'U13', role: 'employee' } as const;
  await expect(voidPayment({ ...fixture.session, user }, id)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('a payment cannot be edited', async () => {
  const { id } = await payInvoice();
  const edit = fixture.session.store.write((writer) =>
    writer.updateRecord('payment', id, { amount: '1.00' }),
  );
  await expect(edit).rejects.toMatchObject({ code: 'recordFinal' });
});

test('a payment cannot be deleted', async () => {
  const { id } = await payInvoice();
  const deletion = fixture.session.store.write((writer) => writer.deleteRecord('payment', id));
  await expect(deletion).rejects.toMatchObject({ code: 'recordFinal' });
});

test('an invoice of version 1.0 with a negative total is not unpaid', async () => {
  const items = [{ text: 'Nachlass', qty: '1', unitPrice: '-5.00' }];
  await fixture.addRecord('invoice', {
    status: 'issued',
    number: 'U1-1-00001',
    items,
    taxRate: '0.19',
    total: '-5.95',
  });
  expect(await summarizeUnpaid(fixture.session.store.db)).toEqual({
    invoiceCount: 1,
    total: '28.56',
  });
});
