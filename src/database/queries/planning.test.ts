import {
  createPlanningFixture,
  EMPLOYEE,
  MASTER,
  TODAY,
  type PlanningFixture,
} from '../../../test/support/planningFixture';
import { AUTUMN, SPRING } from '../../../test/support/testDecrees';
import { toLocalTime, toTimestamp } from '../../domain/dates/calendarDate';
import { DEFAULT_WORK_FILTER } from '../../domain/openWork/openWork';
import type { StreetPlan } from '../../domain/planning/streetPlan';
import type { WorkState } from '../../domain/planning/yearOverview';
import { buildVoid } from '../../domain/work/workEntries';
import { savePlannedStops } from '../../services/planning/streetPlan';
import { saveWorkingTime } from '../../services/planning/workingTime';
import { findWorkPage } from './openWork';
import { listLastYearStreets, listStreetWork } from './planning';
import { loadYearOverview } from './yearOverview';

const MONDAY = '2027-03-15';
const NEXT_WEEK = { firstDate: MONDAY, lastDate: '2027-03-21' };
const DECREED = { sweptOn: '2026-10-15', periods: [SPRING, AUTUMN] };
/** Two stops fill a day. */
const HALF_DAY_STOPS = { minutesPerStop: 240, order: 'byNumber' } as const;

let fixture: PlanningFixture;
beforeEach(async () => {
  fixture = await createPlanningFixture();
});
afterEach(() => fixture.store.close());

const listHouseNumbers = ({ stops }: StreetPlan) => stops.map(({ house }) => house.houseNo);
const listDates = ({ stops }: StreetPlan) => [...new Set(stops.map(({ date }) => date))];
const listTimes = ({ stops }: StreetPlan) =>
  stops.map(({ span }) => `${toLocalTime(span.start)}-${toLocalTime(span.end)}`);

async function addBlock(flatCount: number) {
  const { propertyId } = await fixture.addHouse('1');
  for (let number = 1; number <= flatCount; number++) {
    const { id: unitId } = await fixture.addRecord('unit', { propertyId, label: `WE ${number}` });
    const stove = { kind: 'fireplace', fuel: 'wood', commissionedOn: '2026-09-20' } as const;
    await fixture.addRecord('installation', { ...stove, propertyId, unitId });
  }
}

describe('the order of a plan', () => {
  test.each([
    ['bySide', ['1', '3a', '11', '10', '2a', '2']],
    ['byNumber', ['1', '2', '2a', '3a', '10', '11']],
  ] as const)('is %s', async (order, expected) => {
    for (const houseNo of ['10', '2', '11', '3a', '1', '2a']) await fixture.addHouse(houseNo);
    expect(listHouseNumbers(await fixture.planDistrict(MONDAY, 1, { order }))).toEqual(expected);
  });

  test('finishes one street before the next', async () => {
    await fixture.addHouses(2, { street: 'Birkenweg' });
    await fixture.addHouses(2, { street: 'Ahornweg' });
    const { stops } = await fixture.planDistrict(MONDAY);
    expect(stops.map(({ house }) => house.street[0] + house.houseNo)).toEqual([
      'A1',
      'A2',
      'B1',
      'B2',
    ]);
  });

  test('puts a house first that would otherwise miss the end of its period', async () => {
    await fixture.addHouses(2);
    await fixture.addHouse('3', { periods: [{ firstDay: '02-01', lastDay: '03-15' }] });
    expect(listHouseNumbers(await fixture.planDistrict(MONDAY, 7, HALF_DAY_STOPS))).toEqual([
      '3',
      '1',
      '2',
    ]);
  });
});

describe('the days of a plan', () => {
  test('skip the weekend and the public holidays', async () => {
    await fixture.addHouses(4);
    const plan = await fixture.planDistrict('2027-03-25', 7, HALF_DAY_STOPS);
    expect(listDates(plan)).toEqual(['2027-03-25', '2027-03-30']);
  });

  test("skip the user's leave and free weekdays", async () => {
    await fixture.addHouses(4);
    await saveWorkingTime(fixture.session, EMPLOYEE.id, {
      weekdays: ['Mon', 'Tue', 'Thu'],
      leavePeriods: [{ firstDate: MONDAY, lastDate: MONDAY }],
    });
    const plan = await fixture.planDistrict(MONDAY, 7, HALF_DAY_STOPS);
    expect(listDates(plan)).toEqual(['2027-03-16', '2027-03-18']);
  });

  test('begin on a Saturday if the user asks for it', async () => {
    await fixture.addHouses(1);
    const plan = await fixture.planDistrict('2027-03-13', 7, { worksOnFirstDay: true });
    expect(listDates(plan)).toEqual(['2027-03-13']);
  });

  test('begin after the present time if the first day has passed', async () => {
    await fixture.addHouses(1);
    const { stops } = await fixture.planDistrict('2027-03-08');
    expect(stops).toMatchObject([{ span: { start: toTimestamp(TODAY, '09:15') } }]);
  });

  test("wait for the beginning of a house's period", async () => {
    await fixture.addHouse('1', { periods: [{ firstDay: '03-18', lastDay: '04-30' }] });
    expect(listDates(await fixture.planDistrict(MONDAY))).toEqual(['2027-03-18']);
  });

  test('take up a period that was missed', async () => {
    await fixture.addHouse('1', { periods: [{ firstDay: '01-01', lastDay: '02-28' }] });
    expect(listDates(await fixture.planDistrict(MONDAY))).toEqual([MONDAY]);
  });
});

describe('the times of a plan', () => {
  test('avoid an existing appointment and the lunch break', async () => {
    await fixture.addHouses(2);
    await fixture.addAppointment((await fixture.addHouse('3')).propertyId, MONDAY);
    const plan = await fixture.planDistrict(MONDAY, 1, { minutesPerStop: 120 });
    expect(listTimes(plan)).toEqual(['09:00-11:00', '12:30-14:30']);
  });

  test("keep to the customer's preferred weekday and time", async () => {
    await fixture.addHouse('1', { preferredWindow: 'Wed 14:00-17:00' });
    const { stops } = await fixture.planDistrict(MONDAY);
    expect(stops).toMatchObject([{ span: { start: toTimestamp('2027-03-17', '14:00') } }]);
  });

  test('disregard a preferred time if the user asks for it', async () => {
    const { propertyId } = await fixture.addHouse('1', { preferredWindow: '18:00-20:00' });
    const plan = await fixture.planDistrict(MONDAY, 7, { overrides: { [propertyId]: 'anyTime' } });
    expect(listTimes(plan)).toEqual(['08:00-08:20']);
  });

  test("lie in each assignee's own calendar", async () => {
    await fixture.addHouse('1');
    await fixture.addHouse('3', { assignedUserId: MASTER.id });
    const plan = await fixture.planDistrict(MONDAY);
    expect(plan.stops.map(({ user }) => user.id)).toEqual([EMPLOYEE.id, MASTER.id]);
    expect(listTimes(plan)).toEqual(['08:00-08:20', '08:00-08:20']);
  });

  test('give a block of 30 flats with stoves a day across the break', async () => {
    await addBlock(30);
    expect(listTimes(await fixture.planDistrict(MONDAY))).toEqual(['08:00-13:50']);
  });
});

describe('the tasks of a stop', () => {
  test.each([
    [EMPLOYEE.id, ['sweep']],
    [MASTER.id, ['sweep', 'survey']],
  ])('for %s with a due survey are %j', async (userId, tasks) => {
    await fixture.addHouse('1', { surveyedOn: '2023-01-15' });
    expect((await fixture.planDistrict(MONDAY, 7, { userId })).stops).toMatchObject([{ tasks }]);
  });

  test.each([
    [MONDAY, ['sweep', 'defectCheck']],
    ['2027-03-16', ['sweep']],
  ])('with a defect whose deadline is %s are %j', async (deadline, tasks) => {
    const { propertyId } = await fixture.addHouse('1');
    const defect = { area: 'chimney', severity: 'minor', text: 'Riss', foundOn: TODAY } as const;
    await fixture.addRecord('defect', { ...defect, propertyId, deadline });
    expect((await fixture.planDistrict(MONDAY)).stops).toMatchObject([{ tasks }]);
  });

  test("lack an added fireplace's survey within three years of the house's last one", async () => {
    const { propertyId } = await fixture.addHouse('1');
    const stove = { kind: 'fireplace', fuel: 'wood', commissionedOn: '2015-01-01' } as const;
    await fixture.addRecord('installation', { ...stove, propertyId });
    const { stops } = await fixture.planDistrict(MONDAY, 7, { userId: MASTER.id });
    expect(stops).toMatchObject([{ tasks: ['sweep'] }]);
  });

  test("at another firm's house are only the survey", async () => {
    await fixture.addHouse('1', { outsideFirm: 'Feger GmbH', surveyedOn: '2023-01-15' });
    const { stops } = await fixture.planDistrict(MONDAY, 7, { userId: MASTER.id });
    expect(stops).toMatchObject([{ tasks: ['survey'] }]);
  });

  test('that the user adds although nothing is due are the routine work', async () => {
    const { propertyId } = await fixture.addHouse('1', { sweptOn: TODAY });
    const plan = await fixture.planDistrict(MONDAY, 7, { overrides: { [propertyId]: 'included' } });
    expect(plan.stops).toMatchObject([{ tasks: ['sweep'] }]);
  });
});

describe('a house without a stop', () => {
  test.each([
    [{ reason: 'dueLater', date: '2027-09-10' }, { sweptOn: TODAY }],
    [
      { reason: 'dueLater', date: '2027-10-01' },
      { ...DECREED, sweptOn: TODAY },
    ],
    [{ reason: 'outsideFirm' }, { outsideFirm: 'Feger GmbH' }],
    [{ reason: 'surveyOnly' }, { sweptOn: TODAY, surveyedOn: '2023-01-15' }],
    [
      { reason: 'periodEndsEarlier', date: '2027-03-12' },
      { periods: [{ firstDay: '02-01', lastDay: '03-12' }] },
    ],
  ])('is left out with %j', async (skip, options) => {
    await fixture.addHouse('1', options);
    expect(await fixture.planDistrict(MONDAY)).toMatchObject({ stops: [], skippedHouses: [skip] });
  });

  test.each([
    ['alreadyPlanned', '2027-03-18', ['sweep']],
    ['alreadyPlanned', '2027-04-29', ['sweep']],
    ['otherAppointment', '2027-03-18', ['detectors']],
  ])('is left out as %s with an appointment on %s for %j', async (reason, date, tasks) => {
    await fixture.addAppointment((await fixture.addHouse('1', DECREED)).propertyId, date, {
      tasks,
    });
    expect((await fixture.planDistrict(MONDAY)).skippedHouses).toMatchObject([{ reason, date }]);
  });

  test('does not fit with noTime if the days are full', async () => {
    await fixture.addHouses(3);
    const { unscheduledHouses } = await fixture.planDistrict(MONDAY, 1, HALF_DAY_STOPS);
    expect(unscheduledHouses).toMatchObject([{ house: { houseNo: '3' }, reason: 'noTime' }]);
  });

  test('does not fit with noTimeInPeriod rather than being planned after its period', async () => {
    await fixture.addHouses(3, { periods: [{ firstDay: '02-01', lastDay: '03-15' }] });
    const { unscheduledHouses } = await fixture.planDistrict(MONDAY, 7, HALF_DAY_STOPS);
    expect(unscheduledHouses).toMatchObject([{ reason: 'noTimeInPeriod', date: MONDAY }]);
  });

  test('does not fit with noPreferredTime if that lies outside the working time', async () => {
    await fixture.addHouse('1', { preferredWindow: '18:00-20:00' });
    const { unscheduledHouses } = await fixture.planDistrict(MONDAY);
    expect(unscheduledHouses).toMatchObject([{ reason: 'noPreferredTime' }]);
  });
});

describe.each([
  ['a decree', DECREED],
  ['an interval', {}],
])('two sweeps a year by %s', (_name, options) => {
  test.each([
    [MONDAY, '2027-10-04'],
    ['2027-10-04', MONDAY],
  ])('can be planned from %s while the one on %s is planned', async (firstDate, plannedDate) => {
    await fixture.addAppointment((await fixture.addHouse('1', options)).propertyId, plannedDate);
    expect(listDates(await fixture.planDistrict(firstDate))).toEqual([firstDate]);
  });

  test.each([
    [MONDAY, []],
    ['2027-10-04', [{ tasks: ['sweep'] }]],
  ])('with an appointment on %s leave %j in Open work', async (plannedDate, expected) => {
    await fixture.addAppointment((await fixture.addHouse('1', options)).propertyId, plannedDate);
    const filter = { ...DEFAULT_WORK_FILTER, kinds: ['dueWork'] };
    expect((await findWorkPage(fixture.store.db, filter, TODAY, 30)).items).toMatchObject(expected);
  });
});

describe("last year's round", () => {
  async function addVisit(houseNo: string, finishedAt: string, options = {}, outcome = 'done') {
    const { propertyId } = await fixture.addHouse(houseNo, options);
    await fixture.addRecord('visit', { propertyId, userId: EMPLOYEE.id, outcome, finishedAt });
  }

  const repeatRound = () => fixture.planDistrict(MONDAY, 14, { order: 'lastYear' });

  test('lists the streets that were entered in the same week, in their order', async () => {
    await addVisit('1', '2026-03-18T09:00:00Z', { street: 'Ahornweg' });
    await addVisit('1', '2026-03-16T09:00:00Z', { street: 'Birkenweg' });
    await addVisit('1', '2026-03-17T09:00:00Z', { street: 'Eichenweg' }, 'noAccess');
    await addVisit('1', '2026-03-23T09:00:00Z', { street: 'Erlenweg' });
    const streets = await listLastYearStreets(fixture.store.db, NEXT_WEEK);
    expect(streets.map(({ name }) => name)).toEqual(['Birkenweg', 'Ahornweg']);
  });

  test('keeps the order of the visits, with an unvisited house after its neighbour', async () => {
    await addVisit('1', '2026-03-16T10:00:00Z');
    await fixture.addHouse('3');
    await addVisit('5', '2026-03-16T09:00:00Z');
    expect(listHouseNumbers(await repeatRound())).toEqual(['5', '1', '3']);
  });

  test('keeps each house in its week', async () => {
    await addVisit('1', '2026-03-18T09:00:00Z');
    await addVisit('3', '2026-03-25T09:00:00Z');
    expect(listDates(await repeatRound())).toEqual([MONDAY, '2027-03-22']);
  });

  test('leaves out a visited house where nothing is due', async () => {
    await addVisit('1', '2026-03-18T09:00:00Z', { sweptOn: TODAY });
    expect((await repeatRound()).stops).toEqual([]);
  });
});

describe('savePlannedStops', () => {
  test('leaves nothing to plan a second time', async () => {
    await fixture.addHouses(3);
    const ids = await savePlannedStops(fixture.session, (await fixture.planDistrict(MONDAY)).stops);
    expect(ids).toHaveLength(3);
    expect((await fixture.planDistrict(MONDAY)).stops).toEqual([]);
  });

  test('refuses a plan whose first stop has passed meanwhile', async () => {
    await fixture.addHouses(1);
    const { stops } = await fixture.planDistrict(TODAY, 1, { now: toTimestamp(TODAY, '07:00') });
    await expect(savePlannedStops(fixture.session, stops)).rejects.toMatchObject({
      code: 'planInPast',
    });
  });
});

describe('listStreetWork', () => {
  const listPage = (searchText: string, limit: number) =>
    listStreetWork(fixture.store.db, { searchText, limit }, NEXT_WEEK, TODAY);

  beforeEach(async () => {
    await fixture.addHouse('1', { street: 'Ahornweg', sweptOn: TODAY });
    await fixture.addHouses(2);
    await fixture.addHouse('3', { outsideFirm: 'Feger GmbH' });
    await fixture.addAppointment((await fixture.addHouse('4')).propertyId, MONDAY);
  });

  it('counts the due and the planned houses of each street', async () => {
    expect(await listPage('', 10)).toMatchObject([
      { name: 'Ahornweg', dueCount: 0, plannedCount: 0 },
      { name: 'Lindenstraße', dueCount: 2, plannedCount: 1 },
    ]);
  });

  it('ends at the limit', async () => {
    expect(await listPage('', 1)).toMatchObject([{ name: 'Ahornweg' }]);
  });

  it('finds and counts a street beyond the limit by its name', async () => {
    expect(await listPage('LINDEN', 1)).toMatchObject([{ name: 'Lindenstraße', dueCount: 2 }]);
  });
});

describe('loadYearOverview', () => {
  const loadYear = (year = 2027) => loadYearOverview(fixture.store.db, year, TODAY);

  /** The first street's counts by month, from 1 for January, without those that are 0. */
  async function readCounts(state: WorkState, year?: number) {
    const { months } = (await loadYear(year)).streets[0];
    return Object.fromEntries(
      months.flatMap((counts, index) => (counts[state] ? [[index + 1, counts[state]]] : [])),
    );
  }

  async function readWorkload(userId: string, monthIndex: number) {
    const { workloads } = (await loadYear()).months[monthIndex];
    return workloads.find((workload) => workload.userId === userId);
  }

  test('projects an interval through the year', async () => {
    await fixture.addHouses(2);
    expect(await readCounts('due')).toEqual({ 3: 2, 9: 2 });
  });

  test('shows overdue work in this month, and projects from today', async () => {
    await fixture.addHouse('1', { sweptOn: '2025-05-20' });
    expect(await readCounts('due')).toEqual({ 3: 1, 9: 1 });
  });

  test.each([2027, 2028])(
    "shows work in each month of its decree's periods in %d",
    async (year) => {
      await fixture.addHouse('1', DECREED);
      expect(await readCounts('due', year)).toEqual({ 3: 1, 4: 1, 10: 1, 11: 1 });
    },
  );

  test("counts a period of two months once in the year's total", async () => {
    await fixture.addHouse('1', DECREED);
    expect((await loadYear()).totals).toEqual({ due: 2, planned: 0, done: 0 });
  });

  test('moves only the period of an appointment from due to planned', async () => {
    await fixture.addAppointment((await fixture.addHouse('1', DECREED)).propertyId, '2027-10-04');
    expect([await readCounts('due'), await readCounts('planned')]).toEqual([
      { 3: 1, 4: 1 },
      { 10: 1 },
    ]);
  });

  test('moves a swept period from due to done', async () => {
    await fixture.addHouse('1', { ...DECREED, sweptOn: '2027-03-02' });
    expect([await readCounts('due'), await readCounts('done')]).toEqual([
      { 10: 1, 11: 1 },
      { 3: 1 },
    ]);
  });

  test('shows voided work as due again', async () => {
    const { sweepEntry } = await fixture.addHouse('1', { ...DECREED, sweptOn: '2027-03-02' });
    await fixture.addRecord('workEntry', buildVoid(sweepEntry, MASTER.id, toTimestamp(TODAY)));
    expect((await loadYear()).months[2].counts).toEqual({ due: 1, planned: 0, done: 0 });
  });

  test("leaves out another firm's work", async () => {
    await fixture.addHouse('1', { ...DECREED, outsideFirm: 'Feger GmbH' });
    expect(await readCounts('due')).toEqual({});
  });

  test("sets a user's booked and due time against their working time without leave", async () => {
    await fixture.addHouses(3, DECREED);
    await fixture.addAppointment((await fixture.addHouse('4', DECREED)).propertyId, '2027-04-01');
    const leavePeriods = [{ firstDate: '2027-04-05', lastDate: '2027-04-11' }];
    await saveWorkingTime(fixture.session, EMPLOYEE.id, { leavePeriods });

    expect(await readWorkload(EMPLOYEE.id, 3)).toMatchObject({
      workingMinutes: (22 - 5) * 8 * 60,
      bookedMinutes: 60,
      dueMinutes: (3 * 20) / 2,
    });
  });

  test("counts this month's working time from today, without the holidays", async () => {
    expect(await readWorkload(EMPLOYEE.id, 2)).toMatchObject({ workingMinutes: 14 * 8 * 60 });
  });

  test("gives the time of a survey in an employee's street to the master", async () => {
    await fixture.addHouse('1', { surveyedOn: '2023-01-15' });
    expect(await readWorkload(MASTER.id, 2)).toMatchObject({ dueMinutes: 20 });
  });

  test('counts a block once, with the time of its flats', async () => {
    await addBlock(5);
    expect(await readCounts('due')).toEqual({ 3: 1, 9: 1 });
    expect(await readWorkload(EMPLOYEE.id, 2)).toMatchObject({ dueMinutes: 60 });
  });
});
