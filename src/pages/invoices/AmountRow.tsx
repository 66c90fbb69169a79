import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';

interface AmountRowProps {
  label: string;
  amount: string;
  variant: ComponentProps<typeof Text>['variant'];
}

export function AmountRow({ label, amount, variant }: AmountRowProps): ReactElement {
  const { formatMoney } = useFormat();
  const color = variant === 'detail' ? 'secondaryText' : 'text';
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${formatMoney(amount)}`}
      justify="space-between"
    >
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
