import { applyReading, createEmptyEntry, enterText, listOverrange } from './measurementEntry';

const FLUE_GAS = { values: { o2_pct: 4, co_ppm: 12 } };
const SOOT_TEST = { values: { soot1: 1 } };
const DRAUGHT_TEST = { values: { draught_Pa: -9 } };

function importInOrder(...readings) {
  const emptyReading = { name: '', overrange: [], analyzerId: null, measuredAt: null };
  return readings.reduce(
    (entry, reading) => applyReading(entry, { ...emptyReading, ...reading }, 'device'),
    createEmptyEntry(null),
  );
}

describe('a soot or draught test', () => {
  test.each([
    ['after', [FLUE_GAS, SOOT_TEST, DRAUGHT_TEST]],
    ['before', [SOOT_TEST, DRAUGHT_TEST, FLUE_GAS]],
  ])('that is imported %s the flue-gas values joins them', (_order, readings) => {
    expect(importInOrder(...readings).texts).toEqual({
      o2_pct: '4',
      co_ppm: '12',
      soot1: '1',
      draught_Pa: '-9',
    });
  });

  test('stays when the flue-gas values are imported again', () => {
    expect(importInOrder(FLUE_GAS, SOOT_TEST, { values: { o2_pct: 6 } }).texts).toEqual({
      o2_pct: '6',
      soot1: '1',
    });
  });

  test('keeps the over-range state of the flue-gas values', () => {
    expect(
      listOverrange(importInOrder({ values: { o2_pct: 4 }, overrange: ['co_ppm'] }, SOOT_TEST)),
    ).toEqual(['co_ppm']);
  });

  test('gives the joined reading the older time', () => {
    const measuredAt = '2027-01-06T10:00:00.000Z';
    const entry = importInOrder(
      { ...FLUE_GAS, measuredAt: '2027-01-07T10:00:00.000Z' },
      { ...SOOT_TEST, measuredAt },
    );
    expect(entry.reading.measuredAt).toBe(measuredAt);
  });
});

test.each(['co_ppm', 'flueTemp_C'])('a typed value ends the over-range state of %s', (name) => {
  const entry = importInOrder({ values: { o2_pct: 4 }, overrange: [name] });
  expect(listOverrange(enterText(entry, name, '120'))).toEqual([]);
});
