import assert from 'node:assert/strict';
import type { Master } from '../../../server/banking/bankingTransaction';
import { createDebitBatch } from '../../../server/banking/debits/debitBatches';
import { buildDebitFile } from '../../../server/banking/debits/debitFile';
import { assignLines } from '../../../server/banking/matching/assignLines';
import { importStatement } from '../../../server/banking/matching/importStatement';
import { readStatement } from '../../../server/banking/statements/readStatement';
import { createRecordReader } from '../../../server/sync/recordReader';
import { listMandates, loadMandateBook } from '../../../src/database/queries/mandates';
import { getRecord, listPropertyRecords } from '../../../src/database/queries/records';
import { findRecipientMandate } from '../../../src/domain/banking/mandates';
import { addDays, addToDate, toLocalDate } from '../../../src/domain/dates/calendarDate';
import { buildRecipient } from '../../../src/domain/documents/parties';
import { hasErrorCode } from '../../../src/domain/errors/appError';
import { enterPaperMandate, revokeMandate } from '../../../src/services/banking/mandates';
import { acceptProposal } from '../../../src/services/banking/statements';
import {
  buildReturn,
  CUSTOMER_IBAN,
  readDebitFile,
  writeCamt,
  writeSparkasseCsv,
  writeVolksbankCsv,
  type BankEntry,
} from '../../support/bankFiles';
import { buildInvoiceTransfer } from '../../support/bankingMonth';
import { buildItems, issueDraft, writeAndRender } from '../../support/invoiceSteps';
import type { TestServer } from '../../support/testServer';
import type { ActionContext, WorkdayFeature } from './feature';
import { toCents } from './moneyLedger';

type StatementWriter = (entries: BankEntry[]) => Buffer;

const WRITERS: StatementWriter[] = [writeCamt, writeSparkasseCsv, writeVolksbankCsv];
const DEBITS_PER_RETURN = 3;

const sumCents = (amounts: string[]) => amounts.reduce((sum, amount) => sum + toCents(amount), 0);

/** The firm's account, and the master's steps on the server, which sees only what was synced. */
class SimulatedBank {
  private readonly entries: BankEntry[] = [];
  private readonly debitedNumbers: string[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly master: Master,
  ) {}

  private get readRecords() {
    return createRecordReader(this.server.context.db, this.master.districtId);
  }

  /** The bank credits the file, and returns some of its debits. */
  async collectInvoices(invoiceIds: string[]): Promise<void> {
    const { context } = this.server;
    const batchId = await createDebitBatch(context, this.master, invoiceIds).catch(
      (error: unknown) => {
        if (!hasErrorCode(error, 'nothingToCollect')) throw error;
      },
    );
    if (!batchId) return;
    const file = await buildDebitFile(context.db, this.master.districtId, batchId);
    for (const block of readDebitFile(Buffer.from(file))) {
      this.entries.push(block);
      for (const debit of block.parts) {
        assert.ok(!this.debitedNumbers.includes(debit.text!), `${debit.text} is collected twice`);
        const isReturned = this.debitedNumbers.push(debit.text!) % DEBITS_PER_RETURN === 1;
        if (isReturned) this.entries.push(buildReturn(debit, addDays(debit.date, 2)));
      }
    }
  }

  /** The recipient of each invoice without a mandate transfers one euro twice on one day. */
  async receiveTransfers(date: string): Promise<void> {
    const invoices = await this.readRecords('invoice', {});
    for (const invoice of invoices.filter(({ dueOn, mandateId }) => dueOn && !mandateId)) {
      const transfer = { ...buildInvoiceTransfer(invoice, date), amount: '1.00' };
      this.entries.push(transfer, transfer);
    }
  }

  /** Each statement starts with the account's first entry, and every proposal is accepted. */
  async importEntries(write: StatementWriter, today: string): Promise<void> {
    if (this.entries.length === 0) return;
    const { context } = this.server;
    const statement = await readStatement(write(this.entries), today);
    const { openLines } = await importStatement(context, this.master, statement);
    if (openLines.length > 0)
      await assignLines(context, this.master, openLines.map(acceptProposal));
  }

  async checkPaymentsEqualAccount(): Promise<void> {
    const bookings = await this.readRecords('bankBooking', {});
    const paymentIds = bookings.flatMap((booking) => booking.paymentIds);
    const payments = await this.readRecords('payment', { id: paymentIds });
    assert.equal(payments.length, paymentIds.length, 'Two statement lines share a payment');
    assert.equal(
      sumCents(payments.map(({ amount }) => amount)),
      sumCents(
        this.entries.map(({ amount, returnedAmount }) =>
          returnedAmount ? `-${returnedAmount}` : amount,
        ),
      ),
      "The statement lines' payments differ from the account's entries without charges",
    );
  }

  async checkMandatesCoverDebits(): Promise<void> {
    const forms = await this.readRecords('formDoc', {});
    for (const { id, mandateId, recipient } of await this.readRecords('invoice', {})) {
      const holder = forms.find((form) => form.id === mandateId)?.recipient ?? recipient;
      assert.equal(holder?.contactId, recipient?.contactId, `Invoice ${id} uses another's mandate`);
    }
    const { rows } = await this.server.context.pool.query(`
      select collection.id from "debitCollection" as collection
      join "mandateRevocation" as revocation using ("mandateId")
      where revocation."updatedAt" < collection."updatedAt"`);
    assert.deepEqual(rows, [], 'A revoked mandate was used');
  }
}

/** Bills a contact, who first gives a mandate unless the device knows a valid one. */
async function issueDebitInvoice(
  { session, propertyId, today, random }: ActionContext,
  issuedIds: string[],
) {
  const { db } = session.store;
  const contacts = await listPropertyRecords(db, 'contact', propertyId);
  const contact = random.pickItem(contacts.sort((left, right) => left.id.localeCompare(right.id)));
  const recipient = buildRecipient(contact, await getRecord(db, 'property', propertyId));
  if (!findRecipientMandate(await loadMandateBook(db, propertyId, today), recipient)) {
    const mandateReference = `M-${random.getInteger(1, 1e9)}`;
    const fields = {
      iban: CUSTOMER_IBAN,
      mandateReference,
      paymentType: 'recurring',
      place: 'Hamburg',
    };
    const mandate = { propertyId, recipient, fields, signedOnPaper: today, lastCollectedOn: null };
    await writeAndRender(session, (transaction) => enterPaperMandate(transaction, mandate));
  }
  const invoice = await issueDraft(session, {
    propertyId,
    recipient,
    appointmentId: null,
    // No work is done on this day, so the invoice bills none.
    serviceDate: addToDate(today, -10, 'years'),
    items: buildItems('50.00'),
    taxRate: '0.19',
    paidCash: false,
    notes: null,
  });
  assert.ok(invoice.mandateId, `Invoice ${invoice.id} ignores its recipient's mandate`);
  issuedIds.push(invoice.id);
  return `${invoice.number} to ${contact.name}`;
}

async function revokeLatestMandate({ session, propertyId }: ActionContext) {
  const mandate = (await listMandates(session.store.db, [propertyId])).at(-1);
  if (!mandate) return null;
  await revokeMandate(session, mandate.id);
  return mandate.reference;
}

export function createBankingFeature(): WorkdayFeature {
  // Until the end only these are collected, because the money feature counts its invoices' payments.
  const issuedIds: string[] = [];
  let server: TestServer;
  let bank: SimulatedBank | undefined;
  const getBank = ({ id, districtId }: ActionContext['session']['user']) =>
    (bank ??= new SimulatedBank(server, { districtId, userId: id }));

  async function collectAndImport({ session, random, today }: ActionContext) {
    if (session.user.role !== 'master') return null;
    await getBank(session.user).collectInvoices(issuedIds);
    if (random.getBoolean(0.3)) return 'without a statement';
    await getBank(session.user).importEntries(random.pickItem(WRITERS), today);
    return 'with a statement';
  }

  return {
    actions: {
      issueDebitInvoice: {
        weight: 16,
        perform: (context) => issueDebitInvoice(context, issuedIds),
      },
      revokeMandate: { weight: 3, perform: revokeLatestMandate },
      collectAndImport: { weight: 30, perform: collectAndImport },
    },
    async runServerJobs(currentServer) {
      server = currentServer;
    },
    // This closes the month on the server alone, so the devices stay as the other checks expect.
    async checkFinalState({ master }) {
      const finalBank = getBank(master.user);
      const invoices = await master.store.db.selectFrom('invoice').select('id').execute();
      const invoiceIds = invoices.map(({ id }) => id);
      const today = toLocalDate(server.context.getNow());
      await finalBank.collectInvoices(invoiceIds);
      await finalBank.receiveTransfers(today);
      for (const write of WRITERS) await finalBank.importEntries(write, today);
      await finalBank.checkPaymentsEqualAccount();
      await finalBank.collectInvoices(invoiceIds);
      await finalBank.checkMandatesCoverDebits();
    },
  };
}
