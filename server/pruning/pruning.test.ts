import { DAY_MS } from '../../src/domain/dates/durations';
import { setUpSyncFixture } from '../../test/support/syncFixture';
import { buildUpdate } from '../../test/support/syncRequests';
import type { TestDevice } from '../../test/support/testDevice';
import { pruneOperationResults, RESULT_RETENTION_MS } from './operationResults';
import { pruneTemporaryFiles, TEMPORARY_FILE_RETENTION_MS } from './temporaryFiles';

const { fixture, openDevice, pushAs } = setUpSyncFixture();

const getTimeIn = (durationMs: number) => new Date(Date.now() + durationMs);

describe('the result of an operation', () => {
  async function pushNotes(device: TestDevice, notes: string): Promise<void> {
    await device.updateRecord('property', fixture.house.property.id, { notes });
    await device.sync.syncNow();
  }

  async function countResultsAfter(durationMs: number): Promise<number> {
    const { db } = fixture.server.context;
    await pruneOperationResults(db, getTimeIn(durationMs));
    const query = db.selectFrom('operationResult').select('id');
    return (await query.where('userId', '=', fixture.employee.user.id).execute()).length;
  }

  test('is pruned once a later push has shown that it arrived', async () => {
    const device = await openDevice('employee');
    for (const notes of ['first', 'second', 'third']) await pushNotes(device, notes);
    expect(await countResultsAfter(RESULT_RETENTION_MS + DAY_MS)).toBe(1);
  });

  test('stays while it is recent', async () => {
    const device = await openDevice('employee');
    for (const notes of ['first', 'second']) await pushNotes(device, notes);
    expect(await countResultsAfter(RESULT_RETENTION_MS - DAY_MS)).toBe(2);
  });

  test('stays if its request gave no position in the queue', async () => {
    await pushAs('employee', buildUpdate('property', fixture.house.property.id, { notes: 'old' }));
    await pushNotes(await openDevice('employee'), 'new');
    expect(await countResultsAfter(RESULT_RETENTION_MS + DAY_MS)).toBe(2);
  });
});

test.each([
  ['an abandoned upload is deleted', 'file ', DAY_MS, { isStored: false, receivedBytes: 0 }],
  ['a recent upload can continue', 'file ', -DAY_MS, { isStored: false, receivedBytes: 5 }],
  ['a stored file stays', 'file content', DAY_MS, { isStored: true }],
])('%s', async (_, payload, offsetMs, expectedStatus) => {
  const { server, house, employee } = fixture;
  const url = `/files/photo/${house.photo.id}/${house.photo.originalUri}`;
  const headers = { ...employee.headers, 'content-type': 'application/octet-stream' };
  await server.app.inject({ method: 'PATCH', url: `${url}?offset=0&size=12`, headers, payload });

  const now = getTimeIn(TEMPORARY_FILE_RETENTION_MS + offsetMs);
  await pruneTemporaryFiles(server.context.filesDirectory, now);

  expect((await server.app.inject({ url: `${url}/status`, headers })).json()).toEqual(
    expectedStatus,
  );
});
