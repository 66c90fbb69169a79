import { randomUUID } from 'node:crypto';
import { importStatement as importReadStatement } from '../../server/banking/matching/importStatement';
import { readStatement } from '../../server/banking/statements/readStatement';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import { fetchDatevArchive, fetchDebitFile, requestDebitBatch } from '../../src/api/bankingApi';
import { fetchJournal } from '../../src/api/officeApi';
import { searchBookings } from '../../src/database/queries/bankBookings';
import { listDebitBatches } from '../../src/database/queries/debitBatches';
import { listInvoiceIdsInCollection } from '../../src/database/queries/directDebits';
import { listPropertyRecords } from '../../src/database/queries/records';
import { countUnsentMoneyRecords } from '../../src/database/queries/unsentMoney';
import type { DatevSettings } from '../../src/domain/banking/datevSettings';
import { buildRecipient } from '../../src/domain/documents/parties';
import type { EntityRecord } from '../../src/domain/entities/registry';
import { listEffectiveRecords } from '../../src/domain/entities/voids';
import type { InvoiceDraft } from '../../src/domain/invoices/invoiceDraft';
import { negateAmount } from '../../src/domain/invoices/invoiceTotals';
import { buildVoid } from '../../src/domain/payments/payments';
import {
  createDebitBatch,
  recordDebitReturn,
  withdrawDebitBatch,
} from '../../src/services/banking/directDebits';
import { enterPaperMandate, revokeMandate } from '../../src/services/banking/mandates';
import {
  acceptProposal,
  bookLines,
  importStatement,
  undoBooking,
} from '../../src/services/banking/statements';
import { findDocumentRow } from '../../src/services/documents/documentList';
import { cancelInvoice } from '../../src/services/invoices/cancelInvoice';
import { recordPayment, voidPayment } from '../../src/services/payments/payments';
import {
  buildReturn,
  CUSTOMER_IBAN,
  listPostings,
  readDatevArchive,
  readDebitFile,
  sumJournalColumn,
  sumPostings,
  writeCamt,
  writeSparkasseCsv,
  writeVolksbankCsv,
  type BankEntry,
} from '../support/bankFiles';
import { addCustomer, FIRM, type DocumentFixture } from '../support/documentFixture';
import { buildItems, issueDraft, issueReplacement, writeAndRender } from '../support/invoiceSteps';
import { createBackup, restoreTables } from '../support/serverBackup';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate } from '../support/syncRequests';
import type { TestDevice } from '../support/testDevice';

type Invoice = EntityRecord<'invoice'>;

const TODAY = '2027-03-10';
const DEBIT_DATE = '2027-03-24';
const RETURN_DATE = '2027-03-30';
const MARCH = { firstDate: '2027-03-01', lastDate: '2027-03-31' };
const APRIL = { firstDate: '2027-04-01', lastDate: '2027-04-30' };
const MAY = { firstDate: '2027-05-01', lastDate: '2027-05-31' };
const FORMATS = Object.entries({
  camt: writeCamt,
  Sparkasse: writeSparkasseCsv,
  Volksbank: writeVolksbankCsv,
});

let nowMs = Date.parse(`${TODAY}T09:00:00+01:00`);
const clock = { getNow: () => new Date((nowMs += 1)) };
const { fixture, findOnServer, openDevice, pushAs } = setUpSyncFixture(clock);

let master: TestDevice;
let customer: DocumentFixture;

beforeEach(async () => {
  master = await openDevice('master', { clock });
  await master.updateRecord('district', fixture.districtId, FIRM);
  customer = await addCustomer(master);
});

/** 59.50 € to Erika Müller, unless `changes` say otherwise. */
async function issueInvoice(changes: Partial<InvoiceDraft> = {}): Promise<Invoice> {
  const draft = await customer.buildDraft({
    paidCash: false,
    items: buildItems('50.00'),
    ...changes,
  });
  return issueDraft(master, draft);
}

async function addFlatOwner(name: string) {
  const unit = await customer.addRecord('unit', { label: `WE ${name}` });
  const contact = await customer.addRecord('contact', { role: 'owner', name, unitId: unit.id });
  return buildRecipient(contact, (await master.findRecord('property', customer.propertyId))!);
}

const assignToEmployee = () =>
  master.updateRecord('property', customer.propertyId, {
    assignedUserId: fixture.employee.user.id,
  });

const signMandate = (fields = {}) =>
  customer.createSignedForm('sepaMandate', {
    iban: CUSTOMER_IBAN,
    mandateReference: 'M-1',
    ...fields,
  });

async function enterMandate(signedOnPaper: string, lastCollectedOn: string | null) {
  const { propertyId, recipient } = await customer.buildDraft();
  const fields = {
    iban: CUSTOMER_IBAN,
    mandateReference: 'P-1',
    paymentType: 'recurring',
    place: 'Hamburg',
  };
  return writeAndRender(master, (transaction) =>
    enterPaperMandate(transaction, {
      propertyId,
      recipient,
      fields,
      signedOnPaper,
      lastCollectedOn,
    }),
  );
}

async function collectInvoices(...invoices: Invoice[]) {
  await master.sync.syncRecords();
  const batchId = await createDebitBatch(
    master,
    invoices.map(({ id }) => id),
  );
  const blocks = readDebitFile(await fetchDebitFile(master.api, batchId));
  return { batchId, blocks, debits: blocks.flatMap(({ parts }) => parts) };
}

/** Skips the upload, whose thread takes seconds to compile in a test. */
async function importEntries(
  entries: BankEntry[],
  write: (entries: BankEntry[]) => Buffer = writeCamt,
) {
  await master.sync.syncRecords();
  const result = await importReadStatement(
    fixture.server.context,
    { districtId: fixture.districtId, userId: master.user.id },
    await readStatement(write(entries), TODAY),
  );
  await master.sync.syncRecords();
  return result;
}

function buildTransfer(text: string, changes: Partial<BankEntry> = {}): BankEntry {
  return {
    date: '2027-03-15',
    amount: '59.50',
    name: 'MUELLER ERIKA',
    iban: CUSTOMER_IBAN,
    text,
    ...changes,
  };
}

const readPaidAmounts = (...invoices: Invoice[]) =>
  Promise.all(invoices.map(async ({ id }) => (await master.findRecord('invoice', id))!.paidAmount));
const listPayments = () => listPropertyRecords(master.store.db, 'payment', customer.propertyId);
const listBookings = () => searchBookings(master.store.db, '', 50);
const listInCollection = () => listInvoiceIdsInCollection(master.store.db, TODAY);

describe('pre-notification', () => {
  it('names amount, date, mandate, creditor and the masked account, and asks for no transfer', async () => {
    await signMandate();
    const { id } = await issueInvoice();
    const page = String(await customer.readPdfBytes('invoice', id)).replaceAll('\u00a0', ' ');
    expect(page).toMatch(
      /59,50 € zum 24\.03\.2027 per SEPA-Lastschrift.*DE02 \*{4} \*{4} \*{4} \*\*20 51.*M-1.*DE98ZZZ09999999999/s,
    );
    expect(page).not.toContain('Banking-App');
  });

  it("uses no mandate of another flat's owner of the same name", async () => {
    await signMandate();
    const invoice = await issueInvoice({ recipient: await addFlatOwner('Erika Müller') });
    expect(invoice.mandateId).toBeNull();
  });

  it('uses no mandate of a contact that was overwritten with a new owner', async () => {
    await signMandate();
    await master.updateRecord('contact', customer.contactId, { name: 'Jan Petersen' });
    expect((await issueInvoice()).mandateId).toBeNull();
  });

  it('is not part of a cash invoice', async () => {
    await signMandate();
    expect((await issueInvoice({ paidCash: true })).mandateId).toBeNull();
  });

  it('does not return to an older mandate when the newer one is revoked', async () => {
    await signMandate();
    await revokeMandate(master, (await signMandate({ mandateReference: 'M-2' })).id);
    expect((await issueInvoice()).mandateId).toBeNull();
  });

  it('uses a one-off mandate for one invoice', async () => {
    const { id } = await signMandate({ paymentType: 'oneOff' });
    expect([await issueInvoice(), await issueInvoice()]).toMatchObject([
      { mandateId: id },
      { mandateId: null },
    ]);
  });

  it.each([
    ['2024-03-23', null, false],
    ['2024-03-24', null, true],
    ['2015-01-05', '2024-03-23', false],
    ['2015-01-05', '2026-03-02', true],
  ])(
    'of a mandate of %s, last used on %s, is made: %s',
    async (signedOn, lastCollectedOn, isUsed) => {
      const { id } = await enterMandate(signedOn, lastCollectedOn);
      expect((await issueInvoice()).mandateId).toBe(isUsed ? id : null);
    },
  );
});

describe('direct-debit file', () => {
  test('changes the state that the list of documents shows', async () => {
    await signMandate();
    const invoice = await issueInvoice();
    const findRow = () =>
      findDocumentRow(master.store.db, { entity: 'invoice', recordId: invoice.id }, TODAY);
    expect(await findRow()).toMatchObject({ debitState: 'collectible' });
    await collectInvoices(invoice);
    expect(await findRow()).toMatchObject({ debitState: 'submitted' });
  });

  it("has a mandate's first debit as FRST and its next as RCUR, on the announced date", async () => {
    await signMandate();
    const [first, second] = [await issueInvoice(), await issueInvoice()];
    const debit = {
      amount: '59.50',
      name: 'Erika Mueller',
      iban: CUSTOMER_IBAN,
      mandateReference: 'M-1',
    };
    expect((await collectInvoices(first, second)).blocks).toMatchObject([
      {
        sequenceType: 'FRST',
        date: DEBIT_DATE,
        parts: [{ ...debit, text: `Rechnung ${first.number}` }],
      },
      {
        sequenceType: 'RCUR',
        date: DEBIT_DATE,
        parts: [{ ...debit, text: `Rechnung ${second.number}` }],
      },
    ]);
  });

  it('continues a used paper mandate with its date of signature', async () => {
    await enterMandate('2015-01-05', '2026-03-02');
    expect((await collectInvoices(await issueInvoice())).blocks).toMatchObject([
      { sequenceType: 'RCUR', parts: [{ signedOn: '2015-01-05' }] },
    ]);
  });

  describe('of one invoice', () => {
    let invoice: Invoice;
    beforeEach(async () => {
      await signMandate();
      invoice = await issueInvoice();
      await master.sync.syncRecords();
    });

    it('moves no money, and keeps the invoice from being reminded', async () => {
      await collectInvoices(invoice);
      expect(await listPayments()).toEqual([]);
      expect(await listInCollection()).toEqual([invoice.id]);
    });

    it('is created for one of two simultaneous requests', async () => {
      const results = await Promise.allSettled(
        [1, 2].map(() => requestDebitBatch(master.api, [invoice.id])),
      );
      expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    it('has the same bytes after the firm details have changed', async () => {
      const { batchId } = await collectInvoices(invoice);
      const file = await fetchDebitFile(master.api, batchId);
      await master.updateRecord('district', fixture.districtId, {
        firmName: 'Neu',
        iban: CUSTOMER_IBAN,
      });
      await master.sync.syncRecords();
      expect(await fetchDebitFile(master.api, batchId)).toEqual(file);
    });

    it('is refused once the mandate is revoked, and the invoice can be reminded', async () => {
      await revokeMandate(master, invoice.mandateId!);
      await expect(collectInvoices(invoice)).rejects.toMatchObject({ code: 'nothingToCollect' });
      expect(await listInCollection()).toEqual([]);
    });

    it('collects only what is still open', async () => {
      await recordPayment(master, invoice.id, { amount: '20', date: TODAY, method: 'cash' });
      expect((await collectInvoices(invoice)).debits).toMatchObject([{ amount: '39.50' }]);
    });

    it("collects of a replacement only what the original's debit leaves open", async () => {
      await collectInvoices(invoice);
      const replacement = await issueReplacement(master, invoice.id, {
        items: buildItems('60.00'),
      });
      expect((await collectInvoices(replacement)).debits).toMatchObject([{ amount: '11.90' }]);
    });

    it('is deducted from a replacement that asks for a transfer', async () => {
      await collectInvoices(invoice);
      await revokeMandate(master, invoice.mandateId!);
      const { id } = await issueReplacement(master, invoice.id, { items: buildItems('60.00') });
      expect(String(await customer.readPdfBytes('invoice', id))).toMatch(
        /Lastschrift über 59,50\s€.*Bitte überweisen Sie 11,90\s€/s,
      );
    });

    it("is refused while another device's cash invoice for the same work is flagged", async () => {
      const { id } = await customer.addRecord('workEntry', {
        task: 'sweep',
        date: TODAY,
        source: 'visit',
      });
      const items = [{ ...buildItems('50.00')[0], task: 'sweep', workEntryIds: [id] }];
      await assignToEmployee();
      await master.sync.syncRecords();
      const offlineDevice = await openDevice('employee', { clock });
      const debited = await issueInvoice({ items });
      await master.sync.syncRecords();
      await issueDraft(offlineDevice, await customer.buildDraft({ items }));
      await offlineDevice.sync.syncRecords();
      await expect(collectInvoices(debited)).rejects.toMatchObject({ code: 'nothingToCollect' });
    });

    it('makes the invoice collectible as a first debit again when it is withdrawn', async () => {
      await withdrawDebitBatch(master, (await collectInvoices(invoice)).batchId);
      expect((await collectInvoices(invoice)).blocks).toMatchObject([{ sequenceType: 'FRST' }]);
      expect(await listDebitBatches(master.store.db, 5)).toMatchObject([
        { state: 'submitted', total: '59.50' },
        { state: 'withdrawn', total: '59.50' },
      ]);
    });

    it('has its typed credit confirmed after a restored server has recovered both', async () => {
      const { context } = fixture.server;
      const backup = await createBackup(context);
      const { blocks } = await collectInvoices(invoice);
      await recordPayment(master, invoice.id, { amount: '59.50', date: TODAY, method: 'transfer' });
      await master.sync.syncRecords();
      await restoreTables(context, backup);
      // Without the listeners, the device's token stays valid.
      await markDatabaseRestored({ ...context, restoreListeners: [] });
      await master.sync.syncNow();

      expect((await importEntries(blocks, writeSparkasseCsv)).counts.booked).toBe(1);
      expect(await findOnServer('invoice', invoice.id)).toMatchObject({ paidAmount: '59.50' });
    });

    it('cannot be withdrawn once a statement shows it', async () => {
      const { batchId, blocks } = await collectInvoices(invoice);
      await importEntries(blocks);
      await expect(withdrawDebitBatch(master, batchId)).rejects.toMatchObject({
        code: 'debitBatchExecuted',
      });
    });
  });
});

describe('a batch in the statement', () => {
  let invoices: Invoice[];
  let blocks: BankEntry[];
  let returned: BankEntry;
  beforeEach(async () => {
    await enterMandate('2015-01-05', '2026-03-02');
    invoices = [await issueInvoice(), await issueInvoice()];
    const batch = await collectInvoices(...invoices);
    blocks = batch.blocks;
    returned = buildReturn(batch.debits[1], RETURN_DATE);
  });

  it.each(FORMATS)('is booked once with its return, starting with %s', async (_format, write) => {
    await importEntries([...blocks, returned], write);
    for (const [, writeAgain] of FORMATS) {
      const result = await importEntries([...blocks, returned], writeAgain);
      expect(result).toMatchObject({ counts: { booked: 0, returned: 0 }, openLines: [] });
    }
    expect(await readPaidAmounts(...invoices)).toEqual(['59.50', '0.00']);
    expect((await listPayments()).map(({ amount }) => amount).sort()).toEqual([
      '-59.50',
      '59.50',
      '59.50',
    ]);
  });

  it('leaves a returned invoice to the reminders, and never collects it again', async () => {
    await importEntries([...blocks, returned]);
    expect(await listInCollection()).toEqual([]);
    await expect(collectInvoices(invoices[1])).rejects.toMatchObject({ code: 'nothingToCollect' });
  });

  it('gives the same balances if the return is imported before the credit', async () => {
    await importEntries([returned]);
    expect(await readPaidAmounts(...invoices)).toEqual(['0.00', '0.00']);
    await importEntries(blocks);
    expect(await readPaidAmounts(...invoices)).toEqual(['59.50', '0.00']);
  });

  it('confirms a return that the master has typed', async () => {
    await recordDebitReturn(master, customer.propertyId, invoices[1].id);
    await importEntries([...blocks, returned]);
    expect(await readPaidAmounts(...invoices)).toEqual(['59.50', '0.00']);
    expect(await listPayments()).toHaveLength(3);
  });

  it('asks about a return that names only a mandate with two equal debits', async () => {
    const { openLines } = await importEntries([...blocks, { ...returned, endToEndId: undefined }]);
    expect(openLines).toMatchObject([{ doubt: 'unclearReturn' }]);
    await bookLines(master, [{ ...acceptProposal(openLines[0]), invoiceIds: [invoices[1].id] }]);
    expect(await readPaidAmounts(...invoices)).toEqual(['59.50', '0.00']);
  });

  it.each([CUSTOMER_IBAN, undefined])(
    "is not confused with a stranger's transfer of its sum from %s",
    async (iban) => {
      const payer = { name: 'Jan Petersen', iban };
      await importEntries([
        buildTransfer('Miete', { date: DEBIT_DATE, amount: '119.00', ...payer }),
      ]);
      expect(await listPayments()).toEqual([]);
    },
  );

  it('is expected again, without any payment, once a lone return is undone', async () => {
    await importEntries([returned]);
    await undoBooking(master, (await listBookings())[0].id);
    expect(listEffectiveRecords(await listPayments())).toEqual([]);
    expect(await listInCollection()).toHaveLength(2);
  });

  it('cannot be undone before its return', async () => {
    await importEntries([...blocks, returned], writeSparkasseCsv);
    const credit = (await listBookings()).find(({ date }) => date === DEBIT_DATE)!;
    await expect(undoBooking(master, credit.id)).rejects.toMatchObject({
      code: 'bookingHasReturn',
    });
  });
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

describe('DATEV export', () => {
  async function exportFiles(changes: Partial<DatevSettings> = {}, period = MARCH) {
    await master.updateRecord('district', fixture.districtId, {
      datevSettings: {
        adviserNo: 29098,
        clientNo: 55003,
        chart: 'SKR03',
        fiscalYearStartMonth: 1,
        firstDebtorAccount: 10_000,
        bankAccount: null,
        ...changes,
      },
    });
    await master.sync.syncRecords();
    return readDatevArchive(await fetchDatevArchive(master.api, period));
  }

  it("books invoices, cash, cancellations, refunds and voids with the journals' sums", async () => {
    const cash = await issueInvoice({ paidCash: true });
    const reduced = await issueInvoice({ taxRate: '0.07' });
    const refund = { amount: '9.50', date: TODAY, method: 'transfer' } as const;
    await writeAndRender(master, (transaction) => cancelInvoice(transaction, cash.id, refund));
    await voidPayment(
      master,
      (await recordPayment(master, reduced.id, { ...refund, amount: '5' })).id,
    );

    const files = await exportFiles();

    expect(listPostings(files).map((row) => [row.number, row.contraAccount, row.amount])).toEqual([
      [cash.number, '8400', '59.50'],
      [reduced.number, '8300', '53.50'],
      [cash.number, '8400', '-59.50'],
      [cash.number, '1000', '-59.50'],
      [cash.number, '1200', '9.50'],
      [reduced.number, '1200', '-5.00'],
      [reduced.number, '1200', '5.00'],
    ]);
    expect([sumPostings(files, /^8/), negateAmount(sumPostings(files, /^1/))]).toEqual([
      sumJournalColumn(await fetchJournal(master.api, 'invoice', MARCH), 'Brutto (EUR)'),
      sumJournalColumn(await fetchJournal(master.api, 'payment', MARCH), 'Betrag (EUR)'),
    ]);
  });

  it("uses the accounts of SKR 04 for a small business's cash invoice", async () => {
    await master.updateRecord('district', fixture.districtId, { smallBusiness: true });
    await issueInvoice({ paidCash: true });
    expect(listPostings(await exportFiles({ chart: 'SKR04' }))).toMatchObject([
      { contraAccount: '4184', amount: '50.00', date: '1003' },
      { contraAccount: '1600', amount: '-50.00', date: '1003' },
    ]);
  });

  it('writes the header and all columns of both formats', async () => {
    await issueInvoice();
    const [debtors, batch] = Object.values(await exportFiles());
    expect(batch.header.join(';')).toMatch(
      /^"EXTF";700;21;"Buchungsstapel";13;20270310\d{9};;;"Kehrtag";;29098;55003;20270101;4;20270301;20270331;"[^"]+";;1;0;0;"EUR";;;;;"03";;;;$/,
    );
    expect([batch, debtors].map(({ rows }) => Object.keys(rows[0]).length)).toEqual([125, 254]);
  });

  it('writes one batch for each fiscal year', async () => {
    const { id } = await issueInvoice();
    await recordPayment(master, id, { amount: '5', date: '2027-02-27', method: 'transfer' });
    const files = await exportFiles(
      { fiscalYearStartMonth: 3 },
      { ...MARCH, firstDate: '2027-02-01' },
    );
    expect(
      Object.entries(files)
        .slice(1)
        .map(([name, { header }]) => [name, header[12]]),
    ).toEqual([
      ['EXTF_Buchungsstapel_2027-02-01_2027-02-28.csv', '20260301'],
      ['EXTF_Buchungsstapel_2027-03-01_2027-03-31.csv', '20270301'],
    ]);
  });

  describe('after a payment of an exported month was voided', () => {
    const SUPPLEMENT_NAME = `EXTF_Nachtrag_${TODAY}_${TODAY}.csv`;
    beforeEach(async () => {
      await issueInvoice({ paidCash: true });
      await exportFiles();
      await voidPayment(master, (await listPayments())[0].id);
    });

    it("has the void in the next month's supplement, with its own date", async () => {
      expect((await exportFiles({}, APRIL))[SUPPLEMENT_NAME].rows).toMatchObject([
        {
          'Umsatz (ohne Soll/Haben-Kz)': '59,50',
          'Soll/Haben-Kennzeichen': 'S',
          Belegdatum: '1003',
        },
      ]);
    });

    it('has the supplement again when that export is repeated', async () => {
      await exportFiles({}, APRIL);
      expect(Object.keys(await exportFiles({}, APRIL))).toContain(SUPPLEMENT_NAME);
    });

    it.each([MARCH, APRIL])('has nothing for May once $firstDate is exported', async (period) => {
      await exportFiles({}, period);
      await expect(exportFiles({}, MAY)).rejects.toMatchObject({ code: 'datevEmpty' });
    });
  });

  it('has no supplement for a month that was never exported', async () => {
    await issueInvoice();
    await expect(exportFiles({}, APRIL)).rejects.toMatchObject({ code: 'datevEmpty' });
  });

  it("keeps a debtor's account in a later export", async () => {
    const { recipient } = await issueInvoice();
    await exportFiles();
    await issueInvoice({ recipient: await addFlatOwner('Anna Albers') });
    await issueInvoice({ recipient });
    const postings = listPostings(await exportFiles({ firstDebtorAccount: 20_000 }));
    expect(postings.map(({ debtor }) => debtor)).toEqual(['10000', '20000', '10000']);
  });

  it('keeps a name text, within the limits and the encoding', async () => {
    const name = `=1+1;"Şahin" Weiß ${'x'.repeat(60)}`;
    await issueInvoice({ recipient: await addFlatOwner(name) });
    const files = await exportFiles();
    const encodedName = name.replace('Ş', 'S');
    expect(listPostings(files)[0].text).toBe(`Rechnung ${encodedName}`.slice(0, 60));
    expect(files['EXTF_Debitoren.csv'].rows[0]['Name (Adressatentyp keine Angabe)']).toBe(
      `'${encodedName}`.slice(0, 50),
    );
  });

  it('can warn of an invoice until the device has sent it', async () => {
    await issueInvoice();
    expect(await countUnsentMoneyRecords(master.store.db)).toBe(1);
    await master.sync.syncRecords();
    expect(await countUnsentMoneyRecords(master.store.db)).toBe(0);
  });
});

it('refuses every banking request of an employee', async () => {
  const id = randomUUID();
  const requests = [
    ['POST', '/banking/debit-batches'],
    ['GET', `/banking/debit-batches/${id}/file`],
    ['POST', `/banking/debit-batches/${id}/withdrawal`],
    ['POST', '/banking/statements'],
    ['POST', '/banking/bookings'],
    ['POST', `/banking/bookings/${id}/void`],
    ['GET', '/exports/datev'],
  ] as const;
  const { headers } = fixture.employee;
  const responses = await Promise.all(
    requests.map(([method, url]) => fixture.server.app.inject({ method, url, headers })),
  );
  expect(responses.map(({ statusCode }) => statusCode)).toEqual(requests.map(() => 403));
});
