import { buildValues } from '../entities/validation';
import { markRemainingOk, toggleCheckResult } from './checkItems';
import { evaluateEntry } from './evaluateEntry';
import { getRecurringType } from './formType';
import { createEmptyEntry } from './measurementEntry';
import { resolveLimits } from './resolveLimits';

const buildAppliance = (values: object) =>
  buildValues('installation', {
    propertyId: '00000000-0000-4000-8000-000000000001',
    kind: 'fireplace',
    nominalKw: 20,
    ...values,
  });

const gasBoiler = buildAppliance({ fuel: 'naturalGas' });
const condensingBoiler = buildAppliance({ fuel: 'naturalGas', condensing: true, roomSealed: true });
const stove = buildAppliance({ fuel: 'wood', applianceType: 'singleRoom' });
const pelletBoiler = buildAppliance({
  fuel: 'pellets',
  applianceType: 'boiler',
  commissionedOn: '2020-01-01',
});

function assessTexts(
  appliance,
  type,
  texts,
  { district = {}, checkResults = markRemainingOk(type, {}, appliance) } = {},
) {
  const entry = { ...createEmptyEntry(null), texts, checkResults };
  return evaluateEntry(entry, type, resolveLimits(appliance, district), appliance).assessment;
}

describe('the form of a recurring visit', () => {
  test.each([
    ['flueInspection', 'a condensing gas boiler', condensingBoiler],
    ['flueInspection', 'a stove', stove],
    ['flueInspection', 'a CHP unit', buildAppliance({ fuel: 'oil', applianceType: 'chp' })],
    ['routine', 'a gas boiler', gasBoiler],
    ['routine', 'a condensing oil boiler', buildAppliance({ fuel: 'oil', condensing: true })],
    ['routine', 'a pellet boiler', pelletBoiler],
  ])('is %s for %s', (expectedType, _name, appliance) => {
    expect(getRecurringType(appliance, resolveLimits(appliance), createEmptyEntry(null))).toBe(
      expectedType,
    );
  });

  test("is routine where the district's own loss limit applies", () => {
    const limits = resolveLimits(condensingBoiler, {
      lossLimits: [{ fuel: 'naturalGas', limit_pct: 5 }],
    });
    expect(getRecurringType(condensingBoiler, limits, createEmptyEntry(null))).toBe('routine');
  });

  test('is routine for a draft with a typed value that the short form lacks', () => {
    const entry = { ...createEmptyEntry(null), texts: { flueTemp_C: '55' } };
    expect(getRecurringType(condensingBoiler, resolveLimits(condensingBoiler), entry)).toBe(
      'routine',
    );
  });
});

describe('a flue-path inspection', () => {
  const texts = { o2_pct: '5', co_ppm: '20' };

  test('passes without temperatures', () => {
    expect(assessTexts(gasBoiler, 'flueInspection', texts).verdict).toBe('pass');
  });

  test('needs its check list', () => {
    expect(
      assessTexts(gasBoiler, 'flueInspection', texts, { checkResults: {} }).missingInputs,
    ).toEqual(['checkResults']);
  });

  test('needs CO', () => {
    expect(assessTexts(gasBoiler, 'flueInspection', { o2_pct: '5' }).missingInputs).toEqual([
      'co_ppm',
    ]);
  });

  test('of a stove passes on its check list alone', () => {
    expect(assessTexts(stove, 'flueInspection', {}).verdict).toBe('pass');
  });

  test.each([
    ['24', false],
    ['25', true],
  ])('of a stove with wood at %s % demands drying: %s', (fuelMoisture_pct, expected) => {
    expect(assessTexts(stove, 'flueInspection', { fuelMoisture_pct }).mustDryFuel).toBe(expected);
  });
});

describe('a check item', () => {
  test('is unset by choosing its result again', () => {
    expect(toggleCheckResult({ flue: 'defective', burner: 'ok' }, 'flue', 'defective')).toEqual({
      burner: 'ok',
    });
  });

  test('that did not apply last time is not marked as in order', () => {
    expect(markRemainingOk('routine', {}, gasBoiler, { damper: 'notApplicable' }).damper).toBe(
      'notApplicable',
    );
  });

  test('for the draught diverter does not apply to a room-sealed appliance', () => {
    expect(markRemainingOk('routine', {}, condensingBoiler).dischargeAtDiverter).toBe(
      'notApplicable',
    );
  });
});

describe('a solid-fuel boiler', () => {
  test('fails on CO in ppm that contradicts a lower value in g/m³', () => {
    const texts = { o2_pct: '13', co_ppm: '900', co_gm3: '0.1', dust_gm3: '0.01' };
    expect(assessTexts(pelletBoiler, 'routine', texts)).toMatchObject({
      verdict: 'fail',
      values: { co_gm3: 1.13 },
    });
  });

  test.each([
    [{ dust_gm3: '0.033' }, 'pass'],
    [{ dust_gm3: '0.035' }, 'fail'],
    [{ co_gm3: '0.5' }, 'pass'],
    [{ co_gm3: '0.51' }, 'fail'],
  ])('with %j less its uncertainty gives %s', (changes, expectedVerdict) => {
    const texts = { o2_pct: '8', co_ppm: '50', dust_gm3: '0.01', ...changes };
    const district = { dustUncertainty_pct: 40, coUncertainty_pct: 20 };
    expect(assessTexts(pelletBoiler, 'routine', texts, { district }).verdict).toBe(expectedVerdict);
  });
});
