import { buildValues, validateFields } from './validation';

const APPOINTMENT = {
  propertyId: '6f1b7c1e-3c52-4a52-9d43-0a4f0f6f8a11',
  userId: 'U1',
  start: '2027-07-01T08:00:00+02:00',
  end: '2027-07-01T08:30:00+02:00',
};

it('adds the defaults of omitted fields', () => {
  expect(buildValues('appointment', APPOINTMENT)).toMatchObject({
    status: 'planned',
    tasks: [],
    notes: null,
  });
});

it('converts a timestamp to UTC', () => {
  expect(buildValues('appointment', APPOINTMENT).start).toBe('2027-07-01T06:00:00.000Z');
});

it.each([
  ['a missing required field', { userId: undefined }, 'userId'],
  ['an unknown field', { colour: 'red' }, 'colour'],
  ['a timestamp without a time zone', { start: '2027-07-01T08:00:00' }, 'start'],
  ['an end before the start', { end: '2027-07-01T05:00:00Z' }, 'end'],
  ['text with a NUL character', { notes: 'a\0b' }, 'notes'],
  ['text with an unpaired surrogate', { notes: '\ud83d' }, 'notes'],
])('rejects %s', (_description, changes, field) => {
  expect(() => buildValues('appointment', { ...APPOINTMENT, ...changes })).toThrow(
    `appointment.${field}:`,
  );
});

it('accepts an emoji', () => {
  expect(validateFields('appointment', { notes: '🐕' })).toEqual({ notes: '🐕' });
});

it('rejects 29 February of a common year', () => {
  expect(() => validateFields('detector', { installedOn: '2027-02-29' })).toThrow('YYYY-MM-DD');
});
