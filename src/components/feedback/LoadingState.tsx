import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing, useTheme } from '../../theme';

/** Most local queries finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 200;

export function LoadingState({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSpinning, setIsSpinning] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSpinning(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ActivityIndicator
      aria-label={label ?? t('loading')}
      animating={isSpinning}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
