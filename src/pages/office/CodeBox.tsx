import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components';
import { createStyles, radii, spacing } from '../../theme';

/** A key or address that the user can select and copy. */
export function CodeBox({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Text variant="label" selectable>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { padding: spacing.md, borderRadius: radii.well, backgroundColor: colors.field },
}));
