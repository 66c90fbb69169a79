import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '../../theme';
import { Text } from './Text';

interface TextMeasurerProps {
  text: string;
  variant?: TextVariant;
  onWidth(width: number): void;
}

/** Reports the width of `text` on one line at the display scale, without showing it. */
export function TextMeasurer({ text, variant, onWidth }: TextMeasurerProps): ReactElement {
  return (
    <View aria-hidden style={styles.clip}>
      <View style={styles.unboundedLine}>
        <Text variant={variant} onLayout={({ nativeEvent }) => onWidth(nativeEvent.layout.width)}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  unboundedLine: { position: 'absolute', width: 10_000, flexDirection: 'row' },
});
