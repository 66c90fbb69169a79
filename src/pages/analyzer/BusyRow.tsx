import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row, Text } from '../../components';
import { sizes, useTheme } from '../../theme';

export function BusyRow({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text style={styles.label}>{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.touchTarget }, label: { flex: 1 } });
