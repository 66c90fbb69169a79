import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Stack, Text, useIsNarrow } from '../../components';
import { toLocalDate } from '../../domain/dates/calendarDate';
import type { LimitedQuantity } from '../../domain/measurement/appliedLimits';
import { formatDigits, formatLimit } from '../../domain/measurement/formatQuantity';
import type { TrendPoint } from '../../domain/measurement/history';
import { ASSESSED_QUANTITIES } from '../../domain/measurement/quantities';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, spacing } from '../../theme';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

export function TrendChart({
  quantity,
  points,
}: {
  quantity: LimitedQuantity;
  points: TrendPoint[];
}): ReactElement {
  const { t } = useTranslation('measurement');
  const styles = useStyles();
  const { language } = useFormat();
  const { unit, decimals } = ASSESSED_QUANTITIES[quantity];
  const shownPoints = points.slice(useIsNarrow() ? -4 : -6);
  const maxValue = Math.max(1, ...shownPoints.map(({ value }) => value));
  const limit = points.at(-1)?.limit;

  return (
    <Stack gap="sm">
      <View>
        <Text variant="label">{`${t(`quantities.${quantity}`)} (${unit})`}</Text>
        {limit !== undefined && (
          <Text variant="detail" color="secondaryText">
            {t('limit', { limit: formatLimit(quantity, limit, language) })}
          </Text>
        )}
      </View>
      <Row gap="none" align="flex-end">
        {shownPoints.map(({ takenAt, value, isExceeded }, index) => (
          <View key={index} accessible style={styles.column}>
            <Text variant="caption" color={isExceeded ? 'bad' : 'text'}>
              {`${formatDigits(value, decimals, language)}${isExceeded ? '!' : ''}`}
            </Text>
            <View
              style={[
                styles.bar,
                isExceeded && styles.exceededBar,
                { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT) },
              ]}
            />
            <View style={styles.axis} />
            <Text variant="small" color="secondaryText">
              {toLocalDate(takenAt).slice(0, 4)}
            </Text>
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: 26,
    marginTop: 2,
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
    backgroundColor: colors.accent,
  },
  exceededBar: { backgroundColor: colors.bad },
  axis: {
    alignSelf: 'stretch',
    height: 1,
    marginBottom: spacing.xs,
    backgroundColor: colors.track,
  },
}));
