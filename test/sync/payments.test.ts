import { randomUUID } from 'node:crypto';
import { saveLocalValue } from '../../src/database/queries/localValues';
import { listPropertyRecords } from '../../src/database/queries/records';
import { listOpenReviewFlags } from '../../src/database/queries/reviewFlags';
import type { InvoiceDraft } from '../../src/domain/invoices/invoiceDraft';
import { buildVoid } from '../../src/domain/payments/payments';
import { cancelInvoice } from '../../src/services/invoices/cancelInvoice';
import { saveInvoiceDraft } from '../../src/services/invoices/invoiceDrafts';
import { recordPayment, voidPayment } from '../../src/services/payments/payments';
import { addCustomer, FIRM, type DocumentFixture } from '../support/documentFixture';
import {
  buildItems,
  issueDraft,
  issueReplacement,
  listShownCash,
  writeAndRender,
} from '../support/invoiceSteps';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildCreate, buildUpdate, sendPush } from '../support/syncRequests';
import { syncDevices, type TestDevice } from '../support/testDevice';

const TRANSFER = { amount: '119.00', date: '2026-03-02', method: 'transfer' } as const;

const { fixture, pushAs, openDevice, findOnServer } = setUpSyncFixture();
let employee: TestDevice;
let master: TestDevice;
let customer: DocumentFixture;

beforeEach(async () => {
  await pushAs('master', buildUpdate('district', fixture.districtId, FIRM));
  employee = await openDevice('employee');
  master = await openDevice('master');
  customer = await addCustomer(employee);
});

/** The employee's invoice for 119.00, which both devices hold. */
async function issueSharedInvoice(changes: Partial<InvoiceDraft> = {}) {
  const invoice = await issueDraft(
    employee,
    await customer.buildDraft({ items: buildItems('100.00'), ...changes }),
  );
  await syncDevices(employee, master);
  return invoice;
}

async function syncAndListFlags() {
  await syncDevices(master, employee, master);
  return (await listOpenReviewFlags(master.store.db)).map(({ reason }) => reason);
}

async function reassignCustomer() {
  await master.updateRecord('property', customer.propertyId, {
    assignedUserId: fixture.colleague.user.id,
  });
  await syncDevices(master, employee);
}

describe("a sweep's cash", () => {
  test('stays with the sweep when the master cancels the invoice', async () => {
    const { id, issuedOn: date } = await issueSharedInvoice();
    await writeAndRender(master, (transaction) => cancelInvoice(transaction, id));
    await syncDevices(master);
    expect(await listShownCash(master)).toEqual([
      { date, userId: employee.user.id, total: '119.00' },
    ]);
  });

  test('is lowered by a refund that the master records in their name', async () => {
    const { id, issuedOn } = await issueSharedInvoice();
    const refund = {
      amount: '119.00',
      date: issuedOn!,
      method: 'cash',
      userId: employee.user.id,
    } as const;
    await writeAndRender(master, (transaction) => cancelInvoice(transaction, id, refund));
    await syncDevices(master, employee);
    expect(await listShownCash(employee)).toMatchObject([{ total: '0.00' }]);
  });

  test('is unchanged by a reassignment, which takes the invoice off their device', async () => {
    const { id } = await issueSharedInvoice();
    await reassignCustomer();
    expect(await employee.findRecord('invoice', id)).toBeNull();
    expect(await listShownCash(employee)).toMatchObject([{ total: '119.00' }]);
  });
});

test('a transfer leaves the device with its property', async () => {
  await recordPayment(employee, (await issueSharedInvoice({ paidCash: false })).id, TRANSFER);
  await syncDevices(employee);
  await reassignCustomer();
  expect(await listPropertyRecords(employee.store.db, 'payment', customer.propertyId)).toEqual([]);
});

test('a payment that was entered offline counts for the replacement that the master issued meanwhile', async () => {
  const { id } = await issueSharedInvoice({ paidCash: false });
  await recordPayment(employee, id, TRANSFER);
  const replacement = await issueReplacement(master, id);
  await syncDevices(master, employee, master);
  for (const device of [master, employee]) {
    expect(await device.findRecord('invoice', replacement.id)).toMatchObject({
      paidOn: TRANSFER.date,
    });
  }
});

describe('on two offline devices', () => {
  test('the same payment is flagged', async () => {
    const { id } = await issueSharedInvoice({ paidCash: false });
    for (const device of [master, employee]) await recordPayment(device, id, TRANSFER);
    expect(await syncAndListFlags()).toEqual(['paidTwice']);
  });

  test('two equal instalments are not flagged', async () => {
    const { id } = await issueSharedInvoice({ paidCash: false });
    for (const device of [master, employee])
      await recordPayment(device, id, { ...TRANSFER, amount: '59.50' });
    expect(await syncAndListFlags()).toEqual([]);
  });

  test('the void of one payment counts once', async () => {
    await issueSharedInvoice();
    const [payment] = await listPropertyRecords(master.store.db, 'payment', customer.propertyId);
    for (const device of [master, employee]) await voidPayment(device, payment.id);
    await syncDevices(master, employee);
    expect(await listShownCash(employee)).toMatchObject([{ total: '0.00' }]);
    expect(await employee.store.db.selectFrom('syncOp').selectAll().execute()).toEqual([]);
  });
});

describe('a draft that the employee has issued', () => {
  let draft: InvoiceDraft;
  beforeEach(async () => {
    const input = await customer.buildDraft({ paidCash: false });
    draft = await writeAndRender(employee, (transaction) => saveInvoiceDraft(transaction, input));
    await syncDevices(employee, master);
    await issueDraft(employee, draft);
  });

  test('is refused on a device that knows it', async () => {
    await syncDevices(employee, master);
    await expect(issueDraft(master, draft)).rejects.toMatchObject({ code: 'invoiceAlreadyIssued' });
  });

  test('cannot be saved again', async () => {
    const saving = writeAndRender(employee, (transaction) => saveInvoiceDraft(transaction, draft));
    await expect(saving).rejects.toMatchObject({ code: 'invoiceAlreadyIssued' });
  });

  test('is flagged if an offline device issues it too', async () => {
    await issueDraft(master, draft);
    expect(await syncAndListFlags()).toEqual(['billedTwice']);
  });
});

describe("after a phone's backup from before its first invoice was restored", () => {
  const buildNumber = (sequence: string) => `${employee.user.id}-1-${sequence}`;
  const issueNextInvoice = async () =>
    issueDraft(employee, await (await addCustomer(employee)).buildDraft());

  async function issueAndRestore(paidCash: boolean) {
    await issueSharedInvoice({ paidCash });
    const { db } = employee.store;
    for (const table of ['invoice', 'payment'] as const) await db.deleteFrom(table).execute();
    await saveLocalValue(db, `invoiceSequence:${buildNumber('')}`, 0);
    await db
      .updateTable('syncState')
      .set({ cursor: new Date(0).toISOString() })
      .execute();
  }

  test('the next number is above the pulled invoices', async () => {
    await issueAndRestore(false);
    await syncDevices(employee);
    expect((await issueNextInvoice()).number).toBe(buildNumber('00002'));
  });

  test('the next number is above an invoice that was pulled and then evicted', async () => {
    await issueAndRestore(false);
    await syncDevices(employee);
    await reassignCustomer();
    expect((await issueNextInvoice()).number).toBe(buildNumber('00002'));
  });

  test('the next number is above one that only a cash payment names', async () => {
    await issueAndRestore(true);
    await reassignCustomer();
    expect((await issueNextInvoice()).number).toBe(buildNumber('00002'));
  });

  test('a number that is repeated offline is flagged', async () => {
    await issueAndRestore(false);
    await issueNextInvoice();
    expect(await syncAndListFlags()).toContain('repeatedNumber');
  });
});

describe('the server', () => {
  test('writes the payment of a cash invoice that is pushed without one', async () => {
    const invoice = {
      ...fixture.house.invoice,
      id: randomUUID(),
      number: 'R-1',
      status: 'issued',
      paidCash: true,
    };
    await pushAs('employee', buildCreate('invoice', { ...invoice, issuedOn: '2026-03-02' }));
    expect(await findOnServer('invoice', invoice.id)).toMatchObject({
      paidOn: '2026-03-02',
      paidAmount: '11.90',
    });
  });

  test('refuses a payment on a draft', async () => {
    const { id: invoiceId, propertyId } = fixture.house.invoice;
    const payment = { ...TRANSFER, id: randomUUID(), propertyId, invoiceId, invoiceNumber: 'R-1' };
    expect((await pushAs('employee', buildCreate('payment', payment))).message).toContain(
      'is no issued invoice',
    );
  });

  test('refuses a void whose amount differs from its payment', async () => {
    await issueSharedInvoice();
    const [payment] = await listPropertyRecords(master.store.db, 'payment', customer.propertyId);
    const result = await pushAs(
      'employee',
      buildCreate('payment', { ...buildVoid(payment, null), amount: '-500.00' }),
    );
    expect(result.message).toBe(`payment differs from the void of ${payment.id} in amount`);
  });

  test.each(['2026-03-09', null])(
    'fails the whole push in which version 1.0 sets paidOn to %s',
    async (paidOn) => {
      const { id } = await issueSharedInvoice({ paidCash: false });
      const contactId = fixture.house.contact.id;
      const ops = [
        buildUpdate('contact', contactId, { phone: '1' }),
        buildUpdate('invoice', id, { paidOn }, 2),
      ];
      const response = await sendPush(fixture.server, fixture.employee, { ops });
      expect([response.statusCode, response.json().code]).toEqual([426, 'appOutdated']);
      expect(await findOnServer('contact', contactId)).toMatchObject({ phone: null });
    },
  );
});
