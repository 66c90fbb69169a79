import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

/** Two short fields side by side, or one below the other if the text is too large for that. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.field}>{first}</View>
      <View style={styles.field}>{second}</View>
    </View>
  );
}

const useStyles = createStyles(({ scale }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: 130 * scale },
}));
