import { toTimestamp } from '../dates/calendarDate';
import {
  getSlotMinutes,
  isSkippedTime,
  moveTimeSlot,
  proposeTimeSlot,
  toTimeSpan,
} from './timeSlot';

describe('proposeTimeSlot', () => {
  it('starts an empty day at 08:00', () => {
    expect(proposeTimeSlot([])).toEqual({ startTime: '08:00', endTime: '08:30' });
  });

  it('follows the last entry that is not cancelled', () => {
    const slot = proposeTimeSlot([
      { end: toTimestamp('2027-01-11', '10:15'), status: 'planned' },
      { end: toTimestamp('2027-01-11', '12:00'), status: 'cancelled' },
    ]);
    expect(slot).toEqual({ startTime: '10:15', endTime: '10:45' });
  });
});

describe('moveTimeSlot', () => {
  it('keeps the duration', () => {
    expect(moveTimeSlot({ startTime: '14:00', endTime: '14:45' }, '08:00').endTime).toBe('08:45');
  });

  it('keeps the duration across midnight', () => {
    expect(moveTimeSlot({ startTime: '14:00', endTime: '15:00' }, '23:30').endTime).toBe('00:30');
  });

  it('keeps an end that was entered before the start', () => {
    expect(moveTimeSlot({ startTime: '14:00', endTime: '09:00' }, '08:00').endTime).toBe('09:00');
  });

  it('replaces an end that fits neither start', () => {
    expect(moveTimeSlot({ startTime: '14:00', endTime: '07:00' }, '08:00').endTime).toBe('08:30');
  });
});

it.each([
  ['08:00', '08:30', 30],
  ['23:30', '00:30', 60],
  ['23:00', '00:00', 60],
  ['08:00', '08:00', null],
  ['14:00', '09:00', null],
])('the slot from %s to %s has %s minutes', (startTime, endTime, minutes) => {
  expect(getSlotMinutes({ startTime, endTime })).toBe(minutes);
});

it('ends a slot from 23:30 to 00:30 on the next day', () => {
  expect(toTimeSpan({ date: '2027-12-31', startTime: '23:30', endTime: '00:30' })).toEqual({
    start: '2027-12-31T22:30:00.000Z',
    end: '2027-12-31T23:30:00.000Z',
  });
});

it.each([
  ['2027-03-28', '01:59', false],
  ['2027-03-28', '02:30', true],
  ['2027-03-28', '03:00', false],
  ['2027-10-31', '02:30', false],
])('%s %s is skipped in Europe/Berlin: %s', (date, time, isSkipped) => {
  expect(isSkippedTime(date, time)).toBe(isSkipped);
});
