import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ProgressRail, ProgressRing, Text } from '../../components';
import {
  findNextStop,
  getEntryState,
  type CalendarEntry,
} from '../../domain/calendar/calendarEntry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { useEntryLabels } from '../calendar/useEntryLabels';

const RAIL_STATES = {
  planned: 'upcoming',
  done: 'done',
  partial: 'done',
  noAccess: 'missed',
  cancelled: 'missed',
} as const;

interface DayProgressProps {
  entries: readonly CalendarEntry[];
  onOpenEntry(entry: CalendarEntry): void;
}

export function DayProgress({ entries, onOpenEntry }: DayProgressProps): ReactElement | null {
  const { t } = useTranslation('visits');
  const { formatTime } = useFormat();
  const { getAddressLabel } = useEntryLabels();
  const stops = entries.filter((entry) => getEntryState(entry) !== 'cancelled');
  if (stops.length === 0) return null;

  const nextStop = findNextStop(stops);
  const finishedCount = stops.filter((stop) => getEntryState(stop) !== 'planned').length;
  const progressText = t('progress', { done: finishedCount, total: stops.length });

  return (
    <ListCard
      leading={
        <ProgressRing
          progress={finishedCount / stops.length}
          label={progressText}
          size={56}
          tone={nextStop ? 'accent' : 'good'}
        >
          <Text variant="bodyStrong">{finishedCount}</Text>
        </ProgressRing>
      }
      caption={nextStop && joinDetails([t('nextStop'), formatTime(nextStop.start)])}
      title={nextStop ? getAddressLabel(nextStop) : t('dayFinished')}
      detail={progressText}
      accessibilityLabel={
        nextStop && `${t('nextStop')}: ${getAddressLabel(nextStop)}, ${progressText}`
      }
      onPress={nextStop && (() => onOpenEntry(nextStop))}
    >
      <ProgressRail
        label={progressText}
        stops={stops.map((stop) => ({
          key: stop.id,
          state: stop === nextStop ? 'current' : RAIL_STATES[getEntryState(stop)],
        }))}
      />
    </ListCard>
  );
}
