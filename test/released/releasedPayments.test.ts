import { selectRecords } from '../../server/sync/recordQueries';
import { requestComparison } from '../../src/api/syncApi';
import { summarizeUnpaid } from '../../src/database/queries/invoices';
import { listRecordVersions } from '../../src/database/sync/recoveryQueries';
import { issueReplacement, listShownCash } from '../support/invoiceSteps';
import { findServerRecord } from '../support/syncRequests';
import {
  RELEASED_DEVICE,
  RELEASED_SERVER,
  setUpReleasedPair,
  startReleasedServer,
} from './releasedFixtures';

// What version 1.0 added up for the device's user.
const RELEASED_CASH = [
  { date: '2027-01-08', userId: 'U2', total: '95.80' },
  { date: '2026-12-10', userId: 'U2', total: '0.00' },
  { date: '2026-11-20', userId: 'U2', total: '130.90' },
  { date: '2026-11-02', userId: 'U2', total: '108.29' },
];
const RELEASED_UNPAID = { invoiceCount: 1, total: '52.21' };

const pair = setUpReleasedPair();

describe('a device of version 1.0, opened offline,', () => {
  test('shows the same cash and unpaid invoices', async () => {
    expect(await listShownCash(pair.device)).toEqual(RELEASED_CASH);
    expect(await summarizeUnpaid(pair.device.store.db)).toEqual(RELEASED_UNPAID);
  });

  test('queues a payment only for the unsent payment date', async () => {
    const operations = await pair.device.store.db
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
    replacementId = (await issueReplacement(pair.device, paidInvoice.id)).id;
    await pair.device.sync.syncNow();
  });

  test('the server has one payment for each invoice that version 1.0 showed as paid', async () => {
    const payments = await selectRecords(pair.server.context.db, 'payment')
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
    expect(await findServerRecord(pair.server, 'invoice', replacementId)).toMatchObject({
      paidOn: '2026-12-01',
    });
  });

  test("the device shows the same from the server's payments", async () => {
    const versions = await pair.device.store.db
      .selectFrom('payment')
      .select('version')
      .distinct()
      .execute();
    expect(versions).toEqual([{ version: 1 }]);
    expect(await listShownCash(pair.device)).toEqual(RELEASED_CASH);
    expect(await summarizeUnpaid(pair.device.store.db)).toEqual(RELEASED_UNPAID);
  });

  test('the office API delivers the payments', async () => {
    const response = await pair.server.app.inject({
      url: '/office/v1/changes?entities=payment',
      headers: { authorization: `Bearer ${RELEASED_SERVER.officeKey}` },
    });
    expect(response.json().changes.map(({ payment }) => payment)).toContainEqual(
      expect.objectContaining({ invoiceNumber: 'U2-1-00002', amount: '28.56', date: '2026-12-01' }),
    );
  });

  test('a comparison asks for no migrated payment again', async () => {
    const records = await listRecordVersions(pair.device.store.db, 'payment', '', 100);
    expect(await requestComparison(pair.device.api, { entity: 'payment', records })).toEqual({
      resend: [],
      remove: [],
    });
  });
});

test('a switch of the tax status under version 1.0 gets its date from the history', async () => {
  const switchedServer = await startReleasedServer(`
    insert into public.history (entity, "recordId", version, "districtId", action, "earlierValues", "authorKind", "changedAt")
    select 'district', id, version + 1, id, 'update', '{"smallBusiness": false}', 'device', '2026-12-31T23:30:00Z'
    from public.district;
    update public.district set "smallBusiness" = true, version = version + 1;`);
  const districts = await selectRecords(switchedServer.context.db, 'district')
    .execute()
    .finally(switchedServer.stop);
  expect(districts).toMatchObject([
    { earlierTaxStatuses: [{ changedOn: '2027-01-01', smallBusiness: false }] },
  ]);
});
