import { createTestPlatform } from '../../../test/support/testPlatform';
import { createObservableValue } from '../../concurrency/observableValue';
import { openStore } from '../../database/openStore';
import type { Store } from '../../database/store';
import { startLogCheckpoints } from './logCheckpoints';

const BACKFILL = { progress: 0.5 };

let store: Store;
afterEach(() => store.close());

async function startWithBackfill(backfill: object | null) {
  const platform = createTestPlatform();
  const connection = await platform.sqlite.openDatabase('test');
  store = await openStore(connection, platform);
  const executeQuery = jest.spyOn(connection, 'executeQuery');
  const isInForeground = createObservableValue(true);
  const status = createObservableValue({ backfill });
  startLogCheckpoints({
    store,
    platform: { appLifecycle: isInForeground },
    sync: { getStatus: status.getValue, subscribe: status.subscribe },
  } as never);

  async function countCheckpoints(): Promise<number> {
    await store.waitUntilIdle();
    return executeQuery.mock.calls.filter(([sql]) => sql.includes('wal_checkpoint')).length;
  }
  return { isInForeground, status, countCheckpoints };
}

it('runs a checkpoint when the app goes to the background', async () => {
  const { isInForeground, countCheckpoints } = await startWithBackfill(null);

  isInForeground.setValue(false);

  expect(await countCheckpoints()).toBe(1);
});

it('runs no checkpoint between the pages of the first sync', async () => {
  const { status, countCheckpoints } = await startWithBackfill(BACKFILL);

  status.setValue({ backfill: BACKFILL });

  expect(await countCheckpoints()).toBe(0);
});

it('runs one checkpoint after the first sync', async () => {
  const { status, countCheckpoints } = await startWithBackfill(BACKFILL);

  status.setValue({ backfill: null });
  status.setValue({ backfill: null });

  expect(await countCheckpoints()).toBe(1);
});
