import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SplitView, useLayout } from '../../components';
import type { CalendarEntry } from '../../domain/appointments/calendarEntry';
import { useToday } from '../../hooks/useToday';
import { PropertyDetail } from '../property/PropertyDetail';
import { CalendarList } from './CalendarList';

interface Stop {
  propertyId: string;
  appointmentId: string;
}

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
  const { isWide } = useLayout();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [selectedStop, setSelectedStop] = useState<Stop>();

  useEffect(() => setDate(today), [today]);
  useEffect(() => {
    if (params?.date) setDate(params.date);
    if (params?.stop) setSelectedStop(params.stop);
  }, [params]);

  const openEntry = useCallback(
    ({ id: appointmentId, propertyId }: CalendarEntry) => {
      if (isWide) setSelectedStop({ propertyId, appointmentId });
      else navigation.navigate('Property', { propertyId, appointmentId });
    },
    [isWide, navigation],
  );

  return (
    <SplitView
      list={
        <CalendarList
          date={date}
          today={today}
          selectedEntryId={isWide ? selectedStop?.appointmentId : undefined}
          onChangeDate={setDate}
          onOpenEntry={openEntry}
        />
      }
      detail={selectedStop && <PropertyDetail key={selectedStop.appointmentId} {...selectedStop} />}
    />
  );
}
