import { randomUUID } from 'node:crypto';
import { markDatabaseRestored } from '../../server/sync/restore/markRestored';
import { fetchDebitFile, requestDebitBatch } from '../../src/api/bankingApi';
import { listDebitBatches } from '../../src/database/queries/debitBatches';
import { listEffectiveRecords } from '../../src/domain/entities/voids';
import { recordDebitReturn, withdrawDebitBatch } from '../../src/services/banking/directDebits';
import { revokeMandate } from '../../src/services/banking/mandates';
import { acceptProposal, bookLines, undoBooking } from '../../src/services/banking/statements';
import { findDocumentRow } from '../../src/services/documents/documentList';
import { recordPayment } from '../../src/services/payments/payments';
import {
  buildReturn,
  CUSTOMER_IBAN,
  writeSparkasseCsv,
  type BankEntry,
} from '../support/bankFiles';
import { setUpBankingFixture, type Invoice, TODAY, FORMATS } from '../support/bankingFixture';
import type { DocumentFixture } from '../support/documentFixture';
import { buildItems, issueDraft, issueReplacement } from '../support/invoiceSteps';
import { createBackup, restoreTables } from '../support/serverBackup';
import type { TestDevice } from '../support/testDevice';

const DEBIT_DATE = '2027-03-24';
const RETURN_DATE = '2027-03-30';

const {
  getMaster,
  getCustomer,
  clock,
  issueInvoice,
  addFlatOwner,
  assignToEmployee,
  signMandate,
  enterMandate,
  collectInvoices,
  importEntries,
  buildTransfer,
  readPaidAmounts,
  listPayments,
  listBookings,
  listInCollection,
  fixture,
  findOnServer,
  openDevice,
} = setUpBankingFixture();

let master: TestDevice;
let customer: DocumentFixture;

beforeEach(() => {
  master = getMaster();
  customer = getCustomer();
});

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
