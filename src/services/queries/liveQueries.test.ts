import { openEmptyStore } from '../../../test/support/propertyFixture';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import type { Database } from '../../database/schema';
import type { Store } from '../../database/store';
import {
  BACKGROUND_DELAY_MS,
  buildLiveQueryKey,
  createLiveQueries,
  type LiveQueries,
  type LiveQueryCall,
} from './liveQueries';

const query = jest.fn<Promise<unknown>, [Database]>();
const call: LiveQueryCall = { query, args: [], isBackground: false };
let store: Store;
let liveQueries: LiveQueries;

const readValue = (db: Database) => findLocalValue(db, 'key');
const getOutcome = (queryCall = call) => liveQueries.getOutcome(buildLiveQueryKey(queryCall));
const subscribe = (queryCall = call) => liveQueries.subscribe(queryCall, () => undefined);
const settleQueries = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  store = await openEmptyStore();
  await saveLocalValue(store.db, 'key', { kept: [1], changed: 'old' });
  jest.useFakeTimers();
  query.mockReset().mockImplementation(readValue);
  liveQueries = createLiveQueries(store.db, () => liveQueries.refreshStaleQueries());
  store.subscribe(liveQueries.recordChanges);
});

afterEach(async () => {
  jest.useRealTimers();
  await store.close();
});

async function changeValue(changed: string): Promise<void> {
  await saveLocalValue(store.db, 'key', { kept: [1], changed });
  await settleQueries();
}

describe('a query with a result', () => {
  let unsubscribe: () => void;
  beforeEach(async () => {
    unsubscribe = subscribe();
    await settleQueries();
  });

  it('does not run again for a second subscriber', async () => {
    subscribe();
    await settleQueries();

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('follows a write to its table', async () => {
    await changeValue('new');

    expect(getOutcome()).toMatchObject({ result: { changed: 'new' } });
  });

  it('does not run again after a write to another table', async () => {
    await store.db.deleteFrom('syncOp').execute();
    await settleQueries();

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('keeps its outcome if the new result is equal', async () => {
    const outcome = getOutcome();

    await changeValue('old');

    expect(getOutcome()).toBe(outcome);
  });

  it('keeps the unchanged parts of its result', async () => {
    const getKeptPart = () => (getOutcome() as { result: { kept: number[] } }).result.kept;
    const keptPart = getKeptPart();

    await changeValue('new');

    expect(getKeptPart()).toBe(keptPart);
  });

  it('discards the result once its last subscriber has left', async () => {
    unsubscribe();
    await settleQueries();

    expect(getOutcome()).toBeUndefined();
  });

  it('keeps the result for a subscriber that comes in the same task', async () => {
    const outcome = getOutcome();

    unsubscribe();
    subscribe();
    await settleQueries();

    expect(getOutcome()).toBe(outcome);
  });
});

it('runs a query again if its table changed while it ran', async () => {
  query.mockImplementationOnce(async (db) => {
    const staleValue = await readValue(db);
    await saveLocalValue(store.db, 'key', 'new');
    return staleValue;
  });

  subscribe();
  await settleQueries();

  expect(getOutcome()).toEqual({ result: 'new' });
});

it('reports the error of a failed query', async () => {
  const error = new Error('SQLITE_BUSY');
  query.mockRejectedValue(error);

  subscribe();
  await settleQueries();

  expect(getOutcome()).toEqual({ error });
});

describe('a background query', () => {
  const backgroundCall = { ...call, isBackground: true };

  it('starts after its delay', async () => {
    subscribe(backgroundCall);
    await settleQueries(BACKGROUND_DELAY_MS - 1);
    expect(query).not.toHaveBeenCalled();

    await settleQueries(1);

    expect(getOutcome(backgroundCall)).toMatchObject({ result: { changed: 'old' } });
  });

  it('does not start if its subscriber has left by then', async () => {
    const unsubscribe = subscribe(backgroundCall);

    unsubscribe();
    await settleQueries(BACKGROUND_DELAY_MS);

    expect(query).not.toHaveBeenCalled();
  });
});
