import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { addCustomer, FIRM, ITEMS } from '../../../test/support/documentFixture';
import { buildItems, issueReplacement } from '../../../test/support/invoiceSteps';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { buildCreate, buildUpdate } from '../../../test/support/syncRequests';
import { logInTestAccount } from '../../../test/support/testAccounts';
import { syncDevices, type TestDevice } from '../../../test/support/testDevice';
import { listCashDays } from '../../database/queries/payments';
import { listOpenReviewFlags } from '../../database/queries/reviewFlags';
import type { EntityRecord } from '../../domain/entities/registry';
import { sumAmounts } from '../../domain/invoices/invoiceTotals';
import { writeDocuments } from '../documents/documentTransaction';
import { renderPendingPdfs } from '../documents/pdfRendering';
import { cancelInvoice } from './cancelInvoice';

const { fixture, pushAs, openDevice } = setUpSyncFixture();
beforeEach(() => pushAs('master', buildUpdate('district', fixture.districtId, FIRM)));

async function issueAndSyncInvoice(device: TestDevice) {
  const invoice = await (await addCustomer(device)).issueSignedInvoice();
  await renderPendingPdfs(device);
  await device.sync.syncNow();
  return invoice;
}

test('the server refuses a wrong total', async () => {
  const invoice = {
    id: randomUUID(),
    propertyId: fixture.house.property.id,
    items: ITEMS,
    taxRate: '0.19',
    total: '28.55',
  };
  expect(await pushAs('employee', buildCreate('invoice', invoice))).toMatchObject({
    status: 'refused',
    message: expect.stringContaining('28.56'),
  });
});

test("the server refuses a change to an issued invoice's recipient", async () => {
  const { id } = await issueAndSyncInvoice(await openDevice('employee'));
  const change = buildUpdate('invoice', id, { recipient: { name: 'Somebody else' } }, 2);
  expect(await pushAs('master', change)).toMatchObject({ status: 'refused', code: 'recordFinal' });
});

test("a user's second device has its own series", async () => {
  const secondAccount = await logInTestAccount(fixture.server, fixture.employee.user.email);
  const { number } = await issueAndSyncInvoice(await openDevice(secondAccount));
  expect(number).toBe(`${secondAccount.user.id}-2-00001`);
});

test('the series continues after the invoice was evicted and the device erased', async () => {
  const device = await openDevice('employee');
  const { propertyId } = await issueAndSyncInvoice(device);
  await pushAs(
    'master',
    buildUpdate('property', propertyId, { assignedUserId: fixture.colleague.user.id }),
  );
  await device.sync.eraseSyncedData();
  await device.sync.syncNow();
  expect((await issueAndSyncInvoice(device)).number).toBe(`${device.user.id}-1-00002`);
});

describe('an invoice that two offline devices corrected', () => {
  let master: TestDevice;
  let secondReplacement: EntityRecord<'invoice'>;

  async function readTotals() {
    const date = secondReplacement.issuedOn!;
    const { body } = await fixture.server.app.inject({
      url: `/exports/invoice-journal?firstDate=${date}&lastDate=${date}`,
      headers: fixture.master.headers,
    });
    const rows = Papa.parse<Record<string, string>>(body.trim(), { header: true }).data;
    const [cashDay] = await listCashDays(master.store.db, master.user, { date });
    return {
      journal: sumAmounts(rows.map((row) => row['Brutto (EUR)'].replace(',', '.'))),
      takings: cashDay.total,
    };
  }

  beforeEach(async () => {
    const employee = await openDevice('employee');
    const { id } = await issueAndSyncInvoice(employee);
    master = await openDevice('master');
    await issueReplacement(master, id, { items: buildItems('100.00') });
    secondReplacement = await issueReplacement(employee, id, { items: buildItems('200.00') });
    await syncDevices(employee, master);
  });

  test('is flagged for the master', async () => {
    const flags = await listOpenReviewFlags(master.store.db);
    expect(flags.map(({ reason }) => reason).sort()).toEqual(['billedTwice', 'cancelledTwice']);
  });

  test('leaves the sum of both replacements, and the cash as it was taken', async () => {
    expect(await readTotals()).toEqual({ journal: '357.00', takings: '28.56' });
  });

  test('leaves one replacement once the master has cancelled the other', async () => {
    await writeDocuments(master, (transaction) => cancelInvoice(transaction, secondReplacement.id));
    await renderPendingPdfs(master);
    await master.sync.syncNow();
    expect(await readTotals()).toEqual({ journal: '119.00', takings: '28.56' });
  });
});
