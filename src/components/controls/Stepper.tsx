import Decimal from 'decimal.js';
import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import Minus from 'iconsax-react-nativejs/dist/cjs/Minus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const styles = useStyles();

  function addToValue(amount: number): void {
    onChange(new Decimal(value).plus(amount).clamp(min, max).toNumber());
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <Text style={styles.label}>{label}</Text>
      <Row>
        <IconButton
          icon={Minus}
          variant="neutral"
          label={t('decrease', { label })}
          isDisabled={value <= min}
          onPress={() => addToValue(-step)}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.value}>
          {(formatValue ?? formatNumber)(value)}
        </Text>
        <IconButton
          icon={Add}
          variant="neutral"
          label={t('increase', { label })}
          isDisabled={value >= max}
          onPress={() => addToValue(step)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ scale }) => ({
  stepper: {
    minHeight: sizes.field,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { minWidth: 52 * scale },
}));
