import {
  createVisitFixture,
  FIRST_DAY,
  GAS_BOILER,
  LAST_YEAR,
  STOVE,
  type VisitFixture,
} from '../../../test/support/visitFixture';
import { listAppointmentEntries } from '../../database/queries/workEntries';
import { isPartlyMarked, resolveMarkedWork } from '../../domain/visits/visitWork';
import { countDoneFlats } from '../../domain/work/flatProgress';
import { sumQuantitiesByTask } from '../../domain/work/workEntries';
import { logDetectors } from '../detectors/detectors';
import { listNotices } from '../notices/listNotices';
import { loadCurrentPlan, saveWorkMarks, undoVisit } from './visitActions';

const PARTIAL = { outcome: 'partial' } as const;
const INSPECTION = ['inspection'];

let block: VisitFixture;
let flatIds: string[];
let boilerIds: string[];

beforeEach(async () => {
  block = await createVisitFixture();
  flatIds = await block.addFlats(4);
  boilerIds = [];
  for (const unitId of flatIds) {
    boilerIds.push(await block.addFireplace({ ...GAS_BOILER, unitId }, INSPECTION));
  }
});
afterEach(() => block.session.store.close());

function readVisitReport({ id: visitId }: { id: string }) {
  return block.readReport({ type: 'visitReport', visitId });
}

async function listInspectionDates() {
  const boilers = await Promise.all(boilerIds.map(block.getInstallation));
  return boilers.map(({ inspectionDoneOn }) => inspectionDoneOn);
}

async function countFlatsOfNewAppointment() {
  const plan = await loadCurrentPlan(block.session, await block.planAppointment(INSPECTION));
  return countDoneFlats(resolveMarkedWork(plan).flats);
}

test('a partial visit without a marked flat leaves all open', async () => {
  const visit = await block.makeVisit(INSPECTION, PARTIAL);

  expect(await readVisitReport(visit)).toContain('Überprüfung: 0 von 4 erledigt');
  expect(await listInspectionDates()).toEqual(Array(4).fill(LAST_YEAR));
});

test('one marked flat stops an appointment from being finished in one step', async () => {
  const appointment = await block.planAppointment(INSPECTION);
  await saveWorkMarks(block.session, appointment.id, [flatIds[0]], true);

  expect(isPartlyMarked(await loadCurrentPlan(block.session, appointment))).toBe(true);
});

test('two marks that are still being saved both count', async () => {
  const appointment = await block.planAppointment(INSPECTION);

  const [, , visit] = await Promise.all([
    saveWorkMarks(block.session, appointment.id, [flatIds[0]], true),
    saveWorkMarks(block.session, appointment.id, [flatIds[1]], true),
    block.finishAppointment(appointment, { ...PARTIAL, tasks: INSPECTION }),
  ]);

  expect([...visit.unitIds].sort()).toEqual(flatIds.slice(0, 2).sort());
});

test('the follow-up covers the last flat in a quarter of the time', async () => {
  const followUp = { date: '2027-01-15', time: '10:00' };

  const visit = await block.makeVisit(INSPECTION, { ...PARTIAL, followUp }, flatIds.slice(0, 3));

  expect(await block.listRecords('appointment')).toContainEqual(
    expect.objectContaining({
      id: visit.followUpId,
      unitIds: [flatIds[3]],
      end: '2027-01-15T09:30:00.000Z',
    }),
  );
});

describe('after a visit to flats 1 and 2', () => {
  let firstVisit: { id: string };

  beforeEach(async () => {
    firstVisit = await block.makeVisit(INSPECTION, PARTIAL, flatIds.slice(0, 2));
    block.advanceDays(7);
  });

  test('an appointment for the whole block starts at 2 of 4', async () => {
    expect(await countFlatsOfNewAppointment()).toEqual({ done: 2, total: 4 });
  });

  test('only flats 3 and 4 get a notice', async () => {
    const { id } = await block.planAppointment(INSPECTION);

    const notices = await listNotices(block.session.store.db, [id]);

    expect(notices.flatMap(({ unit }) => unit?.label ?? [])).toEqual(['WE 3', 'WE 4']);
  });

  test('finishing the block gives each flat its own date', async () => {
    const visit = await block.makeVisit(INSPECTION);

    expect(await listInspectionDates()).toEqual([FIRST_DAY, FIRST_DAY, '2027-01-15', '2027-01-15']);
    expect(await readVisitReport(visit)).toContain(
      'WE 2 Erledigt am 08.01.2027 WE 3 Erledigt am 15.01.2027',
    );
  });

  test('a defect check does not end the round', async () => {
    await block.makeVisit(['defectCheck']);

    const visit = await block.makeVisit(INSPECTION, {}, flatIds.slice(2));

    expect(await readVisitReport(visit)).toMatch(/4 von 4 erledigt WE 1 Erledigt am 08\.01\./);
  });

  test('95 days do not end the round', async () => {
    block.advanceDays(88);

    const visit = await block.makeVisit(INSPECTION, {}, flatIds.slice(2));

    expect(await readVisitReport(visit)).toMatch(/4 von 4 erledigt WE 1 Erledigt am 08\.01\./);
  });

  test("next year's appointment starts a new round, also a month early", async () => {
    block.advanceDays(330);

    expect(await countFlatsOfNewAppointment()).toEqual({ done: 0, total: 4 });
  });

  test("the first visit's report ignores the second visit", async () => {
    await block.makeVisit(INSPECTION);

    expect(await readVisitReport(firstVisit)).toContain('2 von 4 erledigt');
  });

  test('an undo opens the two flats again', async () => {
    await undoVisit(block.session, firstVisit.id);

    expect(await countFlatsOfNewAppointment()).toEqual({ done: 0, total: 4 });
  });
});

test('flats are counted per task', async () => {
  const tasks = ['inspection', 'sweep'];
  for (const unitId of flatIds) await block.addFireplace({ ...STOVE, unitId }, ['sweep']);
  await block.makeVisit(tasks, { ...PARTIAL, tasks: INSPECTION }, flatIds.slice(0, 2));
  block.advanceDays(7);

  const visit = await block.makeVisit(tasks, PARTIAL, flatIds.slice(2));

  expect(await readVisitReport(visit)).toMatch(/Überprüfung: 4 von 4 erledigt Kehr\w+: 2 von 4/);
});

test('a flat without a stove does not count towards a sweep', async () => {
  await block.addFireplace({ ...STOVE, unitId: flatIds[0] }, ['sweep']);

  const visit = await block.makeVisit(['sweep']);

  expect(await readVisitReport(visit)).toMatch(/1 von 1 erledigt .* WE 2 Nicht fällig/);
});

test('a task for which no fireplace is on file is recorded per flat', async () => {
  const visit = await block.makeVisit(['sweep'], PARTIAL, [flatIds[1]]);

  expect(await readVisitReport(visit)).toContain('1 von 4 erledigt WE 1 Offen WE 2 Erledigt am');
});

test('when nothing is due, only the marked flat gets a new date', async () => {
  await block.makeVisit(INSPECTION);
  block.advanceDays(7);

  await block.makeVisit(INSPECTION, {}, [flatIds[0]]);

  expect(await listInspectionDates()).toEqual(['2027-01-15', FIRST_DAY, FIRST_DAY, FIRST_DAY]);
});

describe('with two detectors in each flat', () => {
  let detectors: { id: string; propertyId: string }[];

  beforeEach(async () => {
    detectors = [];
    for (const unitId of flatIds) {
      for (const room of ['Flur', 'Schlafzimmer']) {
        const values = { unitId, room, type: 'smoke', installedOn: LAST_YEAR } as const;
        detectors.push(await block.addRecord('detector', values));
      }
    }
  });

  test('marked flats without a test stay open', async () => {
    const visit = await block.makeVisit(['detectors'], {}, flatIds);

    expect(visit).toMatchObject({ outcome: 'partial', tasks: [] });
    expect(await readVisitReport(visit)).toContain('0 von 4 erledigt');
  });

  test('a flat is done once both its detectors are tested', async () => {
    await logDetectors(block.session, detectors.slice(0, 3), { result: 'ok' });

    const visit = await block.makeVisit(['detectors']);

    expect(await readVisitReport(visit)).toContain('1 von 4 erledigt');
  });

  test('a detector that is tested on two days counts once', async () => {
    await logDetectors(block.session, detectors.slice(0, 3), { result: 'ok' });
    await block.makeVisit(['detectors']);
    block.advanceDays(7);
    await logDetectors(block.session, detectors.slice(2, 3), { result: 'ok' });

    const visit = await block.makeVisit(['detectors']);

    expect(await readVisitReport(visit)).toContain('1 von 4 erledigt');
  });

  test("the visit's work has the number of tested detectors", async () => {
    const { db } = block.session.store;
    await logDetectors(block.session, detectors.slice(0, 7), { result: 'ok' });

    const { appointmentId } = await block.makeVisit(['detectors']);

    const entries = await listAppointmentEntries(db, block.propertyId, appointmentId);
    expect(sumQuantitiesByTask(entries)).toEqual([{ task: 'detectors', quantity: 7 }]);
  });
});
