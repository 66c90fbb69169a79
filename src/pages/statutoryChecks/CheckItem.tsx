import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow, Row, Stack, type ToggleProps } from '../../components';
import { spacing } from '../../theme';

interface CheckItemProps extends ToggleProps {
  trailing: ReactNode;
  /** Shown below the row. */
  children?: ReactNode;
}

/** A `CheckRow` with a control beside it. */
export function CheckItem({ trailing, children, ...row }: CheckItemProps): ReactElement {
  return (
    <View>
      <Row gap="xs">
        <View style={styles.row}>
          <CheckRow {...row} />
        </View>
        {trailing}
      </Row>
      {Children.toArray(children).length > 0 && (
        <Stack gap="sm" style={styles.details}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flex: 1 }, details: { paddingBottom: spacing.md } });
