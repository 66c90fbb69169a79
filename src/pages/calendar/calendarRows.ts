import {
  groupConsecutiveByStreet,
  type CalendarEntry,
  type StreetGroup,
} from '../../domain/calendar/calendarEntry';
import { listWeekDates } from '../../domain/calendar/timeSpan';
import { groupItems } from '../../domain/collections/groupItems';
import { toLocalDate } from '../../domain/dates/calendarDate';

export const CALENDAR_VIEWS = ['day', 'week', 'list'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export type EntriesByDate = ReadonlyMap<string, CalendarEntry[]>;

export type CalendarRow =
  | {
      type: 'entry';
      key: string;
      entry: CalendarEntry;
      isFirstOfDay: boolean;
      isLastOfDay: boolean;
    }
  | { type: 'weekColumns'; key: string; dates: string[]; entriesByDate: EntriesByDate }
  | { type: 'heading'; key: string; date: string }
  | { type: 'weekday'; key: string; date: string; entryCount: number; isLastOfDay: boolean }
  | { type: 'street'; key: string; group: StreetGroup; isLastOfDay: boolean };

export function groupEntriesByDate(entries: readonly CalendarEntry[]): EntriesByDate {
  return groupItems(entries, (entry) => toLocalDate(new Date(entry.start)));
}

export function buildCalendarRows(
  view: CalendarView,
  selectedDate: string,
  today: string,
  entriesByDate: EntriesByDate,
  isWide: boolean,
): CalendarRow[] {
  switch (view) {
    case 'day':
      return buildEntryRows(entriesByDate.get(selectedDate) ?? []);
    case 'week': {
      if (entriesByDate.size === 0) return [];
      const dates = listWeekDates(selectedDate);
      if (isWide) return [{ type: 'weekColumns', key: 'weekColumns', dates, entriesByDate }];
      return buildWeekRows(dates, today, entriesByDate);
    }
    case 'list':
      return [...entriesByDate].flatMap(([date, entries]): CalendarRow[] => [
        { type: 'heading', key: `heading:${date}`, date },
        ...buildEntryRows(entries),
      ]);
  }
}

/** In the current week, a past day without open appointments is collapsed to keep today in view. */
function buildWeekRows(
  dates: string[],
  today: string,
  entriesByDate: EntriesByDate,
): CalendarRow[] {
  return dates.flatMap((date) => {
    const entries = entriesByDate.get(date) ?? [];
    const isCollapsed =
      dates.includes(today) && date < today && entries.every(({ status }) => status !== 'planned');
    const groups = isCollapsed ? [] : groupConsecutiveByStreet(entries);
    const streetRows = groups.map((group, index): CalendarRow => ({
      type: 'street',
      key: `${date}:${index}`,
      group,
      isLastOfDay: index === groups.length - 1,
    }));
    const isLastOfDay = groups.length === 0;
    return [
      { type: 'weekday', key: date, date, entryCount: entries.length, isLastOfDay },
      ...streetRows,
    ];
  });
}

function buildEntryRows(dayEntries: readonly CalendarEntry[]): CalendarRow[] {
  return dayEntries.map((entry, index) => ({
    type: 'entry',
    key: entry.id,
    entry,
    isFirstOfDay: index === 0,
    isLastOfDay: index === dayEntries.length - 1,
  }));
}
