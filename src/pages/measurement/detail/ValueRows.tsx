import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuSection, Row, Stack, Text } from '../../../components';
import type { ValueRow } from '../../../domain/measurement/describeMeasurement';
import { joinDetails } from '../../../domain/text/joinDetails';
import { spacing } from '../../../theme';

interface ValueRowsProps {
  title: string;
  rows: (Pick<ValueRow, 'label' | 'value'> & Partial<ValueRow>)[];
}

export function ValueRows({ title, rows }: ValueRowsProps): ReactElement {
  const { t } = useTranslation('measurement');
  return (
    <MenuSection title={title}>
      {rows.map(({ label, value, limit, paragraph, isExceeded }) => (
        <Stack key={label} gap="none" accessible style={styles.row}>
          <Row justify="space-between" isWrapping style={styles.line}>
            <Text style={styles.text}>{label}</Text>
            <Text variant="bodyStrong" color={isExceeded ? 'bad' : 'text'} style={styles.text}>
              {value}
            </Text>
          </Row>
          {limit ? (
            <Text variant="detail" color={isExceeded ? 'bad' : 'secondaryText'}>
              {joinDetails([t(isExceeded ? 'form.aboveLimit' : 'limit', { limit }), paragraph])}
            </Text>
          ) : null}
        </Stack>
      ))}
    </MenuSection>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  line: { rowGap: 0 },
  text: { flexShrink: 1 },
});
