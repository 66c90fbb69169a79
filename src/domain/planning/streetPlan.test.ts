import { PROPERTY_INPUT } from '../../../test/support/propertyFixture';
import { toLocalTime } from '../dates/calendarDate';
import { buildValues } from '../entities/validation';
import { planStreet, type PlanOptions, type StreetHouse } from './streetPlan';

const METADATA = { version: 1, updatedAt: '' };
const MONDAY: PlanOptions = {
  date: '2027-01-11',
  startTime: '08:00',
  minutesPerStop: 20,
  order: 'bySide',
  isForMaster: false,
  inclusions: {},
  busySpans: [],
};

function buildHouse(
  houseNo: string,
  changes: Partial<StreetHouse> = {},
  sweepDoneOn = '2026-07-01',
): StreetHouse {
  const stove = buildValues('installation', {
    propertyId: '00000000-0000-4000-8000-000000000001',
    kind: 'fireplace',
    fuel: 'wood',
    sweepDoneOn,
  });
  return {
    ...METADATA,
    ...buildValues('property', { ...PROPERTY_INPUT, houseNo }),
    id: houseNo,
    installations: [{ ...METADATA, ...stove, id: 'stove' }],
    detectorsDueOn: null,
    defectsDueOn: null,
    plannedStart: null,
    ...changes,
  };
}

it.each([
  ['bySide', ['1', '3a', '11', '10', '2a', '2']],
  ['byNumber', ['1', '2', '2a', '3a', '10', '11']],
] as const)('orders the houses %s', (order, expected) => {
  const houses = ['10', '2', '11', '3a', '1', '2a'].map((houseNo) => buildHouse(houseNo));

  expect(planStreet(houses, { ...MONDAY, order }).stops.map(({ house }) => house.houseNo)).toEqual(
    expected,
  );
});

it("keeps to a customer's preferred time", () => {
  const { stops } = planStreet(
    [buildHouse('1', { preferredWindow: '12:00-17:00' }), buildHouse('3')],
    MONDAY,
  );

  expect(stops.map(({ house, span }) => [house.houseNo, toLocalTime(span.start)])).toEqual([
    ['3', '08:00'],
    ['1', '12:00'],
  ]);
});

it.each([
  ['otherWeekday', buildHouse('1', { preferredWindow: 'Fri' })],
  ['alreadyPlanned', buildHouse('1', { plannedStart: '2027-01-20T08:00:00.000Z' })],
  ['nothingDue', buildHouse('1', {}, '2027-01-04')],
  ['noTime', buildHouse('1', { preferredWindow: '06:00-07:00' })],
])('skips a house with the reason %s', (reason, house) => {
  expect(planStreet([house], MONDAY)).toEqual({ stops: [], skippedHouses: [{ house, reason }] });
});

it('plans the routine work of a house that the user includes although nothing is due', () => {
  const { stops } = planStreet([buildHouse('1', {}, '2027-01-04')], {
    ...MONDAY,
    inclusions: { 1: true },
  });

  expect(stops).toMatchObject([{ tasks: ['sweep'] }]);
});

it.each([
  [false, ['sweep']],
  [true, ['sweep', 'survey']],
])('with isForMaster %s plans the tasks %j', (isForMaster, tasks) => {
  expect(planStreet([buildHouse('1')], { ...MONDAY, isForMaster }).stops).toMatchObject([
    { tasks },
  ]);
});

it.each([
  ['2027-01-11', ['sweep', 'defectCheck']],
  ['2027-01-12', ['sweep']],
])('plans a house whose defect is due on %s with %j', (defectsDueOn, expected) => {
  expect(planStreet([buildHouse('1', { defectsDueOn })], MONDAY).stops[0].tasks).toEqual(expected);
});
