import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_COLOR, PAPER_COLOR } from '../drawing/ink';

const CELL_COUNT = 20;
const LINE_WIDTH = 2;
const LINE_OFFSETS = Array.from(
  { length: CELL_COUNT - 1 },
  (_, index) => `${(100 * (index + 1)) / CELL_COUNT}%` as const,
);

/** Made of views, which unlike an SVG need no bitmap of the sheet's size. */
export function GridPaper(): ReactElement {
  return (
    <View style={styles.paper}>
      {LINE_OFFSETS.map((top) => (
        <View key={top} style={[styles.line, styles.horizontal, { top }]} />
      ))}
      {LINE_OFFSETS.map((left) => (
        <View key={left} style={[styles.line, styles.vertical, { left }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: PAPER_COLOR },
  line: { position: 'absolute', backgroundColor: GRID_COLOR },
  horizontal: { width: '100%', height: LINE_WIDTH },
  vertical: { width: LINE_WIDTH, height: '100%' },
});
