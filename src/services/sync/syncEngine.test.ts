import { FakeApi } from '../../../test/support/fakeApi';
import { getRecordSyncState } from '../../../test/support/syncStates';
import { createTestDevice, type TestDevice } from '../../../test/support/testDevice';
import { buildTestHouse } from '../../../test/support/testRecords';
import { listOperations, MAX_ATTEMPTS } from '../../database/sync/statusQueries';
import { saveSyncState } from '../../database/sync/syncState';
import { LIMITS } from '../../domain/limits';
import { discardOperation, retryOperation } from './syncActions';
import { FIRST_RETRY_DELAY_MS, SYNC_INTERVAL_MS, WRITE_DELAY_MS } from './syncTriggers';

const house = buildTestHouse('U1');
const { id: propertyId, ...propertyValues } = house.property;
let api: FakeApi;
let device: TestDevice;
let setForeground: (isInForeground: boolean) => void;

const listQueue = () => listOperations(device.store.db, ['waiting', 'failed', 'refused'], 1000);
const listRequests = (url: string) => api.requests.filter((request) => request.url === url);
const editNotes = (notes = 'Hund') => device.updateRecord('property', propertyId, { notes });
const findProperty = () => device.findRecord('property', propertyId);

/** Runs `work` while the first request of a round waits for its response. */
async function runDuringSync(work: () => Promise<unknown>): Promise<void> {
  api.delayMs = 100;
  const round = device.sync.syncNow();
  await jest.advanceTimersByTimeAsync(50);
  api.delayMs = 0;
  await work();
  await jest.advanceTimersByTimeAsync(50);
  await round;
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = new FakeApi();
  api.writeRecord('property', propertyId, propertyValues);
  device = await createTestDevice(api, api.account, {
    http: api.http,
    appLifecycle: {
      isInForeground: () => true,
      subscribe(listener) {
        setForeground = listener;
        return () => {};
      },
    },
  });
});
afterEach(async () => {
  await device.close();
  jest.useRealTimers();
});

describe('a synced device', () => {
  beforeEach(() => device.sync.syncNow());

  describe('syncs by itself', () => {
    beforeEach(async () => {
      device.sync.start();
      await jest.advanceTimersByTimeAsync(0);
      api.requests.length = 0;
    });

    test.each<[string, () => unknown]>([
      ['soon after a write', () => editNotes()],
      ['on reconnecting', () => device.setOnline(true)],
      ['on return to the foreground', () => setForeground(true)],
      ['every five minutes', () => jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS)],
    ])('once %s', async (_, triggerRound) => {
      await triggerRound();
      await jest.advanceTimersByTimeAsync(10 * WRITE_DELAY_MS);
      expect(listRequests('/sync/pull')).toHaveLength(1);
    });

    test('after a failure, at growing intervals', async () => {
      api.getFailure = () => 500;
      await editNotes();
      await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS + (1 + 2 + 4) * FIRST_RETRY_DELAY_MS);
      expect(listRequests('/sync/push')).toHaveLength(4);
    });

    test('no more after it was stopped', async () => {
      await editNotes();
      await device.sync.stop();
      await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS);
      expect(api.requests).toEqual([]);
    });
  });

  describe('with a slow or unreachable server', () => {
    beforeEach(() => editNotes());

    async function failRounds(count: number): Promise<void> {
      api.getFailure = () => 'unreachable';
      for (let round = 0; round < count; round++) await device.sync.syncNow();
      api.getFailure = () => null;
    }

    test('ends the round at the deadline and counts an attempt', async () => {
      api.delayMs = Infinity;
      const round = device.sync.syncNow();
      await jest.advanceTimersByTimeAsync(30_000);
      await round;
      expect(await listQueue()).toMatchObject([{ attempts: 1, errorCode: 'serverUnreachable' }]);
    });

    test.each([
      [MAX_ATTEMPTS - 1, 'pending'],
      [MAX_ATTEMPTS, 'failed'],
    ])('after %i attempts shows the record as %s', async (count, expectedState) => {
      await failRounds(count);
      expect(await getRecordSyncState(device.store.db, 'property', propertyId)).toBe(expectedState);
    });

    test('sends a failed operation when the server is back', async () => {
      await failRounds(MAX_ATTEMPTS);
      await device.sync.syncNow();
      expect(api.findValues(propertyId)).toMatchObject({ notes: 'Hund' });
    });

    test('retries a failed operation under its old id', async () => {
      await failRounds(MAX_ATTEMPTS);
      await retryOperation(device, (await listQueue())[0].id);
      expect(await listQueue()).toEqual([]);
      expect(new Set(listRequests('/sync/push').map(({ data }) => data)).size).toBe(1);
    });

    test('counts no attempt while it is offline', async () => {
      device.setOnline(false);
      await failRounds(1);
      expect(await listQueue()).toMatchObject([{ attempts: 0 }]);
    });

    test('keeps the operation after a 401', async () => {
      api.getFailure = () => 401;
      await device.sync.syncNow();
      expect(device.sync.getStatus().errorCode).toBe('sessionExpired');
      expect(await listQueue()).toMatchObject([{ status: 'waiting', attempts: 0 }]);
    });

    test('takes no other 200 for an acknowledgement', async () => {
      api.getFailure = () => 200;
      await device.sync.syncNow();
      expect(await listQueue()).toMatchObject([{ errorCode: 'unexpectedResponse' }]);
    });

    test('stops without waiting for the response', async () => {
      api.delayMs = Infinity;
      void device.sync.syncNow();
      await jest.advanceTimersByTimeAsync(1);
      await device.sync.stop();
      expect(await listQueue()).toMatchObject([{ attempts: 0 }]);
    });
  });

  test('lays a pending edit over a pulled row', async () => {
    api.writeRecord('property', propertyId, { notes: 'theirs', houseNo: '4' });
    await runDuringSync(() => editNotes('mine'));
    expect(await findProperty()).toMatchObject({ notes: 'mine', houseNo: '4' });
  });

  test('does not bring back a pulled row whose deletion is pending', async () => {
    api.writeRecord('property', propertyId, { houseNo: '4' });
    await runDuringSync(() => device.deleteRecord('property', propertyId));
    expect(await findProperty()).toBeNull();
  });

  test('spares a record with a pending edit from a removal', async () => {
    api.writeRecord('property', propertyId, null);
    await runDuringSync(() => editNotes());
    expect(await findProperty()).toMatchObject({ notes: 'Hund' });
  });

  test('never rewrites an operation in flight', async () => {
    await editNotes('first');
    await runDuringSync(() => editNotes('second'));
    const ops = listRequests('/sync/push').flatMap(({ data }) => JSON.parse(data).ops);
    expect(ops.map(({ payload }) => payload)).toEqual([{ notes: 'first' }, { notes: 'second' }]);
  });

  test('splits a long queue into requests that grow on a fast link', async () => {
    for (let index = 0; index < 700; index++) await editNotes(String(index));
    await device.sync.syncNow();
    const batchSizes = listRequests('/sync/push').map(({ data }) => JSON.parse(data).ops.length);
    expect(batchSizes[0]).toBeLessThan(LIMITS.operationsPerPush);
    expect(batchSizes[1]).toBe(LIMITS.operationsPerPush);
  });

  test("refuses an operation that exceeds a proxy's limit and sends the rest", async () => {
    api.getFailure = ({ data }) => (data?.length > 5000 ? 413 : null);
    await editNotes('x'.repeat(5000));
    await device.updateRecord('property', propertyId, { houseNo: '4' });
    await device.sync.syncNow();
    expect(await listQueue()).toMatchObject([{ errorCode: 'recordTooLarge' }]);
    expect(api.findValues(propertyId)).toMatchObject({ houseNo: '4' });
  });

  test("shows the server's copy again after a refused edit, which stays listed", async () => {
    api.isRefused = () => true;
    await editNotes();
    await device.sync.syncNow();
    expect(await findProperty()).toMatchObject({ notes: null });
    expect(await listQueue()).toMatchObject([
      { errorCode: 'notAssigned', payload: { notes: 'Hund' } },
    ]);
  });

  describe('whose new record was refused', () => {
    const unitId = house.unit.id;

    beforeEach(async () => {
      api.isRefused = () => true;
      await device.createRecord('unit', house.unit);
      await device.updateRecord('unit', unitId, { floor: '1' });
      await device.sync.syncNow();
      api.isRefused = () => false;
    });

    test('keeps the record and refuses its edits', async () => {
      expect(await device.findRecord('unit', unitId)).toMatchObject({ floor: '1' });
      expect((await listQueue()).map(({ errorCode }) => errorCode)).toEqual([
        'notAssigned',
        'creationRefused',
      ]);
    });

    test('retries it with its dependents', async () => {
      await retryOperation(device, (await listQueue())[0].id);
      expect(api.findValues(unitId)).toMatchObject({ label: 'EG links', floor: '1' });
    });

    test('sends it whole after a correction', async () => {
      await device.updateRecord('unit', unitId, { label: 'OG' });
      await device.sync.syncNow();
      expect(api.findValues(unitId)).toMatchObject({ label: 'OG', floor: '1' });
    });

    test('deletes it when it is discarded', async () => {
      await discardOperation(device, (await listQueue())[0].id);
      expect([await device.findRecord('unit', unitId), await listQueue()]).toEqual([null, []]);
    });
  });

  test('leaves alone a field that it does not know', async () => {
    api.writeRecord('property', propertyId, { newerField: 'value' });
    await device.sync.syncNow();
    await editNotes();
    await device.sync.syncNow();
    expect(api.findValues(propertyId)).toMatchObject({ newerField: 'value', notes: 'Hund' });
  });

  test('receives after an update the fields that it skipped before', async () => {
    await device.store.db.updateTable('property').set({ city: '' }).execute();
    await saveSyncState(device.store.db, { schemaSignature: 'property(street)' });
    await device.sync.syncNow();
    expect(await findProperty()).toMatchObject({ city: 'Dresden' });
  });
});
