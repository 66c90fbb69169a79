import { addDays, toTimestamp } from '../dates/calendarDate';
import type { AppointmentStatus } from '../entities/appointment';
import { findDoorAppointment, findWorkAppointment } from './doorAppointment';

const TODAY = '2027-01-08';

function buildAppointment(dayOffset: number, time: string, status: AppointmentStatus = 'planned') {
  return { start: toTimestamp(addDays(TODAY, dayOffset), time), status };
}

test("prefers today's planned appointment to today's finished one", () => {
  const planned = buildAppointment(0, '14:00');
  expect(findDoorAppointment([buildAppointment(0, '08:00', 'done'), planned], TODAY)).toBe(planned);
});

test("prefers today's finished appointment to tomorrow's", () => {
  const finished = buildAppointment(0, '00:15', 'done');
  expect(findDoorAppointment([buildAppointment(1, '08:00'), finished], TODAY)).toBe(finished);
});

test('falls back to the next planned appointment', () => {
  const next = buildAppointment(2, '08:00');
  expect(findDoorAppointment([buildAppointment(9, '08:00'), next], TODAY)).toBe(next);
});

test('ignores past and cancelled appointments', () => {
  const appointments = [buildAppointment(-1, '23:30'), buildAppointment(0, '08:00', 'cancelled')];
  expect(findDoorAppointment(appointments, TODAY)).toBeUndefined();
});

describe('findWorkAppointment', () => {
  const ofToday = { id: 'today', start: '2027-03-10T09:00:00.000Z', status: 'planned' as const };
  const ofApril = { id: 'april', start: '2027-04-12T09:00:00.000Z', status: 'planned' as const };

  it('prefers the opened appointment', () => {
    expect(findWorkAppointment([ofToday, ofApril], 'april', '2027-03-10')).toBe(ofApril);
  });

  it("falls back to today's appointment", () => {
    expect(findWorkAppointment([ofApril, ofToday], undefined, '2027-03-10')).toBe(ofToday);
  });

  it('ignores a later appointment that was not opened', () => {
    expect(findWorkAppointment([ofApril], undefined, '2027-03-10')).toBeUndefined();
  });
});
