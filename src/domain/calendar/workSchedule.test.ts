import { findHoliday, isBusinessDay, isStatutoryWorkday } from './holidays';
import { buildWorkSchedule, findDayOffReason, listWorkingRanges } from './workSchedule';

const WEDNESDAY = '2027-03-10';
const schedule = buildWorkSchedule(null, 'HH');

describe('findHoliday', () => {
  test.each([
    ['2027-03-26', null, 'KARFREITAG'],
    ['2027-05-27', 'NW', 'FRONLEICHNAM'],
    ['2027-05-27', 'HH', undefined],
    ['2027-05-27', null, undefined],
    ['2027-11-17', 'SN', 'BUBETAG'],
    ['2028-01-01', 'BE', 'NEUJAHRSTAG'],
  ] as const)('%s in %s is %s', (date, state, name) => {
    expect(findHoliday(date, state)?.name).toBe(name);
  });
});

test.each([
  ['2027-03-25', true, true],
  ['2027-03-26', false, false],
  ['2027-03-27', true, false],
  ['2027-03-28', false, false],
])('%s is a statutory workday: %s, and a business day: %s', (date, isStatutory, isBusiness) => {
  expect([isStatutoryWorkday(date, 'HH'), isBusinessDay(date, 'HH')]).toEqual([
    isStatutory,
    isBusiness,
  ]);
});

test.each([
  ['2027-03-23', null],
  ['2027-03-24', 'leave'],
  ['2027-03-26', 'holiday'],
  ['2027-03-27', 'weekday'],
  ['2027-03-30', 'leave'],
  ['2027-03-31', null],
])('with leave from 24 to 30 March, the reason for a day off on %s is %s', (date, reason) => {
  const leavePeriods = [{ firstDate: '2027-03-24', lastDate: '2027-03-30' }];
  expect(findDayOffReason({ ...schedule, leavePeriods }, date)).toBe(reason);
});

describe('listWorkingRanges', () => {
  test('splits the default day of eight hours at the break', () => {
    expect(listWorkingRanges(schedule, WEDNESDAY)).toEqual([
      { start: 480, end: 720 },
      { start: 750, end: 990 },
    ]);
  });

  test('gives one range without a break', () => {
    expect(listWorkingRanges({ ...schedule, breakMinutes: 0 }, WEDNESDAY)).toEqual([
      { start: 480, end: 990 },
    ]);
  });

  test('gives one range for a day that ends before the break', () => {
    expect(listWorkingRanges({ ...schedule, endTime: '11:00' }, WEDNESDAY)).toEqual([
      { start: 480, end: 660 },
    ]);
  });

  test('is empty on a day off', () => {
    expect(listWorkingRanges(schedule, '2027-03-13')).toEqual([]);
  });
});
