import { useNavigation } from '@react-navigation/native';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import moment from 'moment';
import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AddButton,
  CardSegment,
  IconButton,
  ListScreen,
  Row,
  SectionHeading,
  SegmentedControl,
  Stack,
  useLayout,
} from '../../components';
import type { CalendarEntry } from '../../domain/calendar/calendarEntry';
import { addToDate } from '../../domain/dates/calendarDate';
import { useFormat } from '../../hooks/useFormat';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { SetupCard } from '../district/SetupCard';
import { SyncBanner } from '../sync/SyncBanner';
import { WrongClockBanner } from '../sync/WrongClockBanner';
import { DayProgress } from '../visits/DayProgress';
import type { Stop } from '../visits/useNextStop';
import { CalendarEmptyState } from './CalendarEmptyState';
import { CalendarEntryRow } from './CalendarEntryRow';
import {
  buildCalendarRows,
  CALENDAR_VIEWS,
  type CalendarRow,
  type CalendarView,
  type EntriesByDate,
} from './calendarRows';
import { DateButton } from './DateButton';
import { DayActions } from './DayActions';
import { EmployeeSelector } from './EmployeeSelector';
import { StreetTiles } from './StreetTiles';
import { WeekColumns } from './WeekColumns';
import { WeekdayHeading } from './WeekdayHeading';
import { WeekStrip } from './WeekStrip';

interface CalendarListProps {
  view: CalendarView;
  date: string;
  today: string;
  /** Null for everyone. */
  userId: string | null;
  /** Undefined while they load. */
  entriesByDate: EntriesByDate | undefined;
  selectedEntryId: string | undefined;
  onChangeView(view: CalendarView): void;
  onChangeDate(date: string): void;
  onChangeUser(userId: string | null): void;
  onOpenStop(stop: Stop): void;
  onEndReached(): void;
}

export const CalendarList = memo(function CalendarList({
  view,
  date,
  today,
  userId,
  entriesByDate,
  selectedEntryId,
  onChangeView,
  onChangeDate,
  onChangeUser,
  onOpenStop,
  onEndReached,
}: CalendarListProps): ReactElement {
  const openEntry = useCallback(
    ({ id: appointmentId, propertyId }: CalendarEntry) => onOpenStop({ propertyId, appointmentId }),
    [onOpenStop],
  );
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { user } = useSession();
  const { formatLongDate, formatMonth } = useFormat();
  const { isWide } = useLayout();
  const loadedRows = useMemo(
    () => entriesByDate && buildCalendarRows(view, date, today, entriesByDate, isWide),
    [view, date, today, entriesByDate, isWide],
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
      onChangeView('day');
    },
    [onChangeDate, onChangeView],
  );

  function renderRow(row: CalendarRow): ReactElement {
    switch (row.type) {
      case 'entry':
        return (
          <CardSegment isFirst={row.isFirstOfDay} isLast={row.isLastOfDay}>
            <CalendarEntryRow
              entry={row.entry}
              isSelected={row.key === selectedEntryId}
              isUserShown={userId === null}
              onOpen={openEntry}
            />
          </CardSegment>
        );
      case 'weekColumns':
        return (
          <WeekColumns
            dates={row.dates}
            today={today}
            entriesByDate={row.entriesByDate}
            userId={userId}
            onOpenDay={openDay}
            onOpenEntry={openEntry}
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
              onChange={onChangeView}
            />
          </View>
          <DateButton date={date} today={today} onChangeDate={onChangeDate} />
          <AddButton label={t('newAppointment')} onPress={createAppointment} />
        </Row>
      }
      listHeader={
        <Stack gap="sm">
          <SyncBanner onPress={() => navigation.navigate('Sync')} />
          <WrongClockBanner />
          <SetupCard />
          {user.role === 'master' && <EmployeeSelector userId={userId} onChange={onChangeUser} />}
          {view === 'day' && (
            <WeekStrip
              selectedDate={date}
              today={today}
              entriesByDate={entriesByDate}
              onSelect={onChangeDate}
            />
          )}
          {date === today && <DayProgress entries={dayEntries} onOpenEntry={openEntry} />}
        </Stack>
      }
      listFooter={<DayActions date={date} userId={userId} entries={dayEntries} />}
      items={rows}
      renderItem={renderRow}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      isJoinedToNext={(row) => 'isLastOfDay' in row && !row.isLastOfDay}
      onEndReached={onEndReached}
      scrollResetKey={`${view}:${date}`}
      empty={
        <CalendarEmptyState
          date={view === 'day' ? date : null}
          userId={userId}
          onCreate={createAppointment}
        />
      }
    />
  );
});
