import { sql } from 'kysely';
import { addProperty, PROPERTY_INPUT } from '../../test/support/propertyFixture';
import { createTestPlatform } from '../../test/support/testPlatform';
import { openStore } from './openStore';
import { deleteLocalValue, findLocalValue, saveLocalValue } from './queries/localValues';
import { findRecord, getRecord } from './queries/records';
import type { Database } from './schema';
import { MAX_RESULT_COUNT } from './selectCache';
import type { Store } from './store';

let store: Store;
let executeQuery: jest.SpyInstance;

beforeEach(async () => {
  const platform = createTestPlatform();
  const connection = await platform.sqlite.openDatabase('test');
  await connection.executeScript(`
    CREATE TRIGGER "begunVisit_count" AFTER INSERT ON "begunVisit"
    BEGIN UPDATE "localValue" SET "json" = '2'; END`);
  store = await openStore(connection, platform);
  await saveLocalValue(store.db, 'key', 1);
  await findLocalValue(store.db, 'key');
  executeQuery = jest.spyOn(connection, 'executeQuery');
});

afterEach(() => store.close());

describe('a repeated select', () => {
  it('does not reach SQLite while its table is unchanged', async () => {
    await store.write(({ db }) => findLocalValue(db, 'key'));

    expect(executeQuery).not.toHaveBeenCalled();
  });

  it('does not reach SQLite after a write to another table', async () => {
    await store.db.deleteFrom('syncOp').execute();
    executeQuery.mockClear();

    await findLocalValue(store.db, 'key');

    expect(executeQuery).not.toHaveBeenCalled();
  });

  it('reaches SQLite once it is the least recently used one beyond the limit', async () => {
    for (let index = 0; index < MAX_RESULT_COUNT; index++) {
      await findRecord(store.db, 'property', String(index));
    }
    executeQuery.mockClear();

    await findLocalValue(store.db, 'key');

    expect(executeQuery).toHaveBeenCalledTimes(1);
  });

  it('reaches SQLite once for two concurrent callers', async () => {
    await Promise.all([findLocalValue(store.db, 'other'), findLocalValue(store.db, 'other')]);

    expect(executeQuery).toHaveBeenCalledTimes(1);
  });

  it('reaches SQLite again after a failure', async () => {
    executeQuery.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await expect(findLocalValue(store.db, 'other')).rejects.toThrow('SQLITE_IOERR');

    expect(await findLocalValue(store.db, 'other')).toBeNull();
  });

  it('returns rows of its own', async () => {
    const { propertyId: id } = await addProperty(store);
    (await getRecord(store.db, 'property', id)).street = 'Changed by the caller';

    expect((await getRecord(store.db, 'property', id)).street).toBe(PROPERTY_INPUT.street);
  });

  it.each<[string, (db: Database) => Promise<unknown>, number | null]>([
    ['a replacement', (db) => saveLocalValue(db, 'key', 2), 2],
    ['an update', (db) => db.updateTable('localValue').set({ json: '2' }).execute(), 2],
    ['raw SQL', (db) => sql`update localValue set json = '2'`.execute(db), 2],
    [
      'a trigger',
      (db) =>
        db.insertInto('begunVisit').values({ propertyId: 'P1', date: '2027-01-04' }).execute(),
      2,
    ],
    ['a deletion', (db) => deleteLocalValue(db, 'key'), null],
  ])('sees %s that ran in between', async (_name, changeValue, expectedValue) => {
    await changeValue(store.db);

    expect(await findLocalValue(store.db, 'key')).toBe(expectedValue);
  });

  it('does not see what a transaction read before it was rolled back', async () => {
    const write = store.write(async ({ db }) => {
      await saveLocalValue(db, 'key', 2);
      await findLocalValue(db, 'key');
      throw new Error('rollback');
    });
    await expect(write).rejects.toThrow('rollback');

    expect(await findLocalValue(store.db, 'key')).toBe(1);
  });
});
