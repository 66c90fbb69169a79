import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { FakeApi } from '../../../test/support/fakeApi';
import { createTestDevice, type TestDevice } from '../../../test/support/testDevice';
import { buildTestHouse } from '../../../test/support/testRecords';

const { id: propertyId, ...propertyValues } = buildTestHouse('U1').property;
let api: FakeApi;
let device: TestDevice;

// The server has four records, and sends one a page.
beforeEach(async () => {
  jest.useFakeTimers();
  api = new FakeApi();
  api.pageSize = 1;
  api.writeRecord('property', propertyId, propertyValues);
  for (const label of ['0', '1', '2']) api.writeRecord('unit', randomUUID(), { propertyId, label });
  device = await createTestDevice(api, api.account, { http: api.http });
});
afterEach(async () => {
  await device.close();
  jest.useRealTimers();
});

describe('the first sync', () => {
  test('reports its progress', async () => {
    const progressValues = new Set<number | null>();
    device.sync.subscribe(({ progress }) => progressValues.add(progress));
    await device.sync.syncNow();
    expect([...progressValues]).toEqual([null, 0.25, 0.5, 0.75]);
  });

  test('does not count as done when it is interrupted', async () => {
    api.getFailure = () => (api.requests.length === 3 ? 'unreachable' : null);
    await device.sync.syncNow();
    expect(device.sync.getStatus()).toMatchObject({
      lastSyncedAt: null,
      errorCode: 'serverUnreachable',
    });
  });

  test('resumes with the page that failed', async () => {
    api.getFailure = () => (api.requests.length === 3 ? 'unreachable' : null);
    await device.sync.syncNow();
    await device.sync.syncNow();
    expect(api.requests.map(({ params }) => Date.parse(params.since) || 0)).toEqual([
      0, 1, 2, 2, 3,
    ]);
  });

  test('builds the indexes last, also after an interruption', async () => {
    const query = sql`select sql from sqlite_schema where type = 'index' order by name`;
    const listIndexes = async () => (await query.execute(device.store.db)).rows;
    const expectedIndexes = await listIndexes();
    api.getFailure = () => (api.requests.length === 3 ? 'unreachable' : null);
    await device.sync.syncNow();
    expect((await listIndexes()).length).toBeLessThan(expectedIndexes.length);
    await device.sync.syncNow();
    expect(await listIndexes()).toEqual(expectedIndexes);
  });
});
