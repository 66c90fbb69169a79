import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      color="secondaryText"
      style={styles.heading}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { flexShrink: 1 } });
