import { startServer } from '../../server/startServer';
import { writeToDistrict } from '../../server/sync/districtWriter';
import type { WriteContext } from '../../server/sync/listeners';
import { setUpSyncFixture } from '../support/syncFixture';
import { buildUpdate, insertTestHouse, pushOperation } from '../support/syncRequests';
import { createTestDistrict } from '../support/testAccounts';
import { waitUntil } from '../support/waitUntil';

// Three times the size of the connection pool.
const WAITING_PUSH_COUNT = 30;

const { fixture, pushAs } = setUpSyncFixture();
let pushInOtherDistrict: () => Promise<string>;

beforeEach(async () => {
  const { employee } = await createTestDistrict(fixture.server);
  const { property } = await insertTestHouse(fixture.server, employee);
  const operation = buildUpdate('property', property.id, { notes: 'Hund im Hof' });
  pushInOtherDistrict = async () =>
    (await pushOperation(fixture.server, employee, operation)).status;
});
afterEach(() => jest.restoreAllMocks());

/** Resolves when all pushes wait for the district's lock, with the promises of their results. */
async function startWaitingPushes() {
  const queueWrite = jest.spyOn(fixture.server.context, 'queueDistrictWrite');
  const pushes = Array.from({ length: WAITING_PUSH_COUNT }, (_, index) =>
    pushAs('employee', buildUpdate('property', fixture.house.property.id, { notes: `${index}` })),
  );
  await waitUntil(async () => queueWrite.mock.calls.length === WAITING_PUSH_COUNT);
  return pushes;
}

async function checkPushesDuringLongWrite(lockHolder: WriteContext) {
  const pushes = await writeToDistrict(
    lockHolder,
    fixture.districtId,
    { kind: 'server' },
    async () => {
      const waitingPushes = await startWaitingPushes();
      expect(await pushInOtherDistrict()).toBe('applied');
      return waitingPushes;
    },
  );
  const statuses = (await Promise.all(pushes)).map(({ status }) => status);
  expect(statuses).toEqual(Array(WAITING_PUSH_COUNT).fill('applied'));
}

test('pushes that wait for a long write do not stop another district', () =>
  checkPushesDuringLongWrite(fixture.server.context));

test("pushes that wait for another server's write do not stop another district", async () => {
  const otherServer = await startServer(fixture.server.options);
  await checkPushesDuringLongWrite(otherServer.context).finally(otherServer.stop);
});
