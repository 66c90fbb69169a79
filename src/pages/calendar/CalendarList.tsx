import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import moment from 'moment';
import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CardSegment,
  FloatingButton,
  IconButton,
  ListScreen,
  Row,
  SectionHeading,
  SegmentedControl,
} from '../../components';
import type { CalendarEntry } from '../../domain/calendar/calendarEntry';
import { addToDate } from '../../domain/dates/calendarDate';
import { useFormat } from '../../hooks/useFormat';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useSession } from '../../hooks/useSession';
import { SetupCard } from '../district/SetupCard';
import { SyncBanner } from '../sync/SyncBanner';
import { WrongClockBanner } from '../sync/WrongClockBanner';
import { DayProgress } from '../visits/DayProgress';
import type { Stop } from '../visits/useNextStop';
import { AppointmentCard } from './AppointmentCard';
import { CalendarEmptyState } from './CalendarEmptyState';
import {
  buildCalendarRows,
  CALENDAR_VIEWS,
  type CalendarRow,
  type CalendarView,
} from './calendarRows';
import { DateButton } from './DateButton';
import { DayActions } from './DayActions';
import { EmployeeSelector } from './EmployeeSelector';
import { StreetTiles } from './StreetTiles';
import { useCalendarEntries } from './useCalendarEntries';
import { WeekdayHeading } from './WeekdayHeading';
import { WeekStrip } from './WeekStrip';

interface CalendarListProps {
  date: string;
  today: string;
  selectedEntryId: string | undefined;
  onChangeDate(date: string): void;
  onOpenStop(stop: Stop): void;
}

export const CalendarList = memo(function CalendarList({
  date,
  today,
  selectedEntryId,
  onChangeDate,
  onOpenStop,
}: CalendarListProps): ReactElement {
  const openEntry = useCallback(
    ({ id: appointmentId, propertyId }: CalendarEntry) => onOpenStop({ propertyId, appointmentId }),
    [onOpenStop],
  );
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatLongDate, formatMonth } = useFormat();
  const [view, setView] = useState<CalendarView>('day');
  const [userId, setUserId] = useState<string | null>(user.id);
  const { entriesByDate, loadMore } = useCalendarEntries(view, date, userId);
  const loadedRows = useMemo(
    () => entriesByDate && buildCalendarRows(view, date, today, entriesByDate),
    [view, date, today, entriesByDate],
  );
  // An empty list between two weeks would unmount the rows instead of recycling them.
  const rows = useLastDefined(loadedRows);
  const dayEntries = (view === 'day' && entriesByDate?.get(date)) || [];
  const previousWeekDate = addToDate(date, -1, 'weeks');
  const nextWeekDate = addToDate(date, 1, 'weeks');

  function createAppointment(): void {
    navigation.navigate('AppointmentEditor', { date, userId: userId ?? undefined });
  }

  const openDay = useCallback(
    (newDate: string) => {
      onChangeDate(newDate);
      setView('day');
    },
    [onChangeDate],
  );

  function renderRow(row: CalendarRow): ReactElement {
    switch (row.type) {
      case 'entry':
        return (
          <AppointmentCard
            entry={row.entry}
            isSelected={row.key === selectedEntryId}
            isUserShown={userId === null}
            onOpen={openEntry}
          />
        );
      case 'heading':
        return <SectionHeading title={formatLongDate(row.date)} />;
      case 'weekday':
        return (
          <CardSegment isFirst isLast={row.isLastOfDay}>
            <WeekdayHeading
              date={row.date}
              isToday={row.date === today}
              entryCount={row.entryCount}
              onOpenDay={openDay}
            />
          </CardSegment>
        );
      case 'street':
        return (
          <CardSegment isLast={row.isLastOfDay}>
            <StreetTiles group={row.group} isUserShown={userId === null} onOpenEntry={openEntry} />
          </CardSegment>
        );
    }
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={t('weekSubtitle', { month: formatMonth(date), week: moment(date).isoWeek() })}
      actions={
        <>
          <IconButton
            icon={ArrowLeft2}
            label={t('previousWeek')}
            onPress={() => onChangeDate(previousWeekDate)}
          />
          <IconButton
            icon={ArrowRight2}
            label={t('nextWeek')}
            onPress={() => onChangeDate(nextWeekDate)}
          />
        </>
      }
      toolbar={
        <Row>
          <View style={{ flex: 1 }}>
            <SegmentedControl<CalendarView>
              label={t('view')}
              options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </View>
          <DateButton date={date} today={today} onChangeDate={onChangeDate} />
        </Row>
      }
      listHeader={
        <>
          <SyncBanner onPress={() => navigation.navigate('Sync')} />
          <WrongClockBanner />
          <SetupCard />
          {user.role === 'master' && <EmployeeSelector userId={userId} onChange={setUserId} />}
          {view === 'day' && (
            <WeekStrip
              selectedDate={date}
              today={today}
              entriesByDate={entriesByDate}
              onSelect={onChangeDate}
            />
          )}
          {date === today && <DayProgress entries={dayEntries} onOpenEntry={openEntry} />}
        </>
      }
      listFooter={<DayActions date={date} userId={userId} entries={dayEntries} />}
      items={rows}
      renderItem={renderRow}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      isJoinedToNext={(row) => 'isLastOfDay' in row && !row.isLastOfDay}
      onEndReached={loadMore}
      scrollResetKey={`${view}:${date}`}
      empty={<CalendarEmptyState userId={userId} onCreate={createAppointment} />}
      floatingButton={
        rows?.length !== 0 && (
          <FloatingButton label={t('newAppointment')} onPress={createAppointment} />
        )
      }
    />
  );
});
