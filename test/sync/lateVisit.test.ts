import { toLocalDate } from '../../src/domain/dates/calendarDate';
import { writeDocuments } from '../../src/services/documents/documentTransaction';
import { renderPendingPdfs } from '../../src/services/documents/pdfRendering';
import { saveInvoiceDraft } from '../../src/services/invoices/invoiceDrafts';
import { issueInvoice } from '../../src/services/invoices/issueInvoice';
import { proposeInvoice } from '../../src/services/invoices/proposeInvoice';
import { recordPayment } from '../../src/services/payments/payments';
import { finishVisitAsPlanned } from '../../src/services/visits/visitActions';
import { beginWork, leaveProperty } from '../../src/services/visits/visitPresence';
import { FIRM, ITEMS } from '../support/documentFixture';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildUpdate, listPulledRecords } from '../support/syncRequests';
import { syncDevices, type TestDevice } from '../support/testDevice';

const { fixture, openDevice, pushAs, pullAs, findOnServer, assignProperty } = setUpSyncFixture();

let device: TestDevice;
let draft: Awaited<ReturnType<typeof proposeInvoice>>;
let today: string;

beforeEach(async () => {
  const { districtId, house } = fixture;
  await pushAs('master', buildUpdate('district', districtId, FIRM));
  await pushAs(
    'master',
    buildUpdate('appointment', house.appointment.id, { tasks: ['inspection'] }),
  );
  device = await openDevice('employee');
  today = toLocalDate(device.platform.clock.getNow());
  const origin = { districtId, propertyId: house.property.id, today };
  const proposal = { ...(await proposeInvoice(device.store.db, origin)), items: ITEMS };
  const { id } = await writeDocuments(device, (transaction) =>
    saveInvoiceDraft(transaction, proposal),
  );
  draft = { ...proposal, id };
  await syncDevices(device);
});

async function issueDraft(paidCash: boolean) {
  const invoice = await writeDocuments(device, (transaction) =>
    issueInvoice(transaction, { ...draft, paidCash }, null),
  );
  await renderPendingPdfs(device);
  return invoice;
}

const listRows = (table: 'syncOp' | 'fileUpload' | 'property' | 'invoice' | 'payment') =>
  device.store.db.selectFrom(table).selectAll().execute();
const listFlaggedEntities = async () =>
  listPulledRecords(await pullAs('master'), 'reviewFlag').map(({ entity }) => entity);

describe.each([
  ['offline', false],
  ['after the reassignment has arrived', true],
])('finishing and billing a visit to a reassigned property %s', (_title, hasPulled) => {
  let invoiceId: string;
  beforeEach(async () => {
    const { property, appointment } = fixture.house;
    await beginWork(device, property.id);
    await assignProperty('colleague');
    if (hasPulled) await syncDevices(device);
    await finishVisitAsPlanned(device, (await device.findRecord('appointment', appointment.id))!);
    invoiceId = (await issueDraft(true)).id;
    await leaveProperty(device, property.id);
    await syncDevices(device);
  });

  test('leaves no failed change', async () => {
    expect([...(await listRows('syncOp')), ...(await listRows('fileUpload'))]).toEqual([]);
  });

  test('closes the appointment and moves the due date', async () => {
    const { appointment, installation } = fixture.house;
    expect((await findOnServer('appointment', appointment.id))!.status).toBe('done');
    expect((await findOnServer('installation', installation.id))!.inspectionDoneOn).toBe(today);
  });

  test('replaces the draft with the invoice', async () => {
    expect((await findOnServer('invoice', invoiceId))!.status).toBe('issued');
    expect(await findOnServer('invoice', draft.id!)).toBeNull();
  });

  test('flags the visit and the invoice once each', async () => {
    expect((await listFlaggedEntities()).sort()).toEqual(['invoice', 'visit']);
  });

  test('leaves only the cash on the device', async () => {
    expect([...(await listRows('property')), ...(await listRows('invoice'))]).toEqual([]);
    expect(await listRows('payment')).toMatchObject([{ invoiceId }]);
  });
});

test('an invoice that is marked paid offline on a reassigned property is paid and flagged', async () => {
  const { id, total } = await issueDraft(false);
  await syncDevices(device);
  await assignProperty('colleague');

  await recordPayment(device, id, { amount: total, date: today, method: 'transfer' });
  await syncDevices(device);

  expect((await findOnServer('invoice', id))!.paidOn).toBe(today);
  expect(await listFlaggedEntities()).toEqual(['payment']);
});

test('a property that one pull takes and gives back during a visit stays after it', async () => {
  const { id } = fixture.house.property;
  await beginWork(device, id);
  await assignProperty('colleague');
  await assignProperty('employee');
  await syncDevices(device);

  await leaveProperty(device, id);

  expect(await device.findRecord('property', id)).not.toBeNull();
});
