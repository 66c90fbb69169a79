import { useContext, type ReactElement } from 'react';
import { createStyles, radii, spacing } from '../../theme';
import { RowLabel, type RowLabelProps } from '../content/MenuRow';
import { memoizeControl } from '../controls/memoizeControl';
import { Touchable } from '../controls/Touchable';
import { useControlColor } from '../layout/surface';
import { IsGridCellContext } from '../layout/useLayout';
import { SelectionMark } from './SelectionMark';

interface OptionRowProps extends Omit<RowLabelProps, 'value'> {
  role: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  onPress(): unknown;
}

export const OptionRow = memoizeControl(function OptionRow({
  role,
  isSelected,
  onPress,
  ...label
}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  const flexGrow = useContext(IsGridCellContext) ? 1 : 0;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { backgroundColor, flexGrow }, isSelected && styles.selected]}
    >
      <RowLabel {...label} />
      {role !== 'button' && <SelectionMark shape={role} isSelected={isSelected} />}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  // The wash alone would melt into the page's glow.
  selected: { backgroundColor: colors.accentWash, borderColor: colors.accent },
}));
