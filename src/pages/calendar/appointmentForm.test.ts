import { validateForm } from '../../components/forms/formSchema';
import { toTimestamp } from '../../domain/dates/calendarDate';
import { buildBaseValues, buildVisitSchema } from '../visits/visitValues';
import {
  buildAppointmentFormSchema,
  getAppointmentDraftKey,
  toFormValues,
} from './appointmentForm';

const TODAY = '2027-03-10';
const clock = { getNow: () => new Date(toTimestamp(TODAY, '09:00')) };
const appointment = {
  propertyId: '6f2d9c34-8a41-4b7e-a0c5-91d3e7f4b260',
  userId: 'U1',
  tasks: [],
  preferredWindow: null,
  notes: null,
  start: toTimestamp(TODAY, '08:00'),
  end: toTimestamp(TODAY, '08:30'),
};

describe('the appointment form', () => {
  function validateChanges(changes: object, stored = appointment) {
    const values = { ...toFormValues(stored), ...changes };
    return validateForm(buildAppointmentFormSchema(stored), values, clock);
  }

  test('accepts 23:30 to 00:30', () => {
    expect(validateChanges({ startTime: '23:30', endTime: '00:30' })).toEqual({});
  });

  test('refuses 14:00 to 09:00', () => {
    expect(validateChanges({ startTime: '14:00', endTime: '09:00' })).toEqual({
      endTime: 'The end must be after the start.',
    });
  });

  test('names the skipped hour in March as the cause', () => {
    expect(validateChanges({ date: '2027-03-28', startTime: '02:30', endTime: '03:00' })).toEqual({
      startTime: '02:30 does not exist on this day, because the clocks go forward.',
    });
  });

  test('accepts a note on a stored appointment of 24 hours', () => {
    const stored = { ...appointment, end: toTimestamp('2027-03-11', '08:00') };
    expect(validateChanges({ notes: 'Ring twice' }, stored)).toEqual({});
  });

  test.each([
    { date: '2027-03-11', userId: 'U1' },
    { date: TODAY, userId: 'U2' },
  ])('does not restore an abandoned new appointment under %j', (target) => {
    expect(getAppointmentDraftKey(target)).not.toBe(
      getAppointmentDraftKey({ date: TODAY, userId: 'U1' }),
    );
  });
});

describe("a visit's follow-up", () => {
  function validateChanges(changes: object) {
    const options = { outcome: 'noAccess', today: TODAY, isBlock: false, sendsEmail: false };
    const values = { ...buildBaseValues(appointment, options), ...changes };
    return validateForm(buildVisitSchema({ appointment }), values, clock);
  }

  test('is refused on an earlier day', () => {
    expect(validateChanges({ followUpDate: '2027-03-09' })).toEqual({
      followUpDate: 'This day has passed.',
    });
  });

  test('is refused earlier today', () => {
    expect(validateChanges({ followUpDate: TODAY, followUpTime: '08:59' })).toEqual({
      followUpTime: 'This time has passed.',
    });
  });

  test('is accepted later today', () => {
    expect(validateChanges({ followUpDate: TODAY, followUpTime: '15:00' })).toEqual({});
  });

  test('is not checked once it is switched off', () => {
    expect(validateChanges({ hasFollowUp: false, followUpDate: '2027-03-09' })).toEqual({});
  });
});
