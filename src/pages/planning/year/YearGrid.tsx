import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardSegment, FittedText, Icon, Text, Touchable } from '../../../components';
import { MONTHS_PER_YEAR } from '../../../domain/dates/durations';
import type { StreetYear, WorkCounts } from '../../../domain/planning/yearOverview';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles, radii, sizes, spacing, TONE_COLORS, useTheme } from '../../../theme';
import { useWorkCountsText } from '../useWorkCountsText';
import { findMostUrgentState, WORK_STATE_STYLES } from './workStateStyles';

const MONTH_ABBREVIATION_LENGTH = 3;

interface MonthSelection {
  year: number;
  monthIndex: number;
  onSelectMonth(monthIndex: number): void;
}

function useMonthNames(year: number): string[] {
  const { formatMonth } = useFormat();
  return useMemo(
    () => Array.from({ length: MONTHS_PER_YEAR }, (_, index) => formatMonth(new Date(year, index))),
    [year, formatMonth],
  );
}

/** The heads of the grid's columns. */
export function MonthHeadings({ year, monthIndex, onSelectMonth }: MonthSelection): ReactElement {
  const { t } = useTranslation('planning');
  const styles = useStyles();
  const monthNames = useMonthNames(year);
  return (
    <CardSegment isFirst isLast>
      <View style={styles.row}>
        <Text variant="bodyStrong" style={styles.name}>
          {year}
        </Text>
        <View role="radiogroup" aria-label={t('year.month')} style={styles.cells}>
          {monthNames.map((name, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={name}
              aria-checked={index === monthIndex}
              onPress={() => onSelectMonth(index)}
              style={[styles.cell, index === monthIndex && styles.selectedHeading]}
            >
              <Text variant="small" color={index === monthIndex ? 'onAccent' : 'secondaryText'}>
                {name.slice(0, MONTH_ABBREVIATION_LENGTH)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </CardSegment>
  );
}

interface StreetYearRowProps extends MonthSelection {
  street: StreetYear;
  isFirst: boolean;
  isLast: boolean;
  onPlan(monthIndex: number): void;
}

/** Each cell shows its leading state. All counts of the selected month stand below the name. */
export function StreetYearRow({
  street,
  year,
  monthIndex,
  isFirst,
  isLast,
  onSelectMonth,
  onPlan,
}: StreetYearRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const getCountsText = useWorkCountsText();
  const monthNames = useMonthNames(year);
  const selectedCounts = street.months[monthIndex];
  const selectedText =
    selectedCounts && findMostUrgentState(selectedCounts) && getCountsText(selectedCounts);

  function renderCell(counts: WorkCounts, index: number): ReactElement {
    const state = findMostUrgentState(counts);
    if (!state) return <View key={index} style={[styles.cell, styles.emptyCell]} />;
    const { icon, tone } = WORK_STATE_STYLES[state];
    const { text, wash } = TONE_COLORS[tone];
    return (
      <Touchable
        key={index}
        aria-label={`${street.name}, ${monthNames[index]}: ${getCountsText(counts)}`}
        onPress={() => (state === 'due' ? onPlan(index) : onSelectMonth(index))}
        style={[
          styles.cell,
          { backgroundColor: colors[wash] },
          index === monthIndex && { borderColor: colors[text] },
        ]}
      >
        <Icon icon={icon} size={13} color={text} />
        <Text variant="small" color={text}>
          {counts[state]}
        </Text>
      </Touchable>
    );
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, !isLast && styles.divided]}>
        <View style={styles.name}>
          <FittedText variant="label" isInNarrowColumn>
            {street.name}
          </FittedText>
          <Text variant="small" color="secondaryText">
            {joinDetails([selectedText, street.city])}
          </Text>
        </View>
        <View style={styles.cells}>{street.months.map(renderCell)}</View>
      </View>
    </CardSegment>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  name: { width: '22%' },
  cells: { flex: 1, flexDirection: 'row', gap: 2 },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.well,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  emptyCell: { borderWidth: 1, borderColor: colors.hairline },
  selectedHeading: { backgroundColor: colors.accent },
}));
