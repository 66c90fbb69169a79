import { assessMeasurement } from '../../../test/support/assessMeasurement';

const gas = { fuel: 'naturalGas', nominalKw: 20 };
const oil = { fuel: 'oil', nominalKw: 20, burnerType: 'atomising', commissionedOn: '2005-01-01' };
const vaporisingOil = { ...oil, burnerType: 'vaporising' };
const pellets = { fuel: 'pellets', nominalKw: 15, commissionedOn: '2020-01-01' };

// At 0 % O₂ undiluted CO equals CO as measured.
const CLEAN_VALUES = {
  o2_pct: 0,
  co_ppm: 10,
  loss_pct: 5,
  soot1: 0,
  soot2: 0,
  soot3: 0,
  oilDerivative: 0,
  dust_gm3: 0.01,
  co_gm3: 0.1,
};

function assessChanges(installation, changes, district?) {
  return assessMeasurement({ installation, district, values: { ...CLEAN_VALUES, ...changes } });
}

/** The verdicts for `quantity` at `limit` and one `step` above it. */
function getBoundaryVerdicts(installation, quantity, limit, step, district?) {
  return [limit, Number((limit + step).toFixed(6))].map(
    (value) => assessChanges(installation, { [quantity]: value }, district).verdict,
  );
}

const PASS_THEN_FAIL = ['pass', 'fail'];

describe('carbon monoxide', () => {
  // A stove has no limit in g/m³, so only the one in ppm decides.
  const pelletStove = { ...pellets, applianceType: 'singleRoom' };

  test.each([gas, oil, pelletStove, { fuel: 'other' }])(
    '$fuel may reach 1000 ppm',
    (installation) => {
      expect(getBoundaryVerdicts(installation, 'co_ppm', 1000, 1)).toEqual(PASS_THEN_FAIL);
    },
  );

  test.each([
    [gas, 10.5, 500, 'pass'],
    [gas, 10.5, 501, 'fail'],
    [oil, 16.8, 200, 'pass'],
    [{ ...gas, fuel: 'lpg' }, 16.8, 201, 'fail'],
    [pelletStove, 10.5, 900, 'pass'],
  ])('%o at %s % O₂ and %s ppm: %s', (installation, o2_pct, co_ppm, expectedVerdict) => {
    expect(assessChanges(installation, { o2_pct, co_ppm }).verdict).toBe(expectedVerdict);
  });

  test('undiluted CO that would round to the limit fails and shows its decimal', () => {
    expect(assessChanges(gas, { o2_pct: 5, co_ppm: 762 })).toMatchObject({
      verdict: 'fail',
      coUndiluted_ppm: 1000.2,
    });
  });

  test('exactly 1000 ppm undiluted passes although CO as measured rounds up', () => {
    const changes = { o2_pct: 4, co_ppm: 810, coUndiluted_ppm: 1000 };
    expect(assessChanges(gas, changes).verdict).toBe('pass');
  });

  test.each([
    [250, 'pass'],
    [251, 'fail'],
  ])('a district limit of 500 ppm holds undiluted: %s ppm at λ 2: %s', (co_ppm, expected) => {
    const { verdict } = assessChanges(gas, { o2_pct: 10.5, co_ppm }, { coLimit_ppm: 500 });
    expect(verdict).toBe(expected);
  });

  test('a higher district limit applies to solid fuel', () => {
    const verdicts = getBoundaryVerdicts(pelletStove, 'co_ppm', 2000, 1, { coLimit_ppm: 2000 });
    expect(verdicts).toEqual(PASS_THEN_FAIL);
  });

  test('a higher district limit does not lift the limit for gas', () => {
    const verdicts = getBoundaryVerdicts(gas, 'co_ppm', 1000, 1, { coLimit_ppm: 2000 });
    expect(verdicts).toEqual(PASS_THEN_FAIL);
  });

  test('gas above 1000 ppm as measured fails without O₂ under a higher district limit', () => {
    const changes = { o2_pct: null, co_ppm: 1500 };
    expect(assessChanges(gas, changes, { coLimit_ppm: 2000 }).verdict).toBe('fail');
  });

  test.each([
    [499, false],
    [500, true],
  ])('%s ppm passes, with advice to service: %s', (co_ppm, isServiceAdvised) => {
    expect(assessChanges(gas, { co_ppm })).toMatchObject({ verdict: 'pass', isServiceAdvised });
  });
});

describe('flue-gas loss', () => {
  test.each([
    [{ nominalKw: 4 }, 11],
    [{ nominalKw: 25 }, 11],
    [{ nominalKw: 25.1 }, 10],
    [{ nominalKw: 50 }, 10],
    [{ nominalKw: 50.1 }, 9],
    [{ nominalKw: 11.1, applianceType: 'singleRoom' }, 11],
    [{ nominalKw: 28.1, applianceType: 'waterHeater' }, 10],
    [oil, 11],
  ])('%o may lose %s %', (facts, limit) => {
    const verdicts = getBoundaryVerdicts({ ...gas, ...facts }, 'loss_pct', limit, 0.1);
    expect(verdicts).toEqual(PASS_THEN_FAIL);
  });

  test.each([
    { nominalKw: 3.9 },
    { condensing: true },
    { nominalKw: 11, applianceType: 'singleRoom' },
    { nominalKw: 28, applianceType: 'waterHeater' },
    pellets,
  ])('%o has no limit', (facts) => {
    expect(assessChanges({ ...gas, ...facts }, { loss_pct: 30 }).verdict).toBe('pass');
  });

  test('the uncertainty is subtracted before the comparison', () => {
    const verdicts = getBoundaryVerdicts(gas, 'loss_pct', 11.3, 0.1, { lossUncertainty_pct: 0.3 });
    expect(verdicts).toEqual(PASS_THEN_FAIL);
  });

  test.each([
    ['tightens the statutory limit', gas, 8, 8],
    ['cannot loosen the statutory limit', gas, 15, 11],
    ['applies to an exempt appliance', { ...gas, condensing: true }, 6, 6],
    ['applies to solid fuel', pellets, 15, 15],
  ])("a district's limit %s", (_case, installation, limit_pct, expectedLimit) => {
    const district = { lossLimits: [{ fuel: installation.fuel, limit_pct }] };
    const verdicts = getBoundaryVerdicts(installation, 'loss_pct', expectedLimit, 0.1, district);
    expect(verdicts).toEqual(PASS_THEN_FAIL);
  });
});

describe('oil', () => {
  function assessSoot(installation, [soot1, soot2, soot3]) {
    return assessChanges(installation, { soot1, soot2, soot3 });
  }

  test.each([
    [{ ...oil, commissionedOn: '1988-10-02' }, 1],
    [{ ...oil, commissionedOn: '1988-10-01' }, 2],
    [{ ...vaporisingOil, nominalKw: 11, commissionedOn: '1996-10-31' }, 3],
    [{ ...vaporisingOil, nominalKw: 11, commissionedOn: '1996-11-01' }, 2],
    [{ ...vaporisingOil, nominalKw: 11.1, commissionedOn: '1996-10-31' }, 2],
  ])('%o may have a rounded mean soot number of %s', (installation, limit) => {
    const verdicts = [
      assessSoot(installation, [limit, limit, limit + 1]).verdict,
      assessSoot(installation, [limit, limit + 1, limit + 1]).verdict,
    ];
    expect(verdicts).toEqual(PASS_THEN_FAIL);
  });

  test('soot number 2 names the unknown facts that decide its limit', () => {
    const { missingInputs } = assessSoot({ fuel: 'oil', nominalKw: 20 }, [2, 2, 2]);
    expect(missingInputs).toEqual(['burnerType', 'commissionedOn']);
  });

  test('a soot number above every possible limit fails without those facts', () => {
    expect(assessSoot({ fuel: 'oil', nominalKw: 20 }, [3, 3, 3]).verdict).toBe('fail');
  });

  test('one soot reading fails when no further readings could save the mean', () => {
    expect(assessSoot(oil, [5, null, null]).verdict).toBe('fail');
  });

  test('any oil derivative fails', () => {
    expect(getBoundaryVerdicts(oil, 'oilDerivative', 0, 1)).toEqual(PASS_THEN_FAIL);
  });

  test("the analyzer's CO may reach 1300 mg/kWh", () => {
    expect(getBoundaryVerdicts(oil, 'co_mgkWh', 1300, 1)).toEqual(PASS_THEN_FAIL);
  });
});

describe('solid fuel', () => {
  describe.each([
    ['coal', '2014-12-31', 0.09, 1],
    ['coal', '2015-01-01', 0.02, 0.4],
    ['woodChips', '2014-12-31', 0.1, 1],
    ['woodChips', '2015-01-01', 0.02, 0.4],
    ['pellets', '2014-12-31', 0.06, 0.8],
    ['pellets', '2015-01-01', 0.02, 0.4],
    ['wood', '2016-12-31', 0.1, 1],
    ['wood', '2017-01-01', 0.02, 0.4],
  ])('%s, built on %s', (fuel, commissionedOn, dustLimit, coLimit) => {
    const boiler = { fuel, commissionedOn, nominalKw: 4 };

    test(`may emit ${dustLimit} g/m³ of dust`, () => {
      expect(getBoundaryVerdicts(boiler, 'dust_gm3', dustLimit, 0.001)).toEqual(PASS_THEN_FAIL);
    });

    test(`may emit ${coLimit} g/m³ of CO`, () => {
      expect(getBoundaryVerdicts(boiler, 'co_gm3', coLimit, 0.01)).toEqual(PASS_THEN_FAIL);
    });
  });

  test.each([{ nominalKw: 3.9 }, { applianceType: 'singleRoom' }])('%o is exempt', (facts) => {
    expect(assessChanges({ ...pellets, ...facts }, { dust_gm3: 1 }).verdict).toBe('pass');
  });

  test.each([
    [500, 'pass'],
    [500.1, 'incomplete'],
  ])('clean readings at %s kW: %s', (nominalKw, expectedVerdict) => {
    expect(assessChanges({ ...pellets, nominalKw }, {}).verdict).toBe(expectedVerdict);
  });
});
