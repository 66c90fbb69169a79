import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';
import { CheckIcon } from '../icons/customIcons';
import { Icon } from '../icons/Icon';

interface SelectionMarkProps {
  shape: 'radio' | 'checkbox';
  isSelected?: boolean;
}

export const SelectionMark = memo(function SelectionMark({
  shape,
  isSelected,
}: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && <Icon icon={CheckIcon} size={16} color="onAccent" isBold />}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 8 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
