import { addProperty, openEmptyStore, PROPERTY_INPUT } from '../../test/support/propertyFixture';
import { createTestPlatform } from '../../test/support/testPlatform';
import { openStore } from './openStore';
import { findLocalValue, saveLocalValue } from './queries/localValues';
import { getRecord } from './queries/records';
import type { Database } from './schema';
import type { Store } from './store';
import { runTrackedQuery } from './trackedQuery';

let store: Store;
beforeEach(async () => {
  store = await openEmptyStore();
});
afterEach(() => store.close());

function selectPropertyIds(): Promise<unknown[]> {
  return store.db.selectFrom('property').select('id').execute();
}

function runFailingWrite(): Promise<void> {
  return store.write(async (writer) => {
    await writer.createRecord('property', PROPERTY_INPUT);
    throw new Error('failure');
  });
}

it('rolls back a record together with its sync operation', async () => {
  await expect(runFailingWrite()).rejects.toThrow('failure');

  expect(await selectPropertyIds()).toEqual([]);
  expect(await store.db.selectFrom('syncOp').select('id').execute()).toEqual([]);
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  await Promise.allSettled([runFailingWrite(), saveLocalValue(store.db, 'key', 'kept')]);

  expect(await findLocalValue(store.db, 'key')).toBe('kept');
});

it('lets two callers wait for idleness at the same time', async () => {
  const waits = Promise.all([store.waitUntilIdle(), store.waitUntilIdle()]);

  await expect(waits).resolves.toHaveLength(2);
});

it('hides an uncommitted row from a concurrent select', async () => {
  let concurrentRows: Promise<unknown[]> | undefined;
  const write = store.write(async (writer) => {
    await writer.createRecord('property', PROPERTY_INPUT);
    concurrentRows = selectPropertyIds();
    await new Promise(setImmediate);
    throw new Error('failure');
  });
  await Promise.allSettled([write]);

  expect(await concurrentRows).toEqual([]);
});

it('shows an earlier write to a select', async () => {
  const [, rows] = await Promise.all([addProperty(store), selectPropertyIds()]);

  expect(rows).toHaveLength(1);
});

it('reports the changed tables once per commit', async () => {
  const listener = jest.fn();
  store.subscribe(listener);

  await addProperty(store, {}, [{}]);

  expect(listener.mock.calls).toEqual([
    [expect.arrayContaining(['property', 'contact', 'syncOp'])],
  ]);
});

it('reports no tables after a rollback', async () => {
  const listener = jest.fn();
  store.subscribe(listener);

  await Promise.allSettled([runFailingWrite()]);

  expect(listener).not.toHaveBeenCalled();
});

it('decodes boolean and JSON columns', async () => {
  const { propertyId } = await addProperty(store);
  const values = { condensing: true, intervalOverrides: [{ task: 'sweep' as const, months: 6 }] };
  const { id } = await store.write((writer) =>
    writer.createRecord('installation', { propertyId, kind: 'fireplace', ...values }),
  );

  expect(await getRecord(store.db, 'installation', id)).toMatchObject(values);
});

it('tracks the tables of a subquery', async () => {
  const { tables } = await runTrackedQuery(
    store.db,
    (db) =>
      db
        .selectFrom('property')
        .select('id')
        .where('id', 'in', (builder) => builder.selectFrom('contact').select('propertyId'))
        .execute(),
    [],
  );

  expect(tables).toEqual(['property', 'contact']);
});

it('refuses a database that a newer app has migrated', async () => {
  const platform = createTestPlatform();
  const connection = await platform.sqlite.openDatabase('newer');
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openStore(connection, platform)).rejects.toMatchObject({ code: 'databaseTooNew' });
});

it('ends an aborted query at its next statement', async () => {
  const controller = new AbortController();
  async function selectTwice(db: Database): Promise<void> {
    await findLocalValue(db, 'first');
    controller.abort();
    await findLocalValue(db, 'second');
  }

  await expect(runTrackedQuery(store.db, selectTwice, [], controller.signal)).rejects.toThrow(
    'aborted',
  );
});
