import { ENERGY_LAW_ITEMS } from '../entities/energyLawCheck';
import { findHeatingCheck, getEnergyLawHints } from './hints';
import { summarizeChecks } from './summary';

const TODAY = '2027-01-08';

function buildBuilding(property = {}, boiler = {}) {
  return {
    property: {
      dwellingCount: 1,
      ownerOccupiedIn2002: false,
      ownershipTransferredOn: null,
      mainHeatSource: 'gas',
      ...property,
    },
    units: [],
    installations: [
      {
        kind: 'fireplace',
        fuel: 'naturalGas',
        applianceType: 'boiler',
        commissionedOn: '2015-05-01',
        decommissionedOn: null,
        ...boiler,
      },
    ],
  };
}

describe('pipe insulation in a house that its owner occupied in 2002', () => {
  function getHint(property: object) {
    return getEnergyLawHints(buildBuilding({ ownerOccupiedIn2002: true, ...property }), TODAY)
      .pipeInsulation;
  }

  test('is exempt with two dwellings', () => {
    expect(getHint({ dwellingCount: 2 }).suggestedStatus).toBe('exempt');
  });

  test('is not exempt with three dwellings', () => {
    expect(getHint({ dwellingCount: 3 })).toBeNull();
  });

  test('asks for an unknown number of dwellings', () => {
    expect(getHint({ dwellingCount: null })).toEqual({ code: 'dwellingCountMissing' });
  });

  test('is due two years after a transfer', () => {
    expect(getHint({ ownershipTransferredOn: '2025-06-30' }).deadline).toBe('2027-06-30');
  });
});

test.each([
  ['2026-07-29', TODAY, { suggestedStatus: 'notApplicable' }],
  ['2026-07-30', TODAY, { year: 2029, percent: 10 }],
  ['2026-07-30', '2030-01-01', { percent: 15 }],
  ['2026-07-30', '2039-12-31', { percent: 30 }],
  ['2026-07-30', '2040-01-01', { percent: 60 }],
  [null, TODAY, { code: 'applianceDataMissing' }],
])('the fuel share of a gas boiler from %s on %s is %j', (commissionedOn, today, expected) => {
  const hints = getEnergyLawHints(buildBuilding({}, { commissionedOn }), today);
  expect(hints.supplierConfirmation).toMatchObject(expected);
});

test('a stove needs no central controls', () => {
  const building = buildBuilding({}, { applianceType: 'singleRoom' });
  expect(getEnergyLawHints(building, TODAY).controls.suggestedStatus).toBe('notApplicable');
});

test('a new pellet boiler raises both checks for a new system', () => {
  const building = buildBuilding({}, { fuel: 'pellets', commissionedOn: '2026-11-02' });
  expect(getEnergyLawHints(building, TODAY)).toMatchObject({
    noWorsening: { code: 'newSystem' },
    solidBiomass: { code: 'newSystem' },
  });
});

test('a boiler older than 30 years gets no further hint', () => {
  expect(getEnergyLawHints(buildBuilding({}, { commissionedOn: '1985-01-01' }), TODAY)).toEqual(
    getEnergyLawHints(buildBuilding(), TODAY),
  );
});

test.each([
  [5, '2009-09-30', null],
  [6, '2009-09-30', { deadline: '2027-09-30' }],
  [6, '2012-04-01', { deadline: '2028-04-01' }],
  [6, null, { deadline: null }],
])(
  'the heating check for %i dwellings and a boiler from %s is %j',
  (dwellingCount, commissionedOn, expected) => {
    expect(findHeatingCheck(buildBuilding({ dwellingCount }, { commissionedOn }), TODAY)).toEqual(
      expected,
    );
  },
);

test.each([
  [[], null],
  [['met'], 'incomplete'],
  [['met', 'notMet'], 'notMet'],
  [['met', 'exempt', 'notApplicable', 'met', 'met'], 'met'],
])('the summary of %j is %s', (statuses, expected) => {
  const checks = statuses.map((status, index) => ({ item: ENERGY_LAW_ITEMS[index], status }));
  expect(summarizeChecks(checks)).toBe(expected);
});
