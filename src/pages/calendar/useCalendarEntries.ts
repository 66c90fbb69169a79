import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { usePaging } from '../../components';
import { listCalendarEntries, listCalendarEntriesFrom } from '../../database/queries/appointments';
import { addNoticeSummaries } from '../../database/queries/notices';
import type { Database } from '../../database/schema';
import type { CalendarEntry } from '../../domain/calendar/calendarEntry';
import { getDaySpan, getMonday } from '../../domain/calendar/timeSpan';
import { useRetainedLocalQuery } from '../../hooks/useLocalQuery';
import { groupEntriesByDate, type CalendarView, type EntriesByDate } from './calendarRows';

interface CalendarPage {
  firstDate: string;
  entries: CalendarEntry[];
}

interface CalendarEntries {
  /** Undefined while the period loads. */
  entriesByDate: EntriesByDate | undefined;
  loadMore(): void;
}

/** `limit` entries from `firstDate` on or, without a limit, seven days. */
async function loadCalendarPage(
  db: Database,
  userId: string | null,
  firstDate: string,
  limit: number | null,
): Promise<CalendarPage> {
  const week = getDaySpan(firstDate, 7);
  const entries = await (limit === null
    ? listCalendarEntries(db, userId, week)
    : listCalendarEntriesFrom(db, userId, week.start, limit));
  return { firstDate, entries: await addNoticeSummaries(db, entries) };
}

export function useCalendarEntries(
  view: CalendarView,
  date: string,
  userId: string | null,
): CalendarEntries {
  const { limit, loadMore } = usePaging(`${date}:${userId}`);
  const isList = view === 'list';
  const pageLimit = isList ? limit : null;
  const getFirstDate = (shownDate: string): string => (isList ? shownDate : getMonday(shownDate));
  const firstDate = getFirstDate(date);
  const page = useRetainedLocalQuery(loadCalendarPage, userId, firstDate, pageLimit);
  const entries = page?.firstDate === firstDate ? page.entries : undefined;
  return {
    entriesByDate: useMemo(() => entries && groupEntriesByDate(entries), [entries]),
    loadMore: useLatestCallback(() => isList && loadMore(entries?.length)),
  };
}
