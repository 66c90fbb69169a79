import { useNavigation } from '@react-navigation/native';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import { useCallback, type ReactElement } from 'react';
import { CardSegment, EmptyState, ListScreen, Stack, Text } from '../../components';
import type { CalendarEntry } from '../../domain/calendar/calendarEntry';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { SyncBanner } from '../sync/SyncBanner';
import { WrongClockBanner } from '../sync/WrongClockBanner';
import { DayProgress } from '../visits/DayProgress';
import type { Stop } from '../visits/useNextStop';
import { CalendarEntryRow } from './CalendarEntryRow';

interface FirstDayListProps {
  today: string;
  /** Undefined while they are read, and null if the first sync has not brought them all. */
  entries: CalendarEntry[] | null | undefined;
  selectedEntryId: string | undefined;
  onOpenStop(stop: Stop): void;
}

/** The calendar during the first sync, which brings the user's own stops of today first. */
export function FirstDayList({
  today,
  entries,
  selectedEntryId,
  onOpenStop,
}: FirstDayListProps): ReactElement {
  const { t } = useTranslation(['sync', 'calendar']);
  const { navigate } = useNavigation();
  const { formatLongDate } = useFormat();
  const openEntry = useCallback(
    ({ id: appointmentId, propertyId }: CalendarEntry) => onOpenStop({ propertyId, appointmentId }),
    [onOpenStop],
  );
  const lastEntry = entries?.at(-1);

  return (
    <ListScreen
      title={t('calendar:title')}
      subtitle={formatLongDate(today)}
      listHeader={
        <Stack gap="sm">
          <SyncBanner onPress={() => navigate('Sync')} />
          <WrongClockBanner />
          <DayProgress entries={entries ?? []} onOpenEntry={openEntry} />
        </Stack>
      }
      items={entries === null ? [] : entries}
      getKey={({ id }) => id}
      isJoinedToNext={(entry) => entry !== lastEntry}
      renderItem={(entry, index) => (
        <CardSegment isFirst={index === 0} isLast={entry === lastEntry}>
          <CalendarEntryRow
            entry={entry}
            isSelected={entry.id === selectedEntryId}
            isUserShown={false}
            onOpen={openEntry}
          />
        </CardSegment>
      )}
      empty={
        <EmptyState
          icon={Calendar}
          title={t(entries ? 'backfill.noStopsTitle' : 'backfill.stopsLoadingTitle')}
        />
      }
      listFooter={
        <Text variant="detail" color="secondaryText" align="center">
          {t('backfill.otherDays')}
        </Text>
      }
    />
  );
}
