import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { SplitView, useSplitSelection } from '../../components';
import type { CalendarEntry } from '../../domain/calendar/calendarEntry';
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
  const openScreen = useCallback(
    (stop: Stop) => navigation.navigate('Property', stop),
    [navigation],
  );
  const { selection, visibleSelection, setSelection, openItem } = useSplitSelection(openScreen);

  useEffect(() => setDate(today), [today]);
  useEffect(() => {
    if (params?.date) setDate(params.date);
    if (params?.stop) setSelection(params.stop);
  }, [params, setSelection]);

  const openEntry = useCallback(
    ({ id: appointmentId, propertyId }: CalendarEntry) => openItem({ propertyId, appointmentId }),
    [openItem],
  );

  return (
    <SplitView
      list={
        <CalendarList
          date={date}
          today={today}
          selectedEntryId={visibleSelection?.appointmentId}
          onChangeDate={setDate}
          onOpenEntry={openEntry}
        />
      }
      detail={selection && <PropertyDetail key={selection.appointmentId} {...selection} />}
    />
  );
}
