import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { IconWell } from '../content/IconWell';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import type { IconComponent } from '../icons/Icon';
import type { Action } from '../types';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconWell icon={icon} tone={tone} size={64} />
      <View style={styles.block}>
        <Text role="heading" aria-level={2} variant="heading" color="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <View style={styles.block}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  block: { maxWidth: '100%', gap: 6 },
});
