import { randomUUID } from 'node:crypto';
import { addProperty, openEmptyStore } from '../../../test/support/propertyFixture';
import { getRecord, listPropertyRecords } from '../../database/queries/records';
import { listFlatWork } from '../../database/queries/visits';
import type { Store } from '../../database/store';
import type { AccountUser } from '../../domain/account/account';
import type { EntityInput, EntityRecord } from '../../domain/entities/registry';
import { countFailedAttempts } from '../../domain/visits/visitHistory';
import { finishVisit, getPlannedResult, revertVisit, type VisitResult } from './finishVisit';

const USER = { id: 'U1', role: 'employee', districtId: randomUUID() } as AccountUser;
const FOLLOW_UP = { date: '2027-01-15', time: '10:00' };
const NO_ACCESS: VisitResult = {
  outcome: 'noAccess',
  tasks: [],
  unitIds: [],
  noAccessReason: 'nobodyHome',
};

let store: Store;
let propertyId: string;
let appointment: EntityRecord<'appointment'>;

beforeEach(async () => {
  store = await openEmptyStore();
  ({ propertyId } = await addProperty(store));
  appointment = await store.write((writer) =>
    writer.createRecord('appointment', {
      propertyId,
      userId: USER.id,
      start: '2027-01-08T07:00:00.000Z',
      end: '2027-01-08T09:00:00.000Z',
      tasks: ['sweep', 'measurement'],
    }),
  );
});
afterEach(() => store.close());

async function addFireplace(input: Partial<EntityInput<'installation'>> = {}) {
  const values = {
    propertyId,
    kind: 'fireplace',
    fuel: 'wood',
    sweepDoneOn: '2026-07-01',
    ...input,
  } as const;
  return (await store.write((writer) => writer.createRecord('installation', values))).id;
}

function saveVisit(result = getPlannedResult(appointment), timestamp = '2027-01-08T08:00:00.000Z') {
  return store.write((writer) =>
    finishVisit({ writer, user: USER, timestamp }, appointment, result),
  );
}

async function findFollowUp() {
  return (await listPropertyRecords(store.db, 'appointment', propertyId)).find(
    ({ id }) => id !== appointment.id,
  );
}

test('moves the due date on by the interval', async () => {
  const stoveId = await addFireplace();

  await saveVisit();

  expect(await getRecord(store.db, 'installation', stoveId)).toMatchObject({
    sweepDueOn: '2027-07-08',
  });
});

test('leaves the due date after no access', async () => {
  const stoveId = await addFireplace();

  await saveVisit(NO_ACCESS);

  expect(await getRecord(store.db, 'installation', stoveId)).toMatchObject({
    sweepDueOn: '2027-01-01',
  });
});

test('does not count an incomplete measurement as done', async () => {
  const installationId = await addFireplace({ fuel: 'naturalGas' });
  await store.write((writer) =>
    writer.createRecord('measurement', {
      propertyId,
      installationId,
      type: 'routine',
      takenAt: appointment.start,
      values: { o2_pct: 4 },
    }),
  );

  await saveVisit();

  expect(await getRecord(store.db, 'installation', installationId)).toMatchObject({
    measurementDoneOn: null,
  });
});

test('does not count a planned measurement without readings as done', async () => {
  const installationId = await addFireplace({ fuel: 'naturalGas', nominalKw: 20 });

  await saveVisit();

  expect(await getRecord(store.db, 'installation', installationId)).toMatchObject({
    measurementDoneOn: null,
  });
});

test('refuses the same visit a second time', async () => {
  await saveVisit();

  await expect(saveVisit()).rejects.toMatchObject({ code: 'visitAlreadyFinished' });
});

test('records the defect of a failed measurement once', async () => {
  const installationId = await addFireplace({ fuel: 'naturalGas' });
  await store.write(async (writer) => {
    await writer.createRecord('district', { id: USER.districtId, name: 'Nord' });
    await writer.createRecord('measurement', {
      propertyId,
      installationId,
      type: 'routine',
      takenAt: appointment.start,
      values: { co_ppm: 1500 },
    });
  });

  const visit = await saveVisit();
  await store.write((writer) => revertVisit(writer, visit.id));
  await saveVisit();

  expect(await listPropertyRecords(store.db, 'defect', propertyId)).toMatchObject([
    { installationId, deadline: '2027-02-19' },
  ]);
});

test('reverting restores the due date and the appointment', async () => {
  const stoveId = await addFireplace();
  const visit = await saveVisit();

  await store.write((writer) => revertVisit(writer, visit.id));

  expect(await getRecord(store.db, 'installation', stoveId)).toMatchObject({
    sweepDueOn: '2027-01-01',
  });
  expect(await getRecord(store.db, 'appointment', appointment.id)).toMatchObject({
    status: 'planned',
  });
});

test('plans the remaining task as a follow-up', async () => {
  await saveVisit({ outcome: 'partial', tasks: ['sweep'], unitIds: [], followUp: FOLLOW_UP });

  expect(await findFollowUp()).toMatchObject({
    tasks: ['measurement'],
    start: '2027-01-15T09:00:00.000Z',
  });
});

test('counts the failed attempts since the last access', async () => {
  await saveVisit(NO_ACCESS, '2026-01-01T08:00:00.000Z');
  await saveVisit(undefined, '2026-01-08T08:00:00.000Z');
  await saveVisit(NO_ACCESS, '2027-01-01T08:00:00.000Z');
  await saveVisit(NO_ACCESS);

  expect(countFailedAttempts(await listPropertyRecords(store.db, 'visit', propertyId))).toBe(2);
});

describe('after three of four flats', () => {
  let unitIds: string[];
  let openStoveId: string;

  beforeEach(async () => {
    const units = await store.write((writer) =>
      writer.createRecords(
        'unit',
        ['1', '2', '3', '4'].map((label) => ({ propertyId, label })),
      ),
    );
    unitIds = units.map(({ id }) => id);
    openStoveId = await addFireplace({ unitId: unitIds[3] });
    await saveVisit({
      outcome: 'partial',
      tasks: appointment.tasks,
      unitIds: unitIds.slice(0, 3),
      followUp: FOLLOW_UP,
    });
  });

  test('the follow-up covers the last flat in a quarter of the time', async () => {
    expect(await findFollowUp()).toMatchObject({
      unitIds: [unitIds[3]],
      end: '2027-01-15T09:30:00.000Z',
    });
  });

  test('the follow-up lists the three flats as done', async () => {
    const flats = await listFlatWork(store.db, (await findFollowUp())!.id, FOLLOW_UP.date);

    expect(flats.map(({ isDone }) => isDone)).toEqual([true, true, true, false]);
  });

  test('the stove in the last flat is still due', async () => {
    expect(await getRecord(store.db, 'installation', openStoveId)).toMatchObject({
      sweepDueOn: '2027-01-01',
    });
  });
});

test("an employee's visit does not count as a fireplace survey", async () => {
  const stoveId = await addFireplace();

  await saveVisit({ outcome: 'done', tasks: ['survey'], unitIds: [] });

  expect(await getRecord(store.db, 'installation', stoveId)).toMatchObject({ surveyDoneOn: null });
});
