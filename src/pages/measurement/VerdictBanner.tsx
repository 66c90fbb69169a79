import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Text, type Action } from '../../components';
import type { MeasurementDescription } from '../../domain/measurement/describeMeasurement';
import { VERDICT_TONES } from '../../domain/measurement/verdictTones';
import { useRecordLabels } from '../../hooks/useRecordLabels';
import { spacing } from '../../theme';

type VerdictBannerProps = Pick<MeasurementDescription, 'verdict' | 'outcome' | 'statements'> & {
  action?: Action;
};

export function VerdictBanner({
  verdict,
  outcome,
  statements,
  action,
}: VerdictBannerProps): ReactElement {
  const { getValueLabel } = useRecordLabels();
  return (
    <Banner
      tone={VERDICT_TONES[verdict]}
      title={getValueLabel('verdict', verdict)}
      message={outcome}
      action={action}
    >
      {statements.map((statement) => (
        <Text key={statement} variant="detail" style={styles.statement}>
          {statement}
        </Text>
      ))}
    </Banner>
  );
}

const styles = StyleSheet.create({ statement: { marginTop: spacing.xs } });
