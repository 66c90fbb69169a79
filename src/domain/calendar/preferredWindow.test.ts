import { toTimestamp } from '../dates/calendarDate';
import {
  isWithinPreferredWindow,
  parsePreferredWindow,
  serializePreferredWindow,
} from './preferredWindow';

const MORNING = { from: '08:00', to: '12:00' };

describe('parsePreferredWindow', () => {
  it.each(['08:00-12:00', '8-12', '8.00 – 12.00 Uhr'])('reads the time range %s', (text) => {
    expect(parsePreferredWindow(text)).toEqual({ weekdays: [], timeRange: MORNING });
  });

  it('reads weekdays in any order and letter case', () => {
    expect(parsePreferredWindow('fri, MON')).toEqual({ weekdays: ['Mon', 'Fri'], timeRange: null });
  });

  it.each(['after the school run', 'not 8-12', '14:00-09:00', ''])(
    'treats "%s" as free text',
    (text) => {
      expect(parsePreferredWindow(text)).toBeNull();
    },
  );
});

describe('serializePreferredWindow', () => {
  it('writes weekdays in calendar order before the time range', () => {
    expect(serializePreferredWindow({ weekdays: ['Tue', 'Mon'], timeRange: MORNING })).toBe(
      'Mon,Tue 08:00-12:00',
    );
  });

  it('returns null without a restriction', () => {
    expect(serializePreferredWindow({ weekdays: [], timeRange: null })).toBeNull();
  });
});

describe('isWithinPreferredWindow for Monday mornings', () => {
  it.each([
    ['2027-01-11', '08:00', '12:00', true],
    ['2027-01-11', '07:59', '08:30', false],
    ['2027-01-11', '11:45', '12:01', false],
    ['2027-01-12', '09:00', '09:30', false],
  ])('%s from %s to %s is %s', (date, from, to, expected) => {
    const span = { start: toTimestamp(date, from), end: toTimestamp(date, to) };
    expect(isWithinPreferredWindow({ weekdays: ['Mon'], timeRange: MORNING }, span)).toBe(expected);
  });
});
