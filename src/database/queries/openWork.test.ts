import { addProperty, openEmptyStore } from '../../../test/support/propertyFixture';
import { toTimestamp } from '../../domain/dates/calendarDate';
import { DEFAULT_WORK_FILTER } from '../../domain/openWork/openWork';
import type { Store } from '../store';
import { findWorkPage } from './openWork';
import { listStreets } from './streets';

const TODAY = '2026-03-10';

let store: Store;
let propertyId: string;

beforeEach(async () => {
  store = await openEmptyStore();
  ({ propertyId } = await addProperty(store));
});
afterEach(() => store.close());

function addRecord(entity: string, values: object) {
  return store.write((writer) => writer.createRecord(entity, { propertyId, ...values }));
}

function addAppointment(date: string, values = {}) {
  const span = { start: toTimestamp(date, '23:00'), end: toTimestamp(date, '23:30') };
  return addRecord('appointment', { ...span, userId: 'U1', tasks: ['sweep'], ...values });
}

function addVisit(appointmentId: string, outcome = 'done') {
  return addRecord('visit', {
    appointmentId,
    outcome,
    userId: 'U1',
    finishedAt: toTimestamp(TODAY),
  });
}

function addDefect(deadline: string, values = {}) {
  const finding = { area: 'chimney', severity: 'major', text: 'Crack', foundOn: '2026-01-01' };
  return addRecord('defect', { ...finding, deadline, ...values });
}

function addDetector(installedOn: string) {
  return addRecord('detector', { type: 'smoke', room: 'Hall', installedOn });
}

/** Sets the columns directly, because a writer would derive the due dates. */
async function addInstallation(columns: object) {
  const { id } = await addRecord('installation', { kind: 'fireplace' });
  await store.db
    .updateTable('installation')
    .set({ undatedTasks: '[]', ...columns })
    .where('id', '=', id)
    .execute();
}

function findPage(filter = {}, limit = 30) {
  return findWorkPage(store.db, { ...DEFAULT_WORK_FILTER, ...filter }, TODAY, limit);
}

async function listKinds(filter = {}) {
  return (await findPage(filter)).items.map(({ kind }) => kind);
}

describe('with one item of each kind', () => {
  beforeEach(async () => {
    await addDetector('2025-02-10');
    await addDefect('2026-03-09');
    await addAppointment(TODAY, { userId: 'U2' });
    await addInstallation({ inspectionDueOn: '2026-03-20' });
    await addRecord('energyLawCheck', {
      item: 'controls',
      status: 'notMet',
      deadline: '2026-08-01',
      checkedOn: TODAY,
    });
  });

  test.each([
    [{}, ['defect', 'detector', 'appointment', 'dueWork', 'energyLawCheck']],
    [{ isOverdueOnly: true }, ['defect', 'detector']],
    [{ userId: 'U2' }, ['appointment']],
    [{ userId: 'U1' }, ['defect', 'detector', 'dueWork', 'energyLawCheck']],
    [{ status: 'planned' }, ['appointment']],
    [{ status: 'due' }, ['defect', 'detector', 'dueWork', 'energyLawCheck']],
    [{ status: 'cancelled' }, []],
    [{ tasks: ['sweep', 'detectors'] }, ['detector', 'appointment']],
    [{ tasks: ['inspection', 'energyLaw'] }, ['dueWork', 'energyLawCheck']],
    [{ tasks: ['acceptance'], status: 'due' }, []],
    [{ street: { key: 'amselweg\thamburg\t' } }, []],
    [{ kinds: ['defect'] }, ['defect']],
    [{ fromDate: '2026-03-09', toDate: TODAY }, ['defect', 'appointment']],
    [{ fromDate: '2026-03-01', isOverdueOnly: true, userId: 'U1' }, ['defect']],
  ])('the filter %j lists %j', async (filter, expected) => {
    expect(await listKinds(filter)).toEqual(expected);
  });

  test('the counts cover more than the page and the chosen kinds', async () => {
    const { counts } = await findPage({ kinds: ['defect'] }, 1);
    expect(counts.map(Object.values)).toEqual([
      ['appointment', 1, 0],
      ['dueWork', 1, 0],
      ['detector', 1, 1],
      ['defect', 1, 1],
      ['energyLawCheck', 1, 0],
      ['installation', 0, 0],
    ]);
  });
});

test('statutory deadlines of the coming week precede a detector that is long overdue', async () => {
  await addDetector('2020-01-01');
  await addAppointment('2026-03-02', { tasks: ['survey'] });
  await addInstallation({ sweepDueOn: '2026-03-15' });
  await addDefect('2026-03-17');
  await addDefect('2026-03-18');
  expect(await listKinds()).toEqual(['defect', 'appointment', 'dueWork', 'detector', 'defect']);
});

test('an appointment that was planned again after no access is open', async () => {
  await addVisit((await addAppointment(TODAY)).id, 'noAccess');
  expect(await listKinds()).toEqual(['appointment']);
});

test('a finished appointment is done', async () => {
  await addVisit((await addAppointment(TODAY, { status: 'done' })).id);
  expect([await listKinds(), await listKinds({ status: 'done' })]).toEqual([[], ['appointment']]);
});

test('a closed defect is done', async () => {
  await addDefect(TODAY, { closedOn: TODAY });
  expect([await listKinds(), await listKinds({ status: 'done' })]).toEqual([[], ['defect']]);
});

test('the due detectors of a property are one item', async () => {
  for (const installedOn of ['2024-01-01', '2025-01-01', TODAY]) await addDetector(installedOn);
  expect((await findPage()).items).toMatchObject([{ dueAt: '2025-01-01', detectors: [{}, {}] }]);
});

test('a defective detector is open work at once', async () => {
  const { id: detectorId } = await addDetector(TODAY);
  await addRecord('detectorLog', { detectorId, date: TODAY, result: 'defect' });
  expect(await listKinds()).toEqual(['detector']);
});

test.each([
  [{ sweepDueOn: '2026-04-09' }, ['dueWork']],
  [{ sweepDueOn: '2026-04-10' }, []],
  [{ sweepDueOn: TODAY, decommissionedOn: '2026-01-01' }, []],
])('an installation with %j lists %j', async (columns, expected) => {
  await addInstallation(columns);
  expect(await listKinds()).toEqual(expected);
});

test('due work leaves out the tasks that are planned', async () => {
  await addInstallation({ sweepDueOn: '2026-03-01', surveyDueOn: '2026-03-20' });
  await addAppointment('2026-03-15');
  expect((await findPage({ status: 'due' })).items).toMatchObject([
    { tasks: ['survey'], dueAt: '2026-03-20' },
  ]);
});

test('work is due again after a visit without access', async () => {
  await addVisit((await addAppointment(TODAY, { status: 'cancelled' })).id, 'noAccess');
  await addInstallation({ sweepDueOn: TODAY });
  expect(await listKinds()).toEqual(['dueWork', 'appointment']);
});

describe('with closed work on several days', () => {
  beforeEach(async () => {
    for (const houseNo of ['9', '7', '8']) {
      const house = await addProperty(store, { houseNo });
      await addDefect(TODAY, { propertyId: house.propertyId, closedOn: '2026-03-05' });
    }
    await addAppointment('2026-03-01', { status: 'done', userId: 'U2' });
    await addAppointment('2026-03-08', { status: 'done' });
  });

  test.each([1, 2, 3, 5])('a page of %i is the start of the full list', async (limit) => {
    const { items } = await findPage({ status: 'done' });
    expect((await findPage({ status: 'done' }, limit)).items).toEqual(items.slice(0, limit));
  });

  test('the counts cover more than the page', async () => {
    const { counts } = await findPage({ status: 'done' }, 1);
    expect(counts.map(Object.values)).toEqual([
      ['appointment', 2, 0],
      ['defect', 3, 0],
    ]);
  });

  test("an employee's page skips the newer work of colleagues", async () => {
    const { items } = await findPage({ status: 'done', userId: 'U2', kinds: ['appointment'] }, 1);
    expect(items).toMatchObject([{ dueAt: toTimestamp('2026-03-01', '23:00') }]);
  });
});

describe('with defects in several streets', () => {
  beforeEach(async () => {
    for (const address of [
      { houseNo: '10' },
      { houseNo: '2a', street: 'Lindenstr.' },
      { houseNo: '3', city: 'Ahrensburg' },
      { houseNo: '4', street: 'Amselweg' },
    ]) {
      await addDefect(TODAY, { propertyId: (await addProperty(store, address)).propertyId });
    }
  });

  test('a street matches its spellings within one city', async () => {
    const street = (await listStreets(store.db)).at(-1);
    expect((await findPage({ street })).items.map(({ houseNo }) => houseNo)).toEqual(['2a', '10']);
  });

  test('each street is offered once per city', async () => {
    expect((await listStreets(store.db)).map(({ name, city }) => `${name}, ${city}`)).toEqual([
      'Amselweg, Hamburg',
      'Lindenstraße, Ahrensburg',
      'Lindenstraße, Hamburg',
    ]);
  });

  test('a page that ends within a date is the start of the full list', async () => {
    expect((await findPage({}, 2)).items).toEqual((await findPage()).items.slice(0, 2));
  });
});

describe('a fireplace without any date', () => {
  beforeEach(() => addRecord('installation', { kind: 'fireplace', fuel: 'wood' }));

  test('is due today', async () => {
    expect((await findPage()).items).toMatchObject([
      { kind: 'dueWork', tasks: ['sweep'], dueAt: TODAY, isOverdue: false },
    ]);
  });

  test('is not listed beside an appointment for its task', async () => {
    await addAppointment(TODAY);
    expect(await listKinds()).toEqual(['appointment']);
  });
});

test.each([
  ['2026-12-01', ['dueWork']],
  [TODAY, []],
])('overdue work with the decommissioning date %s gives %j', async (decommissionedOn, kinds) => {
  const stove = { kind: 'fireplace', fuel: 'wood', commissionedOn: '2020-01-01' };
  await addRecord('installation', { ...stove, decommissionedOn });
  expect(await listKinds()).toEqual(kinds);
});

describe('a visit without access', () => {
  beforeEach(async () => {
    const { id } = await addAppointment('2026-03-09', { status: 'cancelled' });
    await addVisit(id, 'noAccess');
  });

  test('is open work', async () => {
    expect((await findPage()).items).toMatchObject([{ appointment: { status: 'cancelled' } }]);
  });

  test('is replaced by its follow-up', async () => {
    await addAppointment('2026-03-16');
    expect((await findPage()).items).toMatchObject([{ appointment: { status: 'planned' } }]);
  });
});

test.each([
  [{}, ['installation']],
  [{ operatingGround: 'dustFilter' }, []],
  [{ decommissionedOn: TODAY }, []],
])('a stove of 1988 with %j is listed as %j', async (values, expected) => {
  await addRecord('installation', {
    kind: 'fireplace',
    fuel: 'wood',
    ratingPlateOn: '1988-05-01',
    ...values,
  });
  expect(await listKinds({ kinds: ['installation'] })).toEqual(expected);
});
