import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SplitView, useLayout } from '../../components';
import type { CalendarEntry } from '../../domain/appointments/calendarEntry';
import { useToday } from '../../hooks/useToday';
import { PropertyDetail } from '../property/PropertyDetail';
import { CalendarList } from './CalendarList';

interface CalendarScreenProps {
  route: { params?: { date?: string } };
}

export function CalendarScreen({ route: { params } }: CalendarScreenProps): ReactElement {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [selectedEntry, setSelectedEntry] = useState<CalendarEntry>();

  useEffect(() => setDate(today), [today]);
  useEffect(() => {
    if (params?.date) setDate(params.date);
  }, [params]);

  const openEntry = useCallback(
    (entry: CalendarEntry) => {
      if (isWide) setSelectedEntry(entry);
      else
        navigation.navigate('Property', { propertyId: entry.propertyId, appointmentId: entry.id });
    },
    [isWide, navigation],
  );

  return (
    <SplitView
      list={
        <CalendarList
          date={date}
          today={today}
          selectedEntryId={isWide ? selectedEntry?.id : undefined}
          onChangeDate={setDate}
          onOpenEntry={openEntry}
        />
      }
      detail={
        selectedEntry && (
          <PropertyDetail
            key={selectedEntry.id}
            propertyId={selectedEntry.propertyId}
            appointmentId={selectedEntry.id}
          />
        )
      }
    />
  );
}
