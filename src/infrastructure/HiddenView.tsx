import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** For a web view that only computes. */
export function HiddenView({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden style={styles.hidden}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
