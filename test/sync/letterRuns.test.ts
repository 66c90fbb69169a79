import { deliverEmail } from '../../server/mail/deliverEmail';
import { loadOverdueInvoices } from '../../src/database/queries/overdueInvoices';
import { listOpenReviewFlags } from '../../src/database/queries/reviewFlags';
import { getRunProgress } from '../../src/database/queries/runItems';
import { addToDate, toLocalDate } from '../../src/domain/dates/calendarDate';
import { DAY_MS } from '../../src/domain/dates/durations';
import { findDocumentRow } from '../../src/services/documents/documentList';
import { savePriceItem, updateFirm } from '../../src/services/firm/firmSettings';
import { cancelInvoice } from '../../src/services/invoices/cancelInvoice';
import { storeRedelivery } from '../../src/services/letterRuns/letterRun';
import { voidWithdrawnReminders } from '../../src/services/letterRuns/runTasks';
import { listFailedEmails } from '../../src/services/mail/failedEmails';
import { recordPayment } from '../../src/services/payments/payments';
import { FIRM } from '../support/documentFixture';
import { buildItems, issueDraft, writeAndRender } from '../support/invoiceSteps';
import { buildMonthOfVisits } from '../support/monthOfVisits';
import { finishRun, listProposals, storeBillingRun, storeReminderRun } from '../support/runSteps';
import { startSmtpServer, type TestSmtpServer } from '../support/smtpServer';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate, insertServerRecords } from '../support/syncRequests';
import { createTestEmail } from '../support/testAccounts';
import { syncDevices, type TestDevice } from '../support/testDevice';

const serverOptions = {};
let smtp: TestSmtpServer;
beforeAll(async () => {
  smtp = await startSmtpServer();
  Object.assign(serverOptions, { mail: smtp.config });
});
afterAll(() => smtp.stop());

const { fixture, openDevice, pushAs } = setUpSyncFixture(serverOptions);
const today = toLocalDate(new Date());

let master: TestDevice;
let employee: TestDevice;
let toAddress: string;

beforeEach(async () => {
  toAddress = createTestEmail();
  const month = buildMonthOfVisits({
    visitCount: 3,
    userId: fixture.employee.user.id,
    today,
    describeCustomer: () => ({ role: 'manager', name: 'Hausverwaltung Nord', email: toAddress }),
  });
  await insertServerRecords(fixture.server, fixture.districtId, month);
  master = await openDevice('master');
  await updateFirm(master, FIRM);
  await savePriceItem(master, undefined, { text: 'Kehren', price: '28.50', task: 'sweep' });
  await syncDevices(master);
  employee = await openDevice('employee');
});

const listRows = (device: TestDevice, table: 'email' | 'reminder' | 'document') =>
  device.store.db.selectFrom(table).selectAll().where('userId', '=', master.user.id).execute();
const listInvoices = (device: TestDevice) =>
  device.store.db
    .selectFrom('invoice')
    .selectAll()
    .where('status', '!=', 'draft')
    .orderBy('number')
    .execute();
const listFlagReasons = async () =>
  (await listOpenReviewFlags(master.store.db)).map(({ reason }) => reason);
const takeFileNames = async () =>
  (await smtp.takeMessage(toAddress)).attachments.map(({ filename }) => filename);

async function runBilling() {
  await storeBillingRun(master);
  await finishRun(master, 'invoices');
}

async function deliverEmails() {
  await syncDevices(master);
  for (const { id } of await listRows(master, 'email'))
    await deliverEmail(fixture.server.context, id);
  await syncDevices(master, employee);
}

describe('a collective e-mail', () => {
  beforeEach(runBilling);

  test('brings a manager a summary and the invoices of all their houses', async () => {
    await deliverEmails();
    const invoiceNames = (await listInvoices(master)).map(({ number }) => `Rechnung-${number}.pdf`);
    expect(await takeFileNames()).toEqual(['Rechnungsuebersicht.pdf', ...invoiceNames]);
  });

  test('shows on each of its invoices', async () => {
    await deliverEmails();
    const [{ id: recordId }] = await listInvoices(master);
    const row = await findDocumentRow(master.store.db, { entity: 'invoice', recordId }, today);
    expect(row!.latestEmail).toMatchObject({ status: 'sent', toAddress });
  });

  test('tells an employee only that the invoices were sent', async () => {
    await deliverEmails();
    expect((await listInvoices(employee)).map(({ status }) => status)).toEqual([
      'sent',
      'sent',
      'sent',
    ]);
    expect([
      ...(await listRows(employee, 'email')),
      ...(await listRows(employee, 'document')),
    ]).toEqual([]);
  });

  test('has a summary that an employee cannot download', async () => {
    await deliverEmails();
    const [{ id: recordId, pdfUri: fileKey }] = await listRows(master, 'document');
    await expect(
      employee.files.readFile({ entity: 'document', recordId, fileKey }),
    ).rejects.toThrow();
  });

  test('is refused from an employee', async () => {
    const [email] = await listRows(master, 'email');
    expect(await pushAs('employee', buildCreate('email', email))).toMatchObject({
      code: 'forbidden',
    });
  });

  test('is withdrawn when one invoice is cancelled, and can be sent again without it', async () => {
    const [cancelled] = await listInvoices(master);
    await writeAndRender(master, (transaction) => cancelInvoice(transaction, cancelled.id));
    await deliverEmails();
    const [withdrawn] = await listFailedEmails(master.store.db, master.user.id, today);
    expect(withdrawn.status).toBe('withdrawn');

    await storeRedelivery(master, withdrawn);
    await finishRun(master, 'invoices');
    await deliverEmails();

    const fileNames = await takeFileNames();
    expect(fileNames).toHaveLength(3);
    expect(fileNames).not.toContain(`Rechnung-${cancelled.number}.pdf`);
  });

  test('leaves its invoices to the print job if the address is refused', async () => {
    smtp.refusals.set(toAddress, '550 5.1.1 User unknown');
    await deliverEmails();
    expect((await getRunProgress(master.store.db, 'invoices')).counts.failed).toBe(3);
  });
});

describe('work that a sweep bills too', () => {
  test('is skipped if the server knows it when the run starts', async () => {
    await storeBillingRun(master);
    await issueDraft(employee, (await listProposals(employee))[0].draft);
    await syncDevices(employee);
    await finishRun(master, 'invoices');
    expect(await listInvoices(master)).toHaveLength(3);
  });

  test.each([
    ['the price list', {}],
    ['free text', { items: buildItems('10.00') }],
  ])('offline from %s is flagged', async (_source, changes) => {
    await issueDraft(employee, { ...(await listProposals(employee))[0].draft, ...changes });
    await runBilling();
    await syncDevices(master, employee, master);
    expect(await listFlagReasons()).toEqual(['billedTwice']);
  });

  test("offline for cash gives the reminder of the run's invoice a caution", async () => {
    const [{ draft }] = await listProposals(employee);
    await issueDraft(employee, { ...draft, paidCash: true });
    await runBilling();
    await syncDevices(master, employee, master);
    const overdueDate = addToDate(today, 1, 'months');
    expect(await loadOverdueInvoices(master.store.db, overdueDate, draft.propertyId)).toMatchObject(
      [{ caution: 'billedTwice' }],
    );
  });
});

describe('a queued reminder', () => {
  let invoiceId: string;
  beforeEach(async () => {
    const clock = { getNow: () => new Date(Date.now() - 20 * DAY_MS) };
    const [{ draft }] = await listProposals(master);
    invoiceId = (await issueDraft({ ...master, platform: { ...master.platform, clock } }, draft))
      .id;
    await syncDevices(master, employee);
    await storeReminderRun(master);
    await finishRun(master, 'reminders');
  });

  test('is sent while the invoice is unpaid', async () => {
    await deliverEmails();
    expect(await takeFileNames()).toEqual([expect.stringMatching(/^Zahlungserinnerung/)]);
  });

  test('is withdrawn and voided when another device records the payment', async () => {
    await recordPayment(employee, invoiceId, { amount: '33.92', date: today, method: 'cash' });
    await syncDevices(employee);
    await deliverEmails();
    await voidWithdrawnReminders(master);
    expect(await listRows(master, 'email')).toMatchObject([{ status: 'withdrawn' }]);
    expect((await listRows(master, 'reminder')).filter(({ voidsId }) => voidsId)).toHaveLength(1);
  });
});
