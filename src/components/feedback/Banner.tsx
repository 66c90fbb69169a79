import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../hooks/useTranslation';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  TONE_COLORS,
  useTheme,
  type Tone,
} from '../../theme';
import { Chevron } from '../content/Chevron';
import { FittedText } from '../content/FittedText';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { OptionalTouchable } from '../controls/OptionalTouchable';
import { CloseIcon } from '../icons/customIcons';
import { Icon, type IconComponent } from '../icons/Icon';
import { useControlColor } from '../layout/surface';
import type { Action } from '../types';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Action;
  onPress?(): unknown;
  /** Shows a close button. */
  onClose?(): void;
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  onPress,
  onClose,
  children,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const { text, wash } = TONE_COLORS[tone];
  const backgroundColor = tone === 'neutral' ? controlColor : colors[wash];

  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <OptionalTouchable onPress={onPress} style={styles.content}>
        <View style={title ? styles.besideTitle : undefined}>
          <Icon icon={icon} color={text} />
        </View>
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" color={tone === 'neutral' ? 'text' : text}>
              {title}
            </Text>
          ) : null}
          <FittedText variant={title ? 'detail' : 'caption'} color={text}>
            {message}
          </FittedText>
          {children}
        </View>
        {onPress && !action && <Chevron />}
      </OptionalTouchable>
      <View style={styles.buttons}>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="plain" isCompact />
          </View>
        )}
        {onClose && (
          <IconButton icon={CloseIcon} variant="plain" label={t('close')} onPress={onClose} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ scale }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200 * scale,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  besideTitle: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: textVariants.label.lineHeight * scale,
  },
  texts: { flex: 1, gap: 2 },
  buttons: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  action: { flexShrink: 1 },
}));
