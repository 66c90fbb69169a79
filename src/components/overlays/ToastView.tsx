import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyles, floatingShadow, radii, sizes, spacing } from '../../theme';
import { IconWell } from '../content/IconWell';
import { Text } from '../content/Text';
import { TONE_ICONS } from '../feedback/toneIcons';
import { useLayout } from '../layout/useLayout';
import { FadeIn } from '../motion/FadeIn';
import { useOverlays, type ToastMessage } from './overlayContext';

const BASE_DURATION_MS = 2000;
const FAILURE_DURATION_MS = 4000;
const READING_MS_PER_CHARACTER = 45;
// Except on iOS the library animates on the JavaScript thread, where the next screen is loading.
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function ToastCard({ text, tone }: ToastMessage): ReactElement {
  const styles = useStyles();
  return (
    <FadeIn kind="toast" role={tone === 'bad' ? 'alert' : 'status'} style={styles.card}>
      <IconWell icon={TONE_ICONS[tone]} tone={tone} size={34} />
      <Text variant="label" color="onPrimary" style={styles.text}>
        {text}
      </Text>
    </FadeIn>
  );
}

export function ToastView({ toast }: { toast: ToastMessage }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { setToast } = useOverlays();
  const { isWide } = useLayout();

  useEffect(() => {
    const duration = toast.tone === 'bad' ? FAILURE_DURATION_MS : BASE_DURATION_MS;
    AccessibilityInfo.announceForAccessibility(toast.text);
    Toast.show({
      visibilityTime: duration + toast.text.length * READING_MS_PER_CHARACTER,
      onHide: () => setToast(undefined),
    });
  }, [toast, setToast]);

  return (
    <View style={[styles.layer, isWide && { left: insets.left, width: sizes.minListWidth }]}>
      <Toast
        config={{ message: () => <ToastCard {...toast} /> }}
        type="message"
        animationConfig={NO_ANIMATION}
        topOffset={insets.top + spacing.sm}
        swipeable={false}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The toast covers the header, whose buttons must still take taps. On a tablet it keeps to the
  // list's header, because the detail's says which record has just opened.
  layer: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  card: {
    minWidth: 216,
    maxWidth: sizes.maxSheetWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.gutter,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
}));
