import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MenuSection, Row, Stack, Text } from '../../../components';
import type { ValueRow } from '../../../domain/measurement/describeMeasurement';
import { joinDetails } from '../../../domain/text/joinDetails';
import { useTranslation } from '../../../hooks/useTranslation';
import { spacing } from '../../../theme';

type ValueLineProps = Pick<ValueRow, 'label' | 'value'> &
  Partial<ValueRow> & {
    /** The second line of a value without a limit. */
    detail?: string;
  };

export function ValueRows({
  title,
  rows,
}: {
  title: string;
  rows: ValueLineProps[];
}): ReactElement {
  return (
    <MenuSection title={title}>
      {rows.map((row) => (
        <ValueLine key={row.label} {...row} />
      ))}
    </MenuSection>
  );
}

function ValueLine({
  label,
  value,
  limit,
  paragraph,
  isExceeded,
  detail,
}: ValueLineProps): ReactElement {
  const { t } = useTranslation('measurement');
  const secondLine = limit
    ? joinDetails([t(isExceeded ? 'form.aboveLimit' : 'limit', { limit }), paragraph])
    : detail;
  return (
    <Stack gap="none" accessible style={styles.row}>
      <Row isWrapping style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        <Text variant="bodyStrong" color={isExceeded ? 'bad' : 'text'} style={styles.value}>
          {value}
        </Text>
      </Row>
      {secondLine ? (
        <Text variant="detail" color={isExceeded ? 'bad' : 'secondaryText'}>
          {secondLine}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  line: { rowGap: 0 },
  label: { flexShrink: 1 },
  // Stays in the column of values when it wraps below a long label.
  value: { flexShrink: 1, marginLeft: 'auto' },
});
