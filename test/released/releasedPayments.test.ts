import { selectRecords } from '../../server/sync/recordQueries';
import { requestComparison } from '../../src/api/syncApi';
import { summarizeUnpaid } from '../../src/database/queries/invoices';
import { listRecordVersions } from '../../src/database/sync/recoveryQueries';
import { issueReplacement, listShownCash } from '../support/invoiceSteps';
import { findServerRecord } from '../support/syncRequests';
import type { TestDevice } from '../support/testDevice';
import { openReleasedDevice, RELEASED_DEVICE, startReleasedServer } from './releasedFixtures';

// What version 1.0 added up for the device's user.
const RELEASED_CASH = [
  { date: '2027-01-08', userId: 'U2', total: '95.80' },
  { date: '2026-12-10', userId: 'U2', total: '0.00' },
  { date: '2026-11-20', userId: 'U2', total: '130.90' },
  { date: '2026-11-02', userId: 'U2', total: '108.29' },
];
const RELEASED_UNPAID = { invoiceCount: 1, total: '52.21' };

let server: Awaited<ReturnType<typeof startReleasedServer>>;
let device: TestDevice;

beforeAll(async () => {
  server = await startReleasedServer();
  device = await openReleasedDevice(server);
});
afterAll(async () => {
  await device.close();
  await server.stop();
});

describe('a device of version 1.0, opened offline,', () => {
  test('shows the same cash and unpaid invoices', async () => {
    expect(await listShownCash(device)).toEqual(RELEASED_CASH);
    expect(await summarizeUnpaid(device.store.db)).toEqual(RELEASED_UNPAID);
  });

  test('queues a payment only for the unsent payment date', async () => {
    const operations = await device.store.db
      .selectFrom('syncOp')
      .selectAll()
      .where('entity', '=', 'payment')
      .execute();
    expect(operations).toMatchObject([
      { payload: { invoiceNumber: 'U2-1-00003', amount: '14.99', date: '2027-01-05' } },
    ]);
  });
});

describe('after that device has corrected a paid invoice offline and synced', () => {
  let replacementId: string;
  beforeAll(async () => {
    const paidInvoice = RELEASED_DEVICE.records.invoice.find(
      ({ number }) => number === 'U2-1-00002',
    );
    replacementId = (await issueReplacement(device, paidInvoice.id)).id;
    await device.sync.syncNow();
  });

  test('the server has one payment for each invoice that version 1.0 showed as paid', async () => {
    const payments = await selectRecords(server.context.db, 'payment')
      .orderBy('invoiceId')
      .execute();
    const paidInvoices = RELEASED_DEVICE.records.invoice.filter(({ paidOn }) => paidOn !== null);
    expect(payments).toMatchObject(
      paidInvoices.map(({ id, total, paidOn, paidCash, userId }) => ({
        invoiceId: id,
        amount: total,
        date: paidOn,
        userId: paidCash ? userId : null,
      })),
    );
  });

  test('the replacement is paid', async () => {
    expect(await findServerRecord(server, 'invoice', replacementId)).toMatchObject({
      paidOn: '2026-12-01',
    });
  });

  test("the device shows the same from the server's payments", async () => {
    const versions = await device.store.db
      .selectFrom('payment')
      .select('version')
      .distinct()
      .execute();
    expect(versions).toEqual([{ version: 1 }]);
    expect(await listShownCash(device)).toEqual(RELEASED_CASH);
    expect(await summarizeUnpaid(device.store.db)).toEqual(RELEASED_UNPAID);
  });

  test('a comparison asks for no migrated payment again', async () => {
    const records = await listRecordVersions(device.store.db, 'payment', '', 100);
    expect(await requestComparison(device.api, { entity: 'payment', records })).toEqual({
      resend: [],
      remove: [],
    });
  });
});
