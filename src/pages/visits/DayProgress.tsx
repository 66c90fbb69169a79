import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressRail, Row, Text, Touchable } from '../../components';
import {
  findNextStop,
  getEntryState,
  type CalendarEntry,
} from '../../domain/calendar/calendarEntry';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, spacing } from '../../theme';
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
  const styles = useStyles();
  const { getAddressLabel } = useEntryLabels();
  const stops = entries.filter((entry) => getEntryState(entry) !== 'cancelled');
  if (stops.length === 0) return null;

  const nextStop = findNextStop(stops);
  const finishedCount = stops.filter((stop) => getEntryState(stop) !== 'planned').length;
  const progressText = t('progress', { done: finishedCount, total: stops.length });
  const content = (
    <>
      <Row isWrapping style={styles.firstLine}>
        <Text variant="caption" color={nextStop ? 'accentText' : 'good'}>
          {t(nextStop ? 'nextStop' : 'dayFinished')}
        </Text>
        {nextStop && (
          <Text variant="label" style={styles.address}>
            {getAddressLabel(nextStop)}
          </Text>
        )}
      </Row>
      <Row gap="md">
        <View style={styles.rail}>
          <ProgressRail
            label={progressText}
            stops={stops.map((stop) => ({
              key: stop.id,
              state: stop === nextStop ? 'current' : RAIL_STATES[getEntryState(stop)],
            }))}
          />
        </View>
        <Text variant="caption" color="secondaryText">{`${finishedCount}/${stops.length}`}</Text>
      </Row>
    </>
  );

  if (!nextStop) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable
      aria-label={`${t('nextStop')}: ${getAddressLabel(nextStop)}, ${progressText}`}
      onPress={() => onOpenEntry(nextStop)}
      style={styles.card}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  firstLine: { rowGap: 0 },
  address: { flexShrink: 1 },
  rail: { flex: 1 },
}));
