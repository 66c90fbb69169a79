import { createNodeSqlite } from '../../../test/support/nodeSqlite';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { listColumnNames } from '../../domain/sync/recordValues';
import type { SqliteConnection } from '../../ports/storage';
import { migrateDatabase } from '../migrate';
import { RECORD_TABLES_SQL } from './0001-records';

let connection: SqliteConnection;
beforeAll(async () => {
  connection = await createNodeSqlite().openDatabase('migrated');
  await migrateDatabase(connection);
});
afterAll(() => connection.close());

it.each(ENTITY_NAMES)('the table %s has a column for each described field', async (entity) => {
  const columns = await connection.executeQuery<{ name: string }>(
    'SELECT name FROM pragma_table_info(?)',
    [entity],
  );

  expect(columns.map(({ name }) => name).sort()).toEqual(listColumnNames(entity).sort());
});

it('keeps the rows of a database at the first schema version', async () => {
  const earlier = await createNodeSqlite().openDatabase('earlier');
  await earlier.executeScript(`${RECORD_TABLES_SQL}
    INSERT INTO "email" ("id", "version", "updatedAt", "status") VALUES ('a', 0, '', 'queued');
    PRAGMA user_version = 1;`);

  await migrateDatabase(earlier);

  const rows = await earlier.executeQuery(`SELECT "id" FROM "email" WHERE "status" = 'queued'`, []);
  await earlier.close();
  expect(rows).toEqual([{ id: 'a' }]);
});
