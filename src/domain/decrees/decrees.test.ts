import { randomUUID } from 'node:crypto';
import { createRandom } from '../../../dev/demo/random';
import { AUTUMN, buildTestDecree, buildTestRow, SPRING } from '../../../test/support/testDecrees';
import { addDays } from '../dates/calendarDate';
import { buildValues } from '../entities/validation';
import { listDecreedWork } from './decreedWork';
import { findCurrentDecree, summarizeDecrees, type Decree } from './decreeHistory';
import type { DecreeRow } from './decreeRow';
import { listPeriods } from './decreeSchedule';
import { findAppointmentPeriod } from './duePeriods';
import { insertRow } from './editRow';
import { proposeDecree } from './proposeDecree';
import { findRecurrenceProblem } from './recurrence';

const PROPERTY_ID = randomUUID();
const STOVE_ID = randomUUID();
const STOVE = { fuel: 'wood', applianceType: 'singleRoom' };
const OIL_BOILER = { fuel: 'oil', applianceType: 'boiler', nominalKw: 20 };
const SUMMER = { firstDay: '06-01', lastDay: '07-31' };

function buildDecree(rowValues: Partial<DecreeRow> = {}, values: Partial<Decree> = {}): Decree {
  const rows = values.decreeRows ?? [buildTestRow([STOVE_ID], rowValues)];
  const { id, ...input } = buildTestDecree(PROPERTY_ID, rows, values);
  return { ...buildValues('decree', input), id, version: 1, updatedAt: input.createdAt };
}

function buildFireplace({ id = STOVE_ID, ...values }, decrees: Decree[] = []) {
  const input = { propertyId: PROPERTY_ID, kind: 'fireplace', ...STOVE, ...values };
  return { ...buildValues('installation', { ...input, ...summarizeDecrees(decrees, id) }), id };
}

function getSweepPeriod(decrees: Decree[], sweepDoneOn: string | null = null) {
  const { sweepDueFrom, sweepDueOn } = buildFireplace({ sweepDoneOn }, decrees);
  return `${sweepDueFrom}/${sweepDueOn}`;
}

describe('the due period', () => {
  test.each([
    ['no work', null, '2026-03-01/2026-04-30'],
    ['work before the decree', '2024-05-01', '2026-03-01/2026-04-30'],
    ['work on the first day', '2026-03-01', '2026-10-01/2026-11-30'],
    ['late work', '2026-06-15', '2026-10-01/2026-11-30'],
    ['work 31 days before a period', '2026-08-31', '2026-10-01/2026-11-30'],
    ['work 30 days before a period', '2026-09-01', '2027-03-01/2027-04-30'],
    ['work ten years later', '2036-10-10', '2037-03-01/2037-04-30'],
  ])('after %s', (_description, doneOn, expectedPeriod) => {
    expect(getSweepPeriod([buildDecree()], doneOn)).toBe(expectedPeriod);
  });

  test('credits work between two close periods to the nearer one', () => {
    const decree = buildDecree({ periods: [SPRING, { firstDay: '05-11', lastDay: '06-30' }] });
    expect(getSweepPeriod([decree], '2026-05-05')).toBe('2026-05-11/2026-06-30');
    expect(getSweepPeriod([decree], '2026-05-06')).toBe('2027-03-01/2027-04-30');
  });

  test('is never one that ended before the decree', () => {
    const decree = buildDecree({}, { issuedOn: '2026-05-01' });
    expect(getSweepPeriod([decree], '2025-10-10')).toBe('2026-10-01/2026-11-30');
  });

  test('skips the periods that the decree calls done', () => {
    expect(getSweepPeriod([buildDecree({ firstPeriodIndex: 1 })])).toBe('2026-10-01/2026-11-30');
  });

  test.each([
    ['2026-02-01', '2027-01-01/2027-02-28'],
    ['2027-02-01', '2028-01-01/2028-02-29'],
  ])('ends on the last day of February after work on %s', (doneOn, expectedPeriod) => {
    const decree = buildDecree({ periods: [{ firstDay: '01-01', lastDay: '02-29' }] });
    expect(getSweepPeriod([decree], doneOn)).toBe(expectedPeriod);
  });

  test('credits January to a period that began before New Year', () => {
    const decree = buildDecree({ periods: [{ firstDay: '11-15', lastDay: '01-15' }] });
    expect(getSweepPeriod([decree], '2027-01-10')).toBe('2027-11-15/2028-01-15');
  });

  test('keeps its cycle of years after late work', () => {
    const decree = buildDecree({ periods: [SPRING], yearInterval: 3 });
    expect(getSweepPeriod([decree], '2027-06-01')).toBe('2029-03-01/2029-04-30');
  });

  test('is the single period before the regular ones', () => {
    const catchUpPeriod = { firstDate: '2026-06-01', lastDate: '2026-12-31' };
    const decree = buildDecree({ periods: [SPRING], firstYear: 2027, catchUpPeriod });
    expect(getSweepPeriod([decree], '2025-04-01')).toBe('2026-06-01/2026-12-31');
    expect(getSweepPeriod([decree], '2026-07-01')).toBe('2027-03-01/2027-04-30');
  });

  test('is not overdue for an old decree that is entered without a last date', () => {
    const decree = buildDecree({}, { origin: 'entered', createdAt: '2028-06-01T09:00:00Z' });
    expect(getSweepPeriod([decree])).toBe('2028-10-01/2028-11-30');
  });

  test('stays missed when a later decree repeats the periods', () => {
    const decrees = [buildDecree(), buildDecree({}, { issuedOn: '2026-05-05' })];
    expect(getSweepPeriod(decrees, '2025-10-10')).toBe('2026-03-01/2026-04-30');
  });

  test('moves when a later decree changes the periods', () => {
    const decrees = [buildDecree(), buildDecree({ periods: [SUMMER] }, { issuedOn: '2026-05-05' })];
    expect(getSweepPeriod(decrees, '2025-10-10')).toBe('2026-06-01/2026-07-31');
  });

  test('is replaced by the interval for a fireplace that no row names', () => {
    const fireplace = buildFireplace({ id: randomUUID(), sweepDoneOn: '2026-02-02' }, [
      buildDecree(),
    ]);
    expect(fireplace).toMatchObject({ sweepDueFrom: null, sweepDueOn: '2026-08-02' });
  });

  test('does not bind a fireplace that is decommissioned before its end', () => {
    expect(
      buildFireplace({ decommissionedOn: '2026-04-01' }, [buildDecree()]).sweepDueOn,
    ).toBeNull();
  });

  test("does not postpone a new boiler's first measurement", () => {
    const decree = buildDecree({ task: 'measurement', periods: [SPRING], firstYear: 2029 });
    const boiler = buildFireplace({ ...OIL_BOILER, commissionedOn: '2026-01-10' }, [decree]);
    expect(boiler.measurementDueOn).toBe('2026-02-07');
  });
});

describe('the current decree', () => {
  const first = buildDecree();
  const buildSuccessor = (issuedOn: string) =>
    buildDecree({}, { issuedOn, replacesDecreeId: first.id });

  test('is the same of two simultaneous successors in any order', () => {
    const decrees = [first, buildSuccessor('2026-05-05'), buildSuccessor('2026-05-05')];
    expect(findCurrentDecree(decrees.toReversed(), null)).toBe(findCurrentDecree(decrees, null));
  });

  test("is a successor whose device's clock was behind", () => {
    const successor = buildSuccessor('2026-01-14');
    expect(findCurrentDecree([successor, first], null)).toBe(successor);
  });

  test('is the predecessor of a voided one', () => {
    const successor = buildSuccessor('2026-05-05');
    const voiding = buildDecree({}, { decreeRows: [], voidsId: successor.id });
    expect(findCurrentDecree([first, successor, voiding], null)).toBe(first);
  });
});

test.each([
  ['no rows', []],
  [
    'overlapping periods',
    [buildTestRow([STOVE_ID], { periods: [SPRING, { firstDay: '11-01', lastDay: '03-01' }] })],
  ],
  [
    'an impossible day',
    [buildTestRow([STOVE_ID], { periods: [{ firstDay: '02-30', lastDay: '03-31' }] })],
  ],
  ['the same work twice', [buildTestRow([STOVE_ID]), buildTestRow([STOVE_ID])]],
])('a decree with %s is invalid', (_description, decreeRows) => {
  expect(() => buildDecree({}, { decreeRows })).toThrow('decree.decreeRows');
});

test("a row that takes another row's number swaps with it", () => {
  const sweep = buildTestRow([STOVE_ID]);
  const inspection = buildTestRow([STOVE_ID], { task: 'inspection' });
  expect(insertRow([sweep], inspection, 4)).toMatchObject([
    { number: 1, task: 'inspection' },
    { number: 4, task: 'sweep' },
  ]);
});

describe("a year's decreed work", () => {
  function listStatuses(workDates: string[], today: string, decrees = [buildDecree()]) {
    const entries = workDates.map((date) => ({ installationId: STOVE_ID, task: 'sweep', date }));
    const records = { decrees, installations: [buildFireplace({})], entries };
    return listDecreedWork(records, 2026, today).map(({ status }) => status);
  }

  test.each([
    [[], '2026-03-01', ['due', 'upcoming']],
    [['2026-04-30'], '2026-12-01', ['done', 'missed']],
    [['2026-05-01'], '2026-06-01', ['late', 'upcoming']],
    [['2026-10-05'], '2026-12-01', ['missed', 'done']],
  ])('with work on %j is on %s %j', (workDates, today, statuses) => {
    expect(listStatuses(workDates, today)).toEqual(statuses);
  });

  test('lists a period once although two decrees set it', () => {
    const decrees = [buildDecree(), buildDecree({}, { issuedOn: '2026-04-01' })];
    expect(listStatuses(['2026-03-10'], '2026-06-01', decrees)).toEqual(['done', 'upcoming']);
  });

  test('is not called missed for the time before an imported last date', () => {
    const decree = buildDecree({}, { origin: 'import', createdAt: '2027-01-08T09:00:00Z' });
    expect(listStatuses(['2026-10-05'], '2027-01-08', [decree])).toEqual(['unrecorded', 'done']);
  });
});

test("an appointment's period is the one that contains it", () => {
  const installations = [buildFireplace({}, [buildDecree()])];
  expect(findAppointmentPeriod(installations, ['sweep'], '2027-10-12')).toEqual({
    firstDate: '2027-10-01',
    lastDate: '2027-11-30',
  });
});

describe('a proposal', () => {
  const TODAY = '2027-01-20';

  function proposeRows(fireplaces: object[], { street = [], today = TODAY, ...records } = {}) {
    const house = {
      property: { id: PROPERTY_ID, customerNo: '10001' },
      installations: fireplaces.map((values) => buildFireplace({ id: randomUUID(), ...values })),
      units: [],
      contacts: [],
      decrees: [],
      ...records,
    };
    return proposeDecree(house, null, street, today).decreeRows;
  }

  test('spaces periods evenly from the month of the last work', () => {
    const [row] = proposeRows([{ usageType: 'primary', sweepDoneOn: '2026-10-14' }]);
    expect(row.periods.map(({ firstDay }) => firstDay)).toEqual(['02-01', '06-01', '10-01']);
  });

  test("takes the street's most common periods", () => {
    const street = [[SPRING, AUTUMN], [SPRING], [SUMMER]];
    expect(proposeRows([STOVE], { street })[0].periods).toEqual([SPRING, AUTUMN]);
  });

  test('puts rarer work into a period of the most frequent', () => {
    const rows = proposeRows([STOVE, OIL_BOILER], { street: [[SPRING, AUTUMN], [AUTUMN]] });
    expect(rows).toMatchObject([
      { number: 1, task: 'sweep', legalBasis: 'Anlage 1 Nr. 1.6 KÜO', periods: [SPRING, AUTUMN] },
      { number: 2, task: 'inspection', legalBasis: 'Anlage 1 Nr. 2.6 KÜO', periods: [AUTUMN] },
      { number: 3, task: 'measurement', yearInterval: 2, periods: [AUTUMN] },
    ]);
  });

  test('gives a shared flue one row with its most frequent work', () => {
    const chimneyId = randomUUID();
    const rows = proposeRows([{ chimneyId }, { chimneyId, usageType: 'primary' }]);
    expect(rows).toMatchObject([{ fireplaces: [{}, {}], periods: [{}, {}, {}] }]);
  });

  test("does not ask again for this year's finished work", () => {
    const [row] = proposeRows([{ sweepDoneOn: TODAY }], { street: [[SPRING, AUTUMN]] });
    expect(row).toMatchObject({ firstYear: 2027, firstPeriodIndex: 1 });
  });

  test("adds a single period if the street's has passed without this year's work", () => {
    const fireplace = { usageType: 'occasional', sweepDoneOn: '2026-08-01' };
    const [row] = proposeRows([fireplace], { street: [[SPRING]], today: '2027-06-01' });
    expect(row.catchUpPeriod).toEqual({ firstDate: '2027-06-01', lastDate: '2027-12-31' });
  });

  test("keeps the master's own count from the current decree", () => {
    const decrees = [buildDecree({ periods: [SUMMER] })];
    expect(proposeRows([{ id: STOVE_ID }], { decrees })).toMatchObject([{ periods: [SUMMER] }]);
  });

  test('replaces a row whose fireplace is now used more', () => {
    const fireplace = { id: STOVE_ID, usageType: 'primary' };
    expect(proposeRows([fireplace], { decrees: [buildDecree()] })[0].periods).toHaveLength(3);
  });

  test("leaves a flat with an owner of its own out of the house's decree", () => {
    const units = ['EG', 'DG'].map((label) => ({ id: randomUUID(), label }));
    const contacts = [{ role: 'owner', unitId: units[0].id }];
    const rows = proposeRows(
      units.map(({ id }) => ({ unitId: id })),
      { units, contacts },
    );
    expect(rows).toMatchObject([{ fireplaces: [{ label: 'DG' }] }]);
  });

  test('is valid and has the required count for any intervals and dates', () => {
    const random = createRandom('proposals');
    for (let run = 0; run < 150; run++) {
      const today = addDays('2027-01-01', random.getInteger(0, 730));
      const intervals = [0, 1].map(() => random.pickItem([1, 2, 3, 4, 6, 12]));
      const fireplaces = intervals.map((months) => ({
        intervalOverrides: [{ task: 'sweep', months }],
        sweepDoneOn: addDays(today, -random.getInteger(0, 500)),
      }));

      const rows = proposeRows(fireplaces, { today });

      expect(rows.map(findRecurrenceProblem)).toEqual([null, null]);
      expect(rows.map((row) => 12 / listPeriods(row, '2031-01-01', 2031).length)).toEqual(
        intervals,
      );
    }
  });
});
