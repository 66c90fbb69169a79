import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type TextVariant } from '../../theme';
import { Text } from './Text';

interface TextMeasurerProps {
  text: string;
  variant?: TextVariant;
  onWidth(width: number): void;
}

/** Reports the width of `text` on one line at the display scale, without showing it. */
export function TextMeasurer({ text, variant, onWidth }: TextMeasurerProps): ReactElement {
  const { scale } = useTheme();
  const lineRef = useRef<View>(null);
  const reportWidth = useEffectEvent(onWidth);
  // `onLayout` comes a frame late, and the caller would first be drawn with the wrong size.
  useLayoutEffect(() => {
    const width = lineRef.current?.offsetWidth;
    if (width) reportWidth(width);
  }, [text, variant, scale]);

  return (
    <View aria-hidden style={styles.clip}>
      <View style={styles.unboundedLine}>
        <View
          ref={lineRef}
          collapsable={false}
          onLayout={({ nativeEvent }) => onWidth(Math.round(nativeEvent.layout.width))}
        >
          <Text variant={variant}>{text}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  unboundedLine: { position: 'absolute', width: 10_000, flexDirection: 'row' },
});
