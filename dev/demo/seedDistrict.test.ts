import { selectRecords } from '../../server/sync/recordQueries';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import logins from '../logins.json';
import { seedDistrict } from './seedDistrict';

const SIZE = 9;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await seedDistrict(server.context, { size: SIZE });
});
afterAll(() => server.stop());

test('writes the properties to the database', async () => {
  expect(await selectRecords(server.context.db, 'property').execute()).toHaveLength(SIZE);
});

test.each(logins)('creates an account for $email', async ({ email, password, role }) => {
  const payload = { email, password };
  const response = await server.app.inject({ method: 'POST', url: '/auth/login', payload });
  expect(response.json().user).toMatchObject({ email, role });
});
