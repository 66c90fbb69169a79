import { markRemainingOk } from './checkItems';
import { describeMeasurement } from './describeMeasurement';
import { resolveLimits } from './resolveLimits';

const MEASUREMENT = {
  type: 'routine',
  limits: resolveLimits({ fuel: 'naturalGas', nominalKw: 20 }, { lossUncertainty_pct: 0.5 }),
  values: { o2_pct: 4, co_ppm: 12, flueTemp_C: 190, ambientTemp_C: 20 },
  meterNo: null,
  repeatDueOn: null,
};

function describeChanges(changes, language = 'en') {
  const description = describeMeasurement({ ...MEASUREMENT, ...changes }, language);
  return JSON.parse(JSON.stringify(description).replaceAll('\u00a0', ' '));
}

test('a failure names its value, limit, paragraph and repeat date, and what is missing', () => {
  const { statements } = describeChanges({
    values: { o2_pct: 9.2, co_ppm: 856 },
    repeatDueOn: '2027-02-18',
  });
  expect(statements).toEqual([
    'CO undiluted: 1523 ppm, above the limit of 1000 ppm (§ 1 Abs. 2 KÜO).',
    'The repeat check is due by 18/02/2027.',
    'Missing: Flue temperature, Air temperature.',
  ]);
});

test('the loss stands beside its limit and uncertainty', () => {
  expect(describeChanges({}, 'de').valueRows).toContainEqual({
    label: 'Abgasverlust',
    value: '8,1 %',
    limit: '11 %',
    uncertainty: '0,5 %',
    paragraph: '§ 10 der 1. BImSchV',
    isExceeded: false,
  });
});

test('an item that was not checked is not reported as OK', () => {
  expect(describeChanges({}).checkRows[0].result).toBe('Not checked');
});

test('a large leak demands the shutdown', () => {
  const type = 'gasInspection';
  const { statements } = describeChanges({
    type,
    values: { leakRate_lh: 5 },
    checkResults: markRemainingOk(type),
  });
  expect(statements).toEqual([
    'Leak rate: 5.0 l/h, but must be below 1 l/h (DVGW TRGI).',
    'The gas installation must be shut down at once.',
  ]);
});
