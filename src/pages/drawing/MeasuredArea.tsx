import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/drawing/geometry';

/** Takes the free space, and centres `children` in it once its size is known. */
export function MeasuredArea({ children }: { children(size: Size): ReactNode }): ReactElement {
  const [size, setSize] = useState<Size>();

  function measureArea({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report no size.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="measuredArea" style={styles.area} onLayout={measureArea}>
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
