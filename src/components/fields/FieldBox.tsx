import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, sizes } from '../../theme';
import { useControlColor } from '../layout/surface';

const BORDER_WIDTH = 2;
export const FIELD_INNER_HEIGHT = sizes.field - 2 * BORDER_WIDTH;

interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldBox({ isFocused, isInvalid, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  return (
    <View
      style={[
        styles.box,
        { backgroundColor },
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.focusedField },
  invalid: { borderColor: colors.bad },
}));
