import { evaluateEntry } from './evaluateEntry';
import { applyReading, createEmptyEntry, enterText } from './measurementEntry';
import { resolveLimits } from './resolveLimits';

const limits = resolveLimits({ fuel: 'naturalGas', nominalKw: 20 });
const IMPORTED_VALUES = {
  o2_pct: 4,
  co_ppm: 12,
  coUndiluted_ppm: 15,
  flueTemp_C: 190,
  loss_pct: 8.1,
};

function createTypedEntry(texts) {
  return { ...createEmptyEntry(null), texts };
}

function importValues(entry, values, overrange = []) {
  return applyReading(
    entry,
    { name: '', values, overrange, analyzerId: null, measuredAt: null },
    'qr',
  );
}

const importedEntry = importValues(createEmptyEntry(null), IMPORTED_VALUES);

describe('typing', () => {
  test('one CO field replaces the other', () => {
    const entry = enterText(createTypedEntry({ co_ppm: '12' }), 'coUndiluted_ppm', '900');
    expect(entry.texts).toEqual({ coUndiluted_ppm: '900' });
  });

  test('clearing one CO field keeps the other', () => {
    const entry = enterText(createTypedEntry({ co_ppm: '12' }), 'coUndiluted_ppm', '');
    expect(entry.texts).toEqual({ co_ppm: '12' });
  });

  test("changing imported O₂ drops the analyzer's values that depend on it", () => {
    expect(enterText(importedEntry, 'o2_pct', '9').texts).toEqual({
      o2_pct: '9',
      co_ppm: '12',
      flueTemp_C: '190',
    });
  });

  test('changing an imported value makes the source manual', () => {
    expect(enterText(importedEntry, 'co_ppm', '1').source).toBe('manual');
  });

  test('adding a value keeps the source', () => {
    expect(enterText(importedEntry, 'draught_Pa', '-8').source).toBe('qr');
  });
});

describe('importing', () => {
  test('keeps typed values that the reading lacks', () => {
    const entry = importValues(createTypedEntry({ draught_Pa: '-8', o2_pct: '7' }), { o2_pct: 4 });
    expect(entry.texts).toEqual({ draught_Pa: '-8', o2_pct: '4' });
  });

  test('never mixes two readings', () => {
    expect(importValues(importedEntry, { o2_pct: 6 }).texts).toEqual({ o2_pct: '6' });
  });

  test("CO above the sensor's range clears the typed CO", () => {
    const entry = importValues(createTypedEntry({ co_ppm: '12' }), { o2_pct: 4 }, ['co_ppm']);
    expect(entry.texts).toEqual({ o2_pct: '4' });
  });
});

describe('evaluation', () => {
  test.each([
    [{ o2_pct: '4,5' }, {}],
    [{ o2_pct: '25' }, { o2_pct: 'outOfRange' }],
    [{ draught_Pa: '-' }, { draught_Pa: 'notANumber' }],
    [{ co_ppm: '1.200' }, { co_ppm: 'ambiguousNumber' }],
    [{ o2_pct: '4', coUndiluted_ppm: '50000' }, { co_ppm: 'outOfRange' }],
    [{ o2_pct: '20.9', co_ppm: '9000', flueTemp_C: '200', ambientTemp_C: '20' }, {}],
  ])('%j has the problems %j', (texts, expectedProblems) => {
    expect(evaluateEntry(createTypedEntry(texts), 'routine', limits).problems).toEqual(
      expectedProblems,
    );
  });

  test('a meter reading takes three decimals', () => {
    const entry = createTypedEntry({ meterReading_m3: '123,456' });
    expect(evaluateEntry(entry, 'gasInspection', limits).enteredValues).toEqual({
      meterReading_m3: 123.456,
    });
  });

  test('a value without a field on the form is left out', () => {
    const entry = createTypedEntry({ o2_pct: '4', soot1: '99' });
    expect(evaluateEntry(entry, 'routine', limits).enteredValues).toEqual({ o2_pct: 4 });
  });
});
