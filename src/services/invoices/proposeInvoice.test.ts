import {
  createInvoiceFixture,
  issueDraft,
  writeAndRender,
  type InvoiceFixture,
} from '../../../test/support/invoiceSteps';
import { toLocalDate, toTimestamp } from '../../domain/dates/calendarDate';
import type { EntityInput } from '../../domain/entities/registry';
import { savePriceItem, updateFirm } from '../firm/firmSettings';
import { cancelInvoice } from './cancelInvoice';
import { proposeInvoice } from './proposeInvoice';

let fixture: InvoiceFixture;
beforeEach(async () => {
  fixture = await createInvoiceFixture();
  await savePriceItem(fixture.session, undefined, {
    text: 'Melder',
    price: '4.50',
    task: 'detectors',
  });
});

function proposeDraft(appointmentId?: string) {
  const { session, origin } = fixture;
  const today = toLocalDate(session.platform.clock.getNow());
  return proposeInvoice(session.store.db, { ...origin, today, appointmentId });
}

function addWork(values: Partial<EntityInput<'workEntry'>> = {}) {
  return fixture.addRecord('workEntry', {
    task: 'detectors',
    date: '2027-01-04',
    quantity: 60,
    source: 'detectorLog',
    ...values,
  });
}

async function addAppointment(date: string) {
  const span = { start: toTimestamp(date, '08:00'), end: toTimestamp(date, '09:00') };
  return (await fixture.addRecord('appointment', { ...span, userId: 'U12', tasks: ['detectors'] }))
    .id;
}

describe('four days after 120 detectors were tested', () => {
  let workEntryIds: string[];
  beforeEach(async () => {
    workEntryIds = [(await addWork()).id, (await addWork()).id];
    fixture.setToday('2027-01-08');
  });

  test('the invoice has the work, its date and its count', async () => {
    expect(await issueDraft(fixture.session, await proposeDraft())).toMatchObject({
      serviceDate: '2027-01-04',
      items: [{ text: 'Melder', qty: '120', workEntryIds }],
    });
  });

  test('the work takes precedence over the next appointment', async () => {
    expect(await proposeDraft(await addAppointment('2027-06-01'))).toMatchObject({
      appointmentId: null,
      serviceDate: '2027-01-04',
    });
  });

  test('billed work is not proposed again', async () => {
    await issueDraft(fixture.session, await proposeDraft());
    expect((await proposeDraft()).items).toEqual([]);
  });

  test('the work is proposed again once its invoice is cancelled', async () => {
    const { id } = await issueDraft(fixture.session, await proposeDraft());
    await writeAndRender(fixture.session, (transaction) => cancelInvoice(transaction, id));
    expect((await proposeDraft()).items).toMatchObject([{ qty: '120' }]);
  });

  test('a second invoice that names the work is refused', async () => {
    const draft = await proposeDraft();
    await issueDraft(fixture.session, draft);
    await expect(issueDraft(fixture.session, draft)).rejects.toMatchObject({
      code: 'invoiceAlreadyIssued',
      params: { number: 'U12-2-00001' },
    });
  });
});

describe('no work is proposed that', () => {
  test('was billed at the door before it was recorded', async () => {
    await issueDraft(fixture.session, await proposeDraft(await addAppointment('2027-01-04')));
    await addWork();
    expect((await proposeDraft()).items).toEqual([]);
  });

  test('a typed invoice bills by its service date', async () => {
    await addWork();
    await fixture.issueSignedInvoice();
    expect((await proposeDraft()).items).toEqual([]);
  });

  test('was undone and recorded again after its invoice', async () => {
    const { id } = await addWork();
    await issueDraft(fixture.session, await proposeDraft());
    await addWork({ voidsId: id });
    await addWork();
    expect((await proposeDraft()).items).toEqual([]);
  });

  test('is older than an invoice of version 1.0', async () => {
    await addWork({ date: '2026-11-02' });
    await fixture.addRecord('invoice', {
      status: 'issued',
      number: 'U1-1-00001',
      issuedOn: '2026-11-06',
      serviceDate: '2026-11-06',
      items: [{ text: 'Melder', qty: '1', unitPrice: '10.00' }],
      taxRate: '0.19',
      total: '11.90',
    });
    expect((await proposeDraft()).items).toEqual([]);
  });

  test('an outside firm did', async () => {
    await addWork({ source: 'proof', firmName: 'Ruß & Söhne' });
    expect((await proposeDraft()).items).toEqual([]);
  });
});

describe('cash', () => {
  const isPreselectedAtDoor = async () =>
    (await proposeDraft(await addAppointment('2027-01-04'))).paidCash;

  test('is not preselected for a new customer', async () => {
    expect(await isPreselectedAtDoor()).toBe(false);
  });

  describe('after a cash invoice', () => {
    beforeEach(() => fixture.issueSignedInvoice({ paidCash: true }));

    test('is preselected at the door', async () => {
      expect(await isPreselectedAtDoor()).toBe(true);
    });

    test('is not preselected without an appointment of today', async () => {
      expect((await proposeDraft(await addAppointment('2027-06-01'))).paidCash).toBe(false);
    });

    test('is not preselected if a transfer invoice followed', async () => {
      await fixture.issueSignedInvoice({ paidCash: false });
      expect(await isPreselectedAtDoor()).toBe(false);
    });

    test('is not preselected for another recipient', async () => {
      await fixture.addRecord('contact', { role: 'manager', name: 'Hausverwaltung Nord' });
      expect(await isPreselectedAtDoor()).toBe(false);
    });

    test('is not preselected once the master has switched it off', async () => {
      await updateFirm(fixture.session, { acceptsCash: false });
      expect(await isPreselectedAtDoor()).toBe(false);
    });
  });
});
