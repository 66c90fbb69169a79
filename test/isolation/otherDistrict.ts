import { randomUUID } from 'node:crypto';
import type { setUpSyncFixture } from '../support/syncFixture';
import { buildUpdate, insertTestHouse, pullPage, pushOperation } from '../support/syncRequests';
import { createTestDistrict, type TestAccount } from '../support/testAccounts';
import type { TestHouse } from '../support/testRecords';
import type { TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

// Three times the size of the connection pool.
const WAITING_PUSH_COUNT = 30;

type Fixture = ReturnType<typeof setUpSyncFixture>['fixture'];
type OtherDistrict = Awaited<ReturnType<typeof openOtherDistrict>>;

async function pushEdit(server: TestServer, account: TestAccount, { property }: TestHouse) {
  const operation = buildUpdate('property', property.id, { notes: randomUUID() });
  return (await pushOperation(server, account, operation)).status;
}

export async function openOtherDistrict(server: TestServer) {
  const { employee } = await createTestDistrict(server);
  const house = await insertTestHouse(server, employee);
  return {
    /** Pushes, pulls and returns the status of the pushed operation. */
    async syncOneEdit() {
      const status = await pushEdit(server, employee, house);
      await pullPage(server, employee);
      return status;
    },
  };
}

/** How many syncs in a row, up to `maxCount`, `district` completes before `work` does. */
export async function countSyncsDuring(
  district: OtherDistrict,
  work: Promise<unknown>,
  maxCount: number,
) {
  let isFinished = false;
  void Promise.allSettled([work]).then(() => (isFinished = true));
  for (let count = 0; count < maxCount; count++) {
    await district.syncOneEdit();
    if (isFinished) return count;
  }
  return maxCount;
}

/** Resolves when all pushes wait for the fixture's district, with the promises of their statuses. */
export async function startWaitingPushes({ server, employee, house }: Fixture) {
  const queueWrite = jest.spyOn(server.context, 'queueDistrictWrite');
  const pushes = Array.from({ length: WAITING_PUSH_COUNT }, () =>
    pushEdit(server, employee, house),
  );
  await waitUntil(async () => queueWrite.mock.calls.length === WAITING_PUSH_COUNT);
  return pushes;
}
