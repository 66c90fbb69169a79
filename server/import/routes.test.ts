import { setTimeout } from 'node:timers/promises';
import { MAX_IMPORT_FILE_BYTES } from '../../src/domain/import/importLimits';
import { createTestDistrict, type TestDistrict } from '../../test/support/testAccounts';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { selectRecords } from '../sync/recordQueries';
import { createRun, executeRun } from './importRuns';
import { readCustomerList } from './list/readCustomerList';

const LIST = 'Kd-Nr;Straße;Name;Medium\n7;Ring 1;Roth;Öl\n8;Ring 2;Lang;Gas';

let server: TestServer;
let district: TestDistrict;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  district = await createTestDistrict(server);
});
afterAll(() => server.stop());

function postList(url: string, content: string, account = district.master) {
  const headers = { ...account.headers, 'content-type': 'application/octet-stream' };
  return server.app.inject({ method: 'POST', url, headers, payload: Buffer.from(content) });
}

async function getLatestRun() {
  const { headers } = district.master;
  return (await server.app.inject({ url: '/imports/latest', headers })).json();
}

async function waitForOutcome() {
  while ((await getLatestRun()).status === 'running') await setTimeout(10);
  return getLatestRun();
}

function listProperties() {
  return selectRecords(server.context.db, 'property')
    .where('districtId', '=', district.districtId)
    .execute();
}

test.each(['/imports', '/imports/preview'])('%s refuses an employee', async (url) => {
  expect((await postList(url, LIST, district.employee)).statusCode).toBe(403);
});

test('a preview counts the changes and writes nothing', async () => {
  const preview = (await postList('/imports/preview', LIST)).json();

  expect(preview.counts.property.created).toBe(2);
  expect(await listProperties()).toEqual([]);
});

test('a preview lists each change from and to', async () => {
  await postList('/imports', 'Kd-Nr;Straße;Name;Tel\n7;Ring 1;Roth;0341 1');
  await waitForOutcome();

  const list = 'Kd-Nr;Straße;Name;Tel\n7;Ring 1;Roth;0341 2\n7;Ufer 9;;\n8;Ufer 10;;';
  const { changes } = (await postList('/imports/preview', list)).json();

  expect(changes).toMatchObject([
    {
      address: 'Ring 1',
      subject: { name: 'Roth' },
      fields: [{ name: 'phone', before: '0341 1', after: '0341 2' }],
    },
    { address: 'Ufer 9', outcome: 'created', otherAddress: 'Ring 1' },
  ]);
});

test('a preview says that a new contact takes over the invoices', async () => {
  await postList('/imports', 'Straße;Name\nRing 1;Roth');
  await waitForOutcome();

  const { changes } = (await postList('/imports/preview', 'Straße;Name\nRing 1;Lang')).json();

  expect(changes).toMatchObject([
    { outcome: 'created', fields: [{ name: 'isInvoiceRecipient', after: true }] },
  ]);
});

test('the columns parameter replaces the recognised columns', async () => {
  const response = await postList(
    '/imports/preview?columns=,property.street,,appliance.fuel',
    LIST,
  );

  expect(response.json().properties[0]).toMatchObject({
    customerNo: '',
    contacts: [],
    installations: [{ fuel: 'oil' }],
  });
});

test.each(['property.assignedUserId', 'property.street,property.street'])(
  'refuses columns=%s',
  async (columns) => {
    expect((await postList(`/imports?columns=${columns}`, LIST)).statusCode).toBe(400);
  },
);

test('an import reports its size, then its counts', async () => {
  const response = await postList('/imports', LIST);

  expect(response.json()).toEqual({ status: 'running', writtenCount: 0, propertyCount: 2 });
  expect(await waitForOutcome()).toMatchObject({
    status: 'finished',
    counts: { property: { created: 2 }, contact: { created: 2 } },
  });
});

test('one problem stops the whole list', async () => {
  const response = await postList('/imports', `${LIST}\n9;;Kurz;`);

  expect(response.statusCode).toBe(422);
  expect(await getLatestRun()).toEqual({ status: 'none' });
});

test('names the cause if the file as a whole is unusable', async () => {
  const response = await postList('/imports/preview', `${LIST}\n9;"Ring 3`);
  expect(response.json()).toMatchObject({ code: 'importUnbalancedQuote', params: { row: 4 } });
});

test('refuses a file over the size limit', async () => {
  const response = await postList('/imports', 'x'.repeat(MAX_IMPORT_FILE_BYTES + 1));
  expect(response.statusCode).toBe(413);
});

test('refuses a second import while one is running', async () => {
  await createRun(server.context, district.districtId, 1);
  expect((await postList('/imports', LIST)).json().code).toBe('importRunning');
});

test('a run whose process ended counts as failed', async () => {
  const getNow = () => new Date(Date.now() - 10 * 60_000);
  await createRun({ ...server.context, getNow }, district.districtId, 1);

  expect(await getLatestRun()).toEqual({ status: 'failed' });
});

test('a run whose write is refused counts as failed', async () => {
  const { districtId } = district;
  const { properties } = await readCustomerList(Buffer.from(LIST), { today: '2027-01-08' });
  await createRun(server.context, districtId, properties.length);

  const log = { ...console, error: () => undefined };
  await executeRun({ ...server.context, log }, { districtId, masterId: 'U999999' }, properties);

  expect(await getLatestRun()).toEqual({ status: 'failed' });
});

test('a shutdown lets a running import finish', async () => {
  await postList('/imports', LIST);
  await server.restart();

  expect(await getLatestRun()).toMatchObject({ status: 'finished' });
});
