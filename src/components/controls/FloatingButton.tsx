import Add from 'iconsax-react-nativejs/dist/cjs/Add';
import type { ReactElement } from 'react';
import { createStyles, floatingShadow, radii } from '../../theme';
import { Icon } from '../icons/Icon';
import type { Action } from '../types';
import { Touchable } from './Touchable';

export const FLOATING_BUTTON_SIZE = 58;

export function FloatingButton({ label, onPress, icon = Add }: Action): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={icon === Add ? 32 : 26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
}));
