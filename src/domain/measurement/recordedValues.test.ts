import fc from 'fast-check';
import { assessMeasurement } from '../../../test/support/assessMeasurement';
import { FUELS } from '../entities/installation';
import { buildValues } from '../entities/validation';
import { assessRecord } from './assess';
import { getRecordedValues, omitCalculatedValues } from './recordedValues';

const RECORD = {
  propertyId: '11111111-1111-4111-8111-111111111111',
  installationId: '22222222-2222-4222-8222-222222222222',
  type: 'routine',
  takenAt: '2027-01-07T10:00:00.000Z',
};
const gasBoiler = { fuel: 'naturalGas', nominalKw: 20 } as const;

const createTenths = (min, max) => fc.integer({ min, max }).map((value) => value / 10);
const assessmentArbitrary = fc
  .record({
    installation: fc.record({
      fuel: fc.constantFrom(...FUELS, 'naturalGas', 'naturalGas'),
      nominalKw: fc.option(fc.integer({ min: 1, max: 80 })),
      condensing: fc.boolean(),
    }),
    values: fc.record(
      {
        o2_pct: createTenths(0, 210),
        co_ppm: fc.integer({ min: 0, max: 1100 }),
        coUndiluted_ppm: fc.integer({ min: 990, max: 1010 }),
        flueTemp_C: createTenths(0, 3000),
        ambientTemp_C: createTenths(0, 300),
      },
      { requiredKeys: ['o2_pct'] },
    ),
  })
  .map(assessMeasurement);

test('a stored record has the verdict that its form showed', () => {
  fc.assert(
    fc.property(assessmentArbitrary, (assessment) => {
      const input = { ...RECORD, values: getRecordedValues(assessment), limits: assessment.limits };
      expect(buildValues('measurement', input).verdict).toBe(assessment.verdict);
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('reopening a record for correction keeps its verdict', () => {
  fc.assert(
    fc.property(assessmentArbitrary, (assessment) => {
      const { limits } = assessment;
      const values = omitCalculatedValues(getRecordedValues(assessment), limits);
      expect(assessRecord({ values, limits }).verdict).toBe(assessment.verdict);
    }),
    { seed: 2, numRuns: 400 },
  );
});

test('reopening a record leaves only what was entered', () => {
  const values = { o2_pct: 4, co_ppm: 12, ambientTemp_C: 20, flueTemp_C: 190 };
  const assessment = assessMeasurement({ installation: gasBoiler, values });
  expect(omitCalculatedValues(getRecordedValues(assessment), assessment.limits)).toEqual(values);
});

test('a claimed pass does not stand against the values', () => {
  const input = { ...RECORD, values: { co_ppm: 1500 }, passed: true, verdict: 'pass' };
  expect(buildValues('measurement', input)).toMatchObject({ passed: false, verdict: 'fail' });
});

test.each([
  ['o2_pct', 0, 21],
  ['co_ppm', 0, 10_000],
  ['draught_Pa', -100, 100],
  ['flueTemp_C', -20, 600],
  ['ambientTemp_C', -20, 600],
])('%s is stored from %s to %s only', (name, min, max) => {
  const isAccepted = (value) => {
    try {
      return buildValues('measurement', { ...RECORD, values: { [name]: value } }) !== null;
    } catch {
      return false;
    }
  };
  expect([min - 0.1, min, max, max + 0.1].map(isAccepted)).toEqual([false, true, true, false]);
});

test('a null value is stored as not measured', () => {
  const input = { ...RECORD, values: { co_ppm: 12, loss_pct: null } };
  expect(buildValues('measurement', input).values).toEqual({ co_ppm: 12 });
});
