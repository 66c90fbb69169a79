import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { FittedText, Text, Touchable } from '../../components';
import { groupConsecutiveByStreet, type CalendarEntry } from '../../domain/calendar/calendarEntry';
import { isWeekend } from '../../domain/calendar/weekdays';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, sizes, spacing } from '../../theme';
import type { EntriesByDate } from './calendarRows';
import { StreetTiles } from './StreetTiles';
import { useDayOffText } from './useDayOffText';

interface WeekColumnsProps {
  dates: readonly string[];
  today: string;
  entriesByDate: EntriesByDate;
  /** Null for everyone. */
  userId: string | null;
  onOpenDay(date: string): void;
  onOpenEntry(entry: CalendarEntry): void;
}

/** The week on a tablet, with a column for each day. */
export const WeekColumns = memo(function WeekColumns({
  dates,
  today,
  entriesByDate,
  userId,
  onOpenDay,
  onOpenEntry,
}: WeekColumnsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { formatLongDate, formatWeekday } = useFormat();
  const getDayOffText = useDayOffText(userId);

  function renderColumn(date: string, weekdayIndex: number): ReactElement {
    const entries = entriesByDate.get(date) ?? [];
    const isNarrow = entries.length === 0 && isWeekend(date);
    const dayOffText = isNarrow ? undefined : getDayOffText(date);
    const isToday = date === today;
    return (
      <View key={weekdayIndex} style={[styles.column, isNarrow ? styles.narrow : styles.filling]}>
        <Touchable
          aria-label={`${formatLongDate(date)}, ${t('appointmentCount', { count: entries.length })}`}
          onPress={() => onOpenDay(date)}
          style={[styles.heading, isToday && styles.today]}
        >
          <Text variant="small" color={isToday ? 'onAccent' : 'secondaryText'}>
            {formatWeekday(date)}
          </Text>
          <Text variant="bodyStrong" color={isToday ? 'onAccent' : 'text'}>
            {Number(date.slice(-2))}
          </Text>
        </Touchable>
        {dayOffText ? (
          <FittedText variant="small" color="accentText" align="center" isInNarrowColumn>
            {dayOffText}
          </FittedText>
        ) : null}
        <View>
          {groupConsecutiveByStreet(entries).map((group, groupIndex) => (
            <StreetTiles
              key={groupIndex}
              group={group}
              isUserShown={userId === null}
              isInNarrowColumn
              onOpenEntry={onOpenEntry}
            />
          ))}
        </View>
      </View>
    );
  }

  return <View style={styles.week}>{dates.map(renderColumn)}</View>;
});

const COLUMN_PADDING = 6;

const useStyles = createStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: 6 },
  column: {
    gap: spacing.sm,
    padding: COLUMN_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  filling: { flex: 1, minWidth: 0 },
  narrow: { width: sizes.touchTarget + 2 * COLUMN_PADDING },
  heading: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.well,
    backgroundColor: colors.field,
  },
  today: { backgroundColor: colors.accent },
}));
