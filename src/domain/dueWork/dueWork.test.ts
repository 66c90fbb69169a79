import type { EntityInput, EntityRecord } from '../entities/registry';
import { buildValues } from '../entities/validation';
import { findLeadingFireplace, listCoveredInstallations } from './dueInstallations';
import { suggestIntervalMonths } from './intervals';

type Input = Partial<EntityInput<'installation'>>;

const PROPERTY_ID = '00000000-0000-4000-8000-000000000001';
const CHIMNEY_ID = '00000000-0000-4000-8000-000000000002';
const STOVE: Input = { fuel: 'wood', applianceType: 'singleRoom', nominalKw: 7 };
const GAS_BOILER: Input = { fuel: 'naturalGas', applianceType: 'boiler', nominalKw: 20 };
const OIL_BOILER: Input = { ...GAS_BOILER, fuel: 'oil' };

function buildFireplace(input: Input, id = 'fireplace'): EntityRecord<'installation'> {
  const values = buildValues('installation', {
    propertyId: PROPERTY_ID,
    kind: 'fireplace',
    ...input,
  });
  return { id, version: 1, updatedAt: '', ...values };
}

it.each<[Input, number | null]>([
  [{ ...STOVE, usageType: 'primary', usageIntensity: 'high' }, 3],
  [{ ...STOVE, usageType: 'primary', usageIntensity: 'low' }, 4],
  [{ ...STOVE, usageType: 'secondary', usageIntensity: 'high' }, 4],
  [{ ...STOVE, usageType: 'secondary', usageIntensity: 'normal' }, 6],
  [{ ...STOVE, usageType: 'occasional', usageIntensity: 'high' }, 6],
  [{ ...STOVE, usageType: 'secondary', usageIntensity: 'low' }, 12],
  [{ ...STOVE, fuel: 'pellets', usageType: 'primary', usageIntensity: 'high' }, 6],
  [{ ...STOVE, fuel: 'pellets', usageType: 'occasional' }, 12],
  [{ ...STOVE, applianceType: 'boiler', usageIntensity: 'high' }, 6],
  [{ ...STOVE, fuel: 'oil', usageType: 'primary', usageIntensity: 'high' }, 4],
  [{ ...STOVE, readyButUnused: true }, null],
  [OIL_BOILER, null],
])('sweeps %j every %s months', (input, expected) => {
  expect(suggestIntervalMonths(buildFireplace(input), 'sweep')).toBe(expected);
});

it.each<[Input, number | null]>([
  [GAS_BOILER, 12],
  [{ ...GAS_BOILER, condensing: true }, 12],
  [{ ...GAS_BOILER, condensing: true, pressureFlue: true }, 24],
  [{ ...GAS_BOILER, roomSealed: true, selfCalibrating: true }, 36],
  [{ ...OIL_BOILER, roomSealed: true }, 12],
  [{ ...OIL_BOILER, roomSealed: true, lowSulphurOil: true }, 24],
  [{ ...STOVE, readyButUnused: true }, 12],
  [STOVE, null],
])('inspects %j every %s months', (input, expected) => {
  expect(suggestIntervalMonths(buildFireplace(input), 'inspection')).toBe(expected);
});

it.each<[Input, string | null]>([
  [{ ...GAS_BOILER, commissionedOn: '2014-03-01' }, '2029-03-01'],
  [{ ...GAS_BOILER, commissionedOn: '2014-02-28' }, '2028-03-01'],
  [{ ...GAS_BOILER, selfCalibrating: true }, '2031-03-01'],
  [{ ...GAS_BOILER, condensing: true }, null],
  [{ ...GAS_BOILER, nominalKw: 3.9 }, null],
  [{ ...OIL_BOILER, condensing: true, nominalKw: 4 }, '2028-03-01'],
  [{ ...GAS_BOILER, fuel: 'pellets', commissionedOn: '2025-01-01' }, '2028-03-01'],
  [STOVE, null],
])('after a measurement on 2026-03-01, %j is due on %s', (input, expected) => {
  expect(buildFireplace({ ...input, measurementDoneOn: '2026-03-01' }).measurementDueOn).toBe(
    expected,
  );
});

it('a new installation is measured within four weeks', () => {
  expect(buildFireplace({ ...GAS_BOILER, commissionedOn: '2027-01-08' }).measurementDueOn).toBe(
    '2027-02-05',
  );
});

it("the master's interval replaces the suggested one", () => {
  const stove = buildFireplace({
    ...STOVE,
    sweepDoneOn: '2026-11-30',
    intervalOverrides: [{ task: 'sweep', months: 3 }],
  });

  expect(stove.sweepDueOn).toBe('2027-02-28');
});

it('work that would fall due after the decommissioning has no due date', () => {
  expect(
    buildFireplace({ ...STOVE, sweepDoneOn: '2026-01-01', decommissionedOn: '2026-02-01' })
      .sweepDueOn,
  ).toBeNull();
});

describe('a due stove, an occasional one on its flue, and an occasional one elsewhere', () => {
  const occasional: Input = { ...STOVE, usageType: 'occasional', sweepDoneOn: '2026-09-01' };
  const due = buildFireplace({ ...occasional, usageType: 'primary', chimneyId: CHIMNEY_ID }, 'due');
  const flueMate = buildFireplace({ ...occasional, chimneyId: CHIMNEY_ID }, 'flueMate');
  const stoves = [due, flueMate, buildFireplace(occasional, 'elsewhere')];

  it('a sweep covers the shared flue alone', () => {
    expect(listCoveredInstallations(stoves, 'sweep', '2027-01-08')).toEqual([due, flueMate]);
  });

  it('the most frequently swept stove decides for the shared flue', () => {
    expect(findLeadingFireplace(flueMate, stoves, 'sweep', '2027-01-08')).toBe(due);
  });
});
