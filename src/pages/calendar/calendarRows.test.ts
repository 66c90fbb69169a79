import { buildCalendarRows } from './calendarRows';

const MONDAY = '2026-03-09';

function listMondayRowTypes(today: string, statuses: string[]): string[] {
  const entries = statuses.map((status) => ({ status, street: 'Amselweg', userId: 'U1' }));
  return buildCalendarRows('week', MONDAY, today, new Map([[MONDAY, entries]]), false)
    .filter(({ key }) => key.startsWith(MONDAY))
    .map(({ type }) => type);
}

it('collapses a finished day of the current week', () => {
  expect(listMondayRowTypes('2026-03-13', ['done', 'cancelled'])).toEqual(['weekday']);
});

it('keeps a past day with an open appointment expanded', () => {
  expect(listMondayRowTypes('2026-03-13', ['done', 'planned'])).toEqual(['weekday', 'street']);
});

it('keeps today expanded when it is finished', () => {
  expect(listMondayRowTypes(MONDAY, ['done'])).toEqual(['weekday', 'street']);
});

it('keeps the days of an earlier week expanded', () => {
  expect(listMondayRowTypes('2026-03-16', ['done'])).toEqual(['weekday', 'street']);
});
