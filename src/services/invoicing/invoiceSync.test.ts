import { randomUUID } from 'node:crypto';
import { addCustomer, FIRM, ITEMS } from '../../../test/support/documentFixture';
import { setUpSyncFixture } from '../../../test/support/syncFixture';
import { buildCreate, buildUpdate } from '../../../test/support/syncRequests';
import { logInTestAccount } from '../../../test/support/testAccounts';
import { listCashDays } from '../../database/queries/invoices';
import { writeDocuments } from '../documents/documentTransaction';
import { renderPendingPdfs } from '../documents/pdfRendering';
import { cancelInvoice } from './issueInvoice';

const { fixture, pushAs, openDevice } = setUpSyncFixture();
beforeEach(() => pushAs('master', buildUpdate('district', fixture.districtId, FIRM)));

async function issueAndSyncInvoice(device: Awaited<ReturnType<typeof openDevice>>) {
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

test('an invoice that two devices cancelled is deducted from the cash once', async () => {
  const employee = await openDevice('employee');
  const { id, issuedOn } = await issueAndSyncInvoice(employee);
  const master = await openDevice('master');
  for (const device of [employee, master]) {
    await writeDocuments(device, (transaction) => cancelInvoice(transaction, id));
    await renderPendingPdfs(device);
    await device.sync.syncNow();
  }
  const cashDays = await listCashDays(master.store.db, master.user, { date: issuedOn! });
  expect(cashDays).toMatchObject([{ total: '0.00' }]);
});
