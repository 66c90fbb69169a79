import { toTimestamp } from '../dates/calendarDate';
import { moveTimeSlot, proposeTimeSlot } from './timeSlot';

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

  it('keeps an end that was entered before the start', () => {
    expect(moveTimeSlot({ startTime: '14:00', endTime: '09:00' }, '08:00').endTime).toBe('09:00');
  });

  it('replaces an end that fits neither start', () => {
    expect(moveTimeSlot({ startTime: '14:00', endTime: '07:00' }, '08:00').endTime).toBe('08:30');
  });
});
