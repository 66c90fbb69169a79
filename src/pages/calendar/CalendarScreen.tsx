import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { SplitView } from '../../components';
import { isDayLoaded } from '../../database/sync/backfill';
import { findNextStop } from '../../domain/calendar/calendarEntry';
import { useBackfill } from '../../hooks/useBackfill';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { PropertyDetail } from '../property/PropertyDetail';
import type { Stop } from '../visits/useNextStop';
import { CalendarList } from './CalendarList';
import type { CalendarView } from './calendarRows';
import { FirstDayList } from './FirstDayList';
import { PlanningPrompt } from './PlanningPrompt';
import { useCalendarEntries } from './useCalendarEntries';

export interface CalendarTabParams {
  date?: string;
  /** Shown beside the list on a tablet. */
  stop?: Stop;
}

export function CalendarScreen({
  route: { params },
}: {
  route: { params?: CalendarTabParams };
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const backfill = useBackfill();
  const [selectedDate, setDate] = useState(today);
  const date = backfill ? today : selectedDate;
  const [view, setView] = useState<CalendarView>('day');
  const [userId, setUserId] = useState<string | null>(useSession().user.id);
  const { entriesByDate, loadMore } = useCalendarEntries(view, date, userId);
  const dayEntries = entriesByDate?.get(date) ?? [];
  const isLoaded = !backfill || isDayLoaded(backfill, today, dayEntries);
  const firstEntry =
    isLoaded && entriesByDate ? (findNextStop(dayEntries) ?? dayEntries[0] ?? null) : undefined;

  useEffect(() => setDate(today), [today]);
  useEffect(() => {
    if (params?.date) setDate(params.date);
    // The week leaves no room for the stop.
    if (params?.stop) setView((shownView) => (shownView === 'week' ? 'day' : shownView));
  }, [params]);

  return (
    <SplitView
      requestedItem={params?.stop}
      defaultItem={
        firstEntry && { propertyId: firstEntry.propertyId, appointmentId: firstEntry.id }
      }
      placeholder={backfill ? undefined : <PlanningPrompt date={date} />}
      isListFullWidth={view === 'week'}
      openScreen={(stop: Stop) => navigation.navigate('Property', stop)}
      renderList={(selection, openItem) =>
        backfill ? (
          <FirstDayList
            today={today}
            entries={isLoaded ? entriesByDate && dayEntries : null}
            selectedEntryId={selection?.appointmentId}
            onOpenStop={openItem}
          />
        ) : (
          <CalendarList
            view={view}
            date={date}
            today={today}
            userId={userId}
            entriesByDate={entriesByDate}
            selectedEntryId={selection?.appointmentId}
            onChangeView={setView}
            onChangeDate={setDate}
            onChangeUser={setUserId}
            onOpenStop={openItem}
            onEndReached={loadMore}
          />
        )
      }
      renderDetail={(selection) => <PropertyDetail key={selection.appointmentId} {...selection} />}
    />
  );
}
