import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { SplitView } from '../../components';
import { useToday } from '../../hooks/useToday';
import { PropertyDetail } from '../property/PropertyDetail';
import type { Stop } from '../visits/useNextStop';
import { CalendarList } from './CalendarList';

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

  useEffect(() => setDate(today), [today]);
  useEffect(() => {
    if (params?.date) setDate(params.date);
  }, [params]);

  return (
    <SplitView
      requestedItem={params?.stop}
      openScreen={(stop: Stop) => navigation.navigate('Property', stop)}
      renderList={(selection, openItem) => (
        <CalendarList
          date={date}
          today={today}
          selectedEntryId={selection?.appointmentId}
          onChangeDate={setDate}
          onOpenStop={openItem}
        />
      )}
      renderDetail={(selection) => <PropertyDetail key={selection.appointmentId} {...selection} />}
    />
  );
}
