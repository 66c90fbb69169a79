import { assessMeasurement } from '../../../test/support/assessMeasurement';
import { assessRecord, getRepeatDate } from './assess';
import { markRemainingOk } from './checkItems';

const gasBoiler = { fuel: 'naturalGas', nominalKw: 20, condensing: false } as const;
const condensingBoiler = { ...gasBoiler, condensing: true };
const oilBoiler = { fuel: 'oil', nominalKw: 20, condensing: false } as const;
const gasReading = { o2_pct: 4, co_ppm: 12, ambientTemp_C: 20, flueTemp_C: 190 };

describe('published readings', () => {
  test('the cover reading of Bacharach manual 24-9351 passes with a loss of 8.1 %', () => {
    expect(assessMeasurement({ installation: gasBoiler, values: gasReading })).toMatchObject({
      passed: true,
      loss_pct: 8.1,
      coUndiluted_ppm: 15,
      values: { airRatio: 1.24, co2_pct: 9.6 },
    });
  });

  test('an oil boiler with 856 ppm at 9.2 % O₂ fails with 1523 ppm undiluted', () => {
    const values = { o2_pct: 9.2, co_ppm: 856 };
    expect(assessMeasurement({ installation: oilBoiler, values })).toMatchObject({
      verdict: 'fail',
      passed: false,
      coUndiluted_ppm: 1523,
      values: { co2_pct: 8.7 },
    });
  });
});

describe('calculated values', () => {
  test.each([
    ['naturalGas', 8.1],
    ['oil', 8],
    ['lpg', 7.7],
    ['pellets', null],
  ])('the loss for %s is %s', (fuel, expectedLoss) => {
    const { loss_pct } = assessMeasurement({ installation: { fuel }, values: gasReading });
    expect(loss_pct).toBe(expectedLoss);
  });

  test('a loss of exactly 11.25 % rounds up', () => {
    const values = { o2_pct: 11, ambientTemp_C: 20, flueTemp_C: 170 };
    expect(assessMeasurement({ installation: gasBoiler, values }).loss_pct).toBe(11.3);
  });

  test('undiluted CO fills CO as measured', () => {
    const values = { o2_pct: 9.2, coUndiluted_ppm: 1523 };
    expect(assessMeasurement({ installation: oilBoiler, values }).values.co_ppm).toBe(856);
  });

  test('nothing is calculated at 21 % O₂', () => {
    const values = { ...gasReading, o2_pct: 21 };
    const assessment = assessMeasurement({ installation: gasBoiler, values });
    expect(assessment).toMatchObject({ verdict: 'incomplete', blockingConditions: ['o2OfAir'] });
    expect(assessment.values).toEqual(values);
  });

  test.each([
    ['a low given loss', { flueTemp_C: 300, loss_pct: 5 }],
    ['a high given loss', { loss_pct: 12 }],
    ['low given undiluted CO', { co_ppm: 900, coUndiluted_ppm: 20 }],
    ['high given undiluted CO', { coUndiluted_ppm: 1200 }],
  ])('the higher value counts when %s contradicts the calculation', (_case, changes) => {
    const values = { ...gasReading, ...changes };
    expect(assessMeasurement({ installation: gasBoiler, values }).verdict).toBe('fail');
  });
});

describe('incomplete measurements', () => {
  test.each(['o2_pct', 'co_ppm', 'flueTemp_C', 'ambientTemp_C'])(
    'a missing %s is named',
    (name) => {
      const values = { ...gasReading, [name]: null };
      expect(assessMeasurement({ installation: gasBoiler, values })).toMatchObject({
        verdict: 'incomplete',
        missingInputs: [name],
      });
    },
  );

  test('a condensing boiler needs no temperatures', () => {
    const values = { o2_pct: 4, co_ppm: 12 };
    expect(assessMeasurement({ installation: condensingBoiler, values }).verdict).toBe('pass');
  });

  test('an oil boiler needs its soot test', () => {
    const { missingInputs } = assessMeasurement({ installation: oilBoiler, values: gasReading });
    expect(missingInputs).toEqual(['soot1', 'soot2', 'soot3', 'oilDerivative']);
  });

  test.each([null, 0])('an output of %s is named when it decides the loss limit', (nominalKw) => {
    const installation = { ...gasBoiler, nominalKw };
    const values = { ...gasReading, loss_pct: 9.1 };
    expect(assessMeasurement({ installation, values })).toMatchObject({
      verdict: 'incomplete',
      missingInputs: ['nominalKw'],
    });
  });

  test('a missing output does not matter when the strictest loss limit is met', () => {
    const installation = { ...gasBoiler, nominalKw: null };
    const values = { ...gasReading, loss_pct: 9 };
    expect(assessMeasurement({ installation, values }).verdict).toBe('pass');
  });

  test('an unknown fuel never passes', () => {
    expect(assessMeasurement({ installation: {}, values: gasReading })).toMatchObject({
      verdict: 'incomplete',
      missingInputs: ['fuel'],
    });
  });

  test('swapped temperatures never pass', () => {
    const values = { ...gasReading, flueTemp_C: 20, ambientTemp_C: 300 };
    expect(assessMeasurement({ installation: gasBoiler, values }).verdict).toBe('incomplete');
  });

  test.each([{ o2_pct: 25 }, { co_ppm: -1 }, { co_ppm: NaN }, { draught_Pa: 101 }])(
    '%o never passes',
    (changes) => {
      const values = { ...gasReading, ...changes };
      expect(assessMeasurement({ installation: gasBoiler, values }).passed).toBe(false);
    },
  );

  test('an exceeded limit fails whatever else is missing', () => {
    expect(assessMeasurement({ installation: {}, values: { co_ppm: 1001 } }).verdict).toBe('fail');
  });
});

describe('check items', () => {
  const input = { installation: gasBoiler, values: gasReading };

  test('a defective item fails good readings', () => {
    const checkResults = { flue: 'defective' } as const;
    expect(assessMeasurement({ ...input, checkResults }).verdict).toBe('fail');
  });

  test('a new installation is incomplete while an item is unchecked', () => {
    const checkResults = { ...markRemainingOk('newInstallation'), flue: undefined };
    const assessment = assessMeasurement({ ...input, type: 'newInstallation', checkResults });
    expect(assessment.missingInputs).toEqual(['checkResults']);
  });

  test('a new installation passes with every item checked', () => {
    const checkResults = markRemainingOk('newInstallation');
    expect(assessMeasurement({ ...input, type: 'newInstallation', checkResults }).passed).toBe(
      true,
    );
  });
});

describe('gas inspection', () => {
  const input = {
    installation: gasBoiler,
    type: 'gasInspection',
    checkResults: markRemainingOk('gasInspection'),
  } as const;

  test.each([
    [0.99, { verdict: 'pass', repeatWeeks: null, mustShutDown: false }],
    [1, { verdict: 'fail', repeatWeeks: 4, mustShutDown: false }],
    [4.99, { verdict: 'fail', repeatWeeks: 4, mustShutDown: false }],
    [5, { verdict: 'fail', repeatWeeks: null, mustShutDown: true }],
    [null, { verdict: 'incomplete', missingInputs: ['leakRate_lh'] }],
  ])('a leak of %s l/h gives %o', (leakRate_lh, expected) => {
    expect(assessMeasurement({ ...input, values: { leakRate_lh } })).toMatchObject(expected);
  });

  test('a tight installation with a visible defect fails', () => {
    const checkResults = { ...input.checkResults, hosesSound: 'defective' } as const;
    const values = { leakRate_lh: 0 };
    expect(assessMeasurement({ ...input, checkResults, values }).verdict).toBe('fail');
  });

  test('CO recorded with a gas inspection is still held against its limit', () => {
    const values = { leakRate_lh: 0, co_ppm: 1500 };
    expect(assessMeasurement({ ...input, values }).verdict).toBe('fail');
  });
});

test('too much CO sets a repeat check six weeks later', () => {
  const assessment = assessMeasurement({ installation: gasBoiler, values: { co_ppm: 1200 } });
  expect(getRepeatDate(assessment, new Date(2027, 0, 7, 12).toISOString())).toBe('2027-02-18');
});

test('stored limits cannot lift the statutory CO limit', () => {
  const limits = {
    fuel: 'naturalGas',
    lossUncertainty_pct: 0,
    quantities: { co_ppm: { limit: 10_000, paragraph: null } },
  } as const;
  expect(assessRecord({ limits, values: { o2_pct: 9.2, co_ppm: 856 } }).verdict).toBe('fail');
});
