import { deriveDueDates, getDetectorState, getEndOfLife } from './dueDates';
import { summarizeLogs } from './logSummary';

/** Each log is `<date> <result>`, optionally followed by its `createdAt`. */
function buildDetector(logs: string[], values = {}) {
  const entries = logs.map((log) => {
    const [date, result, createdAt = null] = log.split(' ');
    return { date, result, createdAt };
  });
  const dates = {
    type: 'smoke',
    installedOn: '2020-06-15',
    expiresOn: null,
    ...summarizeLogs(entries),
    ...values,
  };
  return { ...dates, ...deriveDueDates(dates) };
}

describe('nextDue', () => {
  test.each([
    ['2025-03-10', '2026-03-10'],
    ['2024-02-29', '2025-02-28'],
    ['2023-02-28', '2024-02-28'],
    ['2025-01-31', '2026-01-31'],
    ['2025-12-31', '2026-12-31'],
  ])('after an ok log on %s is %s', (date, expected) => {
    expect(buildDetector([`${date} ok`]).nextDue).toBe(expected);
  });

  test('counts from the installation without a log', () => {
    expect(buildDetector([]).nextDue).toBe('2021-06-15');
  });

  test('follows the latest date, not the order of entry', () => {
    expect(buildDetector(['2025-03-10 ok', '2024-01-01 ok']).nextDue).toBe('2026-03-10');
  });

  test('is not moved by a defect', () => {
    expect(buildDetector(['2025-03-10 ok', '2025-09-01 defect']).nextDue).toBe('2026-03-10');
  });
});

describe('end of life', () => {
  test.each([
    ['a smoke detector', [], {}, '2030-12-15'],
    ['one installed at a month end', [], { installedOn: '2017-08-31' }, '2028-02-29'],
    ['one with an earlier maker date', [], { expiresOn: '2029-01-01' }, '2029-01-01'],
    ['one with a later maker date', [], { expiresOn: '2035-01-01' }, '2030-12-15'],
    ['a replaced one', ['2026-01-10 replaced'], {}, '2036-07-10'],
    [
      'one replaced after expiry',
      ['2026-01-10 replaced'],
      { expiresOn: '2026-01-01' },
      '2036-07-10',
    ],
    ['a CO detector', [], { type: 'co' }, null],
    ['a CO detector with a maker date', [], { type: 'co', expiresOn: '2027-06-01' }, '2027-06-01'],
  ])('of %s', (_name, logs, values, expected) => {
    expect(getEndOfLife(buildDetector(logs, values))).toBe(expected);
  });
});

describe('state on 2026-03-10', () => {
  test.each([
    [['2025-03-11 ok'], 'fine'],
    [['2025-03-10 ok'], 'dueToday'],
    [['2025-03-09 ok'], 'overdue'],
    [['2026-01-01 ok', '2026-02-01 defect'], 'defective'],
    [['2026-02-01 defect', '2026-02-02 replaced'], 'fine'],
    [['2026-02-01 ok 2026-02-01T10:00Z', '2026-02-01 defect 2026-02-01T09:00Z'], 'fine'],
    [['2026-02-01 defect', '2026-02-01 ok'], 'defective'],
  ])('after %j is %s', (logs, expected) => {
    expect(getDetectorState(buildDetector(logs), '2026-03-10')).toBe(expected);
  });

  test('is endOfLife despite a recent ok log', () => {
    const detector = buildDetector(['2026-03-01 ok'], { installedOn: '2015-09-10' });
    expect(getDetectorState(detector, '2026-03-10')).toBe('endOfLife');
  });
});

test('a defect is due from its first log', () => {
  expect(buildDetector(['2026-01-01 ok', '2026-02-01 defect', '2026-03-01 defect']).dueOn).toBe(
    '2026-02-01',
  );
});
