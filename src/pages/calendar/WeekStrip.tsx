import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../components';
import { listWeekDates } from '../../domain/calendar/timeSpan';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, radii, spacing } from '../../theme';
import type { EntriesByDate } from './calendarRows';

interface WeekStripProps {
  selectedDate: string;
  today: string;
  entriesByDate: EntriesByDate | undefined;
  onSelect(date: string): void;
}

export function WeekStrip({
  selectedDate,
  today,
  entriesByDate,
  onSelect,
}: WeekStripProps): ReactElement {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { formatLongDate, formatWeekday } = useFormat();

  return (
    <View role="radiogroup" aria-label={t('date')} style={styles.strip}>
      {listWeekDates(selectedDate).map((date, weekdayIndex) => {
        const isSelected = date === selectedDate;
        const count = entriesByDate?.get(date)?.length ?? 0;
        const unselectedColor = date === today ? 'accentText' : 'text';
        return (
          <Touchable
            key={weekdayIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatLongDate(date)}, ${t('appointmentCount', { count })}`}
            onPress={() => onSelect(date)}
            style={[styles.day, date === today && styles.today, isSelected && styles.selectedDay]}
          >
            <Text variant="small" color={isSelected ? 'onAccent' : 'secondaryText'}>
              {formatWeekday(date)}
            </Text>
            <Text variant="bodyStrong" color={isSelected ? 'onAccent' : unselectedColor}>
              {Number(date.slice(-2))}
            </Text>
            <View
              style={[styles.dot, count > 0 && (isSelected ? styles.selectedDot : styles.busyDot)]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radii.well },
  today: { backgroundColor: colors.accentWash },
  selectedDay: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
  busyDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onAccent },
}));
