import { addMinutesToTime, getDaySpan, listWeekDates } from './timeSpan';

describe('getDaySpan in Europe/Berlin', () => {
  it('has 23 hours when daylight-saving time starts', () => {
    expect(getDaySpan('2027-03-28')).toEqual({
      start: '2027-03-27T23:00:00.000Z',
      end: '2027-03-28T22:00:00.000Z',
    });
  });

  it('has 25 hours when daylight-saving time ends', () => {
    expect(getDaySpan('2027-10-31')).toEqual({
      start: '2027-10-30T22:00:00.000Z',
      end: '2027-10-31T23:00:00.000Z',
    });
  });
});

it('lists a week from Monday to Sunday across a year boundary', () => {
  const dates = listWeekDates('2027-01-03');
  expect([dates[0], dates[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

it.each([
  ['08:45', 30, '09:15'],
  ['23:45', 30, '23:59'],
  ['00:10', -30, '00:00'],
])('addMinutesToTime(%s, %d) is %s', (time, minutes, expected) => {
  expect(addMinutesToTime(time, minutes)).toBe(expected);
});
