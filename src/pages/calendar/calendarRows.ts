import type { CalendarEntry } from '../../domain/appointments/calendarEntry';
import { listWeekDates } from '../../domain/appointments/timeSpan';
import { groupItems } from '../../domain/collections/groupItems';
import { toLocalDate } from '../../domain/dates/calendarDate';

export const CALENDAR_VIEWS = ['day', 'week', 'list'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export type EntriesByDate = ReadonlyMap<string, CalendarEntry[]>;

export type CalendarRow =
  | { type: 'entry'; key: string; entry: CalendarEntry }
  | { type: 'heading'; key: string; date: string }
  | { type: 'weekday'; key: string; date: string; entries: CalendarEntry[] };

export function groupEntriesByDate(entries: readonly CalendarEntry[]): EntriesByDate {
  return groupItems(entries, (entry) => toLocalDate(new Date(entry.start)));
}

export function buildCalendarRows(
  view: CalendarView,
  selectedDate: string,
  entriesByDate: EntriesByDate,
): CalendarRow[] {
  switch (view) {
    case 'day':
      return (entriesByDate.get(selectedDate) ?? []).map(toEntryRow);
    case 'week':
      if (entriesByDate.size === 0) return [];
      return listWeekDates(selectedDate).map((date) => ({
        type: 'weekday',
        key: date,
        date,
        entries: entriesByDate.get(date) ?? [],
      }));
    case 'list':
      return [...entriesByDate].flatMap(([date, entries]): CalendarRow[] => [
        { type: 'heading', key: `heading:${date}`, date },
        ...entries.map(toEntryRow),
      ]);
  }
}

function toEntryRow(entry: CalendarEntry): CalendarRow {
  return { type: 'entry', key: entry.id, entry };
}
