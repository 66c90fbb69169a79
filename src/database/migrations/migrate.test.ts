import { createNodeSqlite } from '../../../test/support/nodeSqlite';
import { ENTITY_NAMES } from '../../domain/entities/registry';
import { listColumnNames } from '../../domain/sync/recordValues';
import type { SqliteConnection } from '../../ports/sqlite';
import { migrateDatabase } from './migrate';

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
