import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { SplitView } from '../../components';
import { findNextStop } from '../../domain/calendar/calendarEntry';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import { PropertyDetail } from '../property/PropertyDetail';
import type { Stop } from '../visits/useNextStop';
import { CalendarList } from './CalendarList';
import type { CalendarView } from './calendarRows';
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
  const [date, setDate] = useState(today);
  const [view, setView] = useState<CalendarView>('day');
  const [userId, setUserId] = useState<string | null>(useSession().user.id);
  const { entriesByDate, loadMore } = useCalendarEntries(view, date, userId);
  const dayEntries = entriesByDate?.get(date) ?? [];
  const firstEntry = findNextStop(dayEntries) ?? dayEntries[0];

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
      placeholder={<PlanningPrompt date={date} />}
      isListFullWidth={view === 'week'}
      openScreen={(stop: Stop) => navigation.navigate('Property', stop)}
      renderList={(selection, openItem) => (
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
      )}
      renderDetail={(selection) => <PropertyDetail key={selection.appointmentId} {...selection} />}
    />
  );
}
