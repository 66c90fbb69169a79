import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, MenuRow, Row, Stack, Text, Touchable } from '../../components';
import {
  getEntryState,
  groupConsecutiveByStreet,
  type CalendarEntry,
} from '../../domain/appointments/calendarEntry';
import { joinDetails } from '../../domain/text/joinDetails';
import { useFormat } from '../../hooks/useFormat';
import { createStyles, radii, sizes, spacing, TONE_COLORS, useTheme } from '../../theme';
import { usePrefetchProperty } from '../property/usePrefetchProperty';
import { ENTRY_STYLES, useEntryLabels } from './useEntryLabels';

interface WeekdayCardProps {
  date: string;
  isToday: boolean;
  entries: CalendarEntry[];
  isUserShown: boolean;
  onOpenDay(date: string): void;
  onOpenEntry(entry: CalendarEntry): void;
}

/** One day of the week view: each street with a tile for every house. */
export const WeekdayCard = memo(function WeekdayCard({
  date,
  isToday,
  entries,
  isUserShown,
  onOpenDay,
  onOpenEntry,
}: WeekdayCardProps): ReactElement {
  const prefetchProperty = usePrefetchProperty();
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatShortDate, formatTime } = useFormat();
  const { getAddressLabel, getStateLabel } = useEntryLabels();

  function renderTile(entry: CalendarEntry, index: number): ReactElement {
    const state = getEntryState(entry);
    const { icon, tone } = ENTRY_STYLES[state];
    const { text, wash } = TONE_COLORS[tone];
    const time = formatTime(entry.start);
    const houseNo = <Text variant="bodyStrong">{entry.houseNo}</Text>;
    return (
      <Touchable
        // By position, so that a recycled card keeps its tiles mounted.
        key={index}
        aria-label={`${time}, ${getAddressLabel(entry)}, ${getStateLabel(state)}`}
        onPress={() => onOpenEntry(entry)}
        onPressIn={() => prefetchProperty(entry.propertyId)}
        style={[styles.tile, { backgroundColor: colors[wash] }]}
      >
        {state === 'planned' ? (
          houseNo
        ) : (
          <Row gap="xs">
            <Icon icon={icon} size={14} color={text} isBold />
            {houseNo}
          </Row>
        )}
        <Text variant="small" color={text}>
          {time}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <MenuRow
        label={joinDetails([formatShortDate(date), isToday ? t('common:today') : null])}
        detail={
          entries.length > 0
            ? t('appointmentCount', { count: entries.length })
            : t('nothingPlanned')
        }
        onPress={() => onOpenDay(date)}
      />
      {groupConsecutiveByStreet(entries).map((group, index) => (
        <View key={index} style={styles.street}>
          <Stack gap="sm">
            <Text variant="caption" color="secondaryText">
              {joinDetails([
                group.street ?? t('common:errors.notAssigned'),
                isUserShown ? group.userName : null,
              ])}
            </Text>
            <Row isWrapping>{group.entries.map(renderTile)}</Row>
          </Stack>
        </View>
      ))}
    </Card>
  );
});

const useStyles = createStyles(({ scale }) => ({
  card: { paddingHorizontal: 14 },
  street: { paddingBottom: 14 },
  tile: {
    minWidth: 52 * scale,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.well,
  },
}));
