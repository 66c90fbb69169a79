import { selectRecords } from '../../server/sync/recordQueries';
import { setUpReleasedPair } from './releasedFixtures';

const STOVE_OF_1988 = { commissionedOn: '1988-10-01', retrofitDueOn: '2020-12-31' };

const pair = setUpReleasedPair();

const hasDeadline = ({ retrofitDueOn }) => retrofitDueOn !== null;

test("the server's migration gives only the old stove a retrofit deadline", async () => {
  const installations = await selectRecords(pair.server.context.db, 'installation').execute();
  expect(installations.filter(hasDeadline)).toMatchObject([STOVE_OF_1988]);
});

test("the device's migration gives only the old stove a retrofit deadline", async () => {
  const installations = await pair.device.store.db.selectFrom('installation').selectAll().execute();
  expect(installations.filter(hasDeadline)).toMatchObject([STOVE_OF_1988]);
});
