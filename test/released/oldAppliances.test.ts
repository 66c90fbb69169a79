import { selectRecords } from '../../server/sync/recordQueries';
import type { TestDevice } from '../support/testDevice';
import { openReleasedDevice, startReleasedServer } from './releasedFixtures';

const STOVE_OF_1988 = { commissionedOn: '1988-10-01', retrofitDueOn: '2020-12-31' };

let server: Awaited<ReturnType<typeof startReleasedServer>>;
let device: TestDevice;

beforeAll(async () => {
  server = await startReleasedServer();
  device = await openReleasedDevice(server);
});
afterAll(async () => {
  await device.close();
  await server.stop();
});

const hasDeadline = ({ retrofitDueOn }) => retrofitDueOn !== null;

test("the server's migration gives only the old stove a retrofit deadline", async () => {
  const installations = await selectRecords(server.context.db, 'installation').execute();
  expect(installations.filter(hasDeadline)).toMatchObject([STOVE_OF_1988]);
});

test("the device's migration gives only the old stove a retrofit deadline", async () => {
  const installations = await device.store.db.selectFrom('installation').selectAll().execute();
  expect(installations.filter(hasDeadline)).toMatchObject([STOVE_OF_1988]);
});
