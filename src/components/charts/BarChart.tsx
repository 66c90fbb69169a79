import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { Tone } from '../../theme';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { ProgressBar } from './ProgressBar';

export interface Bar {
  label: string;
  value: number;
  tone?: Tone;
}

interface BarChartProps {
  bars: readonly Bar[];
}

/** The bars are horizontal, which leaves room for long labels at any display scale. */
export function BarChart({ bars }: BarChartProps): ReactElement {
  const { formatNumber } = useFormat();
  const fullValue = Math.max(0, ...bars.map((bar) => bar.value));
  return (
    <Stack>
      {bars.map(({ label, value, tone }, index) => (
        <Stack key={index} gap="xs" accessible>
          <Row align="flex-end">
            <Text variant="detail" color="secondaryText" style={styles.label}>
              {label}
            </Text>
            <Text variant="label">{formatNumber(value)}</Text>
          </Row>
          <View aria-hidden>
            <ProgressBar progress={value / fullValue} label={label} tone={tone} />
          </View>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
