import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { useLayout } from './useLayout';

/** Two short fields side by side, or one below the other if the text is too large for that. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactElement, ReactElement];
}): ReactElement {
  const styles = useStyles();
  const fieldStyle = useLayout().isWide ? styles.tabletField : styles.field;
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{first}</View>
      <View style={fieldStyle}>{second}</View>
    </View>
  );
}

const useStyles = createStyles(({ scale }) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexBasis: 130 * scale },
  // Fits one of a form's two columns. A stacked pair would leave a gap in the other.
  tabletField: { flexGrow: 1, flexBasis: 115 * scale },
}));
