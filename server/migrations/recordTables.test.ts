import { ENTITY_NAMES, getEntity } from '../../src/domain/entities/registry';
import { startTestServer, type TestServer } from '../../test/support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each(ENTITY_NAMES)('the table %s has a column for each described field', async (entity) => {
  const { districtId, ...fields } = getEntity(entity).fields;
  const expectedColumns = Object.entries(fields).map(([name, { schema }]) => ({
    name,
    isNullable: schema.spec.nullable,
  }));

  const { rows } = await server.context.pool.query(
    `select column_name as name, is_nullable::boolean as "isNullable"
     from information_schema.columns where table_schema = 'public' and table_name = $1`,
    [entity],
  );

  expect(rows).toEqual(expect.arrayContaining(expectedColumns));
});
