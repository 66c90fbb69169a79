import { sql } from 'kysely';
import { MAX_CONCURRENT_RUNS } from '../../server/import/routes';
import { setUpSyncFixture } from '../support/syncFixture';
import { createTestDistrict, type TestAccount } from '../support/testAccounts';
import { waitUntil } from '../support/waitUntil';
import { buildStyledWorkbook } from '../support/workbook';
import { countSyncsDuring, openOtherDistrict, startWaitingPushes } from './otherDistrict';

const LIST = Buffer.from('Straße;Name\nRing 1;Roth');

const { fixture } = setUpSyncFixture();

afterEach(() => jest.restoreAllMocks());

function postList(url: string, payload: Buffer, master = fixture.master) {
  const headers = { ...master.headers, 'content-type': 'application/octet-stream' };
  return fixture.server.app.inject({ method: 'POST', url, headers, payload });
}

function waitForOutcome({ headers }: TestAccount) {
  return waitUntil(async () => {
    const run = (await fixture.server.app.inject({ url: '/imports/latest', headers })).json();
    return run.status !== 'running' && run.status;
  });
}

/** Holds each import in the middle of its transaction while `work` runs. */
function pauseImportsDuring<Result>(work: () => Promise<Result>): Promise<Result> {
  return fixture.server.context.db.transaction().execute(async (db) => {
    await sql`lock table "importedRecord" in share mode`.execute(db);
    return work();
  });
}

test('an import finishes while its devices push, and another district syncs meanwhile', async () => {
  const otherDistrict = await openOtherDistrict(fixture.server);

  const pushes = await pauseImportsDuring(async () => {
    await postList('/imports', LIST);
    const waitingPushes = await startWaitingPushes(fixture);
    expect(await otherDistrict.syncOneEdit()).toBe('applied');
    return waitingPushes;
  });

  expect(await waitForOutcome(fixture.master)).toBe('finished');
  expect(new Set(await Promise.all(pushes))).toEqual(new Set(['applied']));
});

test('refuses an import beyond the number that may run at once', async () => {
  const statusCodes = await pauseImportsDuring(async () => {
    const codes: number[] = [];
    for (let index = 0; index <= MAX_CONCURRENT_RUNS; index++) {
      const { master } = await createTestDistrict(fixture.server);
      codes.push((await postList('/imports', LIST, master)).statusCode);
    }
    return codes;
  });

  expect(statusCodes).toEqual([...Array(MAX_CONCURRENT_RUNS).fill(202), 429]);
});

test('another district syncs while a workbook with a million styled rows is read', async () => {
  const otherDistrict = await openOtherDistrict(fixture.server);
  const workbook = buildStyledWorkbook(
    [
      ['Straße', 'Name'],
      ['Ring 1', 'Roth'],
    ],
    1_000_000,
  );

  const preview = Promise.resolve(postList('/imports/preview', workbook));

  expect(await countSyncsDuring(otherDistrict, preview, 5)).toBe(5);
  expect((await preview).json().properties).toMatchObject([{ street: 'Ring' }]);
});
