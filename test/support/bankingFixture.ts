import { importStatement as importReadStatement } from '../../server/banking/matching/importStatement';
import { readStatement } from '../../server/banking/statements/readStatement';
import { fetchDebitFile } from '../../src/api/bankingApi';
import { searchBookings } from '../../src/database/queries/bankBookings';
import { listInvoiceIdsInCollection } from '../../src/database/queries/directDebits';
import { listPropertyRecords } from '../../src/database/queries/records';
import { buildRecipient } from '../../src/domain/documents/parties';
import type { EntityRecord } from '../../src/domain/entities/registry';
import type { InvoiceDraft } from '../../src/domain/invoices/invoiceDraft';
import { createDebitBatch } from '../../src/services/banking/directDebits';
import { enterPaperMandate } from '../../src/services/banking/mandates';
import {
  CUSTOMER_IBAN,
  readDebitFile,
  writeCamt,
  writeSparkasseCsv,
  writeVolksbankCsv,
  type BankEntry,
} from './bankFiles';
import { addCustomer, FIRM, type DocumentFixture } from './documentFixture';
import { buildItems, issueDraft, writeAndRender } from './invoiceSteps';
import { setUpSyncFixture } from './syncFixture';
import type { TestDevice } from './testDevice';

export type Invoice = EntityRecord<'invoice'>;

export const TODAY = '2027-03-10';
export const FORMATS = Object.entries({
  camt: writeCamt,
  Sparkasse: writeSparkasseCsv,
  Volksbank: writeVolksbankCsv,
});

/** Registers the hooks that give each test a master's device with one customer. */
export function setUpBankingFixture() {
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
    Promise.all(
      invoices.map(async ({ id }) => (await master.findRecord('invoice', id))!.paidAmount),
    );
  const listPayments = () => listPropertyRecords(master.store.db, 'payment', customer.propertyId);
  const listBookings = () => searchBookings(master.store.db, '', 50);
  const listInCollection = () => listInvoiceIdsInCollection(master.store.db, TODAY);

  return {
    getMaster: () => master,
    getCustomer: () => customer,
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
    pushAs,
  };
}
