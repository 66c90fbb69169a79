import { addProperty, openEmptyStore } from '../../../test/support/propertyFixture';
import { createTestPlatform } from '../../../test/support/testPlatform';
import type { Store } from '../store';
import { convertLegacyWork } from './legacyWork';

const STORED_DATE = '2026-07-01';
const VISIT_DATE = '2027-01-08';

let store: Store;
let propertyId: string;
let installationId: string;

beforeEach(async () => {
  store = await openEmptyStore();
  ({ propertyId } = await addProperty(store));
  await store.write(async (writer) => {
    const [flat] = await writer.createRecords(
      'unit',
      ['1', '2'].map((label) => ({ propertyId, label })),
    );
    const stove = { kind: 'fireplace', fuel: 'wood', sweepDoneOn: STORED_DATE } as const;
    ({ id: installationId } = await writer.createRecord('installation', {
      ...stove,
      propertyId,
      unitId: flat.id,
    }));
  });
  await store.db.deleteFrom('syncOp').execute();
});
afterEach(() => store.close());

/** Queues the edit as version 1.0 did, with the date in its payload. */
async function queueDate(sweepDoneOn: string, earlierDate: string) {
  await store.write((writer) =>
    writer.updateRecord('installation', installationId, { sweepDoneOn, notes: sweepDoneOn }),
  );
  await store.db
    .updateTable('syncOp')
    .set({
      payload: JSON.stringify({ sweepDoneOn }),
      earlierValues: JSON.stringify({ sweepDoneOn: earlierDate }),
    })
    .where('payload', 'like', '%notes%')
    .where('entity', '=', 'installation')
    .execute();
}

async function queueVisit(outcome: 'done' | 'partial') {
  const visit = await store.write((writer) =>
    writer.createRecord('visit', {
      propertyId,
      userId: 'U1',
      finishedAt: `${VISIT_DATE}T09:00:00.000Z`,
      outcome,
      tasks: ['sweep'],
      replacedDates: [{ installationId, task: 'sweep', doneOn: STORED_DATE }],
    }),
  );
  await queueDate(VISIT_DATE, STORED_DATE);
  return visit;
}

async function listQueuedEntries() {
  await store.write(({ db }) => convertLegacyWork({ ...createTestPlatform(), db }, 'U1'));
  const operations = await store.db
    .selectFrom('syncOp')
    .select('payload')
    .where('entity', '=', 'workEntry')
    .orderBy('sequence')
    .execute();
  return operations.map(({ payload }) => payload);
}

test('a queued later date adds an entry and leaves the stored one', async () => {
  await queueDate(VISIT_DATE, STORED_DATE);

  expect(await listQueuedEntries()).toMatchObject([{ date: VISIT_DATE, voidsId: null }]);
});

test('a queued earlier date voids the stored one', async () => {
  await queueDate('2026-05-01', STORED_DATE);

  expect(await listQueuedEntries()).toMatchObject([
    { date: '2026-05-01', voidsId: null },
    { date: STORED_DATE, voidsId: null },
    { date: STORED_DATE, voidsId: expect.any(String) },
  ]);
});

test('a queued undo voids the entry of a visit that the server may have applied', async () => {
  const { id: visitId } = await queueVisit('done');
  await store.write((writer) => writer.deleteRecord('visit', visitId));
  await queueDate(STORED_DATE, VISIT_DATE);

  expect(await listQueuedEntries()).toMatchObject([
    { date: VISIT_DATE, visitId },
    { date: VISIT_DATE, voidsId: expect.any(String) },
  ]);
});

test("a date that a partial visit without flats moved is kept, but not as that visit's work", async () => {
  await queueVisit('partial');

  expect(await listQueuedEntries()).toMatchObject([
    { date: VISIT_DATE, source: 'typed', visitId: null },
  ]);
});
