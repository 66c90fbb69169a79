import {
  buildItems,
  createInvoiceFixture,
  issueDraft,
  issueReplacement,
  writeAndRender,
  type InvoiceFixture,
} from '../../../test/support/invoiceSteps';
import {
  finishRun,
  listOverdueRows,
  omitSync,
  storeReminderRun,
} from '../../../test/support/runSteps';
import { findCancellation } from '../../database/queries/invoices';
import { listPropertyRecords } from '../../database/queries/records';
import { listEffectiveRecords } from '../../domain/entities/voids';
import { updateFirm } from '../firm/firmSettings';
import { cancelInvoice } from '../invoices/cancelInvoice';
import type { RunSession } from '../letterRuns/letterRun';
import { printRunLetters, reprintRunLetters } from '../letterRuns/runPrinting';
import { recordPayment } from '../payments/payments';
import { voidReminder } from './reminders';

let fixture: InvoiceFixture;
let session: RunSession;
let invoiceId: string;

beforeEach(async () => {
  fixture = await createInvoiceFixture();
  session = omitSync(fixture.session);
  await session.store.write((writer) =>
    writer.updateRecord('contact', fixture.contactId, { role: 'owner' }),
  );
});

/** For 119.00, on 4 January and due on the 18th. */
async function issueUnpaidInvoice(changes = {}) {
  const draft = await fixture.buildDraft({
    items: buildItems('100.00'),
    paidCash: false,
    ...changes,
  });
  invoiceId = (await issueDraft(session, draft)).id;
}

const listReminders = async () =>
  listEffectiveRecords(await listPropertyRecords(session.store.db, 'reminder', fixture.propertyId));
const payAmount = (amount: string) =>
  recordPayment(session, invoiceId, { amount, date: '2027-01-04', method: 'transfer' });
const signMandate = () =>
  fixture.createSignedForm('sepaMandate', { iban: 'DE02120300000000202051' });

async function listDueStages(date: string) {
  fixture.setToday(date);
  return (await listOverdueRows(session)).flatMap(({ dueStage }) => dueStage ?? []);
}

async function runReminders(date: string) {
  fixture.setToday(date);
  await storeReminderRun(session);
  await finishRun(session, 'reminders');
}

async function readPrintJob() {
  const renderPdf = jest.spyOn(session.platform.printer, 'renderPdf').mockClear();
  await printRunLetters(session, 'reminders');
  return renderPdf.mock.calls[0]?.[0]
    .replace(/<style.*?<\/style>|<[^>]*>/gs, ' ')
    .replace(/\s+/g, ' ');
}

test('an invoice that announces a direct debit is not reminded', async () => {
  await signMandate();
  await issueUnpaidInvoice();
  expect(await listDueStages('2027-02-15')).toEqual([]);
});

describe('an invoice for free work', () => {
  beforeEach(() => issueUnpaidInvoice());

  test('passes three stages, each after the deadline of the one before', async () => {
    for (const date of ['01-18', '01-19', '02-02', '02-03', '02-18', '06-01'])
      await runReminders(`2027-${date}`);
    expect((await listReminders()).map(({ stage, date }) => `${date} ${stage}`).sort()).toEqual([
      '2027-01-19 courtesy',
      '2027-02-03 formal',
      '2027-02-18 final',
    ]);
  });

  test('is reminded of what a part payment has left', async () => {
    await payAmount('19.00');
    await runReminders('2027-01-19');
    expect(await readPrintJob()).toMatch(
      /Zahlungserinnerung zur Rechnung U12-2-00001.*überweisen Sie 100,00 € bis zum 02.02.2027/,
    );
  });

  test.each([
    ['paid', () => payAmount('119.00')],
    [
      'cancelled',
      () => writeAndRender(session, (transaction) => cancelInvoice(transaction, invoiceId)),
    ],
  ])('is not reminded if it is %s after the run was stored', async (_state, settleInvoice) => {
    fixture.setToday('2027-01-19');
    await storeReminderRun(session);
    await settleInvoice();
    await finishRun(session, 'reminders');
    expect(await listReminders()).toEqual([]);
  });

  test("is reminded at the recipient's corrected address", async () => {
    const address = { street: 'Deichweg', houseNo: '7', postcode: '21029', city: 'Hamburg' };
    await session.store.write((writer) =>
      writer.updateRecord('contact', fixture.contactId, address),
    );
    await runReminders('2027-01-19');
    expect(await readPrintJob()).toContain('Erika Müller Deichweg 7');
  });

  test('can repeat a stage that was voided', async () => {
    await runReminders('2027-01-19');
    const [{ id }] = await listReminders();
    await writeAndRender(session, (transaction) => voidReminder(transaction, id));
    await runReminders('2027-01-20');
    expect(await listReminders()).toMatchObject([{ stage: 'courtesy', date: '2027-01-20' }]);
  });

  test('has a caution while its last reminder is unprinted', async () => {
    await runReminders('2027-01-19');
    fixture.setToday('2027-02-03');
    expect(await listOverdueRows(session)).toMatchObject([{ caution: 'undelivered' }]);
  });
});

describe('an invoice for statutory fees', () => {
  beforeEach(() => issueUnpaidInvoice({ isStatutoryFee: true }));

  test('is reminded only 30 days after it arrived by post', async () => {
    expect(await listDueStages('2027-02-07')).toEqual([]);
    expect(await listDueStages('2027-02-08')).toEqual(['statutory']);
  });

  test('gets a reminder that demands the fee, with its invoice enclosed', async () => {
    await runReminders('2027-02-08');
    expect(await readPrintJob()).toMatch(
      /Offener Betrag 127,33 €.*U12-2-00001, U12-2-00002.*Gebührenrechnung U12-2-00002.*Gesamtbetrag 8,33 €/,
    );
  });

  test('asks for a transfer of the fee despite a mandate', async () => {
    await signMandate();
    await runReminders('2027-02-08');
    expect(await listOverdueRows(session)).toMatchObject([{ feeInvoice: { mandateId: null } }]);
  });

  test('then goes to the authority, without a second fee', async () => {
    await updateFirm(session, { authorityName: 'Umweltbehörde' });
    await runReminders('2027-02-08');
    await readPrintJob();
    await runReminders('2027-02-23');
    expect(await readPrintJob()).toMatch(
      /Umweltbehörde.*Mahnung vom 08.02.2027.*Gebührenschuldner Erika Müller.*Offener Betrag 127,33 €/,
    );
    expect(await listDueStages('2027-06-01')).toEqual([]);
  });

  test('charges no second fee after a correction', async () => {
    await runReminders('2027-02-08');
    await issueReplacement(session, invoiceId);
    await runReminders('2027-04-01');
    expect((await listReminders()).filter(({ feeInvoiceId }) => feeInvoiceId)).toHaveLength(1);
  });

  test('charges no fee for reminding of the fee', async () => {
    await runReminders('2027-02-08');
    await readPrintJob();
    await payAmount('119.00');
    await runReminders('2027-04-01');
    expect(await listReminders()).toContainEqual(
      expect.objectContaining({ amount: '8.33', feeInvoiceId: null }),
    );
  });

  test('keeps its printed reminder and the fee if the run is printed again after the payment', async () => {
    await runReminders('2027-02-08');
    await readPrintJob();
    await payAmount('119.00');
    await reprintRunLetters(session, 'reminders');
    expect(await listReminders()).toHaveLength(1);
  });

  test('loses its reminder and the fee if it is paid before the letter is printed', async () => {
    await runReminders('2027-02-08');
    const [{ feeInvoiceId }] = await listReminders();
    await payAmount('119.00');
    expect(await readPrintJob()).toBeUndefined();
    expect(await listReminders()).toEqual([]);
    expect(await findCancellation(session.store.db, feeInvoiceId!)).toMatchObject({
      total: '-8.33',
    });
  });
});
