import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import type { IconComponent } from '../icons/Icon';

interface FieldFrameProps {
  label: string;
  error?: string | null;
  hint?: string | null;
  frameRef?: Ref<View>;
}

export interface FieldProps extends FieldFrameProps {
  icon?: IconComponent;
  isDisabled?: boolean;
}

export function FieldFrame({
  label,
  error,
  hint,
  frameRef,
  children,
}: Partial<FieldFrameProps> & { children: ReactNode }): ReactElement {
  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      {label ? (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
