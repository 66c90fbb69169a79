import ArrowLeft from 'iconsax-react-nativejs/dist/cjs/ArrowLeft';
import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import TagCross from 'iconsax-react-nativejs/dist/cjs/TagCross';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CheckIcon,
  Icon,
  Text,
  Touchable,
  useLayout,
  type IconComponent,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles, radii, useTheme, type ColorName } from '../../../theme';
import { getKeypadLayout, KEYPAD_PADDING, type KeypadKey } from './keypadLayout';

const MAX_KEY_WIDTH = 130;

const KEY_ICONS: Partial<Record<KeypadKey, IconComponent>> = {
  backspace: TagCross,
  previous: ArrowLeft,
  next: ArrowRight,
  done: CheckIcon,
};

const KEY_COLORS: Partial<Record<KeypadKey, { background: ColorName; content: ColorName }>> = {
  previous: { background: 'accentWash', content: 'accentText' },
  next: { background: 'accent', content: 'onAccent' },
  done: { background: 'primary', content: 'onPrimary' },
};

interface KeypadProps {
  /** Shows the clear key in the place of backspace. A long press on backspace clears too. */
  showsClearKey: boolean;
  onKey(key: KeypadKey): void;
}

export const Keypad = memo(function Keypad({ showsClearKey, onKey }: KeypadProps): ReactElement {
  const { t } = useTranslation('measurement');
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useLayout();
  const { decimalSeparator } = useFormat();
  const { rows, keyHeight } = getKeypadLayout(width, height, useSafeAreaInsets().bottom);
  const labels: Partial<Record<KeypadKey, string>> = t('keypad', { returnObjects: true });
  const symbols: Partial<Record<KeypadKey, string>> = {
    separator: decimalSeparator,
    minus: '−',
    clear: 'C',
  };

  function renderKey(position: KeypadKey): ReactElement {
    const isBackspace = position === 'backspace';
    const key = isBackspace && showsClearKey ? 'clear' : position;
    const icon = KEY_ICONS[key];
    const { background = 'field', content = 'text' } = KEY_COLORS[key] ?? {};
    return (
      <Touchable
        key={position}
        aria-label={labels[key]}
        onPress={() => onKey(key)}
        onLongPress={isBackspace ? () => onKey('clear') : undefined}
        style={styles.key}
      >
        <View style={[styles.keyFace, { backgroundColor: colors[background] }]}>
          {icon ? (
            <Icon icon={icon} size={24} color={content} />
          ) : (
            <Text variant="value">{symbols[key] ?? key}</Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('keypad.label')} style={styles.keypad}>
      {rows.map((keys, index) => (
        <View key={index} style={[styles.row, { height: keyHeight }]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  keypad: {
    padding: KEYPAD_PADDING,
    paddingTop: KEYPAD_PADDING - 1,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  row: { flexDirection: 'row', justifyContent: 'center' },
  // The gap between the keys is part of their touch area.
  key: { flex: 1, maxWidth: MAX_KEY_WIDTH, padding: 3 },
  keyFace: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.well },
}));
