import type { EntityRecord } from '../../src/domain/entities/registry';
import { buildVoid } from '../../src/domain/payments/payments';
import {
  acceptProposal,
  bookLines,
  importStatement,
  undoBooking,
} from '../../src/services/banking/statements';
import { recordPayment, voidPayment } from '../../src/services/payments/payments';
import { writeCamt, writeVolksbankCsv } from '../support/bankFiles';
import { setUpBankingFixture, type Invoice, TODAY, FORMATS } from '../support/bankingFixture';
import { buildItems, issueReplacement } from '../support/invoiceSteps';
import { buildCreate } from '../support/syncRequests';
import type { TestDevice } from '../support/testDevice';

const {
  getMaster,
  clock,
  issueInvoice,
  addFlatOwner,
  assignToEmployee,
  importEntries,
  buildTransfer,
  readPaidAmounts,
  listPayments,
  listBookings,
  openDevice,
  pushAs,
} = setUpBankingFixture();

let master: TestDevice;

beforeEach(() => {
  master = getMaster();
});

describe('a transfer in the statement', () => {
  let invoice: Invoice;
  let number: string;
  beforeEach(async () => {
    invoice = await issueInvoice();
    number = invoice.number!;
  });

  it('is booked by its invoice number as people type it', async () => {
    const spellings: ((number: string) => string)[] = [
      (text) => `Rechnung ${text} vom 10.03.2027`,
      (text) => text.toLowerCase(),
      (text) => `RNr${text.replaceAll('-', '')} 10042`,
      (text) => text.replaceAll('-', ' ').replace('U', 'u '),
      (text) => text.replaceAll('-', '/'),
      (text) => `${text.slice(0, -1)} ${text.slice(-1)}`,
      (text) => text.replace(/-0+(?=\d+$)/, '-'),
      (text) => `Nr. ${text.slice(1)}`,
    ];
    const invoices: Invoice[] = [];
    for (let index = 0; index < spellings.length; index++) invoices.push(await issueInvoice());
    await importEntries(
      spellings.map((spell, index) => buildTransfer(spell(invoices[index].number!))),
    );
    expect(await readPaidAmounts(invoice, ...invoices)).toEqual([
      '0.00',
      ...spellings.map(() => '59.50'),
    ]);
  });

  it('pays several invoices, of which the later ones may be abbreviated', async () => {
    const [second, third] = [
      await issueInvoice(),
      await issueInvoice({ items: buildItems('10.00') }),
    ];
    await importEntries([
      buildTransfer(`${number},${second.number} und 00003`, { amount: '130.90' }),
    ]);
    expect(await readPaidAmounts(invoice, second, third)).toEqual(['59.50', '59.50', '11.90']);
  });

  it("is booked as the recipient's part payment", async () => {
    await importEntries([buildTransfer(number, { amount: '20.00' })]);
    expect(await readPaidAmounts(invoice)).toEqual(['20.00']);
  });

  it.each([
    ['overpayment', true, { amount: '60.00' }],
    ['partPayment', true, { amount: '20.00', name: 'Jan Petersen' }],
    ['amountAndPayer', false, { amount: '59.50' }],
    ['amountAndFamilyName', false, { amount: '59.50', name: 'Hans Müller' }],
    ['payerOnly', false, { amount: '50.00' }],
  ])(
    'is proposed as %s, and booked once when accepted twice',
    async (doubt, hasNumber, changes) => {
      const { openLines } = await importEntries([
        buildTransfer(hasNumber ? number : 'Kamin', changes),
      ]);
      expect(openLines).toMatchObject([
        { doubt, invoices: [{ id: invoice.id, openAmount: '59.50' }] },
      ]);
      expect(await listPayments()).toEqual([]);

      await bookLines(master, openLines.map(acceptProposal));
      await bookLines(master, openLines.map(acceptProposal));
      expect(await readPaidAmounts(invoice)).toEqual([changes.amount]);
    },
  );

  it("is not booked unasked on a neighbour's invoice of the payer's own amount", async () => {
    const neighbours = await issueInvoice({ recipient: await addFlatOwner('Jan Petersen') });
    expect((await importEntries([buildTransfer(neighbours.number!)])).openLines).toMatchObject([
      { doubt: 'otherPayer' },
    ]);
  });

  it('with the number of a paid invoice is proposed for the open one', async () => {
    await recordPayment(master, invoice.id, { amount: '59.50', date: TODAY, method: 'cash' });
    const { id } = await issueInvoice();
    expect((await importEntries([buildTransfer(number)])).openLines).toMatchObject([
      { invoices: [{ id }] },
    ]);
  });

  it("that pays an invoice twice is not proposed for a namesake's", async () => {
    await recordPayment(master, invoice.id, { amount: '59.50', date: TODAY, method: 'cash' });
    await issueInvoice({ recipient: await addFlatOwner('Hans Müller') });
    expect((await importEntries([buildTransfer(number)])).openLines).toMatchObject([
      { doubt: 'nothingOpen', invoices: [{ id: invoice.id }] },
    ]);
  });

  it('with the number of a corrected invoice pays its replacement', async () => {
    const replacement = await issueReplacement(master, invoice.id);
    await importEntries([buildTransfer(number)]);
    expect(await readPaidAmounts(replacement)).toEqual(['59.50']);
  });

  it('confirms a typed payment once', async () => {
    await recordPayment(master, invoice.id, { amount: '59.50', date: TODAY, method: 'transfer' });
    expect((await importEntries([buildTransfer(number)])).counts.booked).toBe(1);
    expect(await listPayments()).toHaveLength(1);
    const { openLines } = await importEntries([buildTransfer(number, { date: '2027-03-16' })]);
    expect(openLines).toMatchObject([{ doubt: 'nothingOpen' }]);
  });

  describe('that has confirmed a typed payment', () => {
    let payment: EntityRecord<'payment'>;
    beforeEach(async () => {
      payment = await recordPayment(master, invoice.id, {
        amount: '59.50',
        date: TODAY,
        method: 'transfer',
      });
      await importEntries([buildTransfer(number)]);
    });

    it("makes the master's device refuse its void", async () => {
      await expect(voidPayment(master, payment.id)).rejects.toMatchObject({
        code: 'paymentConfirmed',
      });
    });

    it('makes the server refuse its void', async () => {
      expect(
        await pushAs('master', buildCreate('payment', buildVoid(payment, null))),
      ).toMatchObject({
        code: 'paymentConfirmed',
      });
    });
  });

  it('counts twice if it was made twice on one day, however the statements overlap', async () => {
    const transfer = buildTransfer(number, { amount: '20.00' });
    await importEntries([transfer], (entries) => writeCamt(entries, '052'));
    for (const [, write] of FORMATS) await importEntries([transfer, transfer], write);
    expect(await readPaidAmounts(invoice)).toEqual(['40.00']);
  });

  it("is told from the same payer's equal transfer for another invoice", async () => {
    const second = await issueInvoice();
    await importEntries([buildTransfer(number)]);
    await importEntries([buildTransfer(second.number!)], writeVolksbankCsv);
    expect(await readPaidAmounts(invoice, second)).toEqual(['59.50', '59.50']);
  });

  it("is booked as the firm's refund of a credit", async () => {
    await recordPayment(master, invoice.id, { amount: '70', date: TODAY, method: 'cash' });
    await importEntries([buildTransfer(`Erstattung ${number}`, { amount: '-10.50' })]);
    expect(await readPaidAmounts(invoice)).toEqual(['59.50']);
  });

  it("is not stored if it is pending or no customer's", async () => {
    const result = await importEntries([
      buildTransfer(number, { isPending: true }),
      buildTransfer('Erstattung', { name: 'Finanzamt' }),
      buildTransfer('Diesel', { name: 'Tankstelle', amount: '-80.00' }),
    ]);
    expect(result).toMatchObject({
      counts: { pending: 1, ignored: 1 },
      openLines: [{ line: { name: 'Finanzamt' }, doubt: null }],
    });
    expect(await listBookings()).toEqual([]);
  });

  it('can be undone and assigned to another invoice', async () => {
    const second = await issueInvoice();
    await importEntries([buildTransfer(number)]);
    const openLine = await undoBooking(master, (await listBookings())[0].id);
    await bookLines(master, [{ ...acceptProposal(openLine), invoiceIds: [second.id] }]);
    await importEntries([buildTransfer(number)]);
    expect(await readPaidAmounts(invoice, second)).toEqual(['0.00', '59.50']);
  });

  it('is not booked unasked again after an undo', async () => {
    await importEntries([buildTransfer(number)]);
    await undoBooking(master, (await listBookings())[0].id);
    expect((await importEntries([buildTransfer(number)])).openLines).toMatchObject([
      { doubt: 'undoneBefore' },
    ]);
  });

  it('gives a payment that no device can void', async () => {
    await importEntries([buildTransfer(number)]);
    const paymentVoid = buildVoid((await listPayments())[0], null);
    expect(await pushAs('master', buildCreate('payment', paymentVoid))).toMatchObject({
      code: 'forbidden',
    });
  });

  it('reaches the employee as a payment without its details, after an upload', async () => {
    await assignToEmployee();
    await importStatement(master, new Uint8Array(writeCamt([buildTransfer(number)])).buffer);
    const { db } = (await openDevice('employee', { clock })).store;
    expect(await db.selectFrom('payment').select('amount').execute()).toEqual([
      { amount: '59.50' },
    ]);
    expect(await db.selectFrom('bankBooking').selectAll().execute()).toEqual([]);
  });
});
